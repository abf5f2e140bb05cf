import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { shortId } from '../log/short-ids';
import { daysWithMovements, epochDayOf } from './levels';

// Each of these gives a change's `after`: for each product, what this tablet knows to have come before it.

/** With a product's id, the key of its line on this tablet's count sheet. */
export const COUNT_LINE = 'countLine:';

const lastCount = sql`max(
  coalesce((select countedAt from stock where productId = value), -1),
  coalesce((select value ->> 'stamp' from localValues where key = ${COUNT_LINE} || wanted.value), -1))`;

const lastCostEvent = (typed: 0 | 1) =>
  sql`coalesce((select max(stamp) from costEvents where productId = value and typed = ${sql.lit(typed)}), -1)`;

async function readFor(db: Database, productIds: readonly string[], stamp: RawBuilder<unknown>, from = -1) {
  const { rows } = await sql<{ productId: string; stamp: number }>`
    select * from (select value as productId, ${stamp} as stamp from ${anyOf(new Set(productIds))} as wanted)
    where stamp >= ${from}`.execute(db);
  return new Map(rows.map((row) => [row.productId, row.stamp]));
}

/**
 * For a sale or any other movement, which a count by a clock that is ahead must not absorb.
 * Given `now`, it leaves out the counts before that, which the movement follows anyway.
 */
export const afterCounts = (db: Database, productIds: readonly string[], now?: number) =>
  readFor(db, productIds, lastCount, now);

/** For a delivery, a return or a typed cost. */
export const afterCosts = (db: Database, productIds: readonly string[]) =>
  readFor(db, productIds, sql`max(${lastCount}, ${lastCostEvent(0)}, ${lastCostEvent(1)})`);

/** For a count, which absorbs every movement that its tablet shows. */
export const afterMovements = (db: Database, productIds: readonly string[], now: number) =>
  readFor(
    db,
    productIds,
    sql`max(${lastCount}, (select coalesce(max(stamp), -1) from stockMovements
      where epochDay in ${daysWithMovements(epochDayOf(now))} and productId = ${shortId(sql.ref('value'))}))`,
  );
