import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { saveUser } from '../src/access/users';
import { listCategories } from '../src/catalog/categories';
import { applyImport } from '../src/catalog/file/apply';
import { exportCatalog } from '../src/catalog/file/export';
import { previewImport, readCatalogFile } from '../src/catalog/file/preview';
import { readUnfinishedImport } from '../src/catalog/file/unfinished';
import { findByCode, listProducts } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { setAttention } from '../src/log/slices';
import { guardText, readCode } from '../src/spreadsheet/cells';
import { countUnsynced } from '../src/sync/outbox';
import { createRate } from '../src/tax/rates';
import { csv, faults } from './support/catalog-files';
import { realServer } from './support/server';

const { newShop } = realServer();
const previewFile = async (owner, bytes, choices) =>
  previewImport(owner, (await readCatalogFile(bytes))[0], choices);
const importFile = async (owner, bytes) => applyImport(owner, (await previewFile(owner, bytes)).planned);
const addRate = (owner, name, pct) =>
  createRate(owner, { name, kind: 'standard', inclusive: false, parts: [{ name, pct: pct * 10_000 }] });

describe('importing', () => {
  const header = 'Name,SKU,Barcode,Category,Cost,Price,Tax rate,Stock';

  test('sells by weight what the file says is, and with no word on it a new product in kg', async () => {
    const { owner } = await newShop();
    const rows = ['Ham,H,12,kg,,', 'Olives,O,9,tub,Y,no', 'Rice,R,3,kg,no,yes'];
    await importFile(owner, csv('Name,SKU,Price,Unit,Sold by weight,Ask for price', ...rows));
    expect(await listProducts(owner)).toMatchObject([
      { fractional: true, asksPrice: false },
      { fractional: true, asksPrice: false },
      { fractional: false, asksPrice: true },
    ]);
  });

  test('twice changes nothing, and known products keep their stock and cost', async () => {
    const { owner } = await newShop();
    const vat = await addRate(owner, 'VAT', 20);
    const bytes = csv(header, 'Tea,T1,0123,Drinks,0.85,2.50,vat,5', 'Jam,J1,,drinks,,3.00,20%,');
    expect(await importFile(owner, bytes)).toEqual({ imported: 2, skipped: 0 });
    expect(await listCategories(owner)).toMatchObject([{ name: 'Drinks' }]);
    const unsynced = await countUnsynced(owner.till.db);
    expect(await importFile(owner, bytes)).toEqual({ imported: 0, skipped: 0 });
    expect(await countUnsynced(owner.till.db)).toEqual(unsynced);

    await importFile(owner, csv(header, 'Green tea,t1,,,9.00,2.75,,99'));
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
    const preview = await previewFile(owner, csv(header, 'A,A,111,,,1,,', 'B,B,,,,1,7%,', 'C,C,222,,,1,,'));
    expect(faults(preview)).toEqual(['2 barcode barcodeTaken', '3 taxRate rate']);
    await saveProduct(owner, { name: 'Ink', sku: 'I', barcode: '222', salePrice: 1 });
    expect(await applyImport(owner, preview.planned)).toEqual({ imported: 0, skipped: 1 });
  });

  test('edited costs and stock are shown, and each is applied when asked', async () => {
    const { owner } = await newShop();
    await importFile(owner, csv(header, 'Tea,T1,,,0.85,2.50,,5'));
    const { planned } = await previewFile(owner, csv(header, 'Tea,T1,,,0.90,2.50,,-2'));
    expect(planned).toMatchObject([
      { action: 'update', changes: ['cost', 'stock'], before: { unitCost: 8500, stockQty: 5000 } },
    ]);
    expect(await applyImport(owner, planned)).toEqual({ imported: 0, skipped: 0 });
    await applyImport(owner, planned, { stock: true });
    expect(await listProducts(owner)).toMatchObject([{ unitCost: 8500, stockQty: -2000 }]);
    await applyImport(owner, planned, { cost: true, stock: true });
    expect(await listProducts(owner)).toMatchObject([{ unitCost: 9000, stockQty: -2000 }]);
  });

  test('an edit made since the preview stands, and a second tap doubles nothing', async () => {
    const { owner } = await newShop();
    const id = await saveProduct(owner, { name: 'Tea', sku: 'T', salePrice: 100 });
    const { planned } = await previewFile(owner, csv('Name,SKU,Price', 'Tea,T,2', 'Jam,J,3'));
    await saveProduct(owner, { id, name: 'Black tea' });
    await applyImport(owner, planned);
    await applyImport(owner, planned);
    expect(await listProducts(owner)).toMatchObject([{ name: 'Black tea', salePrice: 200 }, { name: 'Jam' }]);
  });

  test('products with no SKU are known again, in any order, by name or by barcode', async () => {
    const { owner } = await newShop();
    await importFile(owner, csv('Item,EAN,Price', 'Tea,,1', '緑茶,,2', 'Jam,111,3', 'Jam,222,4'));
    const { planned } = await previewFile(
      owner,
      csv('Item,EAN,Price', 'Fig jam,222,4', 'Jam,111,3', '緑茶,,2', 'Tea,333,1'),
    );
    expect(planned.map(({ action, changes }) => `${action} ${changes}`)).toEqual([
      'update name',
      'none ',
      'none ',
      'update barcode',
    ]);
  });

  test('a code that lost its zeros finds its product, which keeps the code', async () => {
    const { owner } = await newShop();
    const codes = 'Name,SKU,Barcode,Price';
    await importFile(
      owner,
      csv(codes, 'Tea,00188,041000000218,1', 'Jam,J,00077,1', 'Fig,07,,1', 'Yam,007,,1', 'Nut,05,,1'),
    );
    const preview = await previewFile(
      owner,
      csv(
        codes,
        'Green tea,188,41000000218,1',
        'Jam,J,77,1',
        'Yam,7,,1',
        'Fig,7,,1',
        'Oat,7,,1',
        'Nut,05,,1',
        'Rye,5,,1',
      ),
    );
    expect(preview.planned).toMatchObject([
      { changes: ['name'], product: { sku: '00188', barcode: '041000000218' } },
      { action: 'none' },
      { action: 'none', product: { sku: '007' } },
      { action: 'none', product: { sku: '07' } },
      { action: 'none' },
      { action: 'create' },
    ]);
    expect(faults(preview)).toEqual(['6 sku ambiguousSku']);
  });

  test('rows may swap barcodes, but not take one from a row that is refused', async () => {
    const { owner } = await newShop();
    const withBarcodes = (...barcodes) =>
      csv('Name,SKU,Price,Barcode', ...barcodes.map((barcode, index) => `P${index},S${index},1,${barcode}`));
    await importFile(owner, withBarcodes(1, 2, 3));
    expect(await importFile(owner, withBarcodes(2, 1))).toEqual({ imported: 2, skipped: 0 });
    expect(await findByCode(owner, '1')).toMatchObject({ name: 'P1' });
    expect(faults(await previewFile(owner, withBarcodes(1, 3)))).toEqual([
      '2 barcode barcodeTaken',
      '3 barcode barcodeTaken',
    ]);
  });

  test("another till's taxes find their rates, and the user settles the rest", async () => {
    const { owner } = await newShop();
    const [low, high] = [await addRate(owner, 'Low', 7), await addRate(owner, 'High', 19)];
    const bytes = csv('Item Name,Price,Tax - State (5%),Tax - City 2% (2%)', 'Tea,1,Y,Y', 'Jam,1,Y,N');
    expect((await previewFile(owner, bytes)).planned).toMatchObject([
      { rate: { id: low }, taxDoubt: null },
      { taxDoubt: { code: 'rate' } },
    ]);
    const settled = await previewFile(owner, bytes, { taxes: new Map([['State (5%)', high]]) });
    expect(settled.planned[1]).toMatchObject({ rate: { id: high }, taxDoubt: null });
    expect((await previewFile(owner, csv('Item,Price,VAT', 'Tea,1,0.19'))).planned).toMatchObject([
      { rate: { id: high } },
    ]);
  });

  test('new categories keep the order in which the file first names them', async () => {
    const { owner } = await newShop();
    const rows = ['Wine,W,1,Drinks', 'Soap,S,1,Home', 'Apple,A,1,Fruit', 'Broom,B,1,home', 'Cola,C,1,Drinks'];
    await importFile(owner, csv('Name,SKU,Price,Category', ...rows));
    expect((await listCategories(owner)).map(({ name }) => name)).toEqual(['Drinks', 'Home', 'Fruit']);
  });

  test('one that is cut short says so until the file is imported again', async () => {
    const { owner } = await newShop();
    const bytes = csv('Name,Price', ...Array.from({ length: 25 }, (_, index) => `Tea ${10 + index},1`));
    const { planned } = await previewFile(owner, bytes);
    setAttention(owner.till, 'selling');
    planned.at(-1).product.salePrice = -1;
    await expect(applyImport(owner, planned, { fileName: 'teas.csv' })).rejects.toThrow('stopped part-way');
    expect(await listProducts(owner)).toHaveLength(20);
    expect(await readUnfinishedImport(owner)).toEqual({ fileName: 'teas.csv', saved: 20, total: 25 });
    expect(await importFile(owner, bytes)).toEqual({ imported: 5, skipped: 0 });
    expect(await readUnfinishedImport(owner)).toBeNull();
  });

  test('the till is answered in the middle of a long import, which still saves each row once', async () => {
    const { owner } = await newShop();
    setAttention(owner.till, 'browsing');
    const rows = Array.from({ length: 1100 }, (_, index) => `Tea ${index},T${index},,Drinks,,1.00,,2`);
    const preview = await previewFile(owner, csv(header, ...rows));
    let midway;
    await applyImport(owner, preview.planned, {}, () => (midway ??= findByCode(owner, 'T999')));
    expect(await midway).toBeNull();
    expect((await listProducts(owner, { limit: 5000 })).map(({ stockQty }) => stockQty)).toEqual(
      Array(1100).fill(2000),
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
    await expect(previewFile({ ...owner, userId }, csv(header, 'Tea,T1'))).rejects.toMatchObject({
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
      expect(await previewFile(owner, csv(exported))).toMatchObject({
        planned: [{ action: 'none' }, { action: 'none' }],
        errors: [],
      });
      await importFile(empty, csv(exported));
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
        expect(readCode(guardText(text))).toBe(text);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
