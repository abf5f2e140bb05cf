import * as rule from '@point-sale/core/fields';
import { COST_DIGITS } from '@point-sale/core/money/arithmetic';
import { Refusal } from '@point-sale/core/refusal';
import { withoutGaps } from '../../catalog/file/digits';
import { readCell, readCode, tidyCell } from '../../spreadsheet/cells';
import {
  plainNumber,
  readNumber,
  readNumberHabits,
  roundNumber,
  withoutSymbol,
} from '../../spreadsheet/numbers';
import { readPackSize } from '../../spreadsheet/pack-size';
import { isFilled, type Cell, type SheetRow } from '../../spreadsheet/sheet';
import { extraCells, type Table } from '../../spreadsheet/table';
import { inTurns, type Progress } from '../../spreadsheet/turns';
import { priceFields, type PriceColumns, type PriceField } from './columns';

/** One row of a price list. What it leaves blank, or has wrong, is undefined. */
export interface PriceRow {
  /** The spreadsheet's number for it. */
  number: number;
  code?: string;
  barcode?: string;
  sku?: string;
  name?: string;
  packSize?: number;
  packCost?: number;
  unitCost?: number;
  fault?: { refusal: Refusal; field?: PriceField; value?: string };
}

const NO_PRICE = /^(?:poa|tba|tbc)$/i;

async function cellReaders({ rows }: Table, { mapping }: PriceColumns, currency: string) {
  const costColumns = [mapping.packCost, mapping.unitCost].filter((column) => column !== null);
  const { marks, symbol } = await readNumberHabits(rows, costColumns);
  function cost(cell: Cell) {
    const written = readCell(cell);
    if (!written || NO_PRICE.test(written)) return undefined;
    const text = plainNumber(withoutSymbol(written, symbol, currency));
    const mark = typeof cell === 'number' ? '.' : marks.length === 1 ? (marks[0] ?? null) : null;
    const amount = roundNumber(text, COST_DIGITS, mark) ?? readNumber(text, COST_DIGITS, mark);
    // Lists write zero where they give no price.
    return rule.parseOrRefuse(rule.unitCost, amount) || undefined;
  }
  const code = (cell: Cell) => rule.parseOrRefuse(rule.shortText, readCode(cell)) || undefined;
  return {
    code,
    sku: code,
    barcode: (cell: Cell) => withoutGaps(readCode(cell)) || undefined,
    name: (cell: Cell) => readCell(cell) || undefined,
    packSize: readPackSize,
    packCost: cost,
    unitCost: cost,
  };
}

/** Leaves out headings and footnotes, which fill one cell. */
export async function readPriceRows(
  table: Table,
  columns: PriceColumns,
  currency: string,
  onProgress?: Progress,
) {
  const readers = await cellReaders(table, columns, currency);
  function read({ number, cells }: SheetRow): PriceRow {
    const row: PriceRow = { number };
    if (cells.slice(table.columns.length).some(isFilled)) row.fault = { refusal: extraCells };
    for (const field of priceFields) {
      const cell = cells[columns.mapping[field]?.place ?? -1];
      try {
        if (cell !== undefined) Object.assign(row, { [field]: readers[field](cell) });
      } catch (refusal) {
        if (!(refusal instanceof Refusal)) throw refusal;
        row.fault ??= { refusal, field, value: tidyCell(cell) };
      }
    }
    return row;
  }
  const rows: PriceRow[] = [];
  await inTurns(
    table.rows,
    (slice) => rows.push(...slice.filter(({ cells }) => cells.filter(isFilled).length > 1).map(read)),
    onProgress,
  );
  return rows;
}
