import { groupBy } from '@point-sale/core/collections';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { requirePermission, type Operator } from '../../operations/operator';
import { headingKey } from '../../spreadsheet/headings';
import { readTables, type Table } from '../../spreadsheet/table';
import type { Progress } from '../../spreadsheet/turns';
import type { SkippedRow } from './entries';
import { headings, type RowError } from './fields';
import { readLayout, type ColumnChoices, type Layout } from './layout';
import { planRows, type PlanChoices } from './plan';
import type { PlannedRow } from './planned-row';
import { readRows, type ImportRow } from './rows';
import { readStoreCatalog, type StoreCatalog } from './store-catalog';
import { fieldSynonyms } from './synonyms';

export type ImportChoices = ColumnChoices & PlanChoices;

/** One of the taxes that a file states. */
export interface FileTax {
  text: string;
  products: number;
  /** How many of them would not get it, because it fits none of the shop's rates. */
  unmatched: number;
  /** What the first of them will sell at. */
  rate: AppliedRate | null;
}

/** It has no rows while the layout has a question. */
export interface ImportPreview {
  layout: Layout;
  planned: PlannedRow[];
  errors: RowError[];
  skipped: SkippedRow[];
  taxes: FileTax[];
  /** The rates that a file's tax can be given. */
  rates: AppliedRate[];
}

export const readCatalogFile = (bytes: Uint8Array) => readTables(bytes, fieldSynonyms);

function taxesIn(planned: PlannedRow[], errors: RowError[]): FileTax[] {
  const stated = [
    ...errors.flatMap(({ refusal, value }) =>
      refusal.code === 'rate' ? { text: value, doubt: true, rate: null } : [],
    ),
    ...planned.flatMap(({ row, taxDoubt, rate }) =>
      row.taxRate ? { text: row.taxRate, doubt: !!taxDoubt, rate } : [],
    ),
  ];
  return [...groupBy(stated, ({ text }) => text)]
    .map(([text, group]) => {
      const doubtful = group.filter(({ doubt }) => doubt);
      return {
        text,
        products: group.length,
        unmatched: doubtful.length,
        rate: (doubtful[0] ?? group[0])?.rate ?? null,
      };
    })
    .sort((a, b) => b.products - a.products);
}

/** What a table would do to the catalog that `shop` describes. */
export async function previewTable(
  table: Table,
  shop: { currency: string; catalogFor: (rows: ImportRow[]) => Promise<StoreCatalog> },
  choices: ImportChoices = {},
  onProgress?: Progress,
): Promise<ImportPreview> {
  const layout = readLayout(table, shop.currency, choices);
  if (layout.question) return { layout, planned: [], errors: [], skipped: [], taxes: [], rates: [] };

  const read = await readRows(table, layout, shop.currency, (done) => onProgress?.(done / 2));
  const catalog = await shop.catalogFor(read.rows);
  // Under our own heading, a tax is meant to be one of this shop's rates.
  const strictTaxes =
    layout.literal && headingKey(layout.mapping.taxRate?.heading ?? '') === headingKey(headings.taxRate);
  const { planned, errors } = await planRows(
    read.rows,
    catalog,
    { ...choices, strictTaxes, strictBarcodes: layout.literal },
    (done) => onProgress?.((1 + done) / 2),
  );
  return {
    layout,
    planned,
    errors: [...read.errors, ...errors].sort((a, b) => a.number - b.number),
    skipped: read.skipped,
    taxes: taxesIn(planned, errors),
    rates: catalog.rates,
  };
}

export async function previewImport(
  operator: Operator,
  table: Table,
  choices?: ImportChoices,
  onProgress?: Progress,
) {
  const { currency } = (await requirePermission(operator, 'manageCatalog')).business;
  return previewTable(
    table,
    { currency, catalogFor: (rows) => readStoreCatalog(operator, rows) },
    choices,
    onProgress,
  );
}
