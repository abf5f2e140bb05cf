import { sumBy } from '@point-sale/core/money/arithmetic';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';
import type { Cell, ExportDocument, ExportJob, Table } from './document';
import { rowSlicer } from './pacing';
import { numberFormat, rowXml, type SheetColumn } from './sheet-cells';

// The xlsx library writes a workbook in one call, which for a long log would freeze the till. So it
// writes the workbook with one sample row to a sheet, and the real rows are streamed into its place.

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const FROZEN_HEADER =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

function aboutTable({ title, details, notes = [] }: ExportDocument, { t }: ExportJob): Table {
  return {
    title: t('About'),
    columns: [t('Report'), title].map((label) => ({ label, kind: 'text' })),
    rows: [...details, ...notes.map((note) => [t('Note'), note])],
  };
}

/** Excel allows 31 characters, none of `\/?*[]:`, and no two sheets with one name. */
function sheetName(title: string, taken: readonly string[]): string {
  const name = title
    .replace(/[\\/?*[\]:']/g, ' ')
    .slice(0, 28)
    .trim();
  const free = name !== '' && !taken.some((other) => other.toLowerCase() === name.toLowerCase());
  return free ? name : `${name} ${taken.length + 1}`.trim();
}

/** Excel shows a number that does not fit as ####, so figures get room for marks and for later, larger rows. */
function columnWidths({ columns, rows, footer = [] }: Table) {
  const sample = [...rows.slice(0, 200), ...footer];
  const length = (cell: Cell = null) => String(cell ?? '').length + (typeof cell === 'number' ? 7 : 0);
  return columns.map(({ label }, index) => ({
    wch: Math.min(60, 2 + Math.max(10, label.length + 2, ...sample.map((row) => length(row[index])))),
  }));
}

async function emptyWorkbook(tables: Table[], currencyDigits: number) {
  // Loaded on the first export, to keep it out of the app's start-up.
  const { utils, write } = await import('xlsx');
  const workbook = utils.book_new();
  for (const table of tables) {
    const sample = table.columns.map(({ kind }) => ({ t: 'n', v: 0, z: numberFormat(kind, currencyDigits) }));
    const sheet = utils.aoa_to_sheet([sample]);
    sheet['!cols'] = columnWidths(table);
    utils.book_append_sheet(workbook, sheet, sheetName(table.title, workbook.SheetNames));
  }
  return unzipSync(new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' }) as ArrayBuffer));
}

/** Splits a sheet around its sample row, which tells each column's letters and style. */
function openSheet(xml: string, table: Table, lastRow: number) {
  const [head = '', sample = '', tail = ''] = xml.split(/<\/?sheetData>/);
  const columns = [...sample.matchAll(/<c r="([A-Z]+)1"( s="\d+")?/g)].map(
    ([, letters = '', style = ''], index): SheetColumn => ({
      letters,
      style,
      kind: table.columns[index]?.kind ?? 'text',
    }),
  );
  const start = head
    .replace(/<dimension [^>]*>/, `<dimension ref="A1:${columns.at(-1)?.letters}${lastRow}"/>`)
    .replace(/<sheetViews>.*<\/sheetViews>/, FROZEN_HEADER);
  return { columns, start: `${start}<sheetData>`, end: `</sheetData>${tail}` };
}

function joinBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A sheet for each table, with its header in row 1, and a last sheet that says what the file covers. */
export async function toXlsx(document: ExportDocument, job: ExportJob): Promise<Uint8Array<ArrayBuffer>> {
  const inSlices = rowSlicer(document, job);
  const { digits } = job.formats;
  const tables = [...document.tables, aboutTable(document, job)];
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  for (const [path, content] of Object.entries(await emptyWorkbook(tables, digits))) {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    const table = tables[Number(/^xl\/worksheets\/sheet(\d+)\.xml$/.exec(path)?.[1]) - 1];
    if (!table) {
      file.push(content, true);
      continue;
    }
    // An empty row above the totals keeps them out of a sort or a filter.
    const footer = table.footer ? [[], ...table.footer] : [];
    const sheet = openSheet(strFromU8(content), table, 1 + table.rows.length + footer.length);
    const xmlOf = (rows: Cell[][], first: number) =>
      rows.map((cells, index) => rowXml(cells, first + index, sheet.columns, digits)).join('');

    file.push(strToU8(sheet.start + xmlOf([table.columns.map(({ label }) => label)], 1)));
    await inSlices(table.rows, (slice, start) => file.push(strToU8(xmlOf(slice, 2 + start))));
    file.push(strToU8(xmlOf(footer, 2 + table.rows.length) + sheet.end), true);
  }
  zip.end();
  return joinBytes(chunks);
}
