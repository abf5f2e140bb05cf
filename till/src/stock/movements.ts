import { byId } from '@point-sale/core/collections';
import type { StockAdjustment } from '@point-sale/core/stock/schemas';
import { sql } from 'kysely';
import { requirePermission, type Operator } from '../access/operator';
import type { StockTables } from './projection';

export type Movement = Pick<StockTables['stockMovements'], 'at' | 'refId' | 'reason' | 'delta'> & {
  id: string;
  userName: string;
  note: StockAdjustment['note'];
  stockAfter: number;
};

/** Newest first, each with the stock that it left. */
export async function listMovements(
  operator: Operator,
  { productId, limit = 20 }: { productId: string; limit?: number },
): Promise<Movement[]> {
  const users = byId((await requirePermission(operator, 'adjustStock')).users);
  const rows = await operator.till.db
    .selectFrom('stockMovements')
    .innerJoin('stock', 'stock.productId', 'stockMovements.productId')
    .innerJoin('products', 'products.id', 'stock.productId')
    .select(['at', 'refId', 'reason', 'line', 'delta', 'userId', 'qty'])
    .select(
      sql<string | null>`(select body ->> '$.data.note' from changes
        where changes.id = refId and kind = 'stockAdjustment')`.as('note'),
    )
    .where('stockMovements.productId', '=', productId)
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
