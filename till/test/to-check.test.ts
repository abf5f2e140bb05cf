import { DAY_LENGTH } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { listBills } from '../src/purchasing/bills';
import { listOrders, viewPurchase } from '../src/purchasing/order-queries';
import { receiveDelivery } from '../src/purchasing/receiving';
import { readStatement } from '../src/purchasing/statement';
import { keepBoth, listToCheck } from '../src/purchasing/to-check';
import { reverseDocument } from '../src/purchasing/undo';
import { listVendors, mergeVendors, saveVendor } from '../src/purchasing/vendors';
import { withVendor } from './support/buying';
import { realServer } from './support/server';

const { newShop } = realServer();

/** `onBoth` does the same on two tablets that are offline, and then syncs them. */
async function twoTablets() {
  const shop = await withVendor(await newShop());
  const orderId = await shop.order();
  await syncAll(shop.owner);
  const tablets = [shop.owner, await shop.addTablet()];
  async function onBoth(act, apart = 60_000) {
    const made = [];
    for (const [index, tablet] of tablets.entries()) {
      shop.clock.now += apart;
      made.push(await act(tablet, index));
    }
    await syncAll(...tablets);
    return made;
  }
  return { ...shop, orderId, other: tablets[1], onBoth };
}

test('a delivery that was invoiced and paid on both tablets is one thing to check, and is undone whole', async () => {
  const { owner, vendorId, orderId, onBoth, receive } = await twoTablets();
  const [first, second] = await onBoth((tablet) =>
    receive(orderId, 5000, { invoice: { number: 'HA-1' }, paidBy: 'cash' }, tablet),
  );
  expect(await listToCheck(owner, vendorId)).toMatchObject([
    { kind: 'delivery', original: { id: first }, duplicate: { id: second } },
  ]);

  await reverseDocument(owner, { targetId: second, reason: 'Twice', withInvoice: true, withPayment: true });
  expect(await listToCheck(owner)).toEqual([]);
  expect(await viewPurchase(owner, orderId)).toMatchObject({ status: 'partially_received' });
  expect(await readStatement(owner, vendorId)).toMatchObject({ billed: 1250, paid: 1250, closing: 0 });
});

test('a cheque that both tablets recorded is flagged until someone keeps both', async () => {
  const { owner, other, onBoth, enter } = await twoTablets();
  const ids = await onBoth(
    (tablet) => enter('payment', 900, { method: 'other', reference: 'CHQ-7' }, tablet),
    9 * DAY_LENGTH,
  );
  expect(await listToCheck(other)).toMatchObject([{ kind: 'payment' }]);
  await keepBoth(owner, ids);
  await syncAll(owner, other);
  expect(await listToCheck(other)).toEqual([]);
});

test('one invoice number on different goods is flagged, however it was typed', async () => {
  const { owner, orderId, onBoth, receive } = await twoTablets();
  await onBoth((tablet, index) =>
    receive(orderId, 2000 + 1000 * index, { invoice: { number: ['HA-1', 'ha 1'][index] } }, tablet),
  );
  expect(await listToCheck(owner)).toMatchObject([{ kind: 'invoice' }]);
});

test('a daily round, two invoices and two cheques are not flagged', async () => {
  const { owner, vendorId, orderId, line, onBoth, receive, enter } = await twoTablets();
  await onBoth(
    (tablet) => receiveDelivery(tablet, { id: tablet.till.newId(), vendorId, lines: [line], paidBy: 'cash' }),
    DAY_LENGTH,
  );
  await onBoth((tablet, index) => receive(orderId, 5000, { invoice: { number: `HA-${index}` } }, tablet));
  await onBoth((tablet, index) =>
    enter('payment', 900, { method: 'other', reference: `CHQ-${index}` }, tablet),
  );
  expect(await listToCheck(owner)).toEqual([]);
});

test('a vendor that was added twice becomes one account, even if each tablet merges it the other way', async () => {
  const { owner, other, line, onBoth, invoice, enter } = await twoTablets();
  const ids = await onBoth(async (tablet, index) => {
    const vendorId = await saveVendor(tablet, { name: ['Dairy', 'DAIRY'][index], phone: ['', '555'][index] });
    await receiveDelivery(tablet, {
      id: `van-${index}`,
      vendorId,
      lines: [{ ...line, packs: 1000 + 1000 * index }],
    });
    return vendorId;
  });
  await enter('payment', 300, { vendorId: ids[0], method: 'cash' });
  expect(await listToCheck(owner, ids[1])).toMatchObject([{ kind: 'vendor', original: { id: ids[0] } }]);
  await onBoth((tablet, index) => mergeVendors(tablet, { id: ids[1 - index], intoId: ids[index] }));
  expect((await listBills(owner)).bills).toMatchObject([{ id: 'van-1', vendorName: 'Dairy', open: 450 }]);
  await invoice(['van-0', 'van-1']);
  await syncAll(owner, other);

  expect(await listToCheck(other)).toEqual([]);
  expect((await listVendors(other)).vendors).toMatchObject([
    { id: ids[0], phone: '555', balance: 450 },
    { balance: 0 },
  ]);
  expect((await listBills(other)).bills).toMatchObject([{ invoiceNumber: 'HA-1', open: 450 }]);
  expect(await listOrders(other, { vendorId: ids[0] })).toHaveLength(2);
});
