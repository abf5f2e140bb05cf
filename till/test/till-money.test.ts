import { expect, test } from 'vitest';
import { fillCart, ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { saveStoreSettings } from '../src/business/stores';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { readDrawerTotals } from '../src/reports/takings';
import { listReceipts, readSale, readSaleDetail } from '../src/sales/history';
import { sell } from '../src/sales/sell';
import { refundSale, voidSale } from '../src/sales/undo';
import { listMovements } from '../src/stock/movements';
import { withdrawFailed } from '../src/syncing/failed';
import { realServer } from './support/server';
import { withStaff } from './support/staffed-shop';

const { newShop } = realServer();
const staffedShop = () => newShop().then(withStaff);
const range = { from: '2027-03-01', to: '2027-03-01' };
const cash = (amount) => ({ method: 'cash', amount });
const card = (amount) => ({ method: 'card', amount });

async function refund(manager, saleId, qty, choices = {}) {
  const id = manager.till.newId();
  await refundSale(manager, { id, saleId, lines: [{ line: 0, qty }], reason: '', ...choices });
  return (await readSale(manager, saleId)).refunds.find((made) => made.id === id).data.payments;
}

test('cash counts under the cashier who took it, whoever finishes the sale', async () => {
  const { manager, cashier, productId } = await staffedShop();
  const {
    sale: { id: saleId },
  } = await sell(manager, await fillCart(manager, [{ productId }]), [
    { ...cash(400), takenBy: cashier.userId },
    { ...cash(1000), takenBy: manager.userId },
  ]);
  const cashOf = async (cashierId) => (await readDrawerTotals(manager, { range, cashierId })).cash;
  expect([await cashOf(cashier.userId), await cashOf(manager.userId), await cashOf(null)]).toEqual([
    400, 600, 1000,
  ]);
  await voidSale(manager, saleId);
  expect(await cashOf(cashier.userId)).toBe(0);
});

test('a refund goes back to the card up to what it paid, then in cash, unless a method is chosen', async () => {
  const { owner, productId } = await staffedShop();
  const split = async (qty, ...tenders) =>
    (await sell(owner, await fillCart(owner, [{ productId, qty }]), tenders)).sale.id;
  const inParts = await split(4000, cash(2500), card(1500));
  expect(await refund(owner, inParts, 1000)).toEqual([card(1000)]);
  expect(await refund(owner, inParts, 1000)).toEqual([card(500), cash(500)]);
  expect(await refund(owner, inParts, 1000)).toEqual([cash(1000)]);
  expect(await refund(owner, inParts, 1000, { method: 'card' })).toEqual([card(1000)]);

  await saveProduct(owner, { id: productId, salePrice: 7919 });
  expect(await refund(owner, await split(1000, card(1000), cash(6919)), 1000)).toEqual([
    card(1000),
    cash(6919),
  ]);
  await syncAll(owner);
  expect((await listReceipts(owner)).map(({ syncState }) => syncState)).toEqual(Array(7).fill('synced'));
});

test('with cash rounded, refunds pay out no more than the sale took, and no sale is rounded to nothing', async () => {
  const { owner, productId } = await staffedShop();
  await saveStoreSettings(owner, { cashStep: 5 });
  await saveProduct(owner, { id: productId, salePrice: 33 });
  const saleId = await ringUp(owner, [{ productId, qty: 3000 }]);
  for (const amount of [35, 35, 30]) expect(await refund(owner, saleId, 1000)).toEqual([cash(amount)]);

  await saveStoreSettings(owner, { cashStep: 1000 });
  await saveProduct(owner, { id: productId, salePrice: 450 });
  const cart = await fillCart(owner, [{ productId }]);
  await expect(sell(owner, cart, [cash(0)])).rejects.toThrow('Enter more than zero.');
  await sell(owner, cart, [cash(500)]);
  expect((await readSale(owner, cart.id)).sale.data.payments).toEqual([{ ...cash(450), tendered: 500 }]);
});

test('damaged goods are refunded and written off in one step', async () => {
  const { manager, productId } = await staffedShop();
  await refund(manager, await ringUp(manager, [{ productId, qty: 2000 }]), 1000, { writtenOff: true });
  expect((await readProduct(manager, productId)).stockQty).toBe(3000);
  const movements = (await listMovements(manager, { productId })).map(({ reason, delta }) => [reason, delta]);
  expect(movements).toEqual(
    expect.arrayContaining([
      ['refund', 1000],
      ['damage', -1000],
    ]),
  );
});

test('an unsent refund reads pending, and a refused one stays on its sale and in the cash totals', async () => {
  const { owner, addTablet, productId } = await staffedShop();
  const saleId = await ringUp(owner, [{ productId }]);
  await ringUp(owner, [{ productId, qty: 3000 }]);
  await syncAll(owner);
  const other = { ...(await addTablet()), storeId: owner.storeId };
  await refund(other, saleId, 1000);
  await refund(owner, saleId, 1000);
  expect((await readSaleDetail(owner, saleId)).syncState).toBe('pending');
  const statesOfSale = async () =>
    (await listReceipts(owner, { range }))
      .filter((row) => [row.id, row.saleId].includes(saleId))
      .map((row) => row.syncState)
      .sort();
  expect(await statesOfSale()).toEqual(['pending', 'pending']);

  await syncAll(other, owner);
  const { refunds, refusedRefunds } = await readSaleDetail(owner, saleId);
  expect([refunds.length, refusedRefunds.length]).toEqual([1, 1]);
  expect(await statesOfSale()).toEqual(['failed', 'failed', 'synced']);
  expect(await readDrawerTotals(owner, { range })).toMatchObject({
    revenue: 3000,
    refused: 1000,
    cash: 2000,
  });
  await withdrawFailed(owner, refusedRefunds[0].id, 'The customer gave it back');
  expect(await readDrawerTotals(owner, { range })).toMatchObject({ refused: 0, cash: 3000 });
});
