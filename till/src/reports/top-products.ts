import { DEFAULT_UNIT } from '@point-sale/core/catalog/schemas';
import { byId, compareText } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { fewestPeriods, periodsOf, type Period } from '@point-sale/core/reports/periods';
import type { DayRange } from '@point-sale/core/time/days';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';
import { openScope, type ReportScope } from './scope';

// Adding up every product would take as long as the shop is large. Instead each month's best sellers are
// read from an index, deeper and deeper, until no product below them could still reach the top ten:
// it sold at most what the last one read did, in each month (Fagin's threshold algorithm).

const TOP = 10;
const DEPTHS = [16, 64, 256, 1024];
/** Past this many look-ups, adding up every product is quicker. */
const MOST_LOOK_UPS = 20_000;
const PRODUCTS_PER_SLICE = 2000;

interface Ranked {
  productId: string;
  revenue: number;
  qty: number;
}

export interface TopProduct extends Ranked {
  /** Null until the product itself has synced. */
  name: string | null;
  unit: string;
}

const best = (ranked: Ranked[]) =>
  ranked.sort((a, b) => b.revenue - a.revenue || compareText(a.productId, b.productId)).slice(0, TOP);

async function rank(db: Database, storeId: string, periods: Period[], which: RawBuilder<unknown>) {
  const { rows } = await sql<Ranked>`
    select productId, sum(sold - refunded) as revenue, sum(qty) as qty from productSales
    where storeId = ${storeId} and period in ${anyOf(periods)} and productId ${which}
    group by productId having revenue > 0 order by revenue desc, productId limit ${TOP}`.execute(db);
  return rows;
}

/** The first `depth` best sellers of each month, and the most that any other product can have sold. */
async function readLeaders(db: Database, storeId: string, months: Period[], depth: number) {
  const { rows } = await sql<{ ids: string; count: number; least: number }>`
    select json_group_array(productId) as ids, count(*) as count, min(sold) as least
    from json_each(${JSON.stringify(months)}) as month cross join productSales
    where storeId = ${storeId} and period = month.value and productId in (
      select productId from productSales indexed by monthsBestSellers
      where storeId = ${storeId} and period = month.value and length(period) = 7
      order by sold desc limit ${depth}
    ) group by month.key`.execute(db);
  return {
    ids: new Set(rows.flatMap(({ ids }) => JSON.parse(ids) as string[])),
    ceiling: sumBy(rows, ({ count, least }) => (count < depth ? 0 : least)),
  };
}

/** For sales so even that no product stands out. Slices let a sale be saved in between. */
async function rankAll(db: Database, storeId: string, periods: Period[]) {
  const leaders: Ranked[] = [];
  for (let after = ''; ;) {
    const last = await db
      .selectFrom('products')
      .select('id')
      .where('id', '>', after)
      .orderBy('id')
      .limit(1)
      .offset(PRODUCTS_PER_SLICE)
      .executeTakeFirst();
    const slice = last ? sql`> ${after} and productId <= ${last.id}` : sql`> ${after}`;
    leaders.push(...(await rank(db, storeId, periods, slice)));
    if (!last) return best(leaders);
    after = last.id;
  }
}

async function rankStore(db: Database, storeId: string, range: DayRange): Promise<Ranked[]> {
  const [months, periods] = [periodsOf(range, 'month'), fewestPeriods(range)];
  for (const depth of DEPTHS) {
    const { ids, ceiling } = await readLeaders(db, storeId, months, depth);
    if (ids.size * periods.length > MOST_LOOK_UPS) break;
    const top = await rank(db, storeId, periods, sql`in ${anyOf(ids)}`);
    if (ceiling === 0 || (top[TOP - 1]?.revenue ?? 0) > ceiling) return top;
  }
  return rankAll(db, storeId, periods);
}

/** By revenue with tax, less refunds. Always exact. */
export async function readTopProducts(operator: Operator, scope: ReportScope): Promise<TopProduct[]> {
  const { db } = operator.till;
  const { storeIds, range } = await openScope(operator, scope);
  // A product belongs to one store, so the best of all are among each store's best.
  const top = best((await Promise.all(storeIds.map((storeId) => rankStore(db, storeId, range)))).flat());
  const products = await db
    .selectFrom('products')
    .select(['id', sql<string>`data ->> 'name'`.as('name'), sql<string>`data ->> 'unit'`.as('unit')])
    .where('id', 'in', anyOf(top.map(({ productId }) => productId)))
    .execute();
  const named = byId(products);
  return top.map((ranked) => {
    const { name = null, unit = DEFAULT_UNIT } = named.get(ranked.productId) ?? {};
    return { ...ranked, name, unit };
  });
}
readTopProducts.reads = topics('sales', 'catalog');
