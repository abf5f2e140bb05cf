import { barcodeKey } from '@point-sale/core/catalog/barcodes';
import { taxIdOf } from '@point-sale/core/tax/names';
import { expect, test } from 'vitest';
import { findByCode, listProducts, readProduct } from '../src/catalog/product-queries';
import { blankProduct, saveProduct } from '../src/catalog/products';
import { write } from '../src/operations/write';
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

test('an ending finds each product with that word in its name, as long as one has it', async () => {
  const { owner } = await newShop();
  const found = async () => (await listProducts(owner, { text: 'bread' })).map(({ sku }) => sku);
  const plain = await saveProduct(owner, { name: 'Shortbread', sku: 'PLAIN', salePrice: 1 });
  await saveProduct(owner, { name: 'Shortbread, more shortbread', sku: 'TWICE', salePrice: 1 });
  await saveProduct(owner, { name: 'Biscuits', sku: 'SHORTBREAD', salePrice: 1 });
  expect(await found()).toEqual(['PLAIN', 'TWICE']);
  await saveProduct(owner, { id: plain, name: 'Crackers' });
  expect(await found()).toEqual(['TWICE']);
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

test.each([
  ['04703817', '047100000387'],
  ['058200004175', '05841725'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '0012345000065'],
  ['05907654321015', '5907654321015'],
  [']E05907654321015', '5907654321015'],
  ['01059076543210151729063010LOT7', '5907654321015'],
  [']d20105907654321015' + '10A1\u001d17290630', '5907654321015'],
  ['(01)05907654321015(10)LOT7', '5907654321015'],
  ['00000096385074', '96385074'],
])('%s and %s are one barcode', async (scanned, barcode) => {
  const { owner } = await newShop();
  const id = await saveProduct(owner, { ...tea, barcode });
  expect((await findByCode(owner, scanned)).id).toBe(id);
  expect(await listProducts(owner, { text: scanned })).toMatchObject([{ id }]);
  await expect(saveProduct(owner, { ...tea, sku: 'X', barcode: scanned })).rejects.toMatchObject({
    field: 'barcode',
  });
});

test.each([
  ['a case and the item in it', '15907654321012', '5907654321015'],
  ['a shop’s own codes with no check digit', '00000018', '000000000018'],
  ['a short code with and without a zero', '4011', '04011'],
])('%s stay apart', (_, one, other) => expect(barcodeKey(one)).not.toBe(barcodeKey(other)));

test('search folds every alphabet, in the name and in what is typed', async () => {
  const { owner } = await newShop();
  const names = {
    oeufs: 'Œufs',
    weisskohl: 'Weißkohl',
    maslo: 'Masło',
    duong: 'Đường',
    rugbrod: 'Rugbrød',
    fındık: 'FINDIK',
    incir: 'İNCİR',
    ΜΟΥΣ: 'ΜΟΥΣΤΑΡΔΑ',
    ارز: 'أرز',
    мед: 'МЁД',
    לחם: 'לֶחֶם',
    Straße: 'STRASSE',
  };
  for (const [index, name] of Object.values(names).entries())
    await saveProduct(owner, { name, sku: String(index), salePrice: 1 });
  for (const [text, name] of Object.entries(names))
    expect(await findForSale(owner, text), text).toMatchObject([{ name }]);
});

test('a tax’s id is not folded as search is', () => {
  expect(['Særavgift', 'Opłata', 'T.V.À.'].map(taxIdOf)).toEqual(['særavgift', 'opłata', 'tva']);
});

test('results keep their order as the list grows', async () => {
  const { owner } = await newShop();
  await write(owner, ({ record }) => {
    for (let n = 0; n < 450; n++) {
      const name = `${(n * 7919) % 450} ${['tea', 'teacake', 'teapot'][n % 3]}`;
      record('product', { ...blankProduct, id: `p${n}`, sku: `p${n}`, name, salePrice: 1 });
    }
  });
  const names = async (text, limit) => (await listProducts(owner, { text, limit })).map(({ name }) => name);
  const all = await names('tea', 640);
  expect(new Set(all).size).toBe(450);
  for (const limit of [40, 80, 160, 320]) expect(await names('tea', limit)).toEqual(all.slice(0, limit));
  expect(await names('teapot', 40)).toEqual(
    all
      .filter((name) => name.endsWith('pot'))
      .sort()
      .slice(0, 40),
  );
});
