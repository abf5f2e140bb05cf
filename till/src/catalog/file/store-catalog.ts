import type { Category } from '@point-sale/core/catalog/schemas';
import { barcodeKey, skuKey } from '@point-sale/core/catalog/search';
import { rateOnDay } from '@point-sale/core/tax/lookup';
import { requirePermission, type Operator } from '../../operations/operator';
import { anyOf } from '../../database/bulk';
import { inTurns } from '../../spreadsheet/turns';
import { readPullProgress } from '../../sync/pull-progress';
import { readStoreRates } from '../../tax/rate-book';
import { readProducts, type ProductView } from '../product-queries';
import type { Terms } from '../../purchasing/listings';
import { readKnownTerms } from './vendors';
import type { ImportRow } from './rows';
import type { RatesOnOffer } from './taxes';
import { withoutZeros, withZerosRestored } from './digits';

/** What a store already has that a file's rows could meet. */
export interface StoreCatalog extends RatesOnOffer {
  products: ProductView[];
  categories: Category[];
  /** Their stock is a partial figure, so a row that agrees with it may still change it. */
  lacksHistory?: boolean;
  /** Left out where no row names a vendor. */
  termsOf?: (productId: string, vendorName: string) => Terms | undefined;
}

export async function readStoreCatalog(operator: Operator, rows: ImportRow[]): Promise<StoreCatalog> {
  const { db } = operator.till;
  const workplace = await requirePermission(operator, 'manageCatalog');
  const { lacksHistory } = await readPullProgress(db);
  const inStore = db.selectFrom('products').where('storeId', '=', operator.storeId);
  const ids = new Set<string>();
  const bareSkus = new Set<string>();

  async function addHolders(column: 'skuKey' | 'barcodeKey', keys: string[]) {
    const holders = await inStore
      .select('id')
      .where(column, 'in', anyOf([...new Set(keys)]))
      .execute();
    for (const { id } of holders) ids.add(id);
  }
  await inTurns(rows, async (slice) => {
    const skus = slice.flatMap(({ sku }) => [sku, withoutZeros(sku)]).map(skuKey);
    const barcodes = slice.flatMap(({ barcode }) => (barcode ? [barcode, withZerosRestored(barcode)] : []));
    for (const sku of skus) if (/^\d+$/.test(sku)) bareSkus.add(sku);
    await addHolders('skuKey', skus);
    await addHolders('barcodeKey', barcodes.map(barcodeKey));
  });
  if (bareSkus.size > 0) {
    const padded = await inStore
      .select(['id', 'skuKey'])
      .where('skuKey', '>=', '0')
      .where('skuKey', '<', '1')
      .execute();
    for (const product of padded) if (bareSkus.has(withoutZeros(product.skuKey))) ids.add(product.id);
  }

  const products: ProductView[] = [];
  await inTurns([...ids], async (slice) => products.push(...(await readProducts(operator, slice))));
  const { book, categories, rateFor } = await readStoreRates(db, workplace);
  return {
    products,
    lacksHistory,
    categories: [...categories.values()],
    rates: [...book.rates.values()].flatMap(
      ({ id, archived }) => (!archived && rateOnDay(book, id, workplace.day)) || [],
    ),
    rateFor: (product) => rateFor(product).rate,
    termsOf: rows.some(({ vendor }) => vendor) ? await readKnownTerms(db, [...ids]) : undefined,
  };
}
