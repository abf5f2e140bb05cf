import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { addRoute, forward } from '../../tools/harness/network';
import { nodeDevice } from '../../tools/harness/node-device';
import { memoryFiles } from '../../tools/harness/photo-files';
import { ringUp } from '../../tools/harness/selling';
import { openShop, syncAll } from '../../tools/harness/shop';
import { saveUser } from '../src/access/users';
import { saveProduct } from '../src/catalog/products';
import { adoptSession, repairTill, resumeSession } from '../src/open-till';
import { startPhotoTransfer } from '../src/photos/background';
import { countUnsentPhotos, keepPhoto } from '../src/photos/photos';
import { startSync, syncOnce } from '../src/sync/engine';
import { countUnsynced } from '../src/sync/outbox';
import { hasFinishedFirstSync } from '../src/sync/pull-progress';
import { readRepairReport } from '../src/syncing/repair';
import { realServer } from './support/server';

const PAGE = 16_384;
const server = realServer();
let dir, file, device, shop, owner, productId, blocked;

beforeEach(async () => {
  dir = mkdtempSync(join(tmpdir(), 'point-sale-'));
  device = { ...nodeDevice({ dir, instant: true }), onDamage: vi.fn() };
  blocked = null;
  const route = addRoute(async (call) => (blocked?.test(call.url) ? null : forward(call, server.url())));
  shop = await openShop(route.url, {}, device);
  ({ owner } = shop);
  file = join(dir, `business-${owner.till.session.businessId}.db`);
  productId = await saveProduct(owner, { name: 'Tea', sku: 'TEA', salePrice: 250 });
});
afterEach(() => rmSync(dir, { recursive: true }));

async function sell(times, operator = owner) {
  for (let sold = 0; sold < times; sold++) await ringUp(operator, [{ productId }]);
}
const sequenceOf = (number) => Number(number.slice(-4));
const receiptsAt = async ({ till }) =>
  (await till.db.selectFrom('sales').select('number').orderBy('number').execute()).map(({ number }) =>
    sequenceOf(number),
  );
const upTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

async function closeAnd(alter = (bytes) => bytes) {
  await owner.till.db.destroy();
  writeFileSync(file, alter(readFileSync(file)));
  return readFileSync(file);
}
/** As a new run of the app, which has only what the device stored. */
const start = async () => void (owner.till = await resumeSession((device = { ...device })));

function watchStatus(till) {
  const sync = startSync(till);
  onTestFinished(sync.stop);
  const shows = (status) => vi.waitFor(() => expect(sync.status.getState()).toMatchObject(status), 10_000);
  return { sync, shows };
}

describe('a database that loses its tail', () => {
  beforeEach(async () => {
    await sell(10);
    await syncOnce(owner.till);
    const copy = await closeAnd();
    await start();
    await sell(5);
    await syncOnce(owner.till);
    await closeAnd(() => copy);
  });

  test('repeats no number even before it syncs, and is made whole', async () => {
    await start();
    await sell(3);
    await syncOnce(owner.till);
    expect(await receiptsAt(owner)).toEqual(upTo(18));
    expect(await receiptsAt(await shop.addTablet())).toEqual(upTo(18));
  });

  test('learns its numbers from the server, if secure storage went back with it', async () => {
    await device.secrets.remove('latestNumbers');
    await start();
    await syncOnce(owner.till);
    await sell(3);
    expect(await receiptsAt(owner)).toEqual(upTo(18));
  });
});

describe('a corrupt database', () => {
  const pagesOf = async (table) =>
    (
      await sql`select pageno from dbstat where name = ${table} and pagetype = 'leaf' order by path`.execute(
        owner.till.db,
      )
    ).rows;
  const spoil = ({ pageno }) => closeAnd((bytes) => bytes.fill(0xff, (pageno - 1) * PAGE, pageno * PAGE));
  const repair = () => repairTill(device).then(start);

  beforeEach(async () => {
    await sell(60);
    await syncOnce(owner.till);
    await sell(60);
  });

  test('on which every sale fails is repaired offline, with nothing lost and the damaged file kept', async () => {
    const photo = await keepPhoto(owner.till, memoryFiles(), new Uint8Array(9));
    await saveProduct(owner, { id: productId, photo });
    const damaged = await spoil((await pagesOf('stock'))[0]);
    await start();
    await expect(sell(1)).rejects.toMatchObject({ code: 'damaged' });
    expect(device.onDamage).toHaveBeenCalled();

    await repair();
    expect(readFileSync(file).equals(damaged)).toBe(true);
    expect(await hasFinishedFirstSync(owner.till)).toBe(true);
    expect(await countUnsentPhotos(owner.till.db)).toBe(1);
    expect(await readRepairReport(owner)).toEqual({ unsentSaved: 61, unsentLost: 0, missingReceipts: [] });
    await sell(1);
    await syncOnce(owner.till);
    expect(await receiptsAt(await shop.addTablet())).toEqual(upTo(121));
  });

  test.each([
    ['with a bad page', spoil],
    ['cut short', ({ pageno }) => closeAnd((bytes) => bytes.subarray(0, (pageno - 1) * PAGE))],
  ])('%s gives up the unsent sales that can be read, and names the others', async (_, harm) => {
    await harm((await pagesOf('changes')).at(-1));
    await repair();
    await syncOnce(owner.till);

    const { unsentSaved, unsentLost, missingReceipts } = await readRepairReport(owner);
    expect(Math.min(unsentSaved, unsentLost)).toBeGreaterThan(0);
    expect([unsentSaved + unsentLost, missingReceipts.length]).toEqual([60, unsentLost]);
    expect([...(await receiptsAt(await shop.addTablet())), ...missingReceipts.map(sequenceOf)]).toEqual(
      upTo(120),
    );
  });

  test('gives back the room that its repair took, if that was not enough', async () => {
    await closeAnd();
    const { openDatabase } = device;
    vi.spyOn(device, 'openDatabase').mockImplementation(async (name) => {
      const sqlite = await openDatabase(name);
      const query = (text, parameters) =>
        text.startsWith('insert into "sales"')
          ? Promise.reject(new Error('database or disk is full'))
          : sqlite.query(text, parameters);
      return { ...sqlite, query };
    });
    await expect(repair()).rejects.toMatchObject({ code: 'storageFull' });
    expect(readdirSync(dir).map((name) => join(dir, name))).toEqual([file]);
  });

  test('that cannot be opened, even by a sign-in, is downloaded again', async () => {
    await spoil({ pageno: 1 });
    await expect(start()).rejects.toMatchObject({ code: 'damaged' });
    await device.secrets.remove('session');
    await expect(adoptSession(device, owner.till.session)).rejects.toMatchObject({ code: 'damaged' });

    await repair();
    expect(await hasFinishedFirstSync(owner.till)).toBe(false);
    await syncOnce(owner.till);
    await sell(1);
    expect(await receiptsAt(owner)).toEqual([...upTo(60), 121]);
    expect(await readRepairReport(owner)).toMatchObject({
      unsentLost: null,
      missingReceipts: { length: 60 },
    });

    await owner.till.db.destroy();
    await repair();
    expect(await receiptsAt(owner)).toHaveLength(61);
    expect(readdirSync(dir).filter((name) => name.endsWith('.db'))).toHaveLength(2);
  });
});

test('a tablet warns before its disk is full, and still sends everything once it is', async () => {
  await sell(620);
  const room = vi.spyOn(device, 'freeBytes').mockResolvedValue(50 * 2 ** 20);
  blocked = /./;
  const { sync, shows } = watchStatus(owner.till);
  await shows({ lowOnSpace: true, pending: 621 });

  await sql`create temp trigger full before update on changes
    begin select raise(rollback, 'database or disk is full'); end`.execute(owner.till.db);
  const saving = vi.spyOn(device.secrets, 'set').mockRejectedValue(new Error('No space left on device'));
  owner.till.session.accessToken = 'expired';
  blocked = null;
  await sync.syncNow();
  await shows({ connection: 'tabletFull', pending: 621 });
  expect(await receiptsAt(await shop.addTablet())).toEqual(upTo(620));

  await sql`drop trigger full`.execute(owner.till.db);
  [room, saving].forEach((spy) => spy.mockRestore());
  await sync.syncNow();
  await shows({ connection: 'online', lowOnSpace: false, pending: 0 });
});

describe('the status is not that of a synced shop', () => {
  test('while another tablet holds failed sales', async () => {
    const other = await shop.addTablet();
    const cashier = { displayName: 'Cashier', role: 'cashier', storeIds: [owner.storeId], active: true };
    const userId = await saveUser(owner, cashier);
    await syncAll(owner, other);
    await sell(2, { ...other, userId });
    await saveUser(owner, { ...cashier, id: userId, active: false });
    await syncAll(owner, other);
    expect((await countUnsynced(other.till.db)).failed).toBe(2);
    await watchStatus(owner.till).shows({ connection: 'online', failed: 0, failedElsewhere: 2 });
  });

  test('while a photo cannot be sent', async () => {
    const files = memoryFiles();
    const { sync, shows } = watchStatus(owner.till);
    onTestFinished(startPhotoTransfer(owner.till, sync, files));
    blocked = /photos/;
    await shows({ connection: 'online' });
    await saveProduct(owner, { id: productId, photo: await keepPhoto(owner.till, files, new Uint8Array(9)) });
    await shows({ pending: 0, unsentPhotos: 1, photoError: { code: 'outage' } });
    blocked = null;
    await sync.syncNow();
    await shows({ unsentPhotos: 0, photoError: null });
  });
});
