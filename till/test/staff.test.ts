import { describe, expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { signInTablet, syncAll } from '../../tools/harness/shop';
import { giveSignIn } from '../src/access/accounts';
import { setOwnPin, verifyPin } from '../src/access/pins';
import { listUsers, saveUser } from '../src/access/users';
import { saveBusiness } from '../src/business/business';
import {
  chooseStore,
  currentStore,
  listAllStores,
  saveStore,
  saveStoreSettings,
} from '../src/business/stores';
import { saveCategory } from '../src/catalog/categories';
import { saveProduct } from '../src/catalog/products';
import { saveExpense } from '../src/expenses/expenses';
import { listVendors, saveVendor } from '../src/purchasing/vendors';
import { readDashboard } from '../src/reports/dashboard';
import { refundSale, voidSale } from '../src/sales/undo';
import { adjustStock } from '../src/stock/adjust';
import { createRate } from '../src/tax/rates';
import { realServer } from './support/server';

const { newShop, url } = realServer();
const branch = { name: 'Branch', code: 'BR', timeZone: 'UTC', defaultRateId: null, active: true };
const forbidden = { code: 'forbidden' };
const day = '2027-03-01';

async function staffedShop() {
  const shop = await newShop();
  const { owner } = shop;
  const branchId = await saveStore(owner, branch);
  async function hire(role, storeId, pin) {
    const user = { displayName: role, role, storeIds: [storeId], active: true };
    const id = await saveUser(owner, { ...user, pin });
    return { ...owner, userId: id, record: { ...user, id } };
  }
  const productId = await saveProduct(owner, { name: 'Tea', sku: 'T', salePrice: 100 });
  return {
    ...shop,
    branchId,
    productId,
    saleId: await ringUp(owner, [{ productId }]),
    manager: await hire('manager', owner.storeId, '1111'),
    cashier: await hire('cashier', owner.storeId, '2222'),
    outsider: await hire('manager', branchId, '2222'),
  };
}

const everyone = ['owner', 'manager', 'cashier'];
const managers = ['owner', 'manager'];
const owners = ['owner'];

describe.each([
  ['sell', everyone, (who, { productId }) => ringUp(who, [{ productId }])],
  ['sell exempt', managers, (who, { productId }) => ringUp(who, [{ productId }], { exemption: 'Charity' })],
  ['void', managers, (who, { saleId }) => voidSale(who, saleId)],
  [
    'refund',
    managers,
    (who, { saleId }) =>
      refundSale(who, { id: 'r', saleId, lines: [{ line: 0, qty: 1000 }], method: 'cash', reason: '' }),
  ],
  ['edit a product', managers, (who, { productId }) => saveProduct(who, { id: productId, salePrice: 1 })],
  ['add a category', managers, (who) => saveCategory(who, { name: 'Drinks' })],
  [
    'adjust stock',
    managers,
    (who, { productId }) => adjustStock(who, { productId, delta: 1, reason: 'count', note: '' }),
  ],
  ['add a vendor', managers, (who) => saveVendor(who, { name: 'Wholesaler' })],
  ['read vendors', managers, (who) => listVendors(who)],
  [
    'add an expense',
    managers,
    (who) => saveExpense(who, { id: 'e', day, category: 'Rent', note: '', amount: 1, tax: 0, rate: null }),
  ],
  [
    'read the dashboard',
    managers,
    (who) => readDashboard(who, { storeId: who.storeId, range: { from: day, to: day } }),
  ],
  ['read users', managers, (who) => listUsers(who)],
  ['edit a cashier', managers, (who, { cashier }) => saveUser(who, { ...cashier.record, pin: '9999' })],
  ['change till settings', managers, (who) => saveStoreSettings(who, { idleLockMin: 9 })],
  [
    'make an owner',
    owners,
    (who, { cashier }) => saveUser(who, { ...cashier.record, role: 'owner', pin: '9999' }),
  ],
  ['switch to another store', owners, (who, { branchId }) => chooseStore(who, branchId)],
  [
    'add a rate',
    owners,
    (who) =>
      createRate(who, { name: 'VAT', kind: 'standard', inclusive: true, parts: [{ name: 'VAT', pct: 1 }] }),
  ],
  ['read stores', owners, (who) => listAllStores(who)],
  ['add a store', owners, (who) => saveStore(who, { ...branch, code: 'NEW' })],
  ['rename the business', owners, (who) => saveBusiness(who, { name: 'Other' })],
])('to %s', (_, allowed, act) => {
  test(`is for ${allowed.join(', ')} only`, async () => {
    const shop = await staffedShop();
    for (const role of everyone.filter((role) => !allowed.includes(role))) {
      await expect(act(shop[role], shop)).rejects.toMatchObject({
        code: expect.stringMatching(/forbidden|needsApproval/),
      });
    }
    await act(shop[allowed.at(-1)], shop);
  });
});

test("a manager can do nothing in another store, nor change an owner or another store's staff", async () => {
  const { owner, manager, outsider, productId } = await staffedShop();
  await expect(ringUp(outsider, [{ productId }])).rejects.toMatchObject(forbidden);
  const ownerRecord = { id: owner.userId, displayName: 'Owner', role: 'owner', storeIds: [], active: true };
  await expect(saveUser(manager, { ...ownerRecord, pin: '9999' })).rejects.toMatchObject(forbidden);
  await expect(saveUser(manager, { ...outsider.record, active: false })).rejects.toMatchObject(forbidden);
  await expect(saveUser(owner, { ...ownerRecord, active: false })).rejects.toMatchObject({
    code: 'lastOwner',
  });
});

test('joining a store checks the PIN against its staff', async () => {
  const { owner, outsider, branchId } = await staffedShop();
  const moved = { ...outsider.record, storeIds: [branchId, owner.storeId] };
  await expect(saveUser(owner, moved)).rejects.toMatchObject({ code: 'pinNeeded', field: 'pin' });
  await expect(saveUser(owner, { ...moved, pin: '2222' })).rejects.toMatchObject({ code: 'pinTaken' });
  await saveUser(owner, { ...moved, pin: '3333' });
  await verifyPin(owner.till, outsider.userId, '3333');
});

test('a stale PIN reset does not bring a deactivated user back', async () => {
  const { owner, cashier, addTablet } = await staffedShop();
  await syncAll(owner);
  const other = await addTablet();
  await saveUser(owner, { ...cashier.record, active: false });
  await saveUser(other, { ...cashier.record, pin: '5555' });
  await syncAll(owner, other);
  await expect(verifyPin(other.till, cashier.userId, '5555')).rejects.toMatchObject({ code: 'wrongPin' });
});

test("a manager's sign-in gives a tablet their store alone, where an owner has a manager's rights", async () => {
  const { owner, outsider, account, branchId } = await staffedShop();
  await setOwnPin(owner, '7777');
  await syncAll(owner);
  const request = { userId: outsider.userId, email: `m.${account.email}`, newPassword: 'their password' };
  await expect(giveSignIn(owner, { ...request, password: 'wrong' })).rejects.toMatchObject({
    field: 'password',
  });
  await giveSignIn(owner, { ...request, password: account.password });

  const tablet = await signInTablet(url(), { email: request.email, password: request.newPassword });
  expect(tablet.storeId).toBe(branchId);
  await verifyPin(tablet.till, owner.userId, '7777');
  await expect(saveBusiness({ ...tablet, userId: owner.userId }, { name: 'Other' })).rejects.toMatchObject(
    forbidden,
  );
});

test('a tablet leaves a deactivated store, and the last one stays active', async () => {
  const { owner, branchId } = await staffedShop();
  await saveStore(owner, { ...(await currentStore(owner.till)), active: false });
  expect((await currentStore(owner.till)).id).toBe(branchId);
  await expect(saveStore(owner, { ...branch, id: branchId, active: false })).rejects.toMatchObject({
    code: 'lastStore',
  });
});
