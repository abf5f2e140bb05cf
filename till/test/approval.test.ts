import { approveCart } from '@point-sale/core/sales/approval';
import { changeLine } from '@point-sale/core/sales/cart';
import { expect, test } from 'vitest';
import { fillCart } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { verifyPin } from '../src/access/pins';
import { verifyApprover } from '../src/sales/approve';
import { readSaleDetail } from '../src/sales/history';
import { sell } from '../src/sales/sell';
import { realServer } from './support/server';
import { withStaff } from './support/staffed-shop';

const { newShop } = realServer();
const staffedShop = () => newShop().then(withStaff);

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
  await expect(verifyApprover(cashier, cashier.userId, '2222')).rejects.toMatchObject({ code: 'forbidden' });
  await verifyApprover(cashier, owner.userId, '2468');
  for (let tries = 0; tries < 5; tries += 1)
    await expect(verifyApprover(cashier, owner.userId, '0000')).rejects.toThrow();
  await expect(verifyPin(owner.till, owner.userId, '2468')).rejects.toMatchObject({ code: 'lockedOut' });
});

test('a sale names no approver for a discount that a manager raised, or took off, after the approval', async () => {
  const { owner, manager, productId } = await staffedShop();
  for (const [discount, amount] of [
    [{ percent: 500000 }, 500],
    [null, 1000],
  ]) {
    const cart = await fillCart(manager, [{ productId, discount: { percent: 200000 } }]);
    const changed = changeLine(approveCart(cart, owner.userId), productId, { discount });
    await sell(manager, changed, [{ method: 'card', amount }]);
    expect((await readSaleDetail(owner, cart.id)).sale.approverId).toBeNull();
  }
});
