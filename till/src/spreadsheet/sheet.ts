import { Refusal } from '@point-sale/core/refusal';

/** Only a workbook has numbers. They have no decimal mark to mistake. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet shows it: a cell with line breaks is still in one row. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Without the blank ones. */
  rows: SheetRow[];
}

export const MOST_BYTES = 50 * 2 ** 20;
export const MOST_ROWS = 100_000;
export const MOST_COLUMNS = 2000;
export const ROWS_ABOVE_HEADER = 100;

export const textOf = (cell: Cell = '') => String(cell).trim();
export const isFilled = (cell?: Cell) => textOf(cell) !== '';

export function requireImportableSize(bytes: number): void {
  if (bytes > MOST_BYTES)
    throw new Refusal('tooLarge', 'The file is over 50 MB. Split it into smaller files.');
}

export const tooManyRows = () =>
  new Refusal('tooLarge', 'The file has over 100,000 rows. Split it into smaller files.');
