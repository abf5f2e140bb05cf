import { product } from '@point-sale/core/catalog/schemas';
import * as rule from '@point-sale/core/fields';
import { COST_DIGITS, QUANTITY_DIGITS } from '@point-sale/core/money/arithmetic';
import { currencyDigits } from '@point-sale/core/money/currency';
import { Refusal } from '@point-sale/core/refusal';
import type { z } from 'zod';
import { isGuarded, readCell, readCode, tidyCell } from '../../spreadsheet/cells';
import {
  plainNumber,
  readNumber,
  readNumberHabits,
  roundNumber,
  withoutSymbol,
} from '../../spreadsheet/numbers';
import { readPackSize } from '../../spreadsheet/pack-size';
import { isFilled, type Cell } from '../../spreadsheet/sheet';
import { extraCells, type Table } from '../../spreadsheet/table';
import { inTurns, type Progress } from '../../spreadsheet/turns';
import { readEntries, type Entry } from './entries';
import { fields, numberFields, type Field, type RowError } from './fields';
import type { Layout } from './layout';
import { categoryIn, createNamer } from './names';
import { NO, YES } from './synonyms';
import { withoutGaps } from './digits';

/** One valid row of the file. What it leaves blank is undefined. */
export interface ImportRow {
  number: number;
  name: string;
  sku: string;
  price?: number;
  barcode?: string;
  category?: string;
  cost?: number;
  taxRate?: string;
  unit?: string;
  stock?: number;
  reorderLevel?: number;
  fractional?: boolean;
  asksPrice?: boolean;
  vendor?: string;
  vendorCode?: string;
  packSize?: number;
  packCost?: number;
  archived?: true;
  skuIsMadeUp?: true;
  /** It was kept as text, so it has lost no zeros. */
  skuIsExact?: true;
  barcodeIsExact?: true;
  /** One of its numbers had more decimals than we keep. */
  rounded?: true;
}

const LONGEST_SHOWN = 200;
/** 20011 as a spreadsheet can write it: 20011.0 or 20,011. */
const FORMATTED_NUMBER = /^(?:\d+\.00?|\d{1,3}(?:[,\u00a0\u202f]\d{3})+(?:\.00?)?)$/;
const OPEN_PRICE = /^(?:|variable|variável|variabile|variabel|poa|tba|tbc)$/i;

type CellReader = (cell: Cell | undefined, entry: Entry, row: Partial<ImportRow>) => unknown;

function yesOrNo(cell: Cell | undefined): boolean | undefined {
  const answer = tidyCell(cell);
  if (YES.test(answer) || NO.test(answer)) return YES.test(answer);
  if (answer) throw new Refusal('invalid', 'Write yes or no.');
}

async function cellReaders(
  entries: Entry[],
  layout: Layout,
  currency: string,
): Promise<Record<Field, CellReader>> {
  const { mapping, fallbacks, literal, clues } = layout;
  const namer = createNamer(entries);
  const { marks, symbol } = await readNumberHabits(
    entries.map(({ row }) => row),
    [...numberFields.map((field) => mapping[field]), fallbacks.price].filter((column) => !!column),
  );
  // A till that writes handles writes 18.000 for eighteen, also where its prices have no decimals to prove it.
  const markFor = (text: string) =>
    marks.length > 1 ? null : (marks[0] ?? (clues.handle.length > 0 && text.includes('.') ? '.' : null));

  const optional = (schema: z.ZodType, text: string) => (text ? rule.parseOrRefuse(schema, text) : undefined);
  const number =
    (schema: z.ZodType, digits: number, clean = (text: string) => text): CellReader =>
    (cell, _, row) => {
      const written = readCell(cell);
      if (!written) return undefined;
      const text = plainNumber(clean(written));
      const mark = typeof cell === 'number' ? '.' : markFor(text);
      // Formulas and other tills give more decimals than anyone typed.
      const rounded = typeof cell === 'number' || !literal ? roundNumber(text, digits, mark) : null;
      if (rounded !== null) row.rounded = true;
      return rule.parseOrRefuse(schema, rounded ?? readNumber(text, digits, mark));
    };
  const withoutSign = (text: string) => withoutSymbol(text, symbol, currency);

  const { name, sku, barcode, unit, salePrice, reorderLevel } = product.shape;
  const skusAreFormatted = !literal && mapping.sku?.samples.every((sample) => FORMATTED_NUMBER.test(sample));
  const price = number(salePrice, currencyDigits(currency), withoutSign);
  return {
    name: (cell, entry) =>
      rule.parseOrRefuse(name, literal ? readCell(cell, true) : namer.name(entry, readCell(cell, true))),
    sku(cell, entry, row) {
      const code = readCode(cell, literal);
      const written =
        skusAreFormatted && FORMATTED_NUMBER.test(code) ? code.replace(/[,\s]|\.0+$/g, '') : code;
      if (!written) row.skuIsMadeUp = true;
      if (isGuarded(cell)) row.skuIsExact = true;
      return rule.parseOrRefuse(sku, written ? namer.sku(entry, written) : namer.madeUpSku(entry));
    },
    barcode(cell, _, row) {
      if (isGuarded(cell)) row.barcodeIsExact = true;
      return optional(barcode, row.barcodeIsExact ? readCode(cell) : withoutGaps(readCode(cell)));
    },
    category: (cell) =>
      optional(
        rule.name,
        literal ? readCell(cell) : categoryIn(readCell(cell), mapping.category?.heading ?? ''),
      ),
    cost: number(rule.unitCost, COST_DIGITS, withoutSign),
    price: (cell, ...rest) => (OPEN_PRICE.test(tidyCell(cell)) ? undefined : price(cell, ...rest)),
    taxRate: (cell) => readCell(cell) || undefined,
    unit: (cell) => optional(unit, readCell(cell)),
    stock: number(rule.signedQuantity, QUANTITY_DIGITS),
    reorderLevel: number(reorderLevel, QUANTITY_DIGITS),
    fractional: yesOrNo,
    asksPrice: yesOrNo,
    vendor: (cell) => optional(rule.name, readCell(cell)),
    vendorCode: (cell) => optional(rule.shortText, readCode(cell)),
    packSize: readPackSize,
    packCost: number(rule.unitCost, COST_DIGITS, withoutSign),
  };
}

/** The table's valid products, and an error for each fault in the others. It knows nothing of the shop but its currency. */
export async function readRows(table: Table, layout: Layout, currency: string, onProgress?: Progress) {
  const { entries, skipped } = await readEntries(table.rows, layout);
  const readers = await cellReaders(entries, layout, currency);
  const headerWidth = table.columns.length;
  // Some programs end every row with a separator.
  const width = headerWidth + Number(!entries.some(({ row }) => row.cells.length === headerWidth));
  const rows: ImportRow[] = [];
  const errors: RowError[] = [];

  function read(entry: Entry) {
    const { number, cells } = entry.row;
    const shown = (cell?: Cell) => tidyCell(cell).replace(/\s+/g, ' ').slice(0, LONGEST_SHOWN);
    const row: Partial<ImportRow> = entry.archived ? { number, archived: true } : { number };
    const fail = (field: Field | null, refusal: Refusal) =>
      errors.push({
        number,
        product: row.name ?? shown(entry.cells.name ?? entry.cells.sku),
        field,
        value: field ? shown(entry.cells[field]) : '',
        refusal,
      });
    if (cells.length > width || cells.slice(headerWidth).some(isFilled)) return fail(null, extraCells);

    const errorsBefore = errors.length;
    for (const field of fields) {
      if (entry.cells[field] === undefined && field !== 'name' && field !== 'sku') continue;
      try {
        const value = readers[field](entry.cells[field], entry, row);
        if (value !== undefined) (row as Record<Field, unknown>)[field] = value;
      } catch (refusal) {
        if (!(refusal instanceof Refusal)) throw refusal;
        fail(field, refusal);
      }
    }
    if (errors.length === errorsBefore) rows.push(row as ImportRow);
  }

  await inTurns(entries, (slice) => slice.forEach(read), onProgress);
  return { rows, errors, skipped };
}
