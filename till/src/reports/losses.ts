import { groupBy, inBatches } from '@point-sale/core/collections';
import { costOfQuantity, sumBy } from '@point-sale/core/money/arithmetic';
import { lossReasons, type LossReason } from '@point-sale/core/stock/schemas';
import { endOfDay, startOfDay } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import { stockBefore, type CountPlace } from '../stock/levels';
import type { Till } from '../till';
import type { OpenScope } from './scope';

/** Few enough that a sale can be saved in between. */
const COUNTS_PER_READ = 200;

interface Change {
  productId: string;
  name: string;
  unit: string;
  reason: LossReason;
  delta: number;
  unitCost: number;
  /** The product had never been counted before. */
  isFirst: 0 | 1;
}

async function readChanges({ db }: Till, store: OpenScope['stores'][number], { range }: OpenScope) {
  const [from, to] = [startOfDay(range.from, store.timeZone), endOfDay(range.to, store.timeZone)];
  const columns = sql`made.*, data ->> 'name' as name, data ->> 'unit' as unit,
    not exists (select 1 from stockCounts where productId = made.productId and stamp < made.stamp)
      and not exists (select 1 from stockAdjustments
        where productId = made.productId and stamp < made.stamp and reason = 'count') as isFirst`;
  const inScope = sql`as made cross join products on products.id = made.productId
    where stamp - ahead between ${from} and ${to} and reason in (${sql.join(lossReasons)}) and +storeId = ${store.id}`;

  const { rows: changes } = await sql<Change>`
    select ${columns}, coalesce(costThen, (select unitCost from productCosts where productId = products.id), 0) as unitCost
    from stockAdjustments ${inScope}`.execute(db);
  const counts = await sql<Omit<Change, 'delta'> & CountPlace & { counted: number }>`
    select ${columns} from stockCounts ${inScope} and unitCost is not null`.execute(db);
  for (const batch of inBatches(counts.rows, COUNTS_PER_READ)) {
    const found = await stockBefore(db, batch);
    changes.push(
      ...batch.map((count, index) => ({ ...count, delta: count.counted - (found[index]?.qty ?? 0) })),
    );
  }
  // Stock that a product's first count finds was there from the start, and is no gain.
  return changes.filter(({ reason, delta, isFirst }) => delta < 0 || !(isFirst && reason === 'count'));
}

export type Losses = Awaited<ReturnType<typeof readLosses>>;

/** For each reason, what went at its cost of the time, less what was found again. The costliest product is first. */
export async function readLosses(till: Till, scope: OpenScope) {
  const changes = (await Promise.all(scope.stores.map((store) => readChanges(till, store, scope)))).flat();
  return lossReasons.map((reason) => {
    const byProduct = groupBy(
      changes.filter((change) => change.reason === reason),
      ({ productId }) => productId,
    );
    const products = [...byProduct]
      .map(([id, group]) => ({
        id,
        name: group[0]?.name ?? '',
        unit: group[0]?.unit ?? '',
        qty: 0 - sumBy(group, ({ delta }) => delta),
        value:
          0 - sumBy(group, ({ unitCost, delta }) => costOfQuantity(unitCost, delta, till.currencyDigits)),
      }))
      .filter(({ qty, value }) => qty !== 0 || value !== 0)
      .sort((a, b) => b.value - a.value || b.qty - a.qty);
    return { reason, value: sumBy(products, ({ value }) => value), products };
  });
}
