import { groupBy } from '@point-sale/core/collections';
import { movingAverageCost, type CostEvent } from '@point-sale/core/stock/moving-average';
import { anyOf, insertRows } from '../database/bulk';
import type { Database } from '../database/tables';

const costEventsOf = (db: Database, productIds: Iterable<string>) =>
  db.selectFrom('costEvents').where('productId', 'in', anyOf(productIds));

export async function refreshCosts(db: Database, productIds: ReadonlySet<string>, currencyDigits: number) {
  if (productIds.size === 0) return;
  const rows = await costEventsOf(db, productIds)
    .select(['productId', 'event'])
    .orderBy('productId')
    .orderBy('at')
    .orderBy('tabletId')
    .orderBy('changeId')
    .orderBy('line')
    .execute();
  const costs = [...groupBy(rows, (row) => row.productId)].map(([productId, group]) => ({
    productId,
    unitCost: movingAverageCost(
      group.map(({ event }) => JSON.parse(event) as CostEvent),
      currencyDigits,
    ),
  }));
  await db.deleteFrom('productCosts').where('productId', 'in', anyOf(productIds)).execute();
  await insertRows(db, 'productCosts', costs);
}

/** A new cost or delivery is stamped after this, so that a wrong clock cannot put it out of order. */
export async function lastCostEventAt(db: Database, productIds: readonly string[]): Promise<number> {
  const row = await costEventsOf(db, productIds)
    .select(({ fn }) => fn.max('at').as('at'))
    .executeTakeFirst();
  return row?.at ?? 0;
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
