import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { readCatalogFile } from '../src/catalog/file/preview';
import { csv, faults, previewBytes, previewCsv, workbook } from './support/catalog-files';

describe('a CSV file', () => {
  test.each([
    ['a clean one', 'Name,SKU,Barcode,Price\nTea,T1,0123,1234.50'],
    [
      'a title, blank rows and any case',
      'Prices, March\n\n price ,sku,NAME,Bar code\n,,,\n1234.5,T1,Tea,0123\n',
    ],
    ['semicolons and decimal commas', '\ufeffsep=;\r\nName;SKU;Barcode;Price\r\nTea;T1;0123;1.234,50 €\r\n'],
    [
      'tabs and a currency code',
      'Name\tBarcode\tPrice (EUR)\tPrice (USD)\tSKU\rTea\t0123\t9\tUSD 1 234.50\tT1',
    ],
    ['codes kept as text', 'Name,SKU,Barcode,Price\nTea,T1,"=""0123""","$1,234.50",'],
    ['full-width digits', 'Name,SKU,Barcode,Price\nTea,T1,0123,１２３４.５０'],
    ['other words for the headings', 'Désignation;Référence;Code-barres;Prix TTC\nTea;T1;0123;1 234,50'],
    [
      'a section, a total and a footnote',
      'Item #,Item,UPC,Price\nDRINKS,,,\nT1,Tea,0123,1234.5\nTotal,,,1234.5\nE&OE',
    ],
  ])('%s', async (_, text) => {
    expect(await previewCsv(text)).toMatchObject({
      products: [{ name: 'Tea', sku: 'T1', barcode: '0123', salePrice: 123450 }],
      errors: [],
    });
  });

  test.each(['-1500', '(1,500)', '1500-', '-1.5E+03', '−1 500.000'])('a stock of %s', async (stock) => {
    expect((await previewCsv('Name;Price;Stock', `Tea;0.50;${stock}`)).products).toMatchObject([
      { stock: -1_500_000 },
    ]);
  });

  test('1,234 is decided by the other numbers, or refused with the fix', async () => {
    const stockBeside = async (price) =>
      (await previewCsv('Name;SKU;Price;Stock', 'Tea;T1;3;1,234', `Jam;J1;${price};`)).products[0].stock;
    expect(await stockBeside('2.50')).toBe(1_234_000);
    expect(await stockBeside('2,50')).toBe(1234);
    expect((await previewCsv('Name;SKU;Price', 'Tea;T1;1,234')).errors).toMatchObject([
      {
        number: 2,
        product: 'Tea',
        value: '1,234',
        refusal: { params: { whole: '1234', decimal: '1,2340' } },
      },
    ]);
    expect(faults(await previewCsv('Name;SKU;Price', 'A;A;1,234', 'B;B;2.50', 'C;C;2,50'))).toEqual([
      '2 price ambiguous',
    ]);
  });

  test("each fault names the spreadsheet's row and its column, and the other rows stand", async () => {
    const preview = await previewCsv(
      'Name,SKU,Barcode,Price,Cost',
      '"Two\nlines",A,036000291452,$1.00,n/a',
      '',
      'B,a,0036000291452,1.00,',
      'C,C,4.00638E+12,-1,NaN',
      'D,D,,2,50,',
      ',E,,1.0051,€1',
      'F,F,,,',
    );
    expect(preview.planned.map(({ row }) => row)).toEqual([
      { number: 2, name: 'Two lines', sku: 'A', barcode: '036000291452', price: 100 },
    ]);
    expect(faults(preview)).toEqual([
      '4 sku duplicate',
      '4 barcode duplicate',
      '5 barcode codeAsNumber',
      '5 cost spreadsheetError',
      '5 price invalid',
      '6 null extraCells',
      '7 name invalid',
      '7 cost currencies',
      '7 price tooManyDecimals',
      '8 price noPrice',
    ]);
  });

  test.each([
    ['is empty', csv('')],
    ['no products', csv('Name,SKU,Price')],
    ['Row 2 has a quotation mark', csv('Name,SKU,Price', '"Tea,T1,1', 'Jam,J1,2')],
    ['Row 2 is over 2 MB', csv('Name,SKU,Price', `"${'a'.repeat(3e6)}",A,1`)],
    ['not UTF-8', Buffer.from('Name,SKU,Price\nCafé,C,1', 'latin1')],
    ['not UTF-8', Buffer.from('Name,SKU,Price\nTea,T,1', 'utf16le')],
    ['over 100,000 rows', csv('Name,SKU,Price', 'a,b,1\n'.repeat(100_001))],
    ['over 2,000 columns', csv(`Name,Price${',x'.repeat(2000)}`, 'a,1')],
    ['over 50 MB', Buffer.alloc(50 * 2 ** 20 + 1)],
  ])('is refused whole: %s', (message, bytes) => expect(readCatalogFile(bytes)).rejects.toThrow(message));

  // Any step that took quadratic time would not end.
  test.each(['Name,SKU,Barcode,Category,Price', 'Title,Code,EAN,Categories,RRP'])(
    'cells of 300,000 spaces are refused under %s',
    async (header) => {
      const preview = await previewCsv(header, Array(5).fill(`1${' '.repeat(300_000)}2`));
      expect(preview.errors.map(({ refusal }) => refusal.code)).toEqual(Array(5).fill('tooLong'));
    },
  );

  test('a long one keeps its quoted cells and row numbers', async () => {
    const lines = Array.from(
      { length: 12_000 },
      (_, index) => `"Tea, ""loose""\nno. ${index}",T${index},"1.00"`,
    );
    const { products } = await previewCsv('Name,SKU,Price', ...lines);
    expect(
      products.filter(
        ({ number, name }, index) => number === 2 + index && name === `Tea, "loose" no. ${index}`,
      ),
    ).toHaveLength(12_000);
  });
});

describe('a workbook', () => {
  const SHEET = 'xl/worksheets/sheet1.xml';
  const small = workbook({
    List: [
      ['Name', 'Price'],
      ['Tea', 1],
    ],
  });
  function withSheet(edit) {
    const parts = unzipSync(small);
    return zipSync({ ...parts, [SHEET]: strToU8(edit(strFromU8(parts[SHEET]))) }, { level: 1 });
  }

  function withLastPartOf(size) {
    const bytes = Buffer.from(zipSync(unzipSync(small), { level: 0 }));
    bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  }

  test('offers its sheets, the likeliest first, and reads numbers as they are', async () => {
    const bytes = workbook({
      Notes: [['Ring the dairy'], ['Order bags']],
      Blank: [],
      Stock: [
        ['Stock list'],
        [],
        ['Product', 'Code', 'Barcode', 'Cost price', 'Selling price', 'Qty'],
        ['Brie', '007', 41000000218, 10 / 3, 0.1 + 0.2, 1.234],
        ['Feta', 8, null, '1,50', 1.85 * 1.35, -2],
        ['Edam', 9, 2 ** 53, { t: 'e', v: 0x2a }, 1],
      ],
    });
    expect((await readCatalogFile(bytes)).map(({ name }) => name)).toEqual(['Stock', 'Notes']);
    const preview = await previewBytes(bytes);
    expect(preview.products).toMatchObject([
      { number: 4, sku: '007', barcode: '041000000218', cost: 33_333, salePrice: 30, stock: 1234 },
      { sku: '8', cost: 15_000, salePrice: 250, stock: -2000, rounded: true },
    ]);
    expect(faults(preview)).toEqual(['6 barcode codeAsNumber', '6 cost spreadsheetError']);
  });

  test('with a large sheet is read without a Worker, which a tablet lacks', async () => {
    let workers = 0;
    process.once('worker', () => workers++);
    const { products } = await previewBytes(
      withSheet((xml) => xml.replace('<sheetData>', `<sheetData>${' '.repeat(1e6)}`)),
    );
    expect([products.length, workers]).toEqual([1, 0]);
  });

  test.each([
    ['unpacks to over 50 MB', () => withLastPartOf(2 ** 30)],
    [
      'over 10 million cells',
      () => withSheet((xml) => xml.replace('</sheetData>', '<row><c r="XFD1048576"><v>1</v></c></row>$&')),
    ],
    [
      'over 10 million cells',
      () => withSheet((xml) => xml.replace('</sheetData>', '<row r="4000000000"/>$&')),
    ],
    ['cannot be read', () => small.subarray(0, 2000)],
    ['cannot be read', () => zipSync({ 'content.xml': strToU8('<a/>') })],
  ])('is refused whole: %s', (message, bytes) => expect(readCatalogFile(bytes())).rejects.toThrow(message));
});

test.each([
  ['41000000218', '041000000218'],
  ['41000000219', '41000000219'],
  ["'41000000218", '41000000218'],
  ['4963406', '04963406'],
  ['1234565', '01234565'],
  ['1234567', '1234567'],
  ['4006381333931.0', '4006381333931'],
  ['4 006381 333931', '4006381333931'],
  ['978-0-306-40615-7', '9780306406157'],
  ['12-34.5', '12-34.5'],
])('a new barcode %s is %s', async (written, barcode) => {
  expect((await previewCsv('Name,SKU,Price,Barcode', `A,A,1,${written}`)).products).toMatchObject([
    { barcode },
  ]);
});

test('SKUs that are all formatted as numbers are read as their digits', async () => {
  const skus = async (...codes) =>
    (await previewCsv('Item;Code;Price', ...codes.map((code) => `Tea;${code};1`))).products.map(
      ({ sku }) => sku,
    );
  expect(await skus('11.0', '20,012')).toEqual(['11', '20012']);
  expect(await skus('11.0', '11.5')).toEqual(['11.0', '11.5']);
});
