import { COST_DIGITS, PERCENT_DIGITS, QUANTITY_DIGITS } from '@point-sale/core/money/arithmetic';
import { decimalText } from '@point-sale/core/money/decimal';
import { daysBetween } from '@point-sale/core/time/days';
import type { Cell, CellKind } from './document';
import { escapeHtml } from './escape';

const EXCEL_DAY_ZERO = '1899-12-30';
const MINUTES_A_DAY = 24 * 60;

/** Excel's number format for each kind of cell. */
export function numberFormat(kind: CellKind, currencyDigits: number): string {
  const decimals = (count: number) => (count > 0 ? `#,##0.${'0'.repeat(count)}` : '#,##0');
  return {
    text: '@',
    day: 'yyyy-mm-dd',
    month: 'yyyy-mm',
    time: 'hh:mm',
    money: decimals(currencyDigits),
    cost: decimals(COST_DIGITS),
    quantity: 'General',
    percent: '0.00##%',
    whole: '0',
  }[kind];
}

/** The cell as a spreadsheet's number, in exact decimal text; null if it is text. */
function sheetNumber(cell: string | number, kind: CellKind, currencyDigits: number): string | number | null {
  if (typeof cell === 'number') {
    const digits: Partial<Record<CellKind, number>> = {
      money: currencyDigits,
      cost: COST_DIGITS,
      quantity: QUANTITY_DIGITS,
      // A spreadsheet holds 20% as 0.2.
      percent: PERCENT_DIGITS + 2,
    };
    return decimalText(cell, digits[kind] ?? 0, 0);
  }
  if ((kind === 'day' || kind === 'month') && /^\d{4}-\d\d(-\d\d)?$/.test(cell)) {
    return daysBetween(EXCEL_DAY_ZERO, cell);
  }
  if (kind === 'time' && /^\d\d:\d\d$/.test(cell)) {
    return (Number(cell.slice(0, 2)) * 60 + Number(cell.slice(3))) / MINUTES_A_DAY;
  }
  return null;
}

/** What XML cannot hold is written as `_x0007_`, so text that already looks like that is escaped too. */
// eslint-disable-next-line no-control-regex
const NEEDS_CODE = /[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9a-fA-F]{4}_)/g;
const codeOf = (mark: string) => `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

export interface SheetColumn {
  letters: string;
  kind: CellKind;
  /** The attribute that names its number format in the workbook, if it has one. */
  style: string;
}

/** Text is always an inline string, which no spreadsheet runs as a formula. */
export function rowXml(cells: Cell[], row: number, columns: SheetColumn[], currencyDigits: number): string {
  const xml = columns.map(({ letters, kind, style }, index) => {
    const cell = cells[index] ?? '';
    if (cell === '') return '';
    const start = `<c r="${letters}${row}"${style}`;
    const number = sheetNumber(cell, kind, currencyDigits);
    if (number !== null) return `${start}><v>${number}</v></c>`;
    const text = escapeHtml(String(cell)).replace(NEEDS_CODE, codeOf);
    return `${start} t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
  });
  return `<row r="${row}">${xml.join('')}</row>`;
}
