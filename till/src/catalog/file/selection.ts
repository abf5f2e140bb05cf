import type { Field } from './fields';
import type { PlannedRow } from './planned-row';

/** Whether the file's costs and stock replace those of products that the store already has. */
export interface Overwrites {
  cost?: boolean;
  stock?: boolean;
}

export const isApplied = (field: Field, overwrites: Overwrites) =>
  field === 'cost' || field === 'stock' ? !!overwrites[field] : true;

/** The rows that an import saves, each with only the changes to make. Barcodes move first, so a swap is saved together. */
export function rowsToSave(planned: PlannedRow[], overwrites: Overwrites): PlannedRow[] {
  const movesBarcode = ({ changes }: PlannedRow) => Number(changes.includes('barcode'));
  return planned
    .flatMap((row) => {
      if (row.action === 'create') return row;
      const changes = row.changes.filter((field) => isApplied(field, overwrites));
      return changes.length > 0 ? { ...row, changes } : [];
    })
    .sort((a, b) => movesBarcode(b) - movesBarcode(a));
}
