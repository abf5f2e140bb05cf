import { groupBy } from '@point-sale/core/collections';
import { movingAverageCost, type CostEvent } from '@point-sale/core/stock/moving-average';
import { sql } from 'kysely';
import { anyOf, insertRows } from '../database/bulk';
import type { Database, DerivedTables } from '../database/tables';

/** Each product's events in the order they were made. Of typed costs, only the last and the first above zero matter. */
export async function readCostEvents(
  db: Database,
  productIds: readonly string[],
): Promise<Map<string, CostEvent[]>> {
  const ids = anyOf(new Set(productIds));
  const typedFor = sql`from costEvents where productId = value and typed = 1`;
  const { rows } = await sql<DerivedTables['costEvents']>`
    select productId, event from (
      select * from costEvents where productId in ${ids} and typed = 0
      union all
      select costEvents.* from ${ids} cross join costEvents where productId = value and typed = 1 and stamp in (
        (select max(stamp) ${typedFor}),
        (select stamp ${typedFor} and event ->> 'value' > 0 order by stamp limit 1))
    ) order by productId, stamp, tabletId, changeId, line`.execute(db);
  const byProduct = [...groupBy(rows, ({ productId }) => productId)];
  return new Map(
    byProduct.map(([productId, group]) => [
      productId,
      group.map(({ event }) => JSON.parse(event) as CostEvent),
    ]),
  );
}

export async function refreshCosts(db: Database, productIds: readonly string[], currencyDigits: number) {
  if (productIds.length === 0) return;
  const costs = [...(await readCostEvents(db, productIds))].map(([productId, events]) => ({
    productId,
    unitCost: movingAverageCost(events, currencyDigits),
  }));
  await db.deleteFrom('productCosts').where('productId', 'in', anyOf(productIds)).execute();
  await insertRows(db, 'productCosts', costs);
}

export async function readUnitCosts(
  db: Database,
  productIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('productCosts')
    .selectAll()
    .where('productId', 'in', anyOf(productIds))
    .execute();
  return new Map(rows.map(({ productId, unitCost }) => [productId, unitCost]));
}
