import { approveCart } from '@point-sale/core/sales/cart';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { fillCart, ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { setOwnPin, verifyPin } from '../src/access/pins';
import { saveUser } from '../src/access/users';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { verifyApprover } from '../src/sales/approve';
import { listSales, readSaleDetail } from '../src/sales/history';
import { findForSale } from '../src/sales/lookup';
import { sell } from '../src/sales/sell';
import { refundSale, voidSale } from '../src/sales/undo';
import { realServer } from './support/server';

const { newShop } = realServer();

async function staffedShop() {
  const { owner, clock } = await newShop();
  await setOwnPin(owner, '2468');
  const userId = await saveUser(owner, {
    displayName: 'Cashier',
    role: 'cashier',
    storeIds: [owner.storeId],
    active: true,
    pin: '1357',
  });
  const productId = await saveProduct(owner, {
    name: 'Green tea',
    sku: 'GT-12',
    barcode: '4006381333931',
    salePrice: 1000,
    openingStock: 5000,
  });
  return { owner, clock, productId, cashier: { ...owner, userId } };
}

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

test('a discount over the limit sells only with a manager’s approval, which the server accepts', async () => {
  const { owner, cashier, productId } = await staffedShop();
  const cart = await fillCart(cashier, [{ productId, discount: { percent: 200000 } }]);
  const tenders = [{ method: 'card', amount: 800 }];
  await expect(sell(cashier, cart, tenders)).rejects.toMatchObject({ code: 'needsApproval' });
  await expect(sell(cashier, approveCart(cart, cashier.userId), tenders)).rejects.toMatchObject({
    code: 'forbidden',
  });
  await sell(cashier, approveCart(cart, owner.userId), tenders);
  await syncAll(owner);
  expect(await readSaleDetail(owner, cart.id)).toMatchObject({
    syncState: 'synced',
    sale: { approverId: owner.userId },
  });
});

test('wrong PINs at the manager’s prompt lock that manager out, and a cashier’s PIN approves nothing', async () => {
  const { owner, cashier } = await staffedShop();
  await expect(verifyApprover(cashier, cashier.userId, '1357')).rejects.toMatchObject({ code: 'forbidden' });
  await verifyApprover(cashier, owner.userId, '2468');
  for (let tries = 0; tries < 5; tries += 1)
    await expect(verifyApprover(cashier, owner.userId, '0000')).rejects.toThrow();
  await expect(verifyPin(owner.till, owner.userId, '2468')).rejects.toMatchObject({ code: 'lockedOut' });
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

test.each([
  ['4006381333931', 1],
  ['gt-12', 1],
  ['green', 1],
  ['40063813', 0],
  ['GT-1', 0],
  ['-', 0],
])('Enter on "%s" finds %d product', async (entry, count) => {
  const { cashier } = await staffedShop();
  expect(await findForSale(cashier, entry)).toHaveLength(count);
});
