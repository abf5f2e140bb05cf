import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { backdate, syncAll } from '../../tools/harness/shop';
import { saveCategory } from '../src/catalog/categories';
import { listProducts } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { countStock } from '../src/stock/adjust';
import { listSheetRows, listUncounted, readCountProgress, reviewCount } from '../src/stock/count-queries';
import { applyCount, countOnSheet, discardCount, setCountLine, startCount } from '../src/stock/count-sheet';
import { listMovements } from '../src/stock/movements';
import { realServer } from './support/server';

const { newShop } = realServer();

/** Ten each of three drinks and of soap, all at a cost of 1.50, with the drinks being counted. A minute passes before each act. */
async function countingShop() {
  const shop = await newShop();
  const { owner, clock } = shop;
  const drinks = await saveCategory(owner, { name: 'Drinks' });
  const stocked = { salePrice: 200, unitCost: 15_000, openingStock: 10_000 };
  for (const id of ['cola', 'juice', 'water', 'soap'])
    await saveProduct(owner, {
      ...stocked,
      id,
      name: id,
      sku: id,
      categoryId: id === 'soap' ? null : drinks,
    });
  await syncAll(owner);
  await startCount(owner, drinks);
  const later = (act) => ((clock.now += MINUTE), act());
  return {
    ...shop,
    later,
    count: (productId, units, adding = false) =>
      later(() => countOnSheet(owner, { productId, qty: units * 1000, adding })),
    sell: (tablet, productId, units) => later(() => ringUp(tablet, [{ productId, qty: units * 1000 }])),
  };
}

const stockOn = async (tablet) =>
  Object.fromEntries((await listProducts(tablet)).map(({ id, stockQty }) => [id, stockQty / 1000]));

test('each figure holds as of when it was counted, while two tablets go on selling', async () => {
  const { owner, addTablet, count, sell } = await countingShop();
  const other = await addTablet();
  await sell(other, 'cola', 1);
  await count('cola', 7);
  await sell(owner, 'cola', 2);
  await sell(other, 'cola', 1);
  await sell(owner, 'juice', 3);
  await count('juice', 7);
  await count('soap', 11);
  await syncAll(other, owner);

  expect(await stockOn(owner)).toEqual({ cola: 6, juice: 7, soap: 10, water: 10 });
  expect(await readCountProgress(owner)).toMatchObject({ counted: 3, left: 1 });
  expect(await listSheetRows(owner, {})).toMatchObject([{ id: 'water', line: null }]);
  expect(await reviewCount(owner)).toMatchObject({
    differences: [
      { id: 'cola', counted: 7000, expected: 9000, qty: -2000, value: -300 },
      { id: 'soap', qty: 1000, value: 150 },
    ],
    missing: 300,
    found: 150,
    left: 1,
  });
  expect(await listUncounted(owner)).toMatchObject([{ id: 'water', value: 1500 }]);

  await Promise.all([applyCount(owner), applyCount(owner)]);
  await syncAll(owner, other);
  for (const tablet of [owner, other])
    expect(await stockOn(tablet)).toEqual({ cola: 4, juice: 7, soap: 11, water: 10 });
  expect(await listMovements(other, { productId: 'soap' })).toMatchObject([
    { delta: 1000 },
    { delta: 10_000 },
  ]);
  expect((await readCountProgress(owner)).sheet).toBeNull();
});

test('more of a product, found later, adds to a figure that keeps its time', async () => {
  const { owner, count, sell } = await countingShop();
  await count('cola', 6);
  await sell(owner, 'cola', 1);
  await count('cola', 4, true);
  expect((await reviewCount(owner)).differences).toEqual([]);
  await applyCount(owner);
  expect((await stockOn(owner)).cola).toBe(9);
});

test('a sale after a line comes off it, though a clock that was ahead has stamped the product', async () => {
  const { owner, clock, count, sell } = await countingShop();
  backdate(owner, () => clock.now + DAY_LENGTH);
  await sell(owner, 'cola', 1);
  backdate(owner, () => clock.now);
  await count('cola', 8);
  await sell(owner, 'cola', 2);
  await applyCount(owner);
  expect((await stockOn(owner)).cola).toBe(6);
});

test('a later count of the product stands', async () => {
  const { owner, count, later } = await countingShop();
  await count('cola', 8);
  await later(() => countStock(owner, { productId: 'cola', counted: 5000 }));
  expect(await reviewCount(owner)).toMatchObject({ replaced: 1, differences: [] });
  await applyCount(owner);
  expect((await stockOn(owner)).cola).toBe(5);
});

test('a line can be removed and put back, and a discarded sheet changes nothing', async () => {
  const { owner, count } = await countingShop();
  await expect(count('cola', 0.5)).rejects.toMatchObject({ code: 'wholeUnits' });
  const line = await count('cola', 8);
  await setCountLine(owner, 'cola', null);
  expect(await listSheetRows(owner, { counted: true })).toEqual([]);
  await setCountLine(owner, 'cola', line);
  expect(await listSheetRows(owner, { text: 'col' })).toMatchObject([{ line }]);

  await discardCount(owner);
  await expect(count('cola', 8)).rejects.toMatchObject({ code: 'noCount' });
  expect(await applyCount(owner)).toBe(0);
  expect((await stockOn(owner)).cola).toBe(10);
});
