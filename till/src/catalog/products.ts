import { DEFAULT_UNIT, product as productSchema, type Product } from '@point-sale/core/catalog/schemas';
import { barcodeKey, skuKey } from '@point-sale/core/catalog/search';
import { parseOrRefuse } from '@point-sale/core/fields';
import { Refusal } from '@point-sale/core/refusal';
import type { Operator } from '../access/operator';
import { write, type Writer } from '../log/write';
import { lastCostEventAt } from '../stock/costs';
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
  unit: DEFAULT_UNIT,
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
export function recordOpeningStock({ record }: Writer, productId: string, delta = 0): void {
  if (delta !== 0) record('stockAdjustment', { productId, delta, reason: 'count', note: '' });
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
    const current = stored ? (JSON.parse(stored.data) as Product) : blankProduct;
    const product = parseOrRefuse(productSchema, { ...current, ...edit, id: productId });
    if (!product.archived) await requireUniqueCodes(writer, product);

    if (!stored) recordOpeningStock(writer, productId, openingStock);
    if (JSON.stringify(product) !== stored?.data) writer.record('product', product);
    if (unitCost !== undefined) {
      writer.record(
        'typedCost',
        { productId, unitCost },
        { after: await lastCostEventAt(writer.db, [productId]) },
      );
    }
    return productId;
  });
