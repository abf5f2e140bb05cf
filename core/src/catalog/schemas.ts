import { z } from 'zod';
import * as field from '../fields';

export const category = z.object({
  id: field.id,
  name: field.name,
  sortOrder: z.int().min(0).max(1_000_000),
  defaultRateId: field.id.nullable(),
  archived: z.boolean(),
});
export type Category = z.infer<typeof category>;

/** Stock and cost are not here: they are derived from facts. */
export const product = z.object({
  id: field.id,
  name: field.name,
  sku: field.shortText.min(1, 'Enter a SKU.'),
  barcode: field.shortText.min(1).nullable(),
  categoryId: field.id.nullable(),
  salePrice: field.amount,
  /** Checkout asks for the price each time, and offers `salePrice`. */
  asksPrice: z.boolean(),
  taxRateId: field.id.nullable(),
  unit: z.string().trim().min(1, 'Enter a unit.').max(20, 'Use at most 20 characters.'),
  /** Sold by weight or measure. Anything else is sold in whole units. */
  fractional: z.boolean(),
  reorderLevel: field.quantity,
  photo: field.photoHash.nullable(),
  archived: z.boolean(),
});
export type Product = z.infer<typeof product>;

export const DEFAULT_UNIT = 'each';
