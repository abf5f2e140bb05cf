import { distinctName } from '@point-sale/core/access/names';
import { expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { signInTablet, syncAll } from '../../tools/harness/shop';
import { giveSignIn } from '../src/access/accounts';
import { hasPin, setOwnPin, verifyPin } from '../src/access/pins';
import { logIn } from '../src/access/session';
import { listStaff, readUserToEdit, saveUser } from '../src/access/users';
import { saveBusiness } from '../src/business/business';
import { currentStore, saveStore } from '../src/business/stores';
import { adoptSession } from '../src/open-till';
import { hasFinishedFirstSync } from '../src/syncing/status';
import { realServer } from './support/server';
import { addSettableTablet } from './support/settable-tablet';
import { branch, withStaff } from './support/staffed-shop';

const { newShop, url } = realServer();
const staffedShop = () => newShop().then(withStaff);
const forbidden = { code: 'forbidden' };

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
  await expect(saveBusiness({ ...tablet, userId: owner.userId }, { name: 'Other' })).rejects.toThrow(
    'The account that this tablet is signed in with',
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

test('a deactivated store leaves its cashiers, whom their manager can then edit', async () => {
  const { owner, manager, cashier, branchId } = await staffedShop();
  await saveUser(owner, { id: cashier.userId, storeIds: [owner.storeId, branchId], pin: '3333' });
  await expect(readUserToEdit(manager, cashier.userId)).rejects.toMatchObject(forbidden);
  await saveStore(owner, { id: branchId, active: false });
  expect(await readUserToEdit(manager, cashier.userId)).toMatchObject({ storeIds: [owner.storeId] });
});

test('a colleague’s name is refused, and two that met offline are numbered', async () => {
  const { owner, clock, addTablet } = await newShop();
  const other = await addTablet();
  const sam = { displayName: 'Sam', role: 'cashier', storeIds: [owner.storeId], active: true };
  await saveUser(owner, sam);
  await expect(saveUser(owner, { ...sam, displayName: 'sam' })).rejects.toMatchObject({
    field: 'displayName',
  });
  clock.now += 1000;
  await saveUser(other, sam);
  await syncAll(owner, other);
  const staff = await listStaff(owner.till, owner.storeId);
  expect(staff.map((user) => distinctName(user, staff))).toEqual(['Owner', 'Sam', 'Sam (2)']);
});

test('a tablet that signs in as someone whose PIN it lacks stays shut until a sync has brought it', async () => {
  const shop = await newShop();
  const tablet = await addSettableTablet(shop);
  await setOwnPin(shop.owner, '2468');
  await syncAll(shop.owner);
  const { db, device } = tablet.till;
  await db.destroy();
  const till = await adoptSession(device, await logIn(device, url(), shop.account));
  const state = async () => [await hasFinishedFirstSync(till), await hasPin(till, tablet.userId)];
  expect(await state()).toEqual([false, false]);
  await syncAll({ till });
  expect(await state()).toEqual([true, true]);
});
