import { Refusal } from '@point-sale/core/refusal';
import Papa from 'papaparse';
import { isFilled, MOST_ROWS, ROWS_ABOVE_HEADER, tooManyRows, type Sheet, type SheetRow } from './sheet';

const CHARACTERS_PER_TURN = 2 ** 17;
/** Papaparse reads an unfinished row again in every turn. */
const MOST_TURNS_PER_ROW = 16;
const SEPARATORS = [',', ';', '\t', '|'];

type CountHeadings = (cells: string[]) => number;

const notUtf8 = () =>
  new Refusal(
    'encoding',
    'The file is not UTF-8 text or an .xlsx workbook. In your spreadsheet, save it as .xlsx or "CSV UTF-8", with no password, and try again.',
  );
const unclosedQuote = (row: number) =>
  new Refusal(
    'quotes',
    'Row {{row}} has a quotation mark (") that is not closed, or text after the closing one. Correct it or remove it.',
    { row },
  );
const endlessRow = (row: number) =>
  new Refusal('tooLarge', 'Row {{row}} is over 2 MB. Look for a quotation mark (") that is not closed.', {
    row,
  });

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8();
  }
}

/** The separator is the one that sets known headings apart, because a title or decimal commas mislead a count. */
function separatorOf(text: string, countHeadings: CountHeadings): string | undefined {
  const lines = text.slice(0, CHARACTERS_PER_TURN).split('\n').filter(isFilled).slice(0, ROWS_ABOVE_HEADER);
  const counts = SEPARATORS.map((separator) =>
    Math.max(0, ...lines.map((line) => countHeadings(line.split(separator)))),
  );
  const most = Math.max(...counts);
  return most > 1 ? SEPARATORS[counts.indexOf(most)] : undefined;
}

/** The till runs between chunks. */
const splitRows = (text: string, delimiter?: string) =>
  new Promise<SheetRow[]>((resolve, reject) => {
    const rows: SheetRow[] = [];
    let number = 1;
    let turnsInRow = 0;

    function take({ data, errors }: Papa.ParseResult<string[]>) {
      const badlyQuoted = errors.find(({ type }) => type === 'Quotes')?.row;
      for (const [index, cells] of data.entries()) {
        // A stray quote swallows the rows after it, so none of them can be trusted.
        if (index === badlyQuoted) throw unclosedQuote(number);
        if (cells.some(isFilled)) rows.push({ number, cells });
        number += 1;
      }
      turnsInRow = data.length > 0 ? 0 : turnsInRow + 1;
      if (turnsInRow > MOST_TURNS_PER_ROW) throw endlessRow(number);
      if (rows.length > MOST_ROWS + ROWS_ABOVE_HEADER) throw tooManyRows();
    }

    // Papaparse's types offer chunks only for files, though it takes them for text too.
    Papa.parse<string[]>(text as unknown as Papa.LocalFile, {
      delimiter,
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
      complete: () => resolve(rows),
    });
  });

export async function readCsv(bytes: Uint8Array, countHeadings: CountHeadings): Promise<Sheet> {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  if (text.slice(0, 2).includes('\0')) throw notUtf8();
  return { name: '', rows: isFilled(text) ? await splitRows(text, separatorOf(text, countHeadings)) : [] };
}
