import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { doneAnswer } from '@point-sale/core/access/api';
import { LIMITS } from '@point-sale/core/limits';
import { requireSendable } from '@point-sale/core/sync/size';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { addRoute } from '../../tools/harness/network';
import { ringUp } from '../../tools/harness/selling';
import { openShop, signInTablet, syncAll } from '../../tools/harness/shop';
import { readCaches } from '../../tools/harness/snapshot';
import { startSimulatedServer } from '../../tools/simulate/server';
import { hasPin } from '../src/access/pins';
import { saveUser } from '../src/access/users';
import { listStores, saveStore, saveStoreSettings } from '../src/business/stores';
import { listDuplicateCodes } from '../src/catalog/duplicate-codes';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { moveCash } from '../src/drawer/move-cash';
import { openDrawer } from '../src/drawer/open-and-close';
import { rebuildCaches } from '../src/log/rebuild';
import { addVendorEntry } from '../src/purchasing/entries';
import { readVendor, saveVendor } from '../src/purchasing/vendors';
import { refundSale, voidSale } from '../src/sales/undo';
import { serverOf } from '../src/sync/client';
import { syncOnce } from '../src/sync/engine';
import { countUnsynced } from '../src/sync/outbox';
import { pushPending } from '../src/sync/push';
import { countUnrestored } from '../src/sync/recovery';
import { startRound } from '../src/sync/round';
import { approveFailed, listWithdrawals, retryFailed, withdrawFailed } from '../src/syncing/failed';
import { signInAgain } from '../src/syncing/lost-server';
import { listTablets, signOutTablet } from '../src/syncing/tablets';
import { listUnsynced } from '../src/syncing/unsynced';
import { createRate, listRates } from '../src/tax/rates';

const nothingUnsynced = { pending: 0, failed: 0 };
let dir, server, route, shop, owner, manager, south, productId, staff, cutPushes;

const edit = (name, change) => saveUser(owner, Object.assign(staff[name], change));
const sellOne = (operator) => ringUp(operator, [{ productId, qty: 2000 }]);
const refundAll = (operator, saleId) =>
  refundSale(operator, {
    id: operator.till.newId(),
    saleId,
    lines: [{ line: 0, qty: 2000 }],
    method: 'cash',
    reason: '',
  });
const stockAt = async (operator) => (await readProduct(operator, productId)).stockQty;
const failedAt = (operator) => listUnsynced(operator, 'failed');
const salesAt = async ({ till }) =>
  (await till.db.selectFrom('sales').select('id').execute()).map(({ id }) => id).sort();

beforeEach(async () => {
  dir = mkdtempSync(join(tmpdir(), 'point-sale-'));
  server = await startSimulatedServer(dir, Date.now, () => {});
  cutPushes = false;
  route = addRoute(async (call) => (cutPushes && call.url === '/sync/push' ? null : server.receive(call)));
  shop = await openShop(route.url);
  ({ owner } = shop);
  south = await saveStore(owner, {
    name: 'South',
    code: 'S',
    timeZone: 'UTC',
    defaultRateId: null,
    active: true,
  });
  productId = await saveProduct(owner, { name: 'Tea', sku: 'TEA', salePrice: 250, openingStock: 10_000 });
  staff = {};
  for (const role of ['manager', 'cashier']) {
    staff[role] = { displayName: `The ${role}`, role, storeIds: [owner.storeId], active: true };
    staff[role].id = await saveUser(owner, staff[role]);
  }
  await syncOnce(owner.till);
  const { password } = shop.account;
  const data = { userId: staff.manager.id, email: 'manager@example.com', newPassword: password, password };
  await serverOf(owner.till)({ method: 'POST', url: '/auth/account', data }, doneAnswer);
  manager = await signInTablet(route.url, { email: data.email, password });
});
afterEach(async () => {
  await server.close();
  rmSync(dir, { recursive: true });
});

describe('a sale by a cashier who was deactivated meanwhile', () => {
  let saleId;
  beforeEach(async () => {
    saleId = await sellOne({ ...manager, userId: staff.cashier.id });
    await voidSale(manager, saleId);
    await sellOne(manager);
    await edit('cashier', { active: false });
    await syncAll(owner, manager);
  });

  test('fails with the reason and holds up only its own void', async () => {
    expect(await failedAt(manager)).toMatchObject([
      { id: saleId, amount: 500, madeBy: 'The cashier', failure: expect.stringMatching(/deactivated/) },
    ]);
    expect(await listUnsynced(manager, 'pending')).toMatchObject([
      { kind: 'saleVoid', title: expect.stringMatching(/B0001$/), waiting: true },
    ]);
    expect(await salesAt(owner)).toHaveLength(1);
    expect(await listTablets(owner)).toMatchObject([{ isThisOne: true, failed: 0 }, { failed: 1 }]);
  });

  test('goes through on a retry once the cashier is back', async () => {
    await retryFailed(manager, saleId);
    await syncOnce(manager.till);
    expect(await failedAt(manager)).toHaveLength(1);

    await edit('cashier', { active: true });
    await retryFailed(manager);
    await syncAll(owner, manager);
    expect(await countUnsynced(manager.till.db)).toEqual(nothingUnsynced);
    expect(await salesAt(owner)).toContain(saleId);
  });

  test("goes through under a manager's authority, still as the cashier's", async () => {
    await approveFailed(manager, [saleId]);
    await syncAll(manager, owner);
    expect(await countUnsynced(manager.till.db)).toEqual(nothingUnsynced);
    const sale = await owner.till.db.selectFrom('sales').selectAll().where('id', '=', saleId).execute();
    expect(sale).toMatchObject([{ cashierId: staff.cashier.id, status: 'voided' }]);
  });

  test('is withdrawn with its void, and the owner learns why', async () => {
    await expect(withdrawFailed(manager, saleId, ' ')).rejects.toMatchObject({ field: 'reason' });
    expect(await failedAt(manager)).toHaveLength(1);

    await withdrawFailed(manager, saleId, 'Rung up twice');
    await syncAll(manager, owner);
    expect(await countUnsynced(manager.till.db)).toEqual(nothingUnsynced);
    expect(await salesAt(manager)).toEqual(await salesAt(owner));
    const withdrawals = await listWithdrawals(owner);
    expect(withdrawals).toMatchObject(Array(2).fill({ reason: 'Rung up twice', withdrawnBy: 'The manager' }));
    expect(withdrawals.find(({ changeId }) => changeId === saleId).summary).toMatch(
      /^Sale MAIN-\d{8}-B0001 · 5\.00 USD · The cashier$/,
    );
    await expect(withdrawFailed(manager, saleId, 'Again')).rejects.toMatchObject({ code: 'notFailed' });
  });

  test('is still reported to the owner when its withdrawal fails and is withdrawn in turn', async () => {
    const deputy = { displayName: 'Deputy', role: 'manager', storeIds: [owner.storeId], active: true };
    const id = await saveUser(owner, deputy);
    await syncAll(owner, manager);
    await withdrawFailed({ ...manager, userId: id }, saleId, 'Rung up twice');
    await saveUser(owner, { ...deputy, id, active: false });
    await syncAll(owner, manager);

    for (const refused of await failedAt(manager)) await withdrawFailed(manager, refused.id, 'Deputy left');
    await syncAll(manager, owner);
    expect(await countUnsynced(manager.till.db)).toEqual(nothingUnsynced);
    const withdrawals = await listWithdrawals(owner);
    expect(withdrawals.filter(({ reason }) => reason === 'Deputy left')).toHaveLength(2);
    expect(withdrawals.find(({ changeId }) => changeId === saleId)).toMatchObject({
      summary: expect.stringMatching(/^Sale MAIN-\d{8}-B0001 · 5\.00 USD · The cashier$/),
      reason: 'Rung up twice',
      withdrawnBy: 'The manager',
    });
  });

  test('is not for a cashier to see or settle', async () => {
    const userId = await saveUser(manager, { ...staff.cashier, id: undefined, active: true });
    const cashier = { ...manager, userId };
    for (const act of [failedAt, retryFailed, listWithdrawals, listTablets]) {
      await expect(act(cashier)).rejects.toMatchObject({ code: 'forbidden' });
    }
    await expect(approveFailed(cashier, [saleId])).rejects.toMatchObject({ code: 'forbidden' });
    await expect(withdrawFailed(cashier, saleId, 'Mine')).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test('the second of two full refunds stops counting at once, and stays listed with the cash it paid', async () => {
  const saleId = await sellOne(owner);
  await syncAll(owner, manager);
  await refundAll(owner, saleId);
  const second = await refundAll(manager, saleId);
  await syncAll(owner, manager);
  expect(await stockAt(manager)).toBe(10_000);
  expect(await failedAt(manager)).toMatchObject([{ id: second, amount: 500, counts: false }]);
  await expect(approveFailed(manager, [second])).rejects.toMatchObject({ code: 'conflict' });

  await retryFailed(manager);
  expect(await stockAt(manager)).toBe(10_000);
});

test('a withdrawal leaves alone what the server accepted behind the failed change', async () => {
  await saveStoreSettings(manager, { usesDrawer: true });
  const opening = await openDrawer({ ...manager, userId: staff.cashier.id }, 1000);
  await moveCash(manager, { id: 'coins', amount: 200, reason: 'More change' });
  await edit('cashier', { active: false });
  await syncAll(owner, manager);
  await withdrawFailed(manager, opening, 'Opened by mistake');
  await syncAll(manager, owner);
  const movementsAt = ({ till }) => till.db.selectFrom('cashMovements').select('id').execute();
  expect(await movementsAt(manager)).toEqual(await movementsAt(owner));
});

test("a withdrawn edit goes back to the server's version", async () => {
  const deputy = { displayName: 'Deputy', role: 'manager', storeIds: [owner.storeId], active: true };
  const id = await saveUser(owner, deputy);
  await syncAll(owner, manager);
  await saveProduct({ ...manager, userId: id }, { id: productId, salePrice: 1 });
  await saveUser(owner, { ...deputy, id, active: false });
  await syncAll(owner, manager);
  expect((await readProduct(manager, productId)).salePrice).toBe(1);

  await withdrawFailed(manager, (await failedAt(manager))[0].id, 'Wrong price');
  expect((await readProduct(manager, productId)).salePrice).toBe(250);
});

describe("when the account's stores change", () => {
  test('the tablet drops the store that it lost, but keeps what is unsent for an account that may send it', async () => {
    const vendorId = await saveVendor(owner, { name: 'Wholesaler' });
    const charge = (storeId, amount) =>
      addVendorEntry({ ...owner, storeId }, { id: owner.till.newId(), vendorId, type: 'charge', amount });
    await charge(owner.storeId, 100);
    await charge(south, 20);
    await sellOne(owner);
    await syncAll(owner, manager);
    const unsent = await sellOne(manager);
    await edit('manager', { storeIds: [south] });
    await syncAll(owner, manager);

    expect(await listStores(manager.till)).toMatchObject([{ id: south }]);
    expect(await salesAt(manager)).toEqual([unsent]);
    const inSouth = { ...manager, storeId: south };
    expect((await readVendor(inSouth, vendorId)).balance).toBe(120);
    expect(await failedAt(inSouth)).toMatchObject([{ id: unsent, mayResolve: false }]);

    await edit('manager', { storeIds: [owner.storeId, south] });
    await syncAll(owner, manager);
    expect(await countUnsynced(manager.till.db)).toEqual(nothingUnsynced);
    expect(await readCaches(manager.till)).toEqual(await readCaches(owner.till));
  });

  test("the tablet holds the PINs of its stores' staff only", async () => {
    await saveUser(owner, { id: staff.cashier.id, pin: '1357' });
    const holdsPinIn = async (storeIds) => {
      await edit('manager', { storeIds });
      await syncAll(owner, manager);
      return hasPin(manager.till, staff.cashier.id);
    };
    expect(await holdsPinIn([owner.storeId])).toBe(true);
    expect(await holdsPinIn([south])).toBe(false);
    expect(await holdsPinIn([owner.storeId, south])).toBe(true);
  });

  test('a sale of the lost store is dropped once it is accepted, however late', async () => {
    const saleId = await sellOne(manager);
    await edit('manager', { storeIds: [south] });
    await syncAll(owner, manager);
    await retryFailed({ ...manager, storeId: south });

    // The store is given back only for as long as the push takes, so no pull hears of it.
    await edit('manager', { storeIds: [owner.storeId, south] });
    await syncOnce(owner.till);
    await pushPending(startRound(manager.till, {}));
    await edit('manager', { storeIds: [south] });
    await syncAll(owner, manager);
    expect(await salesAt(owner)).toEqual([saleId]);
    expect(await salesAt(manager)).toEqual([]);
  });
});

describe('after the server is restored from a backup', () => {
  beforeEach(() => server.backUp());
  const restore = () => server.restore(server.backups[0]);

  test("one tablet brings back the others' sales too, even when it is cut off halfway", async () => {
    const sales = [await sellOne(owner), await sellOne({ ...manager, userId: staff.cashier.id })];
    await syncAll(manager, owner);
    await edit('cashier', { active: false });
    await syncAll(owner, manager);
    await restore();

    cutPushes = true;
    await expect(syncOnce(manager.till)).rejects.toMatchObject({ code: 'outage' });
    cutPushes = false;
    await syncOnce(manager.till);
    expect(await salesAt(await shop.addTablet())).toEqual(sales.sort());
    expect(await countUnsynced(manager.till.db)).toEqual(nothingUnsynced);
  });

  test('what the account may not send is no failure, and waits for the owner', async () => {
    await createRate(owner, {
      name: 'VAT',
      kind: 'standard',
      inclusive: true,
      parts: [{ name: 'VAT', pct: 1 }],
    });
    const { pending: ownersChanges } = await countUnsynced(owner.till.db);
    await syncAll(owner, manager);
    await restore();
    await syncOnce(manager.till);
    expect(await countUnsynced(manager.till.db)).toEqual(nothingUnsynced);
    expect(await countUnrestored(manager.till.db)).toBe(ownersChanges);
    expect(await listRates(manager)).toHaveLength(1);

    await syncAll(owner, manager);
    expect(await countUnrestored(manager.till.db)).toBe(0);
  });

  test('a sale by a cashier whom the backup never knew does not stay failed', async () => {
    const userId = await saveUser(manager, { ...staff.cashier, id: undefined, displayName: 'New cashier' });
    await syncOnce(manager.till);
    await restore();
    const saleId = await sellOne({ ...manager, userId });
    await syncAll(manager, owner);
    expect(await salesAt(owner)).toEqual([saleId]);
  });

  test('an old deactivation of its own account does not sign the tablet out', async () => {
    await edit('manager', { active: false });
    await edit('manager', { active: true });
    await syncAll(owner);
    async function signInAndSync() {
      manager.till.session = await signInAgain(manager.till, {
        ...shop.account,
        email: 'manager@example.com',
      });
      await syncOnce(manager.till);
    }
    await signInAndSync();
    await restore();
    await signInAndSync();
    expect(await countUnrestored(manager.till.db)).toBe(0);
  });
});

test('a SKU and a barcode that two tablets gave out while apart are flagged until one is changed', async () => {
  const coffee = { name: 'Coffee', sku: 'cof', barcode: '036000291452', salePrice: 1 };
  const id = await saveProduct(owner, coffee);
  await saveProduct(manager, { ...coffee, sku: 'COF', barcode: '0036000291452' });
  await syncAll(manager, owner);
  expect(await listDuplicateCodes(owner)).toMatchObject([
    { field: 'sku', products: [{}, {}] },
    { field: 'barcode', products: [{}, {}] },
  ]);
  await saveProduct(owner, { id, archived: true });
  expect(await listDuplicateCodes(owner)).toEqual([]);
});

test('the owner signs another tablet out with the password, and its sale stays on it', async () => {
  const { tabletId } = manager.till.session;
  await expect(signOutTablet(owner, { tabletId, password: 'wrong' })).rejects.toMatchObject({
    field: 'password',
  });
  await signOutTablet(owner, { tabletId, password: shop.account.password });
  await sellOne(manager);
  await expect(syncOnce(manager.till)).rejects.toMatchObject({ status: 401 });
  expect(await countUnsynced(manager.till.db)).toEqual({ pending: 1, failed: 0 });
});

test('a rebuild repairs damaged totals', async () => {
  await sellOne(owner);
  const before = await readCaches(owner.till);
  await owner.till.db.updateTable('stock').set({ qty: 7 }).execute();
  await owner.till.db.insertInto('productCosts').values({ productId: 'gone', unitCost: 1 }).execute();
  await rebuildCaches(owner.till);
  expect(await readCaches(owner.till)).toEqual(before);
});

test('the largest documents sync, and a larger one is never saved', async () => {
  const name = '茶'.repeat(80);
  const parts = Array.from({ length: LIMITS.partsPerRate }, (_, part) => ({
    name: name.slice(1) + part,
    pct: 10_000,
  }));
  await createRate(owner, { name, kind: 'standard', inclusive: false, parts, isDefault: true });
  await saveProduct(owner, { id: productId, name, sku: name });
  for (let count = 0; count < 6; count++)
    await ringUp(owner, Array(LIMITS.linesPerDocument).fill({ productId }));
  await syncAll(owner, manager);
  expect(await salesAt(manager)).toHaveLength(6);
  expect(() => requireSendable({ data: 'x'.repeat(LIMITS.bodyBytes / 3) })).toThrow(/too large/);
});
