import type { Product } from '@point-sale/core/catalog/schemas';
import { byId, compareText, groupBy } from '@point-sale/core/collections';
import { chooseRate, type RateBook } from '@point-sale/core/tax/lookup';
import { taxListOf } from '@point-sale/core/tax/taxes';
import type { Database } from '../database/tables';
import { readRecords } from '../log/records';
import type { Workplace } from '../operations/operator';

/** The business's rates, and how one store's products resolve to them today. */
export async function readStoreRates(db: Database, { business, store, day }: Workplace) {
  const records = await readRecords(db, ['tax', 'taxRate', 'taxPercent', 'category'], store.id);
  const standing = records.taxPercent
    .filter(({ withdrawn }) => !withdrawn)
    .sort((a, b) => compareText(a.from, b.from));
  const book: RateBook = {
    rates: byId(records.taxRate),
    percents: groupBy(standing, ({ rateId }) => rateId),
    taxes: taxListOf(records),
  };
  const categories = byId(records.category.filter(({ archived }) => !archived));

  function rateFor({ taxRateId, categoryId }: Pick<Product, 'taxRateId' | 'categoryId'>) {
    const category = categories.get(categoryId ?? '')?.defaultRateId ?? null;
    return chooseRate(
      book,
      { product: taxRateId, category, store: store.defaultRateId, business: business.defaultRateId },
      day,
    );
  }
  return { book, categories, rateFor };
}
