import { searchKeysOf, skuKey } from '@point-sale/core/catalog/search';
import { touched, type Projection } from '../log/projection';
import { forgetBarcodes } from './kept-barcodes';
import { catalogTables } from './tables';

export const catalogProjection: Projection = {
  version: 3,
  tables: catalogTables,
  rowsOf(changes) {
    const latest = changes.at(-1);
    if (latest?.kind !== 'product' || !latest.storeId) return [];
    const { storeId, data: product } = latest;
    const { id, categoryId, taxRateId, reorderLevel } = product;
    const { sortName, barcodeKey, words, endings } = searchKeysOf(product);
    const row = {
      id,
      storeId,
      archived: Number(product.archived),
      categoryId,
      taxRateId,
      sortName,
      skuKey: skuKey(product.sku),
      barcodeKey,
      searchText: ['', ...words, ...endings.map(({ ending }) => ending)].join(' '),
      reorderLevel,
      data: JSON.stringify(product),
    };
    const productWords = words.map((word) => ({ storeId, word, productId: id }));
    return [{ products: [row], productWords, wordEndings: endings }];
  },
  afterWrite: async (_, changed, { db }) => forgetBarcodes(db, touched(changed, 'products')),
};
