import { DEFAULT_UNIT } from '@point-sale/core/catalog/schemas';
import { byId, compareText } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { fewestPeriods, periodsOf, type Period } from '@point-sale/core/reports/periods';
import type { DayRange } from '@point-sale/core/time/days';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { anyShortId, longId, shortId } from '../log/short-ids';
import type { Operator } from '../operations/operator';
import { joinAcrossStores, readStocked, withNamesakes, type Ranked, type Stocked } from './namesakes';
import { openScope, type ReportScope } from './scope';

// Adding up every product would take as long as the shop is large. Instead each month's best sellers are
// read from an index, deeper and deeper, until no product below them could still reach the top ten:
// it sold at most what the last one read did, in each month (Fagin's threshold algorithm).

const TOP = 10;
const DEPTHS = [16, 64, 256, 1024];
/** Past this many look-ups, adding up every product is quicker. */
const MOST_LOOK_UPS = 20_000;
const PRODUCTS_PER_SLICE = 2000;

export interface TopProduct extends Ranked {
  /** Null until the product itself has synced. */
  name: string | null;
  unit: string;
}

const idsOf = (products: { productId: string }[]) => products.map(({ productId }) => productId);

const best = (ranked: Ranked[]) =>
  ranked
    .filter(({ revenue }) => revenue > 0)
    .sort((a, b) => b.revenue - a.revenue || compareText(a.productId, b.productId))
    .slice(0, TOP);

interface Ranking {
  db: Database;
  storeIds: string[];
  periods: Period[];
}

/** Over several stores, a product's place is known only once its namesakes are added, so none is left out. */
async function addUp({ db, storeIds, periods }: Ranking, storeId: string, which: RawBuilder<unknown>) {
  const { rows } = await sql<Ranked>`
    select ${longId(sql.ref('totals.short'))} as productId, revenue, qty from (
      select productId as short, sum(sold - refunded) as revenue, sum(qty) as qty from productSales
      where storeId = ${shortId(storeId)} and period in ${anyOf(periods)} and productId ${which} group by productId
    ) as totals order by revenue desc, productId limit ${storeIds.length > 1 ? -1 : TOP}`.execute(db);
  return rows;
}

/** The first `depth` best sellers of each month, and the most that any other product can have sold. */
async function readLeaders(db: Database, storeId: string, months: Period[], depth: number) {
  const { rows } = await sql<{ ids: string; count: number; least: number }>`
    select json_group_array(${longId(sql.ref('productId'))}) as ids, count(*) as count, min(sold) as least
    from json_each(${JSON.stringify(months)}) as month cross join productSales
    where storeId = ${shortId(storeId)} and period = month.value and productId in (
      select productId from productSales indexed by monthsBestSellers
      where storeId = ${shortId(storeId)} and period = month.value and length(period) = 7
      order by sold desc limit ${depth}
    ) group by month.key`.execute(db);
  return {
    ids: new Set(rows.flatMap(({ ids }) => JSON.parse(ids) as string[])),
    ceiling: sumBy(rows, ({ count, least }) => (count < depth ? 0 : least)),
  };
}

/** For sales so even that no product stands out. Slices let a sale be saved in between. */
async function rankAll(ranking: Ranking) {
  const { db, storeIds } = ranking;
  const sums: Ranked[] = [];
  const products: Stocked[] = [];
  const { rows } = await sql<{ last: number | null }>`select max(short) as last from shortIds`.execute(db);
  for (let after = 0; after < (rows[0]?.last ?? 0); after += PRODUCTS_PER_SLICE) {
    const slice = sql`between ${after + 1} and ${after + PRODUCTS_PER_SLICE}`;
    for (const storeId of storeIds) {
      const sold = await addUp(ranking, storeId, slice);
      sums.push(...sold);
      if (storeIds.length > 1) products.push(...(await readStocked(db, idsOf(sold))));
    }
  }
  return best(joinAcrossStores(sums, products));
}

async function rank(db: Database, storeIds: string[], range: DayRange): Promise<Ranked[]> {
  const [months, periods] = [periodsOf(range, 'month'), fewestPeriods(range)];
  const ranking = { db, storeIds, periods };
  for (const depth of DEPTHS) {
    const leaders = await Promise.all(storeIds.map((storeId) => readLeaders(db, storeId, months, depth)));
    const ids = leaders.flatMap((leading) => [...leading.ids]);
    const products = storeIds.length > 1 ? await withNamesakes(db, storeIds, ids) : [];
    if (Math.max(ids.length, products.length) * periods.length > MOST_LOOK_UPS * storeIds.length) break;
    const sums = await Promise.all(
      storeIds.map((storeId, index) => {
        const namesakes = idsOf(products.filter((product) => product.storeId === storeId));
        return addUp(ranking, storeId, sql`in ${anyShortId([...(leaders[index]?.ids ?? []), ...namesakes])}`);
      }),
    );
    const top = best(joinAcrossStores(sums.flat(), products));
    const ceiling = sumBy(leaders, (leading) => leading.ceiling);
    if (ceiling === 0 || (top[TOP - 1]?.revenue ?? 0) > ceiling) return top;
  }
  return rankAll(ranking);
}

/** By revenue with tax, less refunds. A product that several stores sell is listed once. */
export async function readTopProducts(operator: Operator, scope: ReportScope): Promise<TopProduct[]> {
  const { db } = operator.till;
  const { storeIds, range } = await openScope(operator, scope);
  const top = await rank(db, storeIds, range);
  const products = await db
    .selectFrom('products')
    .select(['id', sql<string>`data ->> 'name'`.as('name'), sql<string>`data ->> 'unit'`.as('unit')])
    .where('id', 'in', anyOf(idsOf(top)))
    .execute();
  const named = byId(products);
  return top.map((ranked) => {
    const { name = null, unit = DEFAULT_UNIT } = named.get(ranked.productId) ?? {};
    return { ...ranked, name, unit };
  });
}
readTopProducts.reads = topics('sales', 'catalog');
