import { barcodeKey, foldText, productSearchTerms, skuKey } from '@point-sale/core/catalog/search';
import type { Projection } from '../log/projection';

export interface CatalogTables {
  products: {
    id: string;
    storeId: string;
    archived: number;
    categoryId: string | null;
    taxRateId: string | null;
    sortName: string;
    skuKey: string;
    barcodeKey: string | null;
    /** The search terms, each after a space. */
    searchText: string;
    reorderLevel: number;
    data: string;
  };
  productTerms: { storeId: string; term: string; productId: string };
}

export const catalogProjection: Projection = {
  tables: { products: { key: ['id'] }, productTerms: { key: ['storeId', 'term', 'productId'] } },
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
