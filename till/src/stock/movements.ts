import { byId } from '@point-sale/core/collections';
import { fromStoredRow } from '@point-sale/core/log/stored';
import { sql } from 'kysely';
import { isInStore } from '../catalog/own-products';
import { anyOf } from '../database/bulk';
import type { Database, DerivedTables } from '../database/tables';
import { topics } from '../log/news';
import { changeIdAt, longId, shortId } from '../log/short-ids';
import { requirePermission, type Operator } from '../operations/operator';
import { stockBefore } from './levels';

type HistoryRow = Omit<DerivedTables['stockMovements'], 'epochDay'> & { counted: number | null };

/** Looked up day by day from the latest, until there are enough. One statement, so that the stock is theirs. */
async function readLatest(db: Database, productId: string, limit: number) {
  const { rows } = await sql<HistoryRow & { qty: number }>`
    with recursive walk(day, found) as (
      select max(epochDay), 0 from stockMovements
      union all
      select (select max(epochDay) from stockMovements where epochDay < day),
        found + (select count(*) from stockMovements where epochDay = day and productId = ${shortId(productId)})
      from walk where day is not null and found < ${limit}
    )
    select *, coalesce((select qty from stock where productId = ${productId}), 0) as qty from (
      select ${productId} as productId, stamp, ahead, ${changeIdAt(sql.ref('refId'))} as refId, reason,
        ${longId(sql.ref('userId'))} as userId, line, delta, null as counted
      from stockMovements where epochDay in (select day from walk) and productId = ${shortId(productId)}
      union all
      select productId, stamp, ahead, refId, reason, userId, 0, 0, counted from stockCounts where productId = ${productId}
    ) order by stamp desc, counted is null, refId desc, reason desc, line desc limit ${limit}`.execute(db);
  return rows;
}

/** Newest first, each with the stock that it left. A count's `delta` is its difference as it now stands. */
export async function readStockHistory(db: Database, productId: string, limit = Number.MAX_SAFE_INTEGER) {
  const rows = await readLatest(db, productId, limit);
  const found = await stockBefore(
    db,
    rows.filter(({ counted }) => counted !== null),
  );

  let stock = rows[0]?.qty ?? 0;
  return rows.map(({ stamp, ahead, refId, reason, line, counted, userId, delta }) => {
    const stockAfter = counted ?? stock;
    stock = counted === null ? stock - delta : (found.shift()?.qty ?? 0);
    return {
      id: `${refId}:${reason}:${line}`,
      at: stamp - ahead,
      refId,
      reason,
      counted,
      userId,
      delta: stockAfter - stock,
      stockAfter,
    };
  });
}

export type Movement = Awaited<ReturnType<typeof listMovements>>[number];

export async function listMovements(
  operator: Operator,
  { productId, limit = 20 }: { productId: string; limit?: number },
) {
  const { db } = operator.till;
  const users = byId((await requirePermission(operator, 'adjustStock')).users);
  if (!(await isInStore(db, operator.storeId, productId))) return [];

  const history = await readStockHistory(db, productId, limit);
  const adjustments = await db
    .selectFrom('changes')
    .select('body')
    .where('id', 'in', anyOf(history.map(({ refId }) => refId)))
    .where('kind', 'in', ['stockAdjustment', 'stockCount'])
    .execute();
  const notes = new Map(
    adjustments.map(fromStoredRow).map(({ id, data }) => [id, 'note' in data ? data.note : '']),
  );
  return history.map(({ userId, ...movement }) => ({
    ...movement,
    userName: users.get(userId)?.displayName ?? '',
    note: notes.get(movement.refId) ?? '',
  }));
}
listMovements.reads = topics('catalog', 'stock');
