import type { Refusal } from '@point-sale/core/refusal';

/** What a file can say of a product, with the headings of an export, in its order. */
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
  fractional: 'Sold by weight',
  asksPrice: 'Ask for price',
  vendor: 'Vendor',
  vendorCode: 'Vendor code',
  packSize: 'Pack of',
  packCost: 'Cost per pack',
} as const;
export type Field = keyof typeof headings;
export const fields = Object.keys(headings) as Field[];
/** An export leaves these out, since a product can have several vendors. */
export const vendorFields: Field[] = ['vendor', 'vendorCode', 'packSize', 'packCost'];
export const productFields = fields.filter((field) => !vendorFields.includes(field));
export const requiredFields: Field[] = ['name', 'price'];
export const numberFields: Field[] = ['cost', 'price', 'stock', 'reorderLevel', 'packCost'];

/** Why one row cannot be imported. */
export interface RowError {
  /** The spreadsheet's number for the row. */
  number: number;
  /** Its name, or else its SKU, as the file has it. */
  product: string;
  field: Field | null;
  value: string;
  refusal: Refusal;
}
