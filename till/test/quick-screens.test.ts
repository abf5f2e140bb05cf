import { expect, onTestFinished, test, vi } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { openShop, syncAll } from '../../tools/harness/shop';
import { saveBusiness } from '../src/business/business';
import { keepBarcodes, keptProduct } from '../src/catalog/kept-barcodes';
import { findByCode } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { SCREEN_FIRST, subscribeInBackground } from '../src/log/background';
import { rebuildCaches } from '../src/log/rebuild';
import { setAttention } from '../src/log/slices';
import { commitChanges } from '../src/operations/commit';
import { readWorkplace } from '../src/operations/operator';
import { write } from '../src/operations/write';
import { identify } from '../src/sales/lookup';
import { sleep } from '../src/sleep';
import { createRate } from '../src/tax/rates';
import { realServer } from './support/server';

const server = realServer();
const [OATS, TEA] = ['96385074', '4006381333931'];

/** A shop whose barcodes are being kept. `scan` also says whether it had to ask SQLite. */
async function shopWithKeptBarcodes() {
  const device = nodeDevice();
  const sqlite = await device.openDatabase('till');
  const query = vi.fn(sqlite.query);
  device.openDatabase = async () => ({ ...sqlite, query });
  const { owner, addTablet } = await openShop(server.url(), {}, device);
  const id = await saveProduct(owner, { name: 'Oats', sku: 'OAT', barcode: OATS, salePrice: 249 });
  onTestFinished(keepBarcodes(owner.till, owner.storeId));

  const scan = async (code) => (await identify(owner, code)).products[0];
  const isKept = (code) =>
    vi.waitFor(async () => {
      query.mockClear();
      await scan(code);
      expect(query).not.toHaveBeenCalled();
    }, 5000);
  await isKept(OATS);
  return { owner, addTablet, id, scan, isKept, query };
}

test('a scan asks SQLite nothing, also during a transaction, and has the rate of the day', async () => {
  const { owner, scan, isKept } = await shopWithKeptBarcodes();
  const parts = [{ name: 'Tax', pct: 100000 }];
  await createRate(owner, { name: 'Tax', kind: 'standard', inclusive: false, parts, isDefault: true });
  await isKept(OATS);
  const scanned = await owner.till.db.transaction().execute(() => scan(OATS));
  expect(scanned.rate).toMatchObject({ name: 'Tax' });
  expect(await findByCode(owner, OATS)).toMatchObject(scanned);
});

test('a kept barcode follows edits from here and from another tablet, and is kept again', async () => {
  const { owner, addTablet, id, scan, isKept } = await shopWithKeptBarcodes();
  await saveProduct(owner, { id, salePrice: 300 });
  expect(await scan(OATS)).toMatchObject({ salePrice: 300 });
  await isKept(OATS);

  await syncAll(owner);
  const other = await addTablet();
  await saveProduct(other, { id, barcode: TEA });
  await syncAll(other, owner);
  expect(await scan(OATS)).toBeUndefined();
  await isKept(TEA);

  await saveProduct(owner, { id, archived: true });
  expect(await scan(TEA)).toMatchObject({ archived: true });
});

test('a change to the catalog reads only its own barcodes again, and walks no other rows', async () => {
  const { owner, id, query } = await shopWithKeptBarcodes();
  await saveProduct(owner, { id, salePrice: 300 });
  await vi.waitFor(() => expect(keptProduct(owner.till.db, owner.storeId, OATS)?.salePrice).toBe(300), 5000);
  await sleep(SCREEN_FIRST);
  const readings = query.mock.calls.filter(([text]) => text.includes('products as found'));
  expect(readings.map(([, parameters]) => parameters)).toEqual([
    [owner.storeId, expect.stringContaining(OATS)],
  ]);
});

test('a kept barcode is not left as a failed write had it', async () => {
  const { owner, id, scan, isKept } = await shopWithKeptBarcodes();
  const oats = await scan(OATS);
  const undone = write(owner, async ({ db, edit, users, changes }) => {
    edit('product', oats, { salePrice: 1 });
    await commitChanges(db, owner.till, users, changes);
    throw new Error('Undone');
  });
  await expect(undone).rejects.toThrow('Undone');
  expect(await scan(OATS)).toMatchObject({ id, salePrice: 249 });
  await rebuildCaches(owner.till);
  await isKept(OATS);
});

test('of two products with one barcode, the same one is sold from memory as from the database', async () => {
  const { owner, addTablet, id, scan, isKept } = await shopWithKeptBarcodes();
  const other = await addTablet();
  const twinId = await saveProduct(other, { name: 'Twin', sku: 'TWIN', barcode: OATS, salePrice: 100 });
  await syncAll(other, owner);
  await isKept(OATS);
  expect([await scan(OATS), await findByCode(owner, OATS)]).toMatchObject([{ id }, { id }]);

  await saveProduct(owner, { id, archived: true });
  await isKept(OATS);
  expect(await scan(OATS)).toMatchObject({ id: twinId });
});

test('kept records follow an edit, inside its transaction too, and a rollback', async () => {
  const { owner } = await server.newShop();
  const nameIn = async (db) => (await readWorkplace(owner, db)).business.name;
  await nameIn();
  await saveBusiness(owner, { name: 'Kept' });
  expect(await nameIn()).toBe('Kept');

  const undone = write(owner, async ({ db, edit, business, users, changes }) => {
    edit('business', business, { name: 'Undone' });
    await commitChanges(db, owner.till, users, changes);
    throw new Error(await nameIn(db));
  });
  await expect(undone).rejects.toThrow('Undone');
  expect(await nameIn()).toBe('Kept');
});

test('background work hears of a write after the screen, and at once if nobody is at the till', async () => {
  const { till } = (await server.newShop()).owner;
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const heard = vi.fn();
  const unsubscribe = subscribeInBackground(till, heard);
  till.announce('local');
  expect(heard).toHaveBeenCalledTimes(1);

  setAttention(till, 'selling');
  till.announce('local', 'sales');
  expect(heard).toHaveBeenCalledTimes(1);
  vi.advanceTimersByTime(SCREEN_FIRST);
  expect(heard).toHaveBeenLastCalledWith({ source: 'local', changed: ['sales'] });

  till.announce('local');
  unsubscribe();
  vi.advanceTimersByTime(SCREEN_FIRST);
  expect(heard).toHaveBeenCalledTimes(2);
});
