import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { saveUser } from '../src/access/users';
import { listCategories } from '../src/catalog/categories';
import { guardText, readCell } from '../src/catalog/csv/cells';
import { exportCatalog } from '../src/catalog/csv/export';
import { applyImport, previewImport } from '../src/catalog/csv/import';
import { readRows } from '../src/catalog/csv/rows';
import { findByCode, listProducts } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { countUnsynced } from '../src/sync/outbox';
import { createRate } from '../src/tax/rates';
import { realServer } from './support/server';

const { newShop } = realServer();
const file = (...lines) => Buffer.from(lines.join('\n'));
const read = (...lines) => readRows(file(...lines), 'USD');
const faults = ({ errors }) => errors.map(({ line, column, refusal }) => `${line} ${column} ${refusal.code}`);
const importFile = async (owner, bytes) => applyImport(owner, await previewImport(owner, bytes));
const addRate = (owner, name, pct) =>
  createRate(owner, { name, kind: 'standard', inclusive: false, parts: [{ name, pct: pct * 10_000 }] });

describe('reading a file', () => {
  test.each([
    ['a clean one', 'Name,SKU,Barcode,Price\nTea,T1,0123,1234.50'],
    [
      'a title, blank rows and any case',
      'Prices, March\n\n price ,sku,NAME,Bar code\n,,,\n1234.5,T1,Tea,0123\n',
    ],
    ['semicolons and decimal commas', '\ufeffsep=;\r\nName;SKU;Barcode;Price\r\nTea;T1;0123;1.234,50 €\r\n'],
    ['tabs and a currency code', 'Name\tBarcode\tPrice (USD)\tSKU\rTea\t0123\tUSD 1 234.50\tT1'],
    ['codes kept as text', 'Name,SKU,Barcode,Price\nTea,T1,"=""0123""","$1,234.50",'],
    ['full-width digits', 'Name,SKU,Barcode,Price\nTea,T1,0123,１２３４.５０'],
  ])('%s', async (_, text) => {
    expect(await read(text)).toMatchObject({
      rows: [{ name: 'Tea', sku: 'T1', barcode: '0123', price: 123450 }],
      errors: [],
    });
  });

  test('1,234 is decided by the other numbers, or refused with the fix', async () => {
    const stockBeside = async (price) =>
      (await read('Name;SKU;Price;Stock', 'Tea;T1;3;1,234', `Jam;J1;${price};`)).rows[0].stock;
    expect(await stockBeside('2.50')).toBe(1_234_000);
    expect(await stockBeside('2,50')).toBe(1234);
    const undecided = await read('Name;SKU;Price', 'Tea;T1;1,234');
    expect(undecided.errors).toMatchObject([
      { line: 2, value: '1,234', refusal: { params: { whole: '1234', decimal: '1,2340' } } },
    ]);
    expect(faults(await read('Name;SKU;Price', 'A;A;1,234', 'B;B;2.50', 'C;C;2,50'))).toEqual([
      '2 price ambiguous',
    ]);
  });

  test('each fault names its line and column, and the other lines stand', async () => {
    const result = await read(
      'Name,SKU,Barcode,Price,Cost',
      '"Two\nlines",A,036000291452,$1.00,n/a',
      'B,a,0036000291452,1.00,',
      'C,C,4.00638E+12,-1,NaN',
      'D,D,,2,50,',
      ',E,,1.0051,€1',
    );
    expect(result.rows).toEqual([
      { line: 2, name: 'Two lines', sku: 'A', barcode: '036000291452', price: 100 },
    ]);
    expect(faults(result)).toEqual([
      '4 sku duplicate',
      '4 barcode duplicate',
      '5 barcode codeAsNumber',
      '5 price invalid',
      '5 cost spreadsheetError',
      '6 null extraCells',
      '7 name invalid',
      '7 price tooManyDecimals',
      '7 cost currencies',
    ]);
  });

  test.each([
    ['is empty', file('')],
    ['lacks Price', file('Name,SKU', 'Tea,T1')],
    ['two Price columns', file('Name,SKU,Price,price', 'Tea,T1,1,2')],
    ['Line 2 has a quotation mark', file('Name,SKU,Price', '"Tea,T1,1', 'Jam,J1,2')],
    ['not UTF-8', Buffer.from('Name,SKU,Price\nCafé,C,1', 'latin1')],
    ['not UTF-8', Buffer.from('Name,SKU,Price\nTea,T,1', 'utf16le')],
    ['over 100,000 rows', file('Name,SKU,Price', 'a,b,1\n'.repeat(100_001))],
    ['over 50 MB', Buffer.alloc(50 * 2 ** 20 + 1)],
  ])('a file is refused whole: %s', (message, bytes) =>
    expect(readRows(bytes, 'USD')).rejects.toThrow(message),
  );

  test('a long file keeps its quoted cells and line numbers', async () => {
    const lines = Array.from(
      { length: 12_000 },
      (_, index) => `"Tea, ""loose""\nno. ${index}",T${index},"1.00"`,
    );
    const { rows, errors } = await read('Name,SKU,Price', ...lines);
    expect(errors).toEqual([]);
    expect(
      rows.filter(({ line, name }, index) => line === 2 + index * 2 && name === `Tea, "loose" no. ${index}`),
    ).toHaveLength(12_000);
  });
});

describe('importing', () => {
  const header = 'Name,SKU,Barcode,Category,Cost,Price,Tax rate,Stock';

  test('twice changes nothing, and stock and cost apply only to new products', async () => {
    const { owner } = await newShop();
    const vat = await addRate(owner, 'VAT', 20);
    const bytes = file(header, 'Tea,T1,0123,Drinks,0.85,2.50,vat,5', 'Jam,J1,,drinks,,3.00,20%,');
    expect(await importFile(owner, bytes)).toEqual({ imported: 2, skipped: 0 });
    expect(await listCategories(owner)).toMatchObject([{ name: 'Drinks' }]);
    const unsynced = await countUnsynced(owner.till.db);
    expect(await importFile(owner, bytes)).toEqual({ imported: 0, skipped: 0 });
    expect(await countUnsynced(owner.till.db)).toEqual(unsynced);

    await importFile(owner, file(header, 'Green tea,t1,,,9.00,2.75,,99'));
    expect(await listProducts(owner)).toMatchObject([
      {
        name: 'Green tea',
        barcode: '0123',
        categoryName: 'Drinks',
        salePrice: 275,
        unitCost: 8500,
        stockQty: 5000,
        taxRateId: vat,
      },
      { name: 'Jam', taxRateId: vat },
    ]);
  });

  test('an unknown rate and a taken barcode are errors, also when it was taken after the preview', async () => {
    const { owner } = await newShop();
    await saveProduct(owner, { name: 'Pen', sku: 'P', barcode: '111', salePrice: 1 });
    const preview = await previewImport(
      owner,
      file(header, 'A,A,111,,,1,,', 'B,B,,,,1,7%,', 'C,C,222,,,1,,'),
    );
    expect(faults(preview)).toEqual(['2 barcode barcodeTaken', '3 taxRate rate']);
    await saveProduct(owner, { name: 'Ink', sku: 'I', barcode: '222', salePrice: 1 });
    expect(await applyImport(owner, preview)).toEqual({ imported: 0, skipped: 1 });
  });

  test('the till is answered in the middle of a long import, which still saves each row once', async () => {
    const { owner } = await newShop();
    const rows = Array.from({ length: 3000 }, (_, index) => `Tea ${index},T${index},,Drinks,,1.00,,2`);
    const preview = await previewImport(owner, file(header, ...rows));
    let midway;
    await applyImport(owner, preview, () => (midway ??= findByCode(owner, 'T2999')));
    expect(await midway).toBeNull();
    expect((await listProducts(owner, { limit: 5000 })).map(({ stockQty }) => stockQty)).toEqual(
      Array(3000).fill(2000),
    );
    expect(await listCategories(owner)).toHaveLength(1);
  });

  test('a cashier can neither import nor export', async () => {
    const { owner } = await newShop();
    const userId = await saveUser(owner, {
      displayName: 'Cashier',
      role: 'cashier',
      storeIds: [owner.storeId],
      active: true,
      pin: '1357',
    });
    await expect(previewImport({ ...owner, userId }, file(header))).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(exportCatalog({ ...owner, userId })).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('exporting', () => {
  test.each(['USD', 'JPY', 'KWD'])(
    '%s imports back unchanged, here and in an empty shop',
    async (currency) => {
      const [{ owner }, { owner: empty }] = [await newShop({ currency }), await newShop({ currency })];
      await saveProduct(owner, {
        name: '=1+1;"x", y',
        sku: '007',
        barcode: '4006381333931',
        salePrice: 1250,
        openingStock: -1234,
      });
      await saveProduct(owner, { name: "'Nduja", sku: '1E+5', unit: '-', salePrice: 1000, unitCost: 21_250 });
      const exported = await exportCatalog(owner);
      expect(exported).toContain(`"'=1+1;""x"", y",'007,'4006381333931,`);
      expect(await previewImport(owner, file(exported))).toMatchObject({
        planned: [{ action: 'none' }, { action: 'none' }],
        errors: [],
      });
      await importFile(empty, file(exported));
      expect(await exportCatalog(empty)).toBe(exported);
    },
  );

  test('any text comes back as it was, and never starts a formula', () => {
    const texts = fc
      .string({ unit: fc.constantFrom(...`'"=+-@#01.,Eea/n `), minLength: 1 })
      .map((text) => text.trim());
    fc.assert(
      fc.property(texts, (text) => {
        expect(guardText(text)).not.toMatch(/^[=+\-@]/);
        expect(readCell(guardText(text), 'barcode', false)).toBe(text);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
