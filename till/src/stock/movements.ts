import { byId } from '@point-sale/core/collections';
import type { StockAdjustment } from '@point-sale/core/stock/schemas';
import { sql } from 'kysely';
import { requirePermission, type Operator } from '../access/operator';
import type { Database } from '../database/tables';
import type { StockTables } from './projection';

export type Movement = Pick<StockTables['stockMovements'], 'at' | 'refId' | 'reason' | 'delta'> & {
  id: string;
  userName: string;
  note: StockAdjustment['note'];
  stockAfter: number;
};

/** A product's movements, looked up day by day from the latest, until there are `enough` or no more days. */
export const movementsOf = (db: Database, productId: string, enough = Number.MAX_SAFE_INTEGER) =>
  db
    .selectFrom('stockMovements')
    .where('stockMovements.productId', '=', productId)
    .where(
      'epochDay',
      'in',
      sql<number>`(with recursive walk(day, found) as (
        select max(epochDay), 0 from stockMovements
        union all
        select (select max(epochDay) from stockMovements where epochDay < day),
          found + (select count(*) from stockMovements where epochDay = day and productId = ${productId})
        from walk where day is not null and found < ${enough}
      ) select day from walk)`,
    );

/** Newest first, each with the stock that it left. */
export async function listMovements(
  operator: Operator,
  { productId, limit = 20 }: { productId: string; limit?: number },
): Promise<Movement[]> {
  const users = byId((await requirePermission(operator, 'adjustStock')).users);
  const rows = await movementsOf(operator.till.db, productId, limit)
    .innerJoin('stock', 'stock.productId', 'stockMovements.productId')
    .innerJoin('products', 'products.id', 'stock.productId')
    .select(['at', 'refId', 'reason', 'line', 'delta', 'userId', 'qty'])
    .select(
      sql<string | null>`(select body ->> '$.data.note' from changes
        where changes.id = refId and kind = 'stockAdjustment')`.as('note'),
    )
    .where('storeId', '=', operator.storeId)
    .orderBy('at', 'desc')
    .orderBy('refId', 'desc')
    .orderBy('reason', 'desc')
    .orderBy('line', 'desc')
    .limit(limit)
    .execute();

  let stock = rows[0]?.qty ?? 0;
  return rows.map(({ at, refId, reason, line, delta, userId, note }) => {
    const stockAfter = stock;
    stock -= delta;
    const userName = users.get(userId)?.displayName ?? '';
    return {
      id: `${refId}:${reason}:${line}`,
      at,
      refId,
      reason,
      delta,
      userName,
      note: note ?? '',
      stockAfter,
    };
  });
}
