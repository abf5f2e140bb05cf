import { Refusal } from '@point-sale/core/refusal';
import Papa from 'papaparse';
import { columns, headings, requiredColumns, type Column } from './columns';

const MOST_BYTES = 50 * 2 ** 20;
const MOST_ROWS = 100_000;
const LINES_ABOVE_HEADER = 100;
const CHARACTERS_PER_TURN = 2 ** 17;
/** The separator is the one beside the SKU heading, because a title or decimal commas mislead a count. */
const BESIDE_SKU =
  /(?:^|[,;\t|])[ "'*\u00a0]*sku[ "'*\u00a0]*([,;\t|])|([,;\t|])[ "'*\u00a0]*sku[ "'*\u00a0]*$/im;

export interface Line {
  line: number;
  cells: string[];
}

export interface Table {
  /** The column at each place of a line; null for one that is not ours. */
  layout: (Column | null)[];
  ignoredColumns: string[];
  lines: Line[];
}

export function requireImportableSize(bytes: number): void {
  if (bytes > MOST_BYTES)
    throw new Refusal('tooLarge', 'The file is over 50 MB. Split it into smaller files.');
}

const tooManyRows = () =>
  new Refusal('tooLarge', 'The file has over 100,000 rows. Split it into smaller files.');
const notUtf8 = () =>
  new Refusal(
    'encoding',
    'The file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8" and try again.',
  );

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8();
  }
}

/** The lines that are not blank, each with its number in the file. The till runs between chunks. */
const splitLines = (text: string) =>
  new Promise<Line[]>((resolve, reject) => {
    const lines: Line[] = [];
    let line = 1;
    const [, after, before] = BESIDE_SKU.exec(text) ?? [];

    function take({ data, errors }: Papa.ParseResult<string[]>) {
      for (const [row, cells] of data.entries()) {
        // A stray quote swallows the lines after it, so none of them can be trusted.
        if (errors.some((error) => error.type === 'Quotes' && error.row === row)) {
          throw new Refusal(
            'quotes',
            'Line {{line}} has a quotation mark (") that is not closed, or text after the closing one. Correct it or remove it.',
            { line },
          );
        }
        const joined = cells.join('');
        if (joined.trim() !== '') lines.push({ line, cells });
        line += joined.split('\n').length;
      }
      if (lines.length > MOST_ROWS + LINES_ABOVE_HEADER) throw tooManyRows();
    }

    // Papaparse's types offer chunks only for files, though it takes them for text too.
    Papa.parse<string[]>(text as unknown as Papa.LocalFile, {
      delimiter: after ?? before,
      newline: '\n',
      chunkSize: CHARACTERS_PER_TURN,
      chunk(result, parser) {
        parser.pause();
        try {
          take(result);
          setTimeout(parser.resume);
        } catch (error) {
          reject(error);
        }
      },
      complete: () => resolve(lines),
    });
  });

function layoutOf(cells: string[], currency: string): Table['layout'] {
  const letters = (text: string) => text.toLowerCase().replace(/[\s!-/:-@[-`{-~£¥€]/g, '');
  const isHeading = (cell: string, column: Column) =>
    [headings[column], headings[column] + currency].some((heading) => letters(heading) === letters(cell));
  return cells.map((cell) => columns.find((column) => isHeading(cell, column)) ?? null);
}

/** Finds the header under any title, and the lines beneath it. Refuses a file that cannot be read as a whole. */
export async function readTable(bytes: Uint8Array, currency: string): Promise<Table> {
  requireImportableSize(bytes.length);
  const text = decode(bytes);
  const all = text.trim() === '' ? [] : await splitLines(text.replace(/\r\n?/g, '\n'));

  const candidates = all.slice(0, LINES_ABOVE_HEADER).map((line, index) => {
    const layout = layoutOf(line.cells, currency);
    return { ...line, index, layout, missing: requiredColumns.filter((column) => !layout.includes(column)) };
  });
  const [header] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  if (!header) throw new Refusal('empty', 'The file is empty.');
  const { line, cells, layout, missing, index } = header;
  if (missing.length > 0) {
    if (cells.join('').includes('\0')) throw notUtf8();
    throw new Refusal(
      'header',
      'The file needs the columns Name, SKU and Price. The header (line {{line}}) lacks {{names}}.',
      {
        line,
        names: missing.map((column) => headings[column]).join(', '),
      },
    );
  }
  const repeated = layout.find((column, place) => column && layout.indexOf(column) !== place);
  if (repeated) {
    throw new Refusal('header', 'Line {{line}} has two {{name}} columns. Remove one.', {
      line,
      name: headings[repeated],
    });
  }

  // Joined files and printed lists repeat their header.
  const lines = all
    .slice(index + 1)
    .filter((other) => other.cells.some((cell, place) => cell !== cells[place]));
  if (lines.length > MOST_ROWS) throw tooManyRows();
  if (lines.length === 0) throw new Refusal('empty', 'The file has a header and no products.');
  return {
    layout,
    lines,
    ignoredColumns: cells.filter((cell, place) => !layout[place] && cell.trim() !== ''),
  };
}
