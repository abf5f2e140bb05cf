import { Refusal } from '@point-sale/core/refusal';
import { clipCell } from './cells';
import { readCsv } from './csv';
import { headingCounter, type FileColumn, type Synonyms } from './headings';
import {
  isFilled,
  MOST_COLUMNS,
  MOST_ROWS,
  requireImportableSize,
  ROWS_ABOVE_HEADER,
  textOf,
  tooManyRows,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';
import { inTurns } from './turns';
import { isWorkbook, readWorkbook } from './workbook';

const SAMPLES = 5;
const LONGEST_SHOWN = 120;

/** One sheet's list: its columns, and the rows beneath its header. */
export interface Table extends Sheet {
  columns: FileColumn[];
  /** How many of its headings are among the synonyms. */
  knownHeadings: number;
}

export const extraCells = new Refusal(
  'extraCells',
  'This row has more cells than the header. Put quotation marks around any value that holds the separator, such as "2,50".',
);

const shown = (cell?: Cell) => textOf(cell).slice(0, LONGEST_SHOWN).replace(/\s+/g, ' ');
const lettersOf = (place: number): string =>
  (place < 26 ? '' : lettersOf(Math.floor(place / 26) - 1)) + String.fromCharCode(65 + (place % 26));

function firstWithMost(rows: SheetRow[], count: (cells: Cell[]) => number) {
  const counts = rows.slice(0, ROWS_ABOVE_HEADER).map(({ cells }) => count(cells));
  const most = Math.max(...counts);
  return { index: counts.indexOf(most), most };
}

/** The row with the most known headings. Failing that, the first full row, unless it holds a number. */
function findHeader(rows: SheetRow[], countHeadings: (cells: Cell[]) => number) {
  const known = firstWithMost(rows, countHeadings);
  const { index } = known.most > 1 ? known : firstWithMost(rows, (cells) => cells.filter(isFilled).length);
  const cells = rows[index]?.cells ?? [];
  return known.most > 1 || !cells.some((cell) => /^[\d.,]+$/.test(shown(cell)))
    ? { headings: cells, start: index + 1, knownHeadings: known.most }
    : { headings: cells.map(() => ''), start: 0, knownHeadings: 0 };
}

async function tableOf(sheet: Sheet, countHeadings: (cells: Cell[]) => number): Promise<Table> {
  const { headings, start, knownHeadings } = findHeader(sheet.rows, countHeadings);
  if (headings.length > MOST_COLUMNS) throw new Refusal('tooLarge', 'The file has over 2,000 columns.');
  // Joined files and printed lists repeat their header.
  const rows = sheet.rows
    .slice(start)
    .filter(({ cells }) => cells.some((cell, place) => textOf(cell) !== textOf(headings[place])));
  if (rows.length > MOST_ROWS) throw tooManyRows();

  const columns = headings.map((cell, place): FileColumn => ({
    place,
    letters: lettersOf(place),
    heading: shown(cell),
    samples: [],
  }));
  function sample(cell: Cell, place: number) {
    const samples = columns[place]?.samples;
    if (cell === '' || !samples || samples.length === SAMPLES || samples.includes(cell as string)) return;
    if (isFilled(cell) && !samples.includes(shown(cell))) samples.push(shown(cell));
  }
  await inTurns(rows, (slice) => {
    for (const row of slice) {
      row.cells = row.cells.map(clipCell);
      row.cells.forEach(sample);
    }
  });
  return { name: sheet.name, columns, rows, knownHeadings };
}

/**
 * The lists in a CSV file or an .xlsx workbook, each under any title, with the likeliest first.
 * Refuses a file that cannot be read as a whole.
 */
export async function readTables(bytes: Uint8Array, synonyms: Synonyms): Promise<[Table, ...Table[]]> {
  requireImportableSize(bytes.length);
  const countHeadings = headingCounter(synonyms);
  const sheets = isWorkbook(bytes) ? await readWorkbook(bytes) : [await readCsv(bytes, countHeadings)];
  const tables: Table[] = [];
  for (const sheet of sheets) if (sheet.rows.length > 0) tables.push(await tableOf(sheet, countHeadings));
  if (tables.length === 0) throw new Refusal('empty', 'The file is empty.');

  const [first, ...others] = tables
    .filter(({ rows }) => rows.length > 0)
    .sort((a, b) => b.knownHeadings - a.knownHeadings);
  if (!first) throw new Refusal('empty', 'The file has a header and no products.');
  return [first, ...others];
}
