import { describe, expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { applyImport } from '../src/catalog/file/apply';
import { previewImport, readCatalogFile } from '../src/catalog/file/preview';
import { saveProduct } from '../src/catalog/products';
import { listVendorProducts } from '../src/purchasing/listing-queries';
import { saveListing } from '../src/purchasing/listings';
import { readPriceListFile } from '../src/purchasing/price-list/columns';
import { applyPriceList, previewPriceList } from '../src/purchasing/price-list/import';
import { listVendorChoices } from '../src/purchasing/vendors';
import { readPackSize } from '../src/spreadsheet/pack-size';
import { withVendor } from './support/buying';
import { realServer } from './support/server';

const { newShop } = realServer();
const bytesOf = (lines) => new TextEncoder().encode(lines.join('\r\n'));
const outcomesOf = ({ planned }) => planned.map(({ outcome, fault }) => fault?.refusal.code ?? outcome);

async function newBuyer() {
  const buyer = await withVendor(await newShop());
  const { owner, vendorId } = buyer;
  return {
    ...buyer,
    add: (name, sku, details = {}) => saveProduct(owner, { name, sku, salePrice: 100, ...details }),
    async preview(lines, choose = () => ({})) {
      const [table] = await readPriceListFile(bytesOf(lines));
      return previewPriceList(owner, { vendorId, table, chosen: choose(table.columns) });
    },
    listed: async (id = vendorId, tablet = owner) =>
      (await listVendorProducts(tablet, { vendorId: id })).map(({ name, code, packSize, packCost }) => [
        name,
        code,
        packSize,
        packCost,
      ]),
  };
}

test.each([
  [24, 24_000],
  ['24.00', 24_000],
  ['2,5', 2500],
  ['12 x 330ml', 12_000],
  ['6×1.5 L', 6000],
  ['330ml x 24', 24_000],
  ['12/16 oz', 12_000],
  ['Case of 6', 6000],
  ['each', 1000],
  ['', undefined],
])('a pack written as %j holds %j thousandths', (cell, size) => expect(readPackSize(cell)).toBe(size));

test.each(['500g', '4x6', '4 x 6 x 330ml', '-3'])('a pack written as %j is refused', (cell) =>
  expect(() => readPackSize(cell)).toThrow('how many units'),
);

describe('a price list', () => {
  test('finds products by barcode, code, SKU or name, and importing it again changes nothing', async () => {
    const { owner, addTablet, vendorId, productId, add, preview, listed } = await newBuyer();
    await saveListing(owner, { vendorId, productId, code: 'HT-1' });
    await add('Cola', 'C', { barcode: '036000291452' });
    await add('Gate hinge', 'H-210');
    await add('Crème fraîche', 'CF');
    await add('Soap', '1001');
    const file = [
      'Hill Tea Company, spring prices',
      'Item code;Description;EAN;Case size;Case price (ex VAT);RRP',
      'Drinks',
      'HT-1;GRN TEA 50S;;6;12,00 €;9',
      'HT-2;COLA CAN;36000291452;24 x 330ml;10,80 €;1',
      'H-210;Hinge 150 mm;;;2,10;5',
      'HT-4;CREME FRAICHE;;6;POA;2',
      '1001;Bleach;;12;oops;2',
    ];
    const first = await preview(file);
    expect(outcomesOf(first)).toEqual(['changed', 'new', 'new', 'new', 'unknown']);
    expect(await applyPriceList(owner, { vendorId, ...first })).toBe(4);
    await syncAll(owner);
    expect(await listed(vendorId, await addTablet())).toEqual([
      ['Cola', 'HT-2', 24_000, 108_000],
      ['Crème fraîche', 'HT-4', 6000, null],
      ['Gate hinge', 'H-210', 1000, 21_000],
      ['Green tea', 'HT-1', 6000, 120_000],
    ]);
    expect(await applyPriceList(owner, { vendorId, ...(await preview(file)) })).toBe(0);
  });

  test('names the cause where a row could be read two ways', async () => {
    const { add, preview } = await newBuyer();
    for (const sku of ['M1', 'M2']) await add('Milk', sku);
    await add('Cola', 'C', { unitCost: 4000 });
    await add('Rice', 'R');
    const file = [
      'Code,Name,Pack,Price',
      'A,Milk,1,1',
      'B,Green tea,1,2',
      'C2,Green tea,6,11',
      'D,Cola,24,0.45',
      'E,Rice,500g,1',
      '4.00638E+12,Jam,1,1',
    ];
    expect(outcomesOf(await preview(file))).toEqual([
      'ambiguous',
      'new',
      'repeated',
      'ambiguous',
      'invalid',
      'codeAsNumber',
    ]);
    const perUnit = await preview(file, (columns) => ({ unitCost: columns[3] }));
    expect(perUnit.planned[3].after).toEqual({ code: 'D', packSize: 24_000, packCost: 108_000 });
    expect((await preview(['Name,Colour', 'Cola,Red'])).question.message).toMatch('costs, packs or codes');
  });
});

describe('a catalog’s supplier columns', () => {
  const importCatalog = async (owner, lines) =>
    applyImport(owner, (await previewImport(owner, (await readCatalogFile(bytesOf(lines)))[0])).planned);

  test('add vendors, and give new and known products their codes and costs, once', async () => {
    const { owner, listed } = await newBuyer();
    const file = (code) => [
      'Item Name,SKU,Price,Default Unit Cost,Default Vendor Name,Default Vendor Code,Case size',
      `Green tea,TEA,9.00,2.50,hill tea company,${code},6`,
      'Dot pad,PAD,6.50,2.80,Mill Lane,ML9,',
      'Blue ink,INK,9.00,,Mill Lane,,',
      'Clip,CLIP,1.25,0.30,,,',
    ];
    expect(await importCatalog(owner, file('HT-1'))).toMatchObject({ imported: 4 });
    expect(await importCatalog(owner, file('HT-1'))).toMatchObject({ imported: 0 });
    expect(await importCatalog(owner, file('HT-2'))).toMatchObject({ imported: 1 });
    const [, mill, another] = await listVendorChoices(owner);
    expect(another).toBeUndefined();
    expect(await listed()).toEqual([['Green tea', 'HT-2', 6000, 150_000]]);
    expect(await listed(mill.id)).toEqual([
      ['Blue ink', '', 1000, null],
      ['Dot pad', 'ML9', 1000, 28_000],
    ]);
  });

  test('do not include a web shop’s Vendor, which is the brand', async () => {
    const { owner } = await newBuyer();
    await importCatalog(owner, [
      'Handle,Title,Vendor,Variant SKU,Variant Price',
      'mat,Cork mat,Tern,MAT,4.50',
    ]);
    expect(await listVendorChoices(owner)).toHaveLength(1);
  });
});
