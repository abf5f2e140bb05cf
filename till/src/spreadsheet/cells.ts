import { Refusal } from '@point-sale/core/refusal';
import type { Cell } from './sheet';

/** Far past any field's limit. */
const LONGEST_CELL = 1000;
const UNSEEN = /[\r\n\t\0\u200b\ufeff]/;
const NOTHING = /^(?:n\/a|null|none|[-–—]+)$/i;
const SPREADSHEET_ERROR = /^(?:#(?:REF!|VALUE!|NAME\?|DIV\/0!|NUM!|N\/A|#+)|NaN)$/;
const CODE_AS_NUMBER = /^(?:\d(?:[.,]\d+)?e\+\d+|\d[.,]\d+e\d+)$/i;
/** A long code that was shown as a number, with all its digits: 4006381333931.0 or 4,006,381,333,931. */
const FORMATTED_CODE = /^(?:\d{8,15}[.,]0{1,2}|\d{1,3}(?:,\d{3}){2,4}(?:\.0{1,2})?)$/;
/** A spreadsheet keeps 15 digits of a number. */
const FIRST_INEXACT = 1e15;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
/** What a spreadsheet would take for a formula, a number, a date or a truth value. */
const CONVERTED = [
  /^[=+\-@#]/,
  /^[$€£¥(]?[\d.,][\d\s.,:/%)+-]*(?:e[+-]?\d+|[ap]m)?$/i,
  new RegExp(`^(?:\\d+[ /-]?${MONTH}[\\d ,/-]*|${MONTH}[ /-]?\\d[\\d ,/-]*|true|false)$`, 'i'),
  NOTHING,
  SPREADSHEET_ERROR,
];

const needsGuard = (text: string) => CONVERTED.some((pattern) => pattern.test(text.replace(/^'+/, '')));

/** A leading apostrophe keeps a cell as text in a spreadsheet, and `readCell` takes it off again. */
export const guardText = (text: string) => (needsGuard(text) ? `'${text}` : text);

/** A cell's text on one line, without what cannot be seen. */
export const tidyCell = (cell: Cell = '') =>
  typeof cell === 'number' || !UNSEEN.test(cell)
    ? String(cell).trim()
    : cell
        .replace(/\s{2,}|[\r\n\t]/g, (gap) => (/[\r\n\t]/.test(gap) ? ' ' : gap))
        .replace(/[\0\u200b\ufeff]/g, '')
        .trim();

/** Cuts a cell that is too long to just past the limit, so that it is still refused and costs no more to handle. */
export function clipCell(cell: Cell): Cell {
  if (typeof cell === 'number' || cell.length <= LONGEST_CELL) return cell;
  const text = tidyCell(cell);
  return text.length > LONGEST_CELL ? `${text.slice(0, LONGEST_CELL)}…` : text;
}

/** Whether the cell is written so that a spreadsheet leaves it alone. */
export const isGuarded = (cell?: Cell) => /^(?:'|=")/.test(tidyCell(cell));

/** A cell's text. Empty also where an optional cell says that it holds nothing. */
export function readCell(cell: Cell | undefined, required = false): string {
  const text = tidyCell(cell);
  if (text.length > LONGEST_CELL) throw new Refusal('tooLong', 'This cell has over 1,000 characters.');
  if (text.startsWith("'") && needsGuard(text)) return text.slice(1);
  if (!required && NOTHING.test(text)) return '';
  if (SPREADSHEET_ERROR.test(text)) {
    throw new Refusal('spreadsheetError', 'The spreadsheet shows an error in this cell. Type the value in.');
  }
  // Other tills write a code as ="0123" to keep its zeros.
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** As `readCell`, for a SKU or a barcode. */
export function readCode(cell: Cell | undefined, required = false): string {
  if (typeof cell === 'number' ? cell >= FIRST_INEXACT : CODE_AS_NUMBER.test(tidyCell(cell))) {
    throw new Refusal(
      'codeAsNumber',
      'A spreadsheet turned this code into a number, which can lose digits. Format the column as text and enter the code again.',
    );
  }
  const text = readCell(cell, required);
  return FORMATTED_CODE.test(text) && !isGuarded(cell) ? text.replace(/[.,]0{1,2}$|,/g, '') : text;
}
