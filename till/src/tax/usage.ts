import { sumBy } from '@point-sale/core/money/arithmetic';
import { isRateInUse } from '@point-sale/core/tax/archiving';
import type { Database } from '../database/tables';
import { readRecords } from '../log/records';
import type { Workplace } from '../operations/operator';
import { readStoreRates } from './rate-book';

/** Which products each rate reaches across all stores, counted in groups that resolve alike. */
export async function readRateUsage(db: Database, workplace: Workplace) {
  const counted = await db
    .selectFrom('products')
    .select(({ fn }) => ['storeId', 'categoryId', 'taxRateId', fn.countAll<number>().as('count')])
    .where('archived', '=', 0)
    .groupBy(['storeId', 'categoryId', 'taxRateId'])
    .execute();
  const { store: stores } = await readRecords(db, ['store']);
  const { book } = await readStoreRates(db, workplace);
  const chosenIds = [workplace.business.defaultRateId, ...counted.map(({ taxRateId }) => taxRateId)];
  const groups: ((typeof counted)[number] & { rateId: string | null })[] = [];

  for (const store of stores) {
    const { categories, rateFor } = await readStoreRates(db, { ...workplace, store });
    chosenIds.push(
      store.defaultRateId,
      ...[...categories.values()].map(({ defaultRateId }) => defaultRateId),
    );
    for (const group of counted.filter(({ storeId }) => storeId === store.id)) {
      groups.push({ ...group, rateId: rateFor(group).rate?.id ?? null });
    }
  }
  const groupsOf = (rateId: string | null) => groups.filter((group) => group.rateId === rateId);
  return {
    book,
    stores,
    groupsOf,
    /** A null `rateId` counts the untaxed products. */
    productCount: (rateId: string | null) => sumBy(groupsOf(rateId), ({ count }) => count),
    isInUse: (rateId: string) => isRateInUse(book.rates, rateId, chosenIds),
  };
}
