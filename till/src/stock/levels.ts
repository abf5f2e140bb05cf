import { LAST_INSTANT } from '@point-sale/core/fields';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import { anyOf, insertRows } from '../database/bulk';
import type { Database, DerivedTables } from '../database/tables';
import { shortId } from '../log/short-ids';
import { touched, type ChangedRows, type Rows } from '../log/projection';

// A product's stock is its last count plus the movements after that, or all its movements if it has had no count.

export const epochDayOf = (instant: number) => Math.floor(instant / DAY_LENGTH);

/** The days on which anything moved, from one day on. Stepping through them finds a product's movements by key. */
export const daysWithMovements = (from: unknown) => sql<number>`(
  with recursive walk(day) as (
    select min(epochDay) from stockMovements where epochDay >= ${from}
    union all
    select (select min(epochDay) from stockMovements where epochDay > day) from walk where day is not null
  ) select day from walk)`;

/** A count's place in its product's history. */
export type CountPlace = Pick<DerivedTables['stockCounts'], 'productId' | 'stamp' | 'refId'>;

/** The stock that each of these counts found, in their order. */
export async function stockBefore(
  db: Database,
  places: readonly CountPlace[],
): Promise<DerivedTables['stock'][]> {
  if (places.length === 0) return [];
  const { rows } = await sql<DerivedTables['stock']>`
    with places as materialized (
      select key as place, value ->> 0 as id, value ->> 1 as until, value ->> 2 as untilId
      from json_each(${JSON.stringify(places.map(({ productId, stamp, refId }) => [productId, stamp, refId]))})
    ), starts as materialized (
      select place, id, ${shortId(sql.ref('places.id'))} as product, until,
        stamp as countedAt, coalesce(stamp, -1) as since, coalesce(counted, 0) as counted
      from places left join stockCounts on productId = id and (stamp, refId) = (
        select stamp, refId from stockCounts where productId = id and (stamp, refId) < (until, untilId)
        order by stamp desc, refId desc limit 1)
    ), days as materialized ${daysWithMovements(sql`(select min(since) / ${sql.lit(DAY_LENGTH)} from starts)`)}
    select id as productId, countedAt, counted + iif(product is null, 0, (
      select coalesce(sum(delta), 0) from days cross join stockMovements
      where day between since / ${sql.lit(DAY_LENGTH)} and until / ${sql.lit(DAY_LENGTH)}
        and epochDay = day and productId = product and stamp > since and stamp <= until
    )) as qty
    from starts order by place`.execute(db);
  return rows;
}

export const productsMoved = (changed: ChangedRows) =>
  new Set(
    [...touched(changed, 'stockMovements'), ...touched(changed, 'stockCounts')].map(
      ({ productId }) => productId,
    ),
  );

/** A movement from before the last count is in the figure counted, and changes nothing. */
async function addMovements(db: Database, { removed, added }: ChangedRows): Promise<void> {
  const signed = (sign: number, rows: Rows) =>
    (rows.stockMovements ?? []).map(({ productId, stamp, delta }) => [productId, stamp, sign * delta]);
  await sql`insert into stock (productId, qty)
    select id, sum(delta)
    from (select value ->> 0 as id, value ->> 1 as stamp, value ->> 2 as delta
      from json_each(${JSON.stringify([...signed(-1, removed), ...signed(1, added)])}) limit -1 offset 0)
    left join stock on productId = id
    where stamp > coalesce(countedAt, -1) group by id
    on conflict do update set qty = qty + excluded.qty`.execute(db);
}

export async function refreshStock(db: Database, changed: ChangedRows): Promise<void> {
  const productIds = productsMoved(changed);
  if (productIds.size === 0) return;
  await addMovements(db, changed);

  const recounted = new Set(touched(changed, 'stockCounts').map(({ productId }) => productId));
  const levels = await stockBefore(
    db,
    [...recounted].map((productId) => ({ productId, stamp: LAST_INSTANT + 1, refId: '' })),
  );
  await insertRows(db, 'stock', levels, 'do update set qty = excluded.qty, countedAt = excluded.countedAt');
  await db
    .deleteFrom('stock')
    .where('productId', 'in', anyOf(productIds))
    .where('qty', '=', 0)
    .where('countedAt', 'is', null)
    .execute();
}
