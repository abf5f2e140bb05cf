import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { doneAnswer } from '@point-sale/core/access/api';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { addRoute } from '../../tools/harness/network';
import { nodeDevice } from '../../tools/harness/node-device';
import { ringUp } from '../../tools/harness/selling';
import { openShop, syncAll } from '../../tools/harness/shop';
import { readCaches } from '../../tools/harness/snapshot';
import { startSimulatedServer } from '../../tools/simulate/server';
import { logIn } from '../src/access/session';
import { saveUser } from '../src/access/users';
import { watchStock } from '../src/alerts/watch';
import { listStores, saveStore, saveStoreSettings } from '../src/business/stores';
import { issueTaxInvoice } from '../src/buyers/tax-invoices';
import { applyImport } from '../src/catalog/file/apply';
import { exportCatalog } from '../src/catalog/file/export';
import { previewImport, readCatalogFile } from '../src/catalog/file/preview';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { readDrawer } from '../src/drawer/drawers';
import { closeDrawer, openDrawer } from '../src/drawer/open-and-close';
import { fileReturn } from '../src/filing/file';
import { taxReturnDocument } from '../src/filing/return-document';
import { adoptSession, repairTill, resumeSession } from '../src/open-till';
import { previewDelivery, receiveDelivery } from '../src/purchasing/receiving';
import { reorderAll, reorderProduct, suggestOrder, suggestWithoutVendor } from '../src/purchasing/reorder';
import { saveVendor } from '../src/purchasing/vendors';
import { profitDocument } from '../src/reports/profit';
import { salesLogDocument } from '../src/reports/sales-log';
import { stockValueDocument } from '../src/reports/stock-value';
import { taxReportDocument } from '../src/reports/tax-report-document';
import { readSale } from '../src/sales/history';
import { refundSale, voidSale } from '../src/sales/undo';
import { countStock } from '../src/stock/adjust';
import { serverOf } from '../src/sync/client';
import { startSync, syncOnce } from '../src/sync/engine';
import { countUnsynced } from '../src/sync/outbox';
import { hasFinishedFirstSync, readPullProgress } from '../src/sync/pull-progress';
import { countUnrestored } from '../src/sync/recovery';
import { refillServer, signInAgain } from '../src/syncing/lost-server';
import { exportJob } from './support/exports';

const PAST_SALES = 8;
const PER_PAGE = 2;
const waitsForHistory = { code: 'lacksHistory' };

let dir, server, route, shop, owner, productId, vendorId, pastIds;
/** Runs before each call for history. With false, the call gets no answer. */
let beforeHistory;

const eventually = (check) => vi.waitFor(check, 20_000);
const sellOne = (operator) => ringUp(operator, [{ productId }]);
const stockAt = async (operator) => (await readProduct(operator, productId)).stockQty;
const salesAt = async ({ till }) => (await till.db.selectFrom('sales').select('id').execute()).length;
const lacksHistory = async ({ till }) => (await readPullProgress(till.db)).lacksHistory;
const refund = (operator, saleId) =>
  refundSale(operator, { id: operator.till.newId(), saleId, lines: [{ line: 0, qty: 1000 }], reason: '' });
const delivery = ({ till }) => ({
  id: till.newId(),
  vendorId,
  lines: [{ productId, packs: 10_000, packSize: 1000, packCost: 30_000 }],
});

async function signIn(account = shop.account) {
  const device = nodeDevice({ dir: mkdtempSync(join(dir, 'tablet-')) });
  const till = await adoptSession(device, await logIn(device, route.url, account));
  return { till, userId: till.session.accountId, storeId: owner.storeId };
}

/** Syncs until the link fails, after so many pages of history. */
async function syncPartly({ till }, pages) {
  beforeHistory = () => pages-- > 0;
  await expect(syncOnce(till)).rejects.toMatchObject({ code: 'outage' });
  beforeHistory = () => true;
}

/** A new tablet that holds the first two past sales, and not the refund of the first. */
async function halfway(account?) {
  const tablet = await signIn(account);
  await syncPartly(tablet, 1);
  return tablet;
}

async function expectWhole(tablet, sales) {
  await syncAll(tablet, owner);
  expect(await lacksHistory(tablet)).toBe(false);
  expect(await countUnsynced(tablet.till.db)).toEqual({ pending: 0, failed: 0 });
  expect(await countUnrestored(tablet.till.db)).toBe(0);
  expect(await salesAt(tablet)).toBe(sales);
  expect(await readCaches(tablet.till)).toEqual(await readCaches(owner.till));
}

function startEngine({ till }) {
  const engine = startSync(till);
  onTestFinished(engine.stop);
  return engine;
}

beforeEach(async () => {
  dir = mkdtempSync(join(tmpdir(), 'point-sale-'));
  server = await startSimulatedServer(dir, Date.now, () => {});
  beforeHistory = () => true;
  route = addRoute(async (call) => {
    if (call.params?.history !== 'now') return server.receive(call);
    call.params.limit = PER_PAGE;
    return (await beforeHistory()) ? server.receive(call) : null;
  });
  shop = await openShop(route.url);
  ({ owner } = shop);
  const tea = { name: 'Tea', sku: 'TEA', salePrice: 500, reorderLevel: 15_000 };
  productId = await saveProduct(owner, { ...tea, unitCost: 10_000, openingStock: 10_000 });
  vendorId = await saveVendor(owner, { name: 'Wholesaler' });
  pastIds = [];
  while (pastIds.length < PAST_SALES) pastIds.push(await sellOne(owner));
  await refund(owner, pastIds[0]);
  await receiveDelivery(owner, delivery(owner));
  await syncOnce(owner.till);
});
afterEach(async () => {
  await server.close();
  rmSync(dir, { recursive: true });
});

test('a new tablet opens with no past sale, and sells at the cost that those sales led to', async () => {
  const tablet = await signIn();
  await syncPartly(tablet, 0);
  expect(await hasFinishedFirstSync(tablet.till)).toBe(true);
  expect([await salesAt(tablet), await lacksHistory(tablet)]).toEqual([0, true]);

  const { sale } = await readSale(tablet, await sellOne(tablet));
  // Three were left at 1.00 when ten came at 3.00.
  expect(sale.data.lines[0].unitCost).toBe(25_385);
  await expectWhole(tablet, PAST_SALES + 1);
});

test('history carries on after a restart, from where it was', async () => {
  const tablet = await halfway();
  await tablet.till.db.destroy();
  tablet.till = await resumeSession(tablet.till.device);
  expect([await salesAt(tablet), await lacksHistory(tablet)]).toEqual([PER_PAGE, true]);

  const pulled = [];
  await syncOnce(tablet.till, ({ changes }) => pulled.push(...changes));
  expect(pulled).toHaveLength(PAST_SALES - PER_PAGE + 1);
  await expectWhole(tablet, PAST_SALES);
});

test('sales go out and changes come in between pages of history, and a sync does not wait for its end', async () => {
  const tablet = await halfway();
  const held = [];
  beforeHistory = () => new Promise((release) => held.push(release));
  const engine = startEngine(tablet);
  await eventually(() => expect(held).toHaveLength(1));
  const before = engine.status.getState().history;
  expect(before).toBeGreaterThan(0);

  const saleId = await sellOne(tablet);
  await saveProduct(owner, { id: productId, salePrice: 600 });
  const theirs = await sellOne(owner);
  await syncOnce(owner.till);
  const syncing = engine.syncNow();
  held[0](true);
  await syncing;
  await syncOnce(owner.till);
  expect(await readSale(owner, saleId)).not.toBeNull();
  expect(await readSale(tablet, theirs)).not.toBeNull();
  expect((await readProduct(tablet, productId)).salePrice).toBe(600);
  expect(engine.status.getState()).toMatchObject({ connection: 'online', pending: 0, history: before });

  await eventually(() => expect(held).toHaveLength(2));
  const notice = vi.fn();
  onTestFinished(watchStock(tablet.till, engine, notice, 0));
  await expect(
    fileReturn(tablet, { through: '2020-01-01' }, { ...engine, syncNow() {} }),
  ).rejects.toMatchObject(waitsForHistory);
  expect(notice).not.toHaveBeenCalled();
  beforeHistory = () => true;
  held[1](true);
  await eventually(() => expect(engine.status.getState().history).toBeNull());
  await eventually(() => expect(notice).toHaveBeenCalledOnce());
  expect(notice.mock.calls[0][0].crossings).toMatchObject([{ state: 'low', stockQty: 11_000 }]);
  await engine.stop();
  await expectWhole(tablet, PAST_SALES + 2);
});

test('whatever would store or export a partial figure waits, and works afterwards', async () => {
  await saveStoreSettings(owner, { usesDrawer: true });
  const drawerId = await openDrawer(owner, 0);
  await syncOnce(owner.till);
  const tablet = await halfway();
  const scope = { storeId: null, range: { from: '2020-01-01', to: '2020-01-31' }, by: 'month' };
  const waiting = [
    () => previewDelivery(tablet, delivery(tablet)),
    () => suggestOrder(tablet, vendorId),
    () => suggestWithoutVendor(tablet, vendorId),
    () => reorderAll(tablet, [productId]),
    () => reorderProduct(tablet, productId),
    () => receiveDelivery(tablet, delivery(tablet)),
    () => refund(tablet, pastIds[1]),
    () => issueTaxInvoice(tablet, pastIds[1], { name: 'Buyer', address: '', taxNumber: '' }),
    () => closeDrawer(tablet, { drawerId, counted: 0 }),
    () => exportCatalog(tablet),
    () => stockValueDocument(tablet, null, exportJob()),
    () => taxReturnDocument(tablet, {}, exportJob()),
    ...[salesLogDocument, profitDocument, taxReportDocument].map(
      (make) => () => make(tablet, scope, exportJob()),
    ),
  ];
  for (const act of [...waiting, () => voidSale(tablet, pastIds[0])])
    await expect(act(), String(act)).rejects.toMatchObject(waitsForHistory);
  expect((await countUnsynced(tablet.till.db)).pending).toBe(0);

  await syncOnce(tablet.till);
  for (const act of waiting) await act();
  await expectWhole(tablet, PAST_SALES);
});

test("a count, and the tablet's own sales and drawer, need no history", async () => {
  await saveStoreSettings(owner, { usesDrawer: true });
  await syncOnce(owner.till);
  const tablet = await halfway();
  const drawerId = await openDrawer(tablet, 0);
  await countStock(tablet, { productId, counted: 7000 });
  await refund(tablet, await sellOne(tablet));
  await voidSale(tablet, await sellOne(tablet));
  await sellOne(tablet);
  await closeDrawer(tablet, { drawerId, counted: 500 });
  await expectWhole(tablet, PAST_SALES + 3);
  expect(await stockAt(tablet)).toBe(6000);
});

test.each(['before', 'after'])(
  'an import sets a stock that only the partial figure agreed with, %s history has come',
  async (when) => {
    const tablet = await halfway();
    const partial = await stockAt(tablet);
    const [table] = await readCatalogFile(Buffer.from(`Name,SKU,Price,Stock\nTea,TEA,5,${partial / 1000}`));
    const { planned } = await previewImport(tablet, table);
    if (when === 'after') await syncOnce(tablet.till);
    await applyImport(tablet, planned, { stock: true });
    await expectWhole(tablet, PAST_SALES);
    expect(await stockAt(tablet)).toBe(partial);
  },
);

test('after a repair its own earlier sales and drawer wait too, since some of what followed them may be lost', async () => {
  await saveStoreSettings(owner, { usesDrawer: true });
  const tablet = await signIn();
  await syncAll(owner, tablet);
  const drawerId = await openDrawer(tablet, 0);
  const [kept, lost] = [await sellOne(tablet), await sellOne(tablet)];
  await syncOnce(tablet.till);
  await tablet.till.db.updateTable('changes').set({ body: '{' }).where('id', '=', lost).execute();
  await tablet.till.db.destroy();
  await repairTill(tablet.till.device);
  tablet.till = await resumeSession(tablet.till.device);
  await syncPartly(tablet, 0);

  const close = () => closeDrawer(tablet, { drawerId, counted: 1000 });
  await expect(close()).rejects.toMatchObject(waitsForHistory);
  await expect(refund(tablet, kept)).rejects.toMatchObject(waitsForHistory);
  await voidSale(tablet, await sellOne(tablet));

  await syncOnce(tablet.till);
  await close();
  expect((await readDrawer(tablet, drawerId)).closing).toMatchObject({ expected: 1000, difference: 0 });
});

test('a device that is short of memory has a small cache only while it downloads the shop', async () => {
  const tablet = await signIn();
  tablet.till.device.isShortOfMemory = true;
  const cacheKilobytes = async () =>
    -(await sql`pragma cache_size`.execute(tablet.till.db)).rows[0].cache_size;
  const during = [];
  beforeHistory = async () => during.push(await cacheKilobytes());
  await expectWhole(tablet, PAST_SALES);
  expect([new Set(during), await cacheKilobytes()]).toEqual([new Set([12_000]), 64_000]);
});

describe('a tablet that is halfway through its history ends whole', () => {
  test.each(['restore', 'putBack'])(
    'after the server goes back by %s, and gives back only what it lost',
    async (how) => {
      await server.backUp();
      const tablet = await halfway();
      await sellOne(tablet);
      await syncPartly(tablet, 0);
      await server[how](server.backups[0]);
      tablet.till.session = await signInAgain(tablet.till, shop.account);

      await syncPartly(tablet, 2);
      expect(await lacksHistory(tablet)).toBe(true);
      await expectWhole(tablet, PAST_SALES + 1);
    },
  );

  test('after it refills a lost server, once another tablet has signed in again', async () => {
    const tablet = await halfway();
    await sellOne(tablet);
    await server.empty();
    tablet.till.session = await refillServer(tablet, { ...shop.account, code: await server.prepareRefill() });
    await syncOnce(tablet.till);
    expect(await salesAt(await shop.addTablet())).toBe(PER_PAGE + 1);

    owner.till.session = await signInAgain(owner.till, shop.account);
    await syncOnce(owner.till);
    await expectWhole(tablet, PAST_SALES + 1);
  });

  test('after a repair', async () => {
    const tablet = await halfway();
    await sellOne(tablet);
    await tablet.till.db.destroy();
    await repairTill(tablet.till.device);
    tablet.till = await resumeSession(tablet.till.device);
    await expect(exportCatalog(tablet)).rejects.toMatchObject(waitsForHistory);
    await expectWhole(tablet, PAST_SALES + 1);
  });

  test('after its account loses the store, and waits for history again when it gets it back', async () => {
    const south = await saveStore(owner, {
      name: 'S',
      code: 'S',
      timeZone: 'UTC',
      defaultRateId: null,
      active: true,
    });
    const manager = { displayName: 'Manager', role: 'manager', storeIds: [owner.storeId], active: true };
    const id = await saveUser(owner, manager);
    const moveTo = (storeIds) => saveUser(owner, { id, storeIds }).then(() => syncOnce(owner.till));
    await syncOnce(owner.till);
    const account = { ...shop.account, email: 'manager@example.com' };
    const data = { ...account, userId: id, newPassword: account.password };
    await serverOf(owner.till)({ method: 'POST', url: '/auth/account', data }, doneAnswer);
    const tablet = await halfway(account);

    await moveTo([south]);
    await syncOnce(tablet.till);
    expect(await listStores(tablet.till)).toMatchObject([{ id: south }]);
    expect([await salesAt(tablet), await lacksHistory(tablet)]).toEqual([0, false]);

    await moveTo([owner.storeId, south]);
    await syncPartly(tablet, 1);
    expect(await lacksHistory(tablet)).toBe(true);
    await expectWhole(tablet, PAST_SALES);
  });
});

test('a tablet that has all its history keeps working while it checks a restored server', async () => {
  await server.backUp();
  await server.restore(server.backups[0]);
  await syncPartly(owner, 1);
  await receiveDelivery(owner, delivery(owner));
  await syncOnce(owner.till);
  expect(await stockAt(await shop.addTablet())).toBe(23_000);
});
