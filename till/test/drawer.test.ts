import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { fillCart, ringUp } from '../../tools/harness/selling';
import { backdate, syncAll } from '../../tools/harness/shop';
import { saveStoreSettings } from '../src/business/stores';
import { listDrawers, readDrawer, readLastFloat } from '../src/drawer/drawers';
import { moveCash } from '../src/drawer/move-cash';
import { closeDrawer, openDrawer } from '../src/drawer/open-and-close';
import { daySummary } from '../src/drawer/summary';
import { deleteExpense, saveExpense } from '../src/expenses/expenses';
import { readWorkplace } from '../src/operations/operator';
import { write } from '../src/operations/write';
import { addVendorEntry } from '../src/purchasing/entries';
import { receiveDelivery } from '../src/purchasing/receiving';
import { reverseDocument } from '../src/purchasing/undo';
import { readVendor, saveVendor } from '../src/purchasing/vendors';
import { readDrawerTotals } from '../src/reports/takings';
import { saveCart } from '../src/sales/open-cart';
import { sell } from '../src/sales/sell';
import { refundSale, voidSale } from '../src/sales/undo';
import { exportJob } from './support/exports';
import { realServer } from './support/server';
import { withStaff } from './support/staffed-shop';

const { newShop } = realServer();

/** Its tea costs 10.00. */
async function shopWithDrawers() {
  const shop = await withStaff(await newShop());
  await saveStoreSettings(shop.owner, { usesDrawer: true });
  const sellTea = (who, units, options = {}) =>
    ringUp(who, [{ productId: shop.productId, qty: units * 1000 }], options);
  return { ...shop, sellTea };
}

async function close(who, drawerId, counted = 0) {
  await closeDrawer(who, { drawerId, counted });
  return (await readDrawer(who, drawerId)).closing;
}

const refundOne = (who, saleId) =>
  refundSale(who, { id: who.till.newId(), saleId, lines: [{ line: 0, qty: 1000 }], reason: '' });

test('a day’s summary accounts for every cent, and stays as it was closed', async () => {
  const { manager, cashier, productId, clock, sellTea } = await shopWithDrawers();
  const vendorId = await saveVendor(manager, { name: 'Mill' });
  await saveStoreSettings(manager, { cashStep: 5 });
  await sellTea(cashier, 9);
  const drawerId = await openDrawer(cashier, 10_000);
  await refundOne(manager, await sellTea(cashier, 3));
  await sellTea(cashier, 1, { discount: { amount: 37 } });
  await sellTea(cashier, 2, { method: 'card' });
  await voidSale(manager, await sellTea(cashier, 4));
  const lines = [{ productId, packs: 1000, packSize: 1000, packCost: 55_000 }];
  const toSafe = { id: 'safe', amount: -5000, reason: 'To the safe' };
  for (const step of [
    () => moveCash(cashier, { id: 'coins', amount: 2000, reason: 'More change' }),
    () => Promise.all([moveCash(cashier, toSafe), moveCash(cashier, toSafe)]),
    () => saveExpense(manager, { id: 'soap', category: 'Supplies', amount: 349, fromDrawer: true }),
    () => addVendorEntry(manager, { id: 'paid', vendorId, type: 'payment', amount: 1200, method: 'drawer' }),
    () => addVendorEntry(manager, { id: 'purse', vendorId, type: 'payment', amount: 700, method: 'cash' }),
    () => receiveDelivery(manager, { id: 'goods', vendorId, lines, paidBy: 'drawer' }),
  ]) {
    clock.now += MINUTE;
    await step();
  }
  expect(await close(cashier, drawerId, 7800)).toMatchObject({ expected: 7866, difference: -66 });
  expect((await readVendor(manager, vendorId)).balance).toBe(-1900);

  await deleteExpense(manager, 'soap');
  const { rows } = daySummary(await readDrawer(cashier, drawerId), await readWorkplace(cashier), exportJob());
  expect(rows.flatMap(({ label, value }) => (value ? `${label} ${value}` : [])).slice(3)).toEqual([
    'Sales (3) 59.65',
    'Refunds (1) -10.00',
    'Revenue USD 49.65',
    'Cash 29.65',
    'Card 20.00',
    'Tax included 0.00',
    'Discounts given 0.37',
    'Voided sales 1',
    'Opening float 100.00',
    'Cash sales less refunds 29.65',
    'Cash in: More change 20.00',
    'Cash out: To the safe -50.00',
    'Expense: Supplies -3.49',
    'Vendor: Mill -12.00',
    'Vendor: Mill -5.50',
    'Expected 78.66',
    'Counted 78.00',
    'Short 0.66',
  ]);
  expect(await readLastFloat(cashier)).toBe(10_000);
});

test('an open drawer follows a corrected expense and a reversed payment', async () => {
  const { manager } = await shopWithDrawers();
  const entry = { vendorId: await saveVendor(manager, { name: 'Mill' }), method: 'drawer' };
  const drawerId = await openDrawer(manager, 10_000);
  await saveExpense(manager, { id: 'soap', category: 'Supplies', amount: 3490, fromDrawer: true });
  await saveExpense(manager, { id: 'soap', amount: 349 });
  await addVendorEntry(manager, { ...entry, id: 'paid', type: 'payment', amount: 1200 });
  await reverseDocument(manager, { targetId: 'paid', reason: 'Typed twice' });
  await addVendorEntry(manager, { ...entry, id: 'back', type: 'vendorRefund', amount: 50 });
  expect((await close(manager, drawerId)).expected).toBe(10_000 - 349 + 50);
});

test('money counts in the drawer that it crossed, also when the server refuses a refund', async () => {
  const { owner: a, addTablet, sellTea } = await shopWithDrawers();
  const first = await openDrawer(a, 0);
  const [voided, refunded] = [await sellTea(a, 2), await sellTea(a, 1)];
  await syncAll(a);
  const b = { ...a, till: (await addTablet()).till };
  const second = await openDrawer(b, 5000);
  await voidSale(b, voided);
  for (const tablet of [a, b]) await refundOne(tablet, refunded);
  await syncAll(a, b);

  expect((await close(a, first)).expected).toBe(2000);
  expect((await close(b, second)).expected).toBe(2000);
  const { day } = await readWorkplace(a);
  expect(await readDrawerTotals(a, { range: { from: day, to: day } })).toMatchObject({ revenue: 0, cash: 0 });
});

test('a void shows on the summary of the drawer that handed the money back', async () => {
  const { manager, sellTea } = await shopWithDrawers();
  const morning = await openDrawer(manager, 0);
  const saleId = await sellTea(manager, 2);
  await close(manager, morning);
  const evening = await openDrawer(manager, 5000);
  await voidSale(manager, saleId);
  expect(await close(manager, evening)).toMatchObject({ expected: 3000, takings: { voidCount: 1 } });
});

test('a void that the server refuses has still paid out of its drawer', async () => {
  const { owner: a, addTablet, sellTea } = await shopWithDrawers();
  const saleId = await sellTea(a, 2);
  await syncAll(a);
  const b = { ...a, till: (await addTablet()).till };
  const drawerId = await openDrawer(b, 5000);
  await refundOne(a, saleId);
  await voidSale(b, saleId);
  await syncAll(a, b);

  expect((await close(b, drawerId)).expected).toBe(3000);
  const { day } = await readWorkplace(b);
  const totals = await readDrawerTotals(b, { range: { from: day, to: day } });
  expect(totals).toMatchObject({ revenue: 1000, cash: -1000, refused: 2000 });
});

test('a cashier’s history reaches their own drawers, however many others came since', async () => {
  const { cashier, manager, clock } = await shopWithDrawers();
  const own = await openDrawer(cashier, 0);
  await close(cashier, own);
  clock.now += MINUTE;
  await close(manager, await openDrawer(manager, 0));
  expect(await listDrawers(cashier, 1)).toMatchObject([{ id: own }]);
});

test('cash on an unfinished sale counts once, in the drawer that took it', async () => {
  const { cashier, productId } = await shopWithDrawers();
  const first = await openDrawer(cashier, 1000);
  const tenders = [{ method: 'cash', amount: 400 }];
  const cart = await fillCart(cashier, [{ productId }], { tenders });
  await saveCart(cashier, cart);
  expect((await close(cashier, first)).expected).toBe(1400);

  const second = await openDrawer(cashier, 1000);
  await sell(cashier, cart, [...tenders, { method: 'cash', amount: 2000 }]);
  expect((await close(cashier, second)).expected).toBe(1600);
});

test('a sale stays in its drawer when the clock is put back', async () => {
  const { cashier, clock, sellTea } = await shopWithDrawers();
  await sellTea(cashier, 5);
  const drawerId = await openDrawer(cashier, 0);
  backdate(cashier, () => clock.now - 2 * DAY_LENGTH);
  await sellTea(cashier, 1);
  expect((await close(cashier, drawerId)).expected).toBe(1000);
  expect((await readWorkplace(cashier)).drawer).toBeNull();
});

test('a drawer opens once and closes once, and pays for nothing while it is closed', async () => {
  const { manager } = await shopWithDrawers();
  const expense = { id: 'soap', category: 'Supplies', amount: 349, fromDrawer: true };
  await expect(saveExpense(manager, expense)).rejects.toMatchObject({ code: 'drawerClosed' });
  const drawerId = await openDrawer(manager, 100);
  await expect(openDrawer(manager, 100)).rejects.toMatchObject({ code: 'drawerOpen' });
  await saveStoreSettings(manager, { usesDrawer: false });
  await close(manager, drawerId, 90);
  await expect(close(manager, drawerId, 100)).rejects.toMatchObject({ code: 'conflict' });
  await expect(openDrawer(manager, 100)).rejects.toMatchObject({ code: 'noDrawer' });
});

test('only a manager pays from a drawer, or sees and closes another tablet’s', async () => {
  const { cashier, manager, addTablet, sellTea } = await shopWithDrawers();
  const forbidden = { code: 'forbidden' };
  const drawerId = await openDrawer(cashier, 500);
  await sellTea(cashier, 1);
  const paying = { drawerId, amount: -100, reason: 'Rent', source: { kind: 'expense', id: 'rent' } };
  await expect(write(cashier, ({ record }) => record('cashMovement', paying))).rejects.toMatchObject(
    forbidden,
  );
  await syncAll(cashier);

  const { till } = await addTablet();
  expect(await listDrawers({ ...cashier, till })).toEqual([]);
  await expect(close({ ...cashier, till }, drawerId)).rejects.toMatchObject(forbidden);
  expect((await close({ ...manager, till }, drawerId, 1500)).difference).toBe(0);
  await syncAll({ ...manager, till }, cashier);
  expect((await readWorkplace(cashier)).drawer).toBeNull();
});
