import type { Product } from '@point-sale/core/catalog/schemas';
import type { Refusal } from '@point-sale/core/refusal';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import type { Terms } from '../../purchasing/listings';
import type { ProductView } from '../product-queries';
import type { Field } from './fields';
import type { ImportRow } from './rows';

/** The product's name for each field that it holds itself. Cost and stock are facts apart from it. */
export const productKeys = {
  name: 'name',
  sku: 'sku',
  barcode: 'barcode',
  category: 'categoryId',
  price: 'salePrice',
  taxRate: 'taxRateId',
  unit: 'unit',
  reorderLevel: 'reorderLevel',
  fractional: 'fractional',
  asksPrice: 'asksPrice',
} as const;

export interface PlannedRow {
  row: ImportRow;
  action: 'create' | 'update' | 'none';
  /** The product as the preview showed it. Null for a new one. */
  before: ProductView | null;
  /** Its values after the import, with no category while `newCategory` is yet to be made. */
  product: Pick<Product, (typeof productKeys)[keyof typeof productKeys] | 'archived'>;
  /** Where the file differs from `before`. */
  changes: Field[];
  newCategory: string | null;
  /** How the row's vendor sells it now, if it does. */
  vendorTerms?: Terms;
  /** The tax that it will sell at. */
  rate: AppliedRate | null;
  /** Why that may not be the tax that the file states. */
  taxDoubt: Refusal | null;
  /** It goes without the file's barcode, which an earlier row has. */
  barcodeLeftOut: boolean;
}
