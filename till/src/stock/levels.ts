import { LAST_INSTANT } from '@point-sale/core/fields';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import { insertRows, tableOf } from '../database/bulk';
import type { Database, DerivedTables } from '../database/tables';
import { shortId } from '../log/short-ids';
import { touched, type ChangedRows } from '../log/projection';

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

export function productsMoved({ removed, added }: ChangedRows): Set<string> {
  const moved = new Set<string>();
  for (const { stockMovements = [], stockCounts = [] } of [removed, added])
    for (const rows of [stockMovements, stockCounts]) for (const row of rows) moved.add(row.productId);
  return moved;
}

type NetMovement = [productId: string, delta: number, earliest: number, latest: number];

function netMovements({ removed, added }: ChangedRows): NetMovement[] {
  const nets = new Map<string, NetMovement>();
  function add({ productId, stamp, delta }: DerivedTables['stockMovements'], sign: 1 | -1) {
    let net = nets.get(productId);
    if (!net) nets.set(productId, (net = [productId, 0, stamp, stamp]));
    net[1] += sign * delta;
    if (stamp < net[2]) net[2] = stamp;
    if (stamp > net[3]) net[3] = stamp;
  }
  for (const movement of removed.stockMovements ?? []) add(movement, -1);
  for (const movement of added.stockMovements ?? []) add(movement, 1);
  return [...nets.values()];
}

const withStock = (nets: NetMovement[]) =>
  sql`${tableOf(['id', 'delta', 'earliest', 'latest'], nets)} left join stock on productId = id`;

/** A movement from before the last count is in the figure counted. Gives the products with some on each side of it. */
async function addMovements(db: Database, nets: NetMovement[]): Promise<string[]> {
  if (nets.length === 0) return [];
  await sql`insert into stock (productId, qty)
    select id, delta from ${withStock(nets)} where earliest > coalesce(countedAt, -1)
    on conflict do update set qty = qty + excluded.qty`.execute(db);
  const spans = nets.filter(([, , earliest, latest]) => earliest < latest);
  if (spans.length === 0) return [];
  const { rows } = await sql<{ id: string }>`
    select id from ${withStock(spans)} where earliest <= countedAt and countedAt < latest`.execute(db);
  return rows.map(({ id }) => id);
}

export async function refreshStock(db: Database, changed: ChangedRows): Promise<void> {
  const nets = netMovements(changed);
  const counted = touched(changed, 'stockCounts').map(({ productId }) => productId);
  if (nets.length + counted.length === 0) return;

  const toAddUpAgain = new Set(counted.concat(await addMovements(db, nets)));
  const levels = await stockBefore(
    db,
    [...toAddUpAgain].map((productId) => ({ productId, stamp: LAST_INSTANT + 1, refId: '' })),
  );
  await insertRows(db, 'stock', levels, 'do update set qty = excluded.qty, countedAt = excluded.countedAt');
  await sql`delete from stock indexed by emptyStock where qty = 0 and countedAt is null`.execute(db);
}
