import { Refusal } from '@point-sale/core/refusal';
import type { Column } from './columns';

const NOTHING = /^(?:n\/a|null|none|[-–—]+)$/i;
const SPREADSHEET_ERROR = /^(?:#(?:REF!|VALUE!|NAME\?|DIV\/0!|NUM!|N\/A|#+)|NaN)$/;
const CODE_AS_NUMBER =
  /^(?:\d(?:[.,]\d+)?e\+\d+|\d[.,]\d+e\d+|\d{8,}[.,]0+|\d{1,3}(?:,\d{3}){2,}(?:\.0+)?)$/i;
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

/** A cell's text. Empty also where an optional cell says that it holds nothing. */
export function readCell(cell: string, column: Column, required: boolean): string {
  const text = cell
    .replace(/\s*[\n\t]\s*/g, ' ')
    .replace(/[\0\u200b\ufeff]/g, '')
    .trim();
  if (text.startsWith("'") && needsGuard(text)) return text.slice(1);
  if (!required && NOTHING.test(text)) return '';
  if (SPREADSHEET_ERROR.test(text)) {
    throw new Refusal('spreadsheetError', 'The spreadsheet shows an error in this cell. Type the value in.');
  }
  if ((column === 'barcode' || column === 'sku') && CODE_AS_NUMBER.test(text)) {
    throw new Refusal(
      'codeAsNumber',
      'A spreadsheet turned this code into a number, which can lose digits. Format the column as text and enter the code again.',
    );
  }
  // Other tills write a code as ="0123" to keep its zeros.
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}
