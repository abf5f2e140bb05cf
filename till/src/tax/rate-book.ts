import type { Product } from '@point-sale/core/catalog/schemas';
import { byId, compareText, groupBy } from '@point-sale/core/collections';
import { chooseRate, type RateBook } from '@point-sale/core/tax/lookup';
import { taxListOf } from '@point-sale/core/tax/taxes';
import type { Database } from '../database/tables';
import { readRecords } from '../log/records';
import type { Workplace } from '../operations/operator';

type Place = Pick<Workplace, 'business' | 'store' | 'day'>;
export type RateRecords = Awaited<ReturnType<typeof readRateRecords>>;

export const readRateRecords = (db: Database, storeId: string) =>
  readRecords(db, ['tax', 'taxRate', 'taxPercent', 'category'], storeId);

/** The business's rates, and how one store's products resolve to them on a day. */
export function storeRates(records: RateRecords, { business, store, day }: Place) {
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

export const readStoreRates = async (db: Database, place: Place) =>
  storeRates(await readRateRecords(db, place.store.id), place);
