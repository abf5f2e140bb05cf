import { DAY_LENGTH } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { fillCart, ringUp } from '../../tools/harness/selling';
import { readProduct } from '../src/catalog/product-queries';
import { listSales, readSale } from '../src/sales/history';
import { sell } from '../src/sales/sell';
import { refundSale, voidSale } from '../src/sales/undo';
import { realServer } from './support/server';
import { withStaff } from './support/staffed-shop';

const { newShop } = realServer();
const staffedShop = () => newShop().then(withStaff);

test('sales are filtered by day, cashier and method, and a cashier cannot ask for another’s', async () => {
  const { owner, cashier, clock, productId } = await staffedShop();
  const first = await ringUp(owner, [{ productId }]);
  clock.now += DAY_LENGTH;
  const split = await sell(cashier, await fillCart(cashier, [{ productId }]), [
    { method: 'card', amount: 400 },
    { method: 'cash', amount: 600 },
  ]);
  const found = async (who, filter) => (await listSales(who, filter)).map(({ id }) => id);
  expect(await found(owner, { method: 'cash' })).toEqual([split, first]);
  expect(await found(owner, { method: 'card' })).toEqual([split]);
  expect(await found(owner, { cashierId: owner.userId })).toEqual([first]);
  expect(await found(owner, { range: { from: '2027-03-01', to: '2027-03-01' } })).toEqual([first]);
  expect(await found(cashier, { cashierId: owner.userId })).toEqual([split]);
});

test('a void restores stock on the sale’s own day only, and excludes a refund', async () => {
  const { owner, cashier, clock, productId } = await staffedShop();
  const [voided, refunded, old] = [
    await ringUp(owner, [{ productId }]),
    await ringUp(owner, [{ productId }]),
    await ringUp(owner, [{ productId }]),
  ];
  const refund = (saleId) =>
    refundSale(owner, {
      id: `r-${saleId}`,
      saleId,
      lines: [{ line: 0, qty: 1000 }],
      method: 'cash',
      reason: '',
    });
  await expect(voidSale(cashier, voided)).rejects.toMatchObject({ code: 'forbidden' });
  await voidSale(owner, voided);
  await Promise.all([refund(refunded), refund(refunded)]);
  await expect(refund(voided)).rejects.toThrow('A voided sale cannot be refunded.');
  await expect(voidSale(owner, refunded)).rejects.toThrow('A sale with a refund cannot be voided.');
  clock.now += DAY_LENGTH;
  await expect(voidSale(owner, old)).rejects.toMatchObject({ code: 'voidTooLate' });
  expect((await readProduct(owner, productId)).stockQty).toBe(4000);
});

test('a sale is hidden from other cashiers', async () => {
  const { owner, cashier, productId } = await staffedShop();
  const saleId = await ringUp(owner, [{ productId }]);
  expect(await listSales(cashier)).toEqual([]);
  await expect(readSale(cashier, saleId)).rejects.toMatchObject({ code: 'forbidden' });
});
