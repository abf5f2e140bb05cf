import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { numberFormats } from '@point-sale/core/money/formats';
import { Refusal } from '@point-sale/core/refusal';
import { fields, headings, type RowError } from '@point-sale/till/catalog/file/fields';
import { readLayout } from '@point-sale/till/catalog/file/layout';
import type { PlannedRow } from '@point-sale/till/catalog/file/planned-row';
import { previewTable, readCatalogFile } from '@point-sale/till/catalog/file/preview';
import { requireImportableSize } from '@point-sale/till/spreadsheet/sheet';

const USAGE = 'Usage: npm run -s import-preview -- FILE [--sheet NAME] [--store NAME]';
const { plain, currency } = numberFormats('USD', 'en');
const emptyShop = {
  currency,
  catalogFor: async () => ({ products: [], categories: [], rates: [], rateFor: () => null }),
};

const describeProduct = ({ row, product, newCategory, rate }: PlannedRow) => ({
  name: product.name,
  sku: product.sku,
  barcode: product.barcode,
  category: newCategory,
  cost: plain('cost', row.cost ?? 0),
  price: plain('money', product.salePrice),
  taxRate: rate?.name ?? null,
  unit: product.unit,
  stock: plain('quantity', row.stock ?? 0),
  reorderLevel: plain('quantity', product.reorderLevel),
  archived: row.archived,
});

function describeError({ number, product, field, value, refusal }: RowError) {
  const cell = field ? `, ${headings[field]} "${value}"` : '';
  const message = `Row ${number}${product && ` (${product})`}${cell}: ${refusal.message}`;
  return { line: number, product, column: field && headings[field], value, message };
}

/** The place of the name that an option gives, or else the first. */
function choose(option: string, names: string[], wanted: string | undefined, warnings: string[]): number {
  const choice = `--${option} takes one of: ${names.join(', ') || 'none in this file'}.`;
  if (wanted !== undefined && !names.includes(wanted)) throw new Refusal(option, '{{choice}}', { choice });
  if (wanted === undefined && names.length > 1)
    warnings.push(`This is the ${option} "${names[0]}". ${choice}`);
  return wanted === undefined ? 0 : names.indexOf(wanted);
}

async function describeFile(path: string, wanted: { sheet?: string; store?: string }) {
  requireImportableSize(statSync(path).size);
  const warnings: string[] = [];
  const tables = await readCatalogFile(readFileSync(path));
  const sheets = tables.map(({ name }) => name);
  const table = tables[choose('sheet', sheets, wanted.sheet, warnings)] ?? tables[0];
  const { stores } = readLayout(table, currency);
  const store = stores[choose('store', stores, wanted.store, warnings)];
  const { layout, planned, errors, skipped, taxes } = await previewTable(table, emptyShop, { store });
  if (layout.question) throw layout.question;

  const rounded = planned.filter(({ row }) => row.rounded).length;
  if (rounded > 0) warnings.push(`Products with a number that was rounded: ${rounded}.`);
  for (const { row } of planned.filter(({ barcodeLeftOut }) => barcodeLeftOut)) {
    warnings.push(`Row ${row.number} (${row.name}) goes without its barcode, which an earlier row has.`);
  }
  for (const { heading } of layout.ignoredTaxes)
    warnings.push(`The tax column "${heading}" is not imported.`);
  for (const { text, unmatched } of taxes) {
    if (unmatched > 0)
      warnings.push(`The shop has no tax rate for "${text}". Products affected: ${unmatched}.`);
  }
  return {
    products: planned.map(describeProduct),
    errors: errors.map(describeError),
    ignoredColumns: layout.ignored.map(({ heading, letters }) => heading || letters),
    columns: Object.fromEntries(fields.map((field) => [field, layout.mapping[field]?.heading ?? null])),
    skipped: skipped.map(({ number, reason }) => ({ line: number, reason })),
    warnings,
  };
}

function describeRefusal(error: unknown) {
  if (!(error instanceof Refusal) && !(error instanceof Error && 'syscall' in error)) throw error;
  const errors = [{ line: null, column: null, value: '', message: error.message }];
  return { products: [], errors, ignoredColumns: [], columns: {}, skipped: [], warnings: [] };
}

function readArguments() {
  try {
    const options = { sheet: { type: 'string' }, store: { type: 'string' } } as const;
    return parseArgs({ options, allowPositionals: true });
  } catch {
    return { positionals: [], values: {} };
  }
}

const { positionals, values } = readArguments();
const [file, extra] = positionals;
if (!file || extra) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  // npm runs a script from the project's root, wherever it was typed.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  console.log(JSON.stringify(await describeFile(path, values).catch(describeRefusal), null, 2));
}
