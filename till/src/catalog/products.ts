import { DEFAULT_UNIT, product as productSchema, type Product } from '@point-sale/core/catalog/schemas';
import { barcodeKey, skuKey } from '@point-sale/core/catalog/search';
import { parseOrRefuse } from '@point-sale/core/fields';
import { changedFields } from '@point-sale/core/log/edits';
import { Refusal } from '@point-sale/core/refusal';
import type { Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import { afterCosts } from '../stock/ordering';
import { requireOwnProducts } from './own-products';

export interface ProductInput extends Partial<Product> {
  /** Give it only when it was typed: it restarts the moving average. */
  unitCost?: number;
  /** For a new product. */
  openingStock?: number;
}

export const blankProduct = {
  barcode: null,
  categoryId: null,
  taxRateId: null,
  asksPrice: false,
  unit: DEFAULT_UNIT,
  fractional: false,
  reorderLevel: 0,
  photo: null,
  archived: false,
} satisfies Partial<Product>;

async function holderOf(
  { db, store }: Writer,
  product: Product,
  column: 'skuKey' | 'barcodeKey',
  key: string,
) {
  const rows = await db
    .selectFrom('products')
    .select('data')
    .where('storeId', '=', store.id)
    .where(column, '=', key)
    .execute();
  return rows
    .map(({ data }) => JSON.parse(data) as Product)
    .find(({ id, archived }) => id !== product.id && !archived);
}

async function requireUniqueCodes(writer: Writer, product: Product) {
  const sameSku = await holderOf(writer, product, 'skuKey', skuKey(product.sku));
  if (sameSku) throw new Refusal('skuTaken', '{{name}} already has this SKU.', { name: sameSku.name }, 'sku');
  const sameBarcode =
    product.barcode && (await holderOf(writer, product, 'barcodeKey', barcodeKey(product.barcode)));
  if (sameBarcode)
    throw new Refusal(
      'barcodeTaken',
      '{{name}} already has this barcode.',
      { name: sameBarcode.name },
      'barcode',
    );
}

/** Call it before recording the product, so that no tablet ever holds the product without its stock. */
export function recordOpeningStock({ record }: Writer, productId: string, counted = 0): void {
  if (counted !== 0) record('stockCount', { productId, counted, reason: 'count', note: '' });
}

/** Creates a product, or changes the given fields of the one with `id`. */
export const saveProduct = (operator: Operator, { unitCost, openingStock, ...edit }: ProductInput) =>
  write(operator, async (writer) => {
    const productId = edit.id ?? writer.newId();
    await requireOwnProducts(writer, [productId]);
    const stored = await writer.db
      .selectFrom('products')
      .select('data')
      .where('id', '=', productId)
      .executeTakeFirst();
    const current = stored && (JSON.parse(stored.data) as Product);
    const product = parseOrRefuse(productSchema, { ...(current ?? blankProduct), ...edit, id: productId });
    const changed = changedFields(current ?? {}, product);
    // Two tablets can give out one code while apart, which must not block an edit of anything else.
    const claimsCodes = 'sku' in changed || 'barcode' in changed || 'archived' in changed;
    if (claimsCodes && !product.archived) await requireUniqueCodes(writer, product);

    if (!stored) recordOpeningStock(writer, productId, openingStock);
    if (current) writer.edit('product', current, product);
    else writer.record('product', product);
    if (unitCost !== undefined && (current || unitCost !== 0)) {
      writer.record(
        'typedCost',
        { productId, unitCost },
        { after: await afterCosts(writer.db, [productId]) },
      );
    }
    return productId;
  });
