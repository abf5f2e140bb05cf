import { barcodeKey, foldText, productSearchTerms, skuKey } from '@point-sale/core/catalog/search';
import type { Projection } from '../log/projection';
import { catalogTables } from './tables';

export const catalogProjection: Projection = {
  version: 2,
  tables: catalogTables,
  rowsOf(changes) {
    const latest = changes.at(-1);
    if (latest?.kind !== 'product' || !latest.storeId) return [];
    const { storeId, data: product } = latest;
    const { id, categoryId, taxRateId, reorderLevel } = product;
    const terms = productSearchTerms(product);
    const row = {
      id,
      storeId,
      archived: Number(product.archived),
      categoryId,
      taxRateId,
      sortName: foldText(product.name),
      skuKey: skuKey(product.sku),
      barcodeKey: product.barcode && barcodeKey(product.barcode),
      searchText: ` ${terms.join(' ')}`,
      reorderLevel,
      data: JSON.stringify(product),
    };
    return [{ products: [row], productTerms: terms.map((term) => ({ storeId, term, productId: id })) }];
  },
};
