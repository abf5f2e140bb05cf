import type { Refusal } from '@point-sale/core/refusal';

/** The file's columns and their headings, in the order of an export. */
export const headings = {
  name: 'Name',
  sku: 'SKU',
  barcode: 'Barcode',
  category: 'Category',
  cost: 'Cost',
  price: 'Price',
  taxRate: 'Tax rate',
  unit: 'Unit',
  stock: 'Stock',
  reorderLevel: 'Reorder level',
} as const;
export type Column = keyof typeof headings;
export const columns = Object.keys(headings) as Column[];
export const requiredColumns: Column[] = ['name', 'sku', 'price'];

/** Why one line cannot be imported. */
export interface LineError {
  line: number;
  column: Column | null;
  value: string;
  refusal: Refusal;
}
