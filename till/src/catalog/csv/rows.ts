import { product } from '@point-sale/core/catalog/schemas';
import { barcodeKey, skuKey } from '@point-sale/core/catalog/search';
import * as field from '@point-sale/core/fields';
import { COST_DIGITS, QUANTITY_DIGITS } from '@point-sale/core/money/arithmetic';
import { currencyDigits } from '@point-sale/core/money/currency';
import type { DecimalMark } from '@point-sale/core/money/decimal';
import { Refusal } from '@point-sale/core/refusal';
import type { z } from 'zod';
import { readCell } from './cells';
import { requiredColumns, type Column, type LineError } from './columns';
import { currencySymbolIn, provenMark, readNumber, withoutCurrency } from './numbers';
import { readTable, type Line, type Table } from './table';
import { inTurns, type Progress } from './turns';

/** One valid line of the file. What it leaves blank is undefined. */
export interface ImportRow {
  line: number;
  name: string;
  sku: string;
  price: number;
  barcode?: string;
  category?: string;
  cost?: number;
  taxRate?: string;
  unit?: string;
  stock?: number;
  reorderLevel?: number;
}

const numberColumns: Column[] = ['cost', 'price', 'stock', 'reorderLevel'];

/** What the file as a whole says about how to read each line. */
async function readHabits({ layout, lines }: Table) {
  const places = numberColumns.map((column) => layout.indexOf(column));
  const marks = new Set<DecimalMark | null>();
  let shortest = Infinity;
  let symbol: string | undefined;
  await inTurns(lines, (slice) => {
    for (const { cells } of slice) {
      if (cells.length >= layout.length) shortest = Math.min(shortest, cells.length);
      for (const text of places.map((place) => cells[place]?.trim() ?? '')) {
        marks.add(provenMark(withoutCurrency(text)));
        symbol ??= currencySymbolIn(text);
      }
    }
  });
  const [mark = null, otherMark] = [...marks].filter(Boolean);
  // Some programs end every line with a separator.
  return { mark: otherMark ? null : mark, symbol, width: Math.min(shortest, layout.length + 1) };
}

type Habits = Awaited<ReturnType<typeof readHabits>>;

function cellReaders({ mark, symbol }: Habits, currency: string): Record<Column, (text: string) => unknown> {
  const text = (rule: z.ZodType) => (cell: string) => field.parseOrRefuse(rule, cell);
  const number = (rule: z.ZodType, digits: number) => (cell: string) =>
    field.parseOrRefuse(rule, readNumber(cell.normalize('NFKC'), digits, mark));
  const money = (rule: z.ZodType, digits: number) => (cell: string) => {
    if ((currencySymbolIn(cell) ?? symbol) !== symbol) {
      throw new Refusal('currencies', 'The file mixes currencies. Give every amount in {{currency}}.', {
        currency,
      });
    }
    return number(rule, digits)(withoutCurrency(cell));
  };
  const { name, sku, barcode, unit, salePrice, reorderLevel } = product.shape;
  return {
    name: text(name),
    sku: text(sku),
    barcode: text(barcode),
    category: text(field.name),
    cost: money(field.unitCost, COST_DIGITS),
    price: money(salePrice, currencyDigits(currency)),
    taxRate: text(field.name),
    unit: text(unit),
    stock: number(field.signedQuantity, QUANTITY_DIGITS),
    reorderLevel: number(reorderLevel, QUANTITY_DIGITS),
  };
}

const extraCells = new Refusal(
  'extraCells',
  'This line has more cells than the header. Put quotation marks around any value that holds the separator, such as "2,50".',
);

/** The file's valid lines, and an error for each fault in the others. It knows nothing of the shop but its currency. */
export async function readRows(bytes: Uint8Array, currency: string, onProgress?: Progress) {
  const table = await readTable(bytes, currency);
  const { layout, lines, ignoredColumns } = table;
  const habits = await readHabits(table);
  const readers = cellReaders(habits, currency);
  const rows: ImportRow[] = [];
  const errors: LineError[] = [];
  const firstLines = new Map<string, number>();

  function requireFirst(column: 'sku' | 'barcode', code: string, line: number) {
    const key = `${column}:${column === 'sku' ? skuKey(code) : barcodeKey(code)}`;
    const first = firstLines.get(key);
    if (first)
      throw new Refusal('duplicate', 'Line {{line}} has the same code. Each product needs its own.', {
        line: first,
      });
    firstLines.set(key, line);
  }

  function readLine({ line, cells }: Line) {
    if (cells.length > habits.width || cells.slice(layout.length).some((cell) => cell.trim() !== '')) {
      return errors.push({ line, column: null, value: '', refusal: extraCells });
    }
    const row: Partial<Record<Column, unknown>> = {};
    const errorsBefore = errors.length;
    for (const [place, column] of layout.entries()) {
      if (!column) continue;
      const [value, required] = [cells[place] ?? '', requiredColumns.includes(column)];
      try {
        const text = readCell(value, column, required);
        if (text === '' && !required) continue;
        row[column] = readers[column](text);
        if (column === 'sku' || column === 'barcode') requireFirst(column, text, line);
      } catch (refusal) {
        if (!(refusal instanceof Refusal)) throw refusal;
        errors.push({ line, column, value: value.trim(), refusal });
      }
    }
    if (errors.length === errorsBefore) rows.push({ line, ...row } as ImportRow);
  }

  await inTurns(lines, (slice) => slice.forEach(readLine), onProgress);
  return { rows, errors, ignoredColumns };
}
