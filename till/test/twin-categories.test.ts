import { expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { listCategoryViews, saveCategory } from '../src/catalog/categories';
import { saveProduct } from '../src/catalog/products';
import { listTwinCategories, mergeTwinCategories } from '../src/catalog/twin-categories';
import { createRate } from '../src/tax/rates';
import { realServer } from './support/server';

const { newShop } = realServer();

test('two categories of one name, made apart, are flagged, and merge without changing a tax', async () => {
  const { owner: a, addTablet } = await newShop();
  const b = await addTablet();
  const parts = [{ name: 'VAT', pct: 50_000 }];
  const defaultRateId = await createRate(a, { name: 'VAT', kind: 'standard', inclusive: true, parts });
  const taxed = await saveCategory(a, { name: 'Café', defaultRateId });
  const plain = await saveCategory(b, { name: 'cafe' });
  await saveProduct(a, { name: 'Beans', sku: 'A', salePrice: 1, categoryId: taxed });
  await saveProduct(b, { name: 'Ground', sku: 'B', salePrice: 1, categoryId: plain });
  await syncAll(a, b);
  expect(await listTwinCategories(b)).toHaveLength(1);
  await expect(mergeTwinCategories(b, 'cafe')).rejects.toMatchObject({ code: 'ratesDiffer' });

  await saveCategory(b, { id: plain, defaultRateId });
  await syncAll(b, a);
  for (const tablet of [a, b]) await mergeTwinCategories(tablet, 'cafe');
  await syncAll(a, b);
  expect(await listTwinCategories(a)).toEqual([]);
  expect(await listCategoryViews(a)).toMatchObject([{ productCount: 2 }]);
});
