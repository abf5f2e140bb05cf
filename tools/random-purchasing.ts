import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { isOpen } from '@point-sale/core/purchasing/history';
import { movesMoney, statesTax, vendorEntryTypes } from '@point-sale/core/purchasing/schemas';
import { addDays } from '@point-sale/core/time/days';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { addVendorEntry } from '@point-sale/till/purchasing/entries';
import { listOrders, viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { cancelOrder, saveOrder } from '@point-sale/till/purchasing/orders';
import { receiveDelivery } from '@point-sale/till/purchasing/receiving';
import { readStatement } from '@point-sale/till/purchasing/statement';
import { returnToVendor, reverseDocument } from '@point-sale/till/purchasing/undo';

export interface PurchasingShop {
  vendorIds: string[];
  productIds: string[];
  rateIds: string[];
}

/**
 * Does one thing that a buyer might, from what this tablet knows. `random` gives numbers in [0, 1).
 * Like a user, it sometimes tries what the till refuses, and then throws the `Refusal`.
 */
export async function randomPurchasingStep(operator: Operator, random: () => number, shop: PurchasingShop) {
  const below = (limit: number) => Math.floor(random() * limit);
  const pick = <T>(items: readonly T[]) => items[below(items.length)];
  const sometimes = (most: number) => (random() < 0.3 ? below(most) : 0);
  const newLine = () => ({
    productId: pick(shop.productIds) ?? '',
    packs: (1 + below(6)) * ONE_UNIT,
    packSize: (pick([1, 1, 6, 24]) ?? 1) * ONE_UNIT,
    packCost: below(300_000),
    rateId: pick([null, ...shop.rateIds]),
  });
  const id = operator.till.newId();
  const vendorId = pick(shop.vendorIds) ?? '';
  const recent = pick(await listOrders(operator, { limit: 3 }));
  const purchase = recent && (await viewPurchase(operator, recent.id));
  const [line, delivery] = [pick(purchase?.lines ?? []), pick(purchase?.deliveries ?? [])];
  const action = pick([
    'order',
    'receive',
    'receive',
    'receive',
    'return',
    'return',
    'reverse',
    'reverse',
    'entry',
    'change',
  ]);

  if (action === 'receive') {
    const open = purchase && isOpen(purchase.status) ? purchase : null;
    const counted = open?.lines.map(({ id: orderLineId, outstandingUnits }) => ({
      orderLineId,
      looseUnits: pick([outstandingUnits, below(outstandingUnits)]) || ONE_UNIT,
      packCost: sometimes(300_000) || undefined,
    }));
    const freight = sometimes(2000);
    const invoice = { freight, freightTax: sometimes(freight), invoiceTotal: sometimes(20_000) || null };
    const paidBy = pick([null, null, null, 'cash'] as const);
    const lines = counted ?? [newLine()];
    return receiveDelivery(operator, {
      id,
      orderId: open?.id,
      vendorId,
      lines,
      ...invoice,
      paidBy,
      acceptExcess: true,
    });
  }
  if (action === 'return' && delivery) {
    const index = below(delivery.data.lines.length);
    const lines = [{ line: index, looseUnits: 1 + below(delivery.data.lines[index]?.units ?? 0) }];
    return returnToVendor(operator, { id, deliveryId: delivery.id, lines, replace: random() < 0.5 });
  }
  if (action === 'reverse') {
    const entry = pick((await readStatement(operator, vendorId, { latest: 5 })).lines);
    return reverseDocument(operator, {
      targetId: entry?.id ?? id,
      differenceOnly: entry?.part === 1,
      reason: 'Mistake',
    });
  }
  if (action === 'entry') {
    const type = pick([...vendorEntryTypes, 'payment', 'payment'] as const) ?? 'payment';
    const amount = 1 + below(10_000);
    const day = addDays((await readWorkplace(operator)).day, -sometimes(120));
    const details = {
      tax: statesTax(type) ? sometimes(amount) : 0,
      method: movesMoney(type) ? ('other' as const) : null,
    };
    return addVendorEntry(operator, { id, vendorId, type, amount, day, ...details });
  }
  if (action === 'change' && purchase && line) {
    if (random() < 0.5) return cancelOrder(operator, purchase.id);
    return saveOrder(operator, {
      id: purchase.id,
      lines: [{ ...line, rateId: line.rate?.id, packs: newLine().packs }],
    });
  }
  return saveOrder(operator, { vendorId, lines: Array.from({ length: 1 + below(3) }, newLine), send: true });
}
