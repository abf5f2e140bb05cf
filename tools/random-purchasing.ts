import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { findDocument, isOpen } from '@point-sale/core/purchasing/history';
import { movesMoney, statesTax, vendorEntryTypes } from '@point-sale/core/purchasing/schemas';
import { addDays } from '@point-sale/core/time/days';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { addVendorEntry } from '@point-sale/till/purchasing/entries';
import { listOrders, viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { cancelOrder, saveOrder, sendOrder } from '@point-sale/till/purchasing/orders';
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

type Action = (buyer: Awaited<ReturnType<typeof buyerAt>>) => Promise<unknown>;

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

const sendOrCancel: Action = (buyer) => {
  const { operator, purchase } = buyer;
  if (!purchase) return order(buyer);
  if (purchase.status !== 'draft') return cancelOrder(operator, purchase.id);
  buyer.intend('orderSent', { did: 'send', orderId: purchase.id });
  return sendOrder(operator, purchase.id);
};

const receive: Action = async (buyer) => {
  const { operator, id, purchase, today, pick, below, sometimes, intend } = buyer;
  const open = purchase && isOpen(purchase.status) ? purchase : null;
  const counted = open?.lines.map(({ id: orderLineId, outstandingUnits }) => ({
    orderLineId,
    looseUnits: pick([outstandingUnits, below(outstandingUnits)]) || ONE_UNIT,
    packCost: sometimes(300_000) || undefined,
  }));
  const vendorId = open?.vendorId ?? buyer.vendorId;
  const [day, freight, invoiceTotal] = [
    addDays(today, -sometimes(4)),
    sometimes(2000),
    sometimes(20_000) || null,
  ];
  const input = {
    ...{ id, vendorId, day, freight, invoiceTotal },
    orderId: open?.id,
    lines: counted ?? [buyer.newLine()],
    freightTax: sometimes(freight),
    paidBy: pick([null, null, null, 'cash'] as const),
    acceptExcess: true,
  };

  const { lines, total } = (await previewDelivery(operator, input)).delivery;
  const goods = lines.map(({ productId, units }) => ({ productId, qty: units }));
  const backDated = day < today ? { day, timeZone: buyer.store.timeZone } : null;
  intend('delivery', { did: 'receive', vendorId, goods, total, invoiceTotal, backDated });
  const amount = invoiceTotal ?? total;
  if (input.paidBy && amount > 0) intend('vendorEntry', { did: 'enter', vendorId, type: 'payment', amount });
  return receiveDelivery(operator, input);
};

const sendBack: Action = (buyer) => {
  const { operator, id, purchase, random, pick, below, intend } = buyer;
  const delivery = pick(purchase?.deliveries ?? []);
  const delivered = pick(delivery?.data.lines ?? []);
  if (!delivery || !delivered) return order(buyer);
  const qty = 1 + below(delivered.units);
  intend('vendorReturn', async (till) => {
    const shown = await viewPurchase({ ...operator, till }, id);
    const made = shown && findDocument(shown, id);
    if (made?.kind !== 'vendorReturn') throw new Error(`The return ${id} was saved, and is not shown.`);
    const goods = [{ productId: delivered.productId, qty }];
    return { did: 'return', vendorId: delivery.data.vendorId, goods, total: made.data.total };
  });
  const lines = [{ line: delivery.data.lines.indexOf(delivered), looseUnits: qty }];
  return returnToVendor(operator, { id, deliveryId: delivery.id, lines, replace: random() < 0.5 });
};

const reverse: Action = async ({ operator, id, vendorId, pick, intend }) => {
  const entry = pick((await readStatement(operator, vendorId, { latest: 5 })).lines);
  const target = { targetId: entry?.id ?? id, differenceOnly: entry?.part === 1 };
  intend('reversal', { did: 'reverse', ...target });
  return reverseDocument(operator, { ...target, reason: 'Mistake' });
};

const enter: Action = ({ operator, id, vendorId, today, pick, below, sometimes, intend }) => {
  const type = pick([...vendorEntryTypes, 'payment', 'payment'] as const) ?? 'payment';
  const amount = 1 + below(10_000);
  const details = {
    day: addDays(today, -sometimes(120)),
    tax: statesTax(type) ? sometimes(amount) : 0,
    method: movesMoney(type) ? ('other' as const) : null,
  };
  intend('vendorEntry', { did: 'enter', vendorId, type, amount });
  return addVendorEntry(operator, { id, vendorId, type, amount, ...details });
};

const actions = [order, sendOrCancel, receive, receive, receive, sendBack, sendBack, reverse, reverse, enter];

/**
 * Does one thing that a buyer might, from what this tablet knows. `random` gives numbers in [0, 1).
 * Like a user, it sometimes tries what the till refuses, and then throws the `Refusal`.
 */
export async function randomPurchasingStep(operator: Operator, random: () => number, shop: PurchasingShop) {
  const buyer = await buyerAt(operator, random, shop);
  return (buyer.pick(actions) ?? order)(buyer);
}
