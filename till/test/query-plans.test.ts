import { expect, onTestFinished, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { ringUp } from '../../tools/harness/selling';
import { openShop, syncAll } from '../../tools/harness/shop';
import { saveProduct } from '../src/catalog/products';
import { countStock } from '../src/stock/adjust';
import { startSync } from '../src/sync/engine';
import { realServer } from './support/server';

const server = realServer();

test('no sale, edit or sync reads the whole log', async () => {
  const device = nodeDevice();
  const sqlite = await device.openDatabase('till');
  const statements = new Map();
  const query = (sql, parameters) => statements.set(sql, parameters) && sqlite.query(sql, parameters);
  device.openDatabase = async () => ({ ...sqlite, query });
  const { owner, addTablet } = await openShop(server.url(), {}, device);
  const other = await addTablet();
  statements.clear();

  const sync = startSync(owner.till);
  onTestFinished(sync.stop);
  const productId = await saveProduct(owner, { name: 'Tea', sku: 'TEA', salePrice: 250 });
  for (const tablet of [owner, other]) {
    await ringUp(tablet, [{ productId }]);
    await saveProduct(tablet, { id: productId, name: tablet.till.session.letters });
    await countStock(tablet, { productId, counted: 7000 });
    await sync.syncNow();
    await syncAll(other);
  }
  await sync.syncNow();

  const scanning = [];
  for (const [sql, parameters] of statements) {
    const plan = await sqlite.query(`explain query plan ${sql}`, parameters);
    if (plan.some(({ detail }) => /^SCAN changes\b(?!.*unsyncedChanges)/.test(detail))) scanning.push(sql);
  }
  expect(statements.size).toBeGreaterThan(20);
  expect(scanning).toEqual([]);
});
