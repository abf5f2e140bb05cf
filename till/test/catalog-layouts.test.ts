import { expect, test } from 'vitest';
import { csv, faults, previewBytes, previewCsv } from './support/catalog-files';

const skips = ({ skipped }) => skipped.map(({ number, reason }) => `${number} ${reason}`);
const headingsOf = (columns) => columns.map(({ heading }) => heading);

test('variants under a handle, a bundle, an open price and a column for each tax', async () => {
  const bytes = csv(
    'Handle,SKU,Name,Category,Option 1 name,Option 1 value,Barcode,SKU of included item,Price [Pier],In stock [Pier],"Tax - ""VAT"" (7%)"',
    'soup,1,Soup,Hot,Size,Cup,555,,300,18.000,Y',
    'soup,2,,,,Bowl,555,,450,-4.000,',
    'lunch,3,Lunch,Deals,,,,1,600,,N',
    ',,,,,,,2,,,',
    'misc,4,Misc,,,,,,variable,,N',
  );
  const preview = await previewBytes(bytes, {}, 'JPY');
  expect(preview.products).toMatchObject([
    { name: 'Soup - Cup', barcode: '555', salePrice: 300, stock: 18_000 },
    { name: 'Soup - Bowl', barcode: null, category: 'Hot', stock: -4000 },
    { name: 'Lunch' },
  ]);
  expect(preview.planned.map(({ barcodeLeftOut }) => barcodeLeftOut)).toEqual([false, true, false]);
  expect(preview.taxes).toMatchObject([
    { text: 'VAT (7%)', products: 2, unmatched: 2 },
    { text: 'No tax', unmatched: 0 },
  ]);
  expect([skips(preview), faults(preview)]).toEqual([['5 part'], ['6 price noPrice']]);
  expect((await previewBytes(bytes, { allowUnpriced: true })).products[3]).toMatchObject({ salePrice: 0 });
});

test('extra images are skipped, and variants that share a SKU or have none get their own', async () => {
  const header =
    'Handle,Title,Product Category,Type,Option1 Value,Option2 Value,Variant SKU,Variant Compare At Price,Variant Price,Price / Canada,Image Src,Status';
  const rows = [
    'sock,Sock,Apparel > Socks,Wear,Red,S,SOCK,9.00,5.00,7.00,a.jpg,archived',
    'sock,,,,Red,M,SOCK,9.00,5.50,,,',
    'sock,,,,,,,,,,b.jpg,',
    `jug,${'Tall '.repeat(20)}jug,,Table,Default Title,,,,8.00,,,active`,
  ];
  const preview = await previewCsv(header, ...rows);
  expect(preview.products).toMatchObject([
    { name: 'Sock - Red / S', sku: 'SOCK-Red-S', salePrice: 500, archived: true },
    { name: 'Sock - Red / M', sku: 'SOCK-Red-M', category: 'Wear', archived: true },
    { name: expect.stringMatching(/^Tall.*….*jug$/), sku: 'JUG-BRO4O6E1', archived: false },
  ]);
  expect(skips(preview)).toEqual(['4 image']);
});

test('the user picks a store, whose price overrides the general one', async () => {
  const bytes = csv(
    'Token,Item Name,Variation Name,SKU,Categories,Online Sale Price,Price,Current Quantity Pier,Price Pier,Current Quantity Pier 2,Price Pier 2',
    'a,Latte,Regular,,"Drinks > Hot, Offers",1.00,3.00,5,,7,3.25',
    'b,Latte,Large,,Drinks > Hot,,4.00,6,,8,',
    'c,Bun,Regular,BUN,,,2.00,,,,',
  );
  expect((await previewBytes(bytes)).layout).toMatchObject({
    stores: ['Pier', 'Pier 2'],
    question: { code: 'store' },
  });
  expect((await previewBytes(bytes, { store: 'Pier 2' })).products).toMatchObject([
    { name: 'Latte - Regular', category: 'Hot', salePrice: 325, stock: 7000 },
    { name: 'Latte - Large', salePrice: 400, stock: 8000 },
    { name: 'Bun', salePrice: 200 },
  ]);
});

test('a parent row is skipped and lends its category, wherever it stands', async () => {
  const preview = await previewCsv(
    'ID,Type,SKU,Name,Tax status,Tax class,In stock?,Stock,Sale price,Regular price,Categories,Parent,Attribute 1 value(s)',
    '2,variation,,Scarf - Grey,taxable,parent,1,parent,5,9,,id:1,Grey',
    '3,variation,,Scarf,taxable,parent,1,4,,9,,id:1,Teal',
    '1,variable,,Scarf,taxable,reduced-rate,1,,,,"Hats\\, scarves &amp; gloves",,"Grey, Teal"',
    '4,"simple, virtual",V,Voucher,none,,1,,,20,,,Paper',
  );
  expect(preview.products).toMatchObject([
    { name: 'Scarf - Grey', category: 'Hats, scarves & gloves', salePrice: 900, taxRate: 'reduced-rate' },
    { name: 'Scarf - Teal', stock: 4000 },
    { name: 'Voucher', taxRate: 'No tax' },
  ]);
  expect(preview.products.map(({ stock }) => stock)).toEqual([undefined, 4000, undefined]);
  expect(skips(preview)).toEqual(['4 parent']);
});

test("a bundle's parts repeat its SKU", async () => {
  const preview = await previewCsv(
    'handle,sku,composite_sku,name,supply_price,retail_price,outlet_tax_Main,supplier_code,inventory_Main,reorder_point_Main',
    'kit,10,,Kit,3.33333,12,Default Tax,K,2,1',
    'kit,10,11,Kit,,,,,,',
  );
  expect(preview).toMatchObject({
    products: [{ sku: '10', cost: 33_333, stock: 2000, reorderLevel: 1000 }],
    taxes: [],
  });
  expect(skips(preview)).toEqual(['3 part']);
});

test.each([
  'Part No.,Description,Trade Price (ex VAT),RRP inc. VAT',
  'Item,Description,Unit price,RRP (GBP)',
  'Supplier code,Product name (EN),Wholesale (each),MSRP',
])("a supplier's list: %s", async (header) => {
  expect((await previewCsv(header, 'H-1,Hinge,2.10,4.99')).products).toMatchObject([
    { sku: 'H-1', name: 'Hinge', cost: 21_000, salePrice: 499 },
  ]);
});

test('under our own headings a row is taken as written, and what is ignored is named', async () => {
  const { products, layout } = await previewCsv(
    'Name,SKU,Price,Category,Stock,Qty,Size,Status,VAT amount',
    'Tee,A,1,Wear > Tops,,5,S,archived,0.20',
    'Tee,B,1,Uncategorized,,5,M,archived,0.20',
  );
  expect(products).toMatchObject([
    { name: 'Tee', category: 'Wear > Tops', archived: false },
    { name: 'Tee', category: 'Uncategorized' },
  ]);
  expect(headingsOf(layout.ignored)).toEqual(['Qty', 'Size', 'Status', 'VAT amount']);
  expect(headingsOf(layout.ignoredTaxes)).toEqual(['VAT amount']);
});

test.each([
  ['No column was found for Name, Price', ['Nimi;Vanha;Hinta']],
  ['No column was found for Name, Price', []],
  ['two Price columns', ['Name;Price;price']],
])('the user settles: %s', async (question, header) => {
  const bytes = csv(...header, 'Tea;1;2', 'Jam;3;4');
  const { layout, table, products } = await previewBytes(bytes);
  expect([layout.question.message, products]).toEqual([expect.stringContaining(question), []]);
  const [name, , price] = table.columns;
  expect((await previewBytes(bytes, { columns: { name, price } })).products).toMatchObject([
    { name: 'Tea', salePrice: 200 },
    { name: 'Jam', salePrice: 400 },
  ]);
});

test('a blank override gives way to the column beside it', async () => {
  const { products } = await previewCsv(
    'System ID,UPC,EAN,Custom SKU,Item,Price,Tax,MSRP,Tax Class,Default Cost',
    '210001,036000291452,,,Tube,$7.99,Yes,$8.99,Parts,3.10',
    '210002,,4006381333931,PUMP,Pump,$20.00,No,$25.00,Parts,9',
  );
  expect(products).toMatchObject([
    { sku: '210001', barcode: '036000291452', salePrice: 799, taxRate: 'Parts' },
    { sku: 'PUMP', barcode: '4006381333931', taxRate: 'No tax' },
  ]);
});

test('long names that differ only in the middle stay apart', async () => {
  const around = 'word '.repeat(10);
  const { products } = await previewCsv(
    'Title,Price',
    `${around}red ${around},1`,
    `${around}blue ${around},1`,
  );
  expect(new Set(products.map(({ name }) => name)).size).toBe(2);
});
