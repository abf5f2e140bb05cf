import { expect, test } from 'vitest';
import { findByCode, listProducts, readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { findForSale } from '../src/sales/lookup';
import { realServer } from './support/server';
import { withStaff } from './support/staffed-shop';

const { newShop } = realServer();
const staffedShop = () => newShop().then(withStaff);

const tea = { name: 'Green tea', sku: 'TEA-1', salePrice: 10000 };

test.each([
  ['creme', ['Crème fraîche']],
  ['BREAD', ['Bread roll', 'Shortbread']],
  ['roll bre', ['Bread roll']],
  ['dai-7', ['Crème fraîche']],
  ['03600', ['Shortbread']],
  ['茶', ['绿茶饮料']],
  ['100%', []],
])('"%s" finds %j', async (text, names) => {
  const { owner } = await newShop();
  await saveProduct(owner, { name: 'Crème fraîche', sku: 'DAI-7', salePrice: 1 });
  await saveProduct(owner, { name: 'Shortbread', sku: 'B1', barcode: '036000291452', salePrice: 1 });
  await saveProduct(owner, { name: 'Bread roll', sku: 'B2', salePrice: 1 });
  await saveProduct(owner, { name: '绿茶饮料', sku: 'T1', salePrice: 1 });
  expect((await listProducts(owner, { text })).map(({ name }) => name)).toEqual(names);
});

test('UPC-A and EAN-13 are one barcode, and SKUs in any case are one SKU', async () => {
  const { owner } = await newShop();
  const id = await saveProduct(owner, { ...tea, barcode: '036000291452' });
  expect((await findByCode(owner, '0036000291452')).id).toBe(id);
  await expect(saveProduct(owner, { ...tea, sku: 'tea-1' })).rejects.toMatchObject({ field: 'sku' });
  await expect(saveProduct(owner, { ...tea, sku: 'X', barcode: '0036000291452' })).rejects.toMatchObject({
    field: 'barcode',
  });
});

test.each([
  ['4006381333931', 1],
  ['gt-12', 1],
  ['green', 1],
  ['40063813', 0],
  ['GT-1', 0],
  ['-', 0],
])('Enter on "%s" finds %d product', async (entry, count) => {
  const { cashier } = await staffedShop();
  expect(await findForSale(cashier, entry)).toHaveLength(count);
});

test('a pasted page of text finds nothing', async () => {
  const { cashier } = await staffedShop();
  const text = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');
  expect(await listProducts(cashier, { text })).toEqual([]);
});

test('a cashier sees no costs', async () => {
  const { manager, cashier, productId } = await staffedShop();
  expect((await readProduct(manager, productId)).unitCost).toBe(60_000);
  expect((await readProduct(cashier, productId)).unitCost).toBeNull();
});
