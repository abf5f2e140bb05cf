import { sumBy } from '@point-sale/core/money/arithmetic';
import { isRateInUse } from '@point-sale/core/tax/archiving';
import type { Database } from '../database/tables';
import { readRecords } from '../log/records';
import type { Workplace } from '../operations/operator';
import { readStoreRates } from './rate-book';

export type ProductGroup = Awaited<ReturnType<typeof countProductGroups>>[number];

/** Every store's products, archived ones too, in groups that resolve to a rate alike. */
export const countProductGroups = (db: Database) =>
  db
    .selectFrom('products')
    .select(({ fn }) => ['storeId', 'categoryId', 'taxRateId', 'archived', fn.countAll<number>().as('count')])
    .groupBy(['storeId', 'categoryId', 'archived', 'taxRateId'])
    .execute();

/** Which products each rate reaches across all stores. An archived product uses its rate, as it can be restored. */
export async function readRateUsage(db: Database, workplace: Workplace) {
  const counted = await countProductGroups(db);
  const { store: stores } = await readRecords(db, ['store']);
  const { book } = await readStoreRates(db, workplace);
  const chosenIds = [workplace.business.defaultRateId, ...counted.map(({ taxRateId }) => taxRateId)];
  const groups: (ProductGroup & { rateId: string | null })[] = [];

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
  const counter = (archived: number) => (rateId: string | null) =>
    sumBy(groups, (group) => (group.rateId === rateId && group.archived === archived ? group.count : 0));
  return {
    book,
    stores,
    /** A null `rateId` counts the untaxed products. */
    productCount: counter(0),
    archivedCount: counter(1),
    isInUse: (rateId: string) => isRateInUse(book.rates, rateId, chosenIds),
  };
}
