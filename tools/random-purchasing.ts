import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { isOpen } from '@point-sale/core/purchasing/history';
import {
  movesMoney,
  statesTax,
  vendorEntryTypes,
  type Invoice,
} from '@point-sale/core/purchasing/ledger-schemas';
import { addDays } from '@point-sale/core/time/days';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { listAwaitingCredit, listAwaitingInvoice } from '@point-sale/till/purchasing/awaiting';
import { listBills } from '@point-sale/till/purchasing/bills';
import { addVendorEntry } from '@point-sale/till/purchasing/entries';
import { viewInvoice } from '@point-sale/till/purchasing/invoice-queries';
import { enterInvoice } from '@point-sale/till/purchasing/invoices';
import { listOrders, viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { cancelOrder, reopenOrder, saveOrder, sendOrder } from '@point-sale/till/purchasing/orders';
import { previewDelivery, receiveDelivery } from '@point-sale/till/purchasing/receiving';
import { readStatement } from '@point-sale/till/purchasing/statement';
import { returnToVendor, reverseDocument } from '@point-sale/till/purchasing/undo';
import type { Intend } from './simulate/journal';

export interface PurchasingShop {
  vendorIds: string[];
  productIds: string[];
  rateIds: string[];
  /** Tells the simulation's model what the buyer does. */
  intend?: Intend;
}

/** A buyer, with a vendor and one of the latest orders in mind. */
async function buyerAt(operator: Operator, random: () => number, shop: PurchasingShop) {
  const below = (limit: number) => Math.floor(random() * limit);
  const pick = <T>(items: readonly T[]) => items[below(items.length)];
  const recent = pick(await listOrders(operator, { limit: 3 }));
  const { day: today, store } = await readWorkplace(operator);
  return {
    ...{ operator, random, below, pick, today, store },
    intend: shop.intend ?? (() => {}),
    id: operator.till.newId(),
    vendorId: pick(shop.vendorIds) ?? '',
    purchase: recent && (await viewPurchase(operator, recent.id)),
    sometimes: (most: number) => (random() < 0.3 ? below(most) : 0),
    newLine: () => ({
      productId: pick(shop.productIds) ?? '',
      packs: (1 + below(6)) * ONE_UNIT,
      packSize: (pick([1, 1, 6, 24]) ?? 1) * ONE_UNIT,
      packCost: below(300_000),
      rateId: pick([null, ...shop.rateIds]),
    }),
  };
}

type Buyer = Awaited<ReturnType<typeof buyerAt>>;
type Action = (buyer: Buyer) => Promise<unknown>;

const order: Action = ({ operator, id, vendorId, random, below, newLine, intend }) => {
  const lines = Array.from({ length: 1 + below(3) }, () => ({ ...newLine(), id: operator.till.newId() }));
  intend('order', { did: 'create', form: 'order', recordId: id, fields: { note: '', expectedOn: null } });
  for (const { id: recordId, packs, packCost } of lines) {
    intend('orderLine', {
      did: 'create',
      form: 'orderLine',
      recordId,
      fields: { orderId: id, packs, packCost },
    });
  }
  const send = random() < 0.6;
  if (send) intend('orderSent', { did: 'send', orderId: id });
  return saveOrder(operator, { id, vendorId, lines, send });
};

const sendCancelOrReopen: Action = (buyer) => {
  const { operator, purchase } = buyer;
  if (!purchase) return order(buyer);
  if (purchase.cancelled) {
    buyer.intend('orderReopened', { did: 'reopen', orderId: purchase.id });
    return reopenOrder(operator, purchase.id);
  }
  if (purchase.status !== 'draft') {
    buyer.intend('orderCancelled', { did: 'cancel', orderId: purchase.id });
    return cancelOrder(operator, purchase.id);
  }
  buyer.intend('orderSent', { did: 'send', orderId: purchase.id });
  return sendOrder(operator, purchase.id);
};

const paperFor = ({ below, sometimes, today, newLine }: Buyer) => {
  const { rateId } = newLine();
  return {
    number: `INV-${below(40)}`,
    dueDay: addDays(today, below(40)),
    discount: { percent: sometimes(300_000) },
    freightRate: rateId ? { id: rateId } : null,
    total: sometimes(20_000) || null,
  };
};

function invoiced({ vendorId, dueDay, lines, total, replacesId }: Omit<Invoice, 'purchaseId'>) {
  const lineTotals: Record<string, number[]> = {};
  for (const line of lines) (lineTotals[line.deliveryId] ??= []).push(line.total);
  return { did: 'invoice', vendorId, dueDay, lineTotals, total, replacesId } as const;
}

const receive: Action = async (buyer) => {
  const { operator, id, purchase, today, pick, below, sometimes, intend } = buyer;
  const open = purchase && isOpen(purchase.status) ? purchase : null;
  const counted = open?.lines.map(({ id: orderLineId, outstandingUnits }) => ({
    orderLineId,
    looseUnits: pick([outstandingUnits, below(outstandingUnits)]) || ONE_UNIT,
    free: sometimes(3) * ONE_UNIT,
    packCost: sometimes(300_000) || undefined,
  }));
  const vendorId = open?.vendorId ?? buyer.vendorId;
  const day = addDays(today, -sometimes(4));
  const input = {
    ...{ id, vendorId, day },
    orderId: open?.id,
    lines: counted ?? [buyer.newLine()],
    freight: sometimes(2000),
    invoice: pick([null, null, paperFor(buyer)]),
    paidBy: pick([null, null, null, 'cash'] as const),
    acceptExcess: true,
  };

  const { delivery, match, owed: amount } = await previewDelivery(operator, input);
  const goods = delivery.lines.map(({ productId, units, free }) => ({ productId, qty: units + free }));
  const figures = { lineTotals: delivery.lines.map(({ total }) => total), total: delivery.total };
  const backDated = day < today ? { day, timeZone: buyer.store.timeZone } : null;
  intend('delivery', { did: 'receive', vendorId, day, goods, ...figures, backDated });
  if (match) intend('invoice', invoiced(match.invoice));
  if (input.paidBy && amount > 0)
    intend('vendorEntry', {
      did: 'enter',
      vendorId,
      day,
      type: 'payment',
      amount,
      names: [id],
      returnIds: [],
    });
  return receiveDelivery(operator, input);
};

/** Corrects the order's invoice, or enters one for some of the vendor's deliveries. */
const invoice: Action = async (buyer) => {
  const { operator, id, purchase, below, sometimes, intend } = buyer;
  const vendorId = purchase?.vendorId ?? buyer.vendorId;
  const billed = below(2) === 0 ? purchase?.deliveries.find((delivery) => delivery.invoice) : undefined;
  const awaiting = await listAwaitingInvoice(operator, { vendorId, limit: 1 + below(3) });
  const deliveryIds = [...(billed ? [billed] : []), ...awaiting].map((delivery) => delivery.id);
  const lines = deliveryIds.map((deliveryId) => ({
    deliveryId,
    line: 0,
    packCost: sometimes(300_000) || undefined,
  }));
  intend('invoice', async (till) => {
    const shown = await viewInvoice({ ...operator, till }, id);
    if (!shown) throw new Error(`The invoice ${id} was saved, and is not shown.`);
    return invoiced(shown.invoice.data);
  });
  return enterInvoice(operator, {
    ...paperFor(buyer),
    id,
    deliveryIds,
    lines,
    replacesId: billed?.invoice?.id,
  });
};

const sendBack: Action = (buyer) => {
  const { operator, id, purchase, random, pick, below, intend } = buyer;
  const delivery = pick(purchase?.deliveries ?? []);
  const delivered = pick(delivery?.lines ?? []);
  if (!delivery || !delivered) return order(buyer);
  const [line, qty] = [delivery.lines.indexOf(delivered), 1 + below(delivered.units)];
  const from = { deliveryId: delivery.id, line, returnedBefore: delivery.returnedUnits[line] ?? 0 };
  const goods = [{ productId: delivered.productId, qty }];
  intend('vendorReturn', { did: 'return', vendorId: delivery.data.vendorId, goods, ...from });
  const lines = [{ line, looseUnits: qty }];
  return returnToVendor(operator, { id, deliveryId: delivery.id, lines, replace: random() < 0.5 });
};

const reverse: Action = async ({ operator, id, vendorId, pick, intend }) => {
  const targetId = pick((await readStatement(operator, vendorId, { latest: 5 })).lines)?.id ?? id;
  intend('reversal', { did: 'reverse', targetId });
  return reverseDocument(operator, { targetId, reason: 'Mistake' });
};

const enter: Action = async ({ operator, id, vendorId, today, pick, below, sometimes, newLine, intend }) => {
  const type = pick([...vendorEntryTypes, 'payment', 'payment', 'creditNote'] as const) ?? 'payment';
  const someOf = <Item>(items: Item[]) => items.filter(() => below(3) === 0);
  const bills =
    type === 'payment' || type === 'creditNote' ? someOf((await listBills(operator, vendorId)).bills) : [];
  const returns =
    type === 'creditNote' ? await listAwaitingCredit(operator, { vendorId, limit: below(3) }) : [];
  const entry = {
    vendorId,
    type,
    amount: 1 + below(10_000),
    day: addDays(today, -sometimes(120)),
    returnIds: returns.map((made) => made.id),
  };
  intend('vendorEntry', {
    did: 'enter',
    ...entry,
    names: bills.flatMap((bill) => [bill.id, ...(bill.holdsDeliveries ? bill.names : [])]),
  });
  return addVendorEntry(operator, {
    ...entry,
    id,
    billIds: bills.map((bill) => bill.id),
    rateId: statesTax(type) ? newLine().rateId : null,
    method: movesMoney(type) ? 'other' : null,
  });
};

const actions = [
  order,
  sendCancelOrReopen,
  sendCancelOrReopen,
  receive,
  ...[receive, invoice, sendBack, reverse, enter].flatMap((one) => [one, one]),
];

/**
 * Does one thing that a buyer might, from what this tablet knows. `random` gives numbers in [0, 1).
 * Like a user, it sometimes tries what the till refuses, and then throws the `Refusal`.
 */
export async function randomPurchasingStep(operator: Operator, random: () => number, shop: PurchasingShop) {
  const buyer = await buyerAt(operator, random, shop);
  return (buyer.pick(actions) ?? order)(buyer);
}
