import { describe, expect, test } from 'vitest';
import { read } from 'xlsx';
import { fileNameOf, MOST_ROWS } from '../src/exports/document';
import { toHtml } from '../src/exports/html';
import { toXlsx } from '../src/exports/xlsx';
import { exportJob, sheetsOf } from './support/exports';

const documentOf = (kinds, rows, table = {}) => ({
  title: 'Report',
  fileName: 'report',
  details: [['Store', 'Main']],
  tables: [{ title: 'Rows', columns: kinds.map((kind) => ({ label: kind, kind })), rows, ...table }],
});
const cellOf = async (kind, value, currency = 'USD') =>
  read(await toXlsx(documentOf([kind], [[value]]), exportJob('xlsx', currency))).Sheets.Rows.A2;
const numbered = (count) =>
  documentOf(
    ['whole'],
    Array.from({ length: count }, (_, index) => [index]),
  );

describe('a workbook', () => {
  test.each([
    ['money', 123456, 'USD', 1234.56, '1,234.56'],
    ['money', -5, 'USD', -0.05, '-0.05'],
    ['money', 123456, 'JPY', 123456, '123,456'],
    ['money', 123456, 'KWD', 123.456, '123.456'],
    ['cost', 12345, 'JPY', 1.2345, '1.2345'],
    ['quantity', 1250, 'USD', 1.25, '1.25'],
    ['percent', 99750, 'USD', 0.09975, '9.975%'],
    ['day', '2027-03-01', 'USD', 46447, '2027-03-01'],
    ['month', '2027-03', 'USD', 46447, '2027-03'],
    ['time', '18:00', 'USD', 0.75, '18:00'],
  ])('holds %s %j (%s) as the number %d', async (kind, value, currency, v, w) => {
    expect(await cellOf(kind, value, currency)).toMatchObject({ t: 'n', v, w });
  });

  test.each(['=1+1', '@SUM(A1)', '<b>&amp;</b>', '00123', '2027-03-01', ' a\u0007b ', '_x0041_', '绿茶 🍵'])(
    'keeps %j as text',
    async (text) => {
      const cell = await cellOf('text', text);
      expect(cell).toMatchObject({ t: 's', v: text });
      expect(cell.f).toBeUndefined();
    },
  );

  test('has every row in order, then the totals, and says what it covers', async () => {
    const document = numbered(1001);
    document.tables[0].footer = [['Total']];
    const sheets = sheetsOf(await toXlsx(document, exportJob()));
    expect(sheets.Rows.map(({ whole }) => whole)).toEqual([...Array(1001).keys(), 'Total']);
    expect(Object.values(sheets.About[0])).toEqual(['Store', 'Main']);
  });

  test('makes a column wide enough for its total', async () => {
    const document = documentOf(['money'], [[100]], { footer: [[123_456_789_012_345]] });
    const sheet = read(await toXlsx(document, exportJob()), { cellStyles: true }).Sheets.Rows;
    expect(sheet['!cols'][0].wch).toBeGreaterThan(sheet.A4.w.length);
  });

  test('gives each sheet a name that Excel accepts', async () => {
    const document = numbered(0);
    const titles = ['A/B: [x]?', 'about', 'x'.repeat(40), 'x'.repeat(41)];
    document.tables = titles.map((title) => ({ ...document.tables[0], title }));
    const { SheetNames } = read(await toXlsx(document, exportJob()));
    expect(SheetNames).toEqual(['A B   x', 'about', 'x'.repeat(28), `${'x'.repeat(28)} 4`, 'About 5']);
  });
});

test('a page keeps text as text, and leaves out the columns meant for sheets', async () => {
  const markup = '<img src=x onerror="alert(1)">';
  const columns = [
    { label: markup, kind: 'text' },
    { label: 'Hidden', kind: 'text', sheetOnly: true },
    { label: 'Total', kind: 'money' },
  ];
  const document = documentOf([], [[markup, 'hidden', 123456]], { title: markup, columns });
  const heading = { title: `${markup}!`, fileName: markup, details: [[markup, markup]], notes: [markup] };
  const html = await toHtml({ ...document, ...heading }, exportJob('pdf'));
  expect(html).not.toMatch(/<img|hidden/i);
  expect(html).toContain('&lt;img src=x onerror=&quot;alert(1)&quot;&gt;</td><td class="figure">1,234.56');
});

describe.each([
  ['xlsx', toXlsx],
  ['pdf', toHtml],
])('writing %s', (format, write) => {
  test('reports progress, and stops when cancelled', async () => {
    const stop = new AbortController();
    const seen = [];
    const onProgress = (_, fraction) => seen.push(fraction) === 2 && stop.abort();
    await expect(
      write(numbered(1000), exportJob(format, 'USD', { signal: stop.signal, onProgress })),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(seen).toEqual([0.25, 0.5]);
  });

  test('refuses more rows than the format holds, with advice', async () => {
    await expect(write(numbered(MOST_ROWS[format] + 1), exportJob(format))).rejects.toThrow(/shorter range/);
  });
});

test('a file name holds no path, and names a single day once', () => {
  expect(fileNameOf(['Sales log', '../Café: "Nord"'], { from: '2027-03-01', to: '2027-03-01' })).toBe(
    'sales-log_café-nord_2027-03-01',
  );
});
