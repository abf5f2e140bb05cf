import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { countAlerts, listAlerts } from '../src/alerts/alerts';
import { meetNewProducts, takeCrossings, takeShortArrivals } from '../src/alerts/news';
import { watchStock } from '../src/alerts/watch';
import { listProducts } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { rebuildCaches } from '../src/log/rebuild';
import { adjustStock } from '../src/stock/adjust';
import { listMovements } from '../src/stock/movements';
import { readPullProgress, writePullProgress } from '../src/sync/pull-progress';
import { realServer } from './support/server';

const { newShop } = realServer();
const stocked = (owner, name, openingStock) =>
  saveProduct(owner, { name, sku: name, salePrice: 100, reorderLevel: 2000, openingStock });
const adjust = (owner, productId, delta) =>
  adjustStock(owner, { productId, delta, reason: 'count', note: 'Shelf' });
const meet = ({ till, storeId }) => meetNewProducts(till, storeId);
const crossings = async ({ till, storeId }) =>
  (await takeCrossings(till, storeId))?.crossings.map(({ product, state }) => `${product.name} ${state}`) ??
  [];

test('each fall to low or out is told once, on every tablet, and not again after a rebuild', async () => {
  const { owner, addTablet, clock } = await newShop();
  const productId = await stocked(owner, 'Milk', 3000);
  const other = await addTablet();
  await syncAll(owner, other);
  await Promise.all([meet(owner), meet(other)]);

  await ringUp(owner, [{ productId }]);
  await syncAll(owner, other);
  expect([await crossings(owner), await crossings(other)]).toEqual([['Milk low'], ['Milk low']]);
  await rebuildCaches(owner.till);
  expect(await crossings(owner)).toEqual([]);
  expect(await listAlerts(owner)).toMatchObject([
    { name: 'Milk', crossedAt: clock.now, suggestion: { units: 2000 } },
  ]);

  for (const [delta, told] of [
    [-1000, []],
    [-1000, ['Milk out']],
    [-1000, []],
    [2000, []],
    [5000, []],
    [-4000, ['Milk low']],
  ]) {
    clock.now += 1000;
    await adjust(owner, productId, delta);
    expect(await crossings(owner)).toEqual(told);
  }
  expect(await listMovements(owner, { productId, limit: 2 })).toMatchObject([
    { delta: -4000, stockAfter: 2000, note: 'Shelf' },
    { delta: 5000, stockAfter: 6000 },
  ]);
});

test('the filters and counts follow stock, the reorder level and archiving', async () => {
  const { owner } = await newShop();
  const [bread, milk] = [await stocked(owner, 'Bread', 0), await stocked(owner, 'Milk', 3000)];
  await stocked(owner, 'Mint', 2000);
  const names = async (filter) => (await listProducts(owner, filter)).map(({ name }) => name);
  expect([await names({ stock: 'low' }), await names({ stock: 'out' })]).toEqual([['Mint'], ['Bread']]);
  await saveProduct(owner, { id: milk, reorderLevel: 3000 });
  await saveProduct(owner, { id: bread, archived: true });
  expect(await names({ stock: 'low', text: 'mil' })).toEqual(['Milk']);
  expect(await countAlerts(owner)).toEqual({ low: 2, out: 0 });
});

test('a product created with no stock is listed, and is no news', async () => {
  const { owner } = await newShop();
  await stocked(owner, 'Milk', 0);
  expect(await takeShortArrivals(owner.till, owner.storeId)).toBeNull();
  expect(await countAlerts(owner)).toEqual({ low: 0, out: 1 });
});

function watch({ till }, connection = 'online') {
  const told = [];
  const status = createStore(() => ({ connection }));
  onTestFinished(watchStock(till, { status }, (news) => told.push(news), 0));
  return { told, status };
}

test('a first sync gives one summary', async () => {
  const { owner, addTablet } = await newShop();
  for (const name of ['A', 'B', 'C'])
    await adjust(owner, await stocked(owner, name, 3000), name === 'A' ? -3000 : -1000);
  await syncAll(owner);
  const { told } = watch(await addTablet());
  await vi.waitFor(() => expect(told).toEqual([{ low: 2, out: 1, crossings: null }]), 10_000);
});

test('a pull that is under way is waited for, and one that was cut off is not', async () => {
  const { owner } = await newShop();
  const productId = await stocked(owner, 'Milk', 3000);
  await meet(owner);
  await writePullProgress(owner.till.db, { ...(await readPullProgress(owner.till.db)), remaining: 5 });
  const { told, status } = watch(owner);
  await adjust(owner, productId, -3000);
  await adjust(owner, productId, 1000);
  status.setState({ connection: 'offline' });
  await vi.waitFor(
    () => expect(told).toMatchObject([{ crossings: [{ state: 'low', stockQty: 1000 }] }]),
    10_000,
  );
});
