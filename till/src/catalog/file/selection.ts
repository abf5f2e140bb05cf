import { foldText } from '@point-sale/core/catalog/search';
import { compareText, groupBy } from '@point-sale/core/collections';
import type { Field } from './fields';
import type { PlannedRow } from './planned-row';

/** Whether the file's costs and stock replace those of products that the store already has. */
export interface Overwrites {
  cost?: boolean;
  stock?: boolean;
}

export const isApplied = (field: Field, overwrites: Overwrites) =>
  field === 'cost' || field === 'stock' ? !!overwrites[field] : true;

/** The rows that an import saves, each with only the changes to make. */
export const rowsToSave = (planned: PlannedRow[], overwrites: Overwrites): PlannedRow[] =>
  planned.flatMap((row) => {
    if (row.action === 'create') return row;
    const changes = row.changes.filter((field) => isApplied(field, overwrites));
    return changes.length > 0 ? { ...row, changes } : [];
  });

/**
 * Barcodes move first, so that a swap is saved together. Each new category's first row follows, so that they keep the
 * file's order. The rest go by name: a slice then writes a few pages of each index of names, and not all of them.
 */
export function inSavingOrder(rows: readonly PlannedRow[]): PlannedRow[] {
  const moving = rows.filter(({ changes }) => changes.includes('barcode'));
  const founding = [...groupBy(rows, ({ newCategory }) => newCategory)].flatMap(([name, [first]]) =>
    name && first ? first : [],
  );
  const byName = rows
    .map((row) => ({ row, name: foldText(row.product.name) }))
    .sort((a, b) => compareText(a.name, b.name));
  return [...new Set([...moving, ...founding, ...byName.map(({ row }) => row)])];
}
