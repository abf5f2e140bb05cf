import type { Product } from '@point-sale/core/catalog/schemas';
import { barcodeKey, foldText, productSearchTerms, skuKey } from '@point-sale/core/catalog/search';
import type { Projection } from '../log/projection';
import { catalogTables } from './tables';

function makeSearchKeys(storeId: string, product: Product) {
  const terms = productSearchTerms(product);
  return {
    sortName: foldText(product.name),
    barcodeKey: product.barcode && barcodeKey(product.barcode),
    searchText: ` ${terms.join(' ')}`,
    termRows: terms.map((term) => ({ storeId, term, productId: product.id })),
  };
}

let last: { key: string; made: ReturnType<typeof makeSearchKeys> } | undefined;

/** An edit projects its product twice running, before and after, and seldom changes how it is found. */
function searchKeysOf(storeId: string, product: Product) {
  const key = JSON.stringify([storeId, product.id, product.name, product.sku, product.barcode]);
  if (last?.key !== key) last = { key, made: makeSearchKeys(storeId, product) };
  return last.made;
}

export const catalogProjection: Projection = {
  version: 2,
  tables: catalogTables,
  rowsOf(changes) {
    const latest = changes.at(-1);
    if (latest?.kind !== 'product' || !latest.storeId) return [];
    const { storeId, data: product } = latest;
    const { id, categoryId, taxRateId, reorderLevel } = product;
    const { sortName, barcodeKey, searchText, termRows } = searchKeysOf(storeId, product);
    const row = {
      id,
      storeId,
      archived: Number(product.archived),
      categoryId,
      taxRateId,
      sortName,
      skuKey: skuKey(product.sku),
      barcodeKey,
      searchText,
      reorderLevel,
      data: JSON.stringify(product),
    };
    return [{ products: [row], productTerms: termRows }];
  },
};
