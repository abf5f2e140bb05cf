import { DAY_LENGTH } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { fillCart, ringUp } from '../../tools/harness/selling';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { listReceipts, listSales, readSale } from '../src/sales/history';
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
  const {
    sale: { id: split },
  } = await sell(cashier, await fillCart(cashier, [{ productId }]), [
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

test('a receipt is found by its number, its total or a product, and a refund has its own row', async () => {
  const { owner, cashier, clock, productId } = await staffedShop();
  const jam = await saveProduct(owner, { name: 'Plum jam', sku: 'JAM', salePrice: 345 });
  const tea = await ringUp(owner, [{ productId }]);
  clock.now += 3 * DAY_LENGTH;
  const both = await ringUp(cashier, [{ productId: jam }, { productId }]);
  clock.now += 1000;
  const back = await refundSale(owner, {
    id: 'back',
    saleId: both,
    lines: [{ line: 0, qty: 1000 }],
    reason: '',
  });
  await saveProduct(owner, { id: jam, archived: true });
  const found = async (text, amount = null, who = owner) =>
    (await listReceipts(who, { search: { text, amount } })).map(({ id }) => id);

  expect(await listReceipts(owner)).toMatchObject([
    { id: back, saleId: both, total: 345 },
    { id: both },
    { id: tea },
  ]);
  expect(await found('main-20270301-a0001')).toEqual([tea]);
  expect(await found('RF-MAIN-20270304-A0001')).toEqual([back]);
  expect(await found('A1')).toEqual([back, both, tea]);
  expect(await found('0301-A')).toEqual([tea]);
  expect(await found('13.45', 1345)).toEqual([both]);
  expect(await found('green')).toEqual([both, tea]);
  expect(await found('4006381333931')).toEqual([both, tea]);
  expect(await found('plum')).toEqual([back, both]);
  expect(await found('green', null, cashier)).toEqual([both]);
  expect(await found("%' *")).toEqual([]);
});
