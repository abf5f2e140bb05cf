import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { numberFormats } from '@point-sale/core/money/formats';
import { Refusal } from '@point-sale/core/refusal';
import { headings, type LineError } from '@point-sale/till/catalog/csv/columns';
import type { PlannedRow, StoreCatalog } from '@point-sale/till/catalog/csv/plan';
import { previewFile } from '@point-sale/till/catalog/csv/preview';
import { requireImportableSize } from '@point-sale/till/catalog/csv/table';

const { plain, currency } = numberFormats('USD', 'en');
const emptyShop: StoreCatalog = { products: [], categories: [], rates: [], rateFor: () => null };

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
});

function describeError({ line, column, value, refusal }: LineError) {
  const cell = column ? `, ${headings[column]} "${value}"` : '';
  return {
    line,
    column: column && headings[column],
    value,
    message: `Line ${line}${cell}: ${refusal.message}`,
  };
}

async function describeFile(path: string) {
  try {
    requireImportableSize(statSync(path).size);
    const { planned, errors, ignoredColumns } = await previewFile(
      readFileSync(path),
      currency,
      async () => emptyShop,
    );
    return { products: planned.map(describeProduct), errors: errors.map(describeError), ignoredColumns };
  } catch (error) {
    if (!(error instanceof Refusal) && !(error instanceof Error && 'syscall' in error)) throw error;
    return {
      products: [],
      errors: [{ line: null, column: null, value: '', message: error.message }],
      ignoredColumns: [],
    };
  }
}

const [file, extra] = process.argv.slice(2);
if (!file || extra) {
  console.error('Usage: npm run -s import-preview -- FILE');
  process.exitCode = 2;
} else {
  // npm runs a script from the project's root, wherever it was typed.
  console.log(JSON.stringify(await describeFile(resolve(process.env.INIT_CWD ?? '.', file)), null, 2));
}
