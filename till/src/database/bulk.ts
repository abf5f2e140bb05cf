import { sql, type Expression } from 'kysely';
import type { Database } from './tables';

// Each statement crosses a bridge to SQLite, so many rows travel as one JSON parameter.

export type Row = Record<string, unknown>;

/** For some columns, what to store in place of each value. */
export type StoredAs = Record<string, ReadonlyMap<unknown, unknown> | undefined>;

/** For `where(column, 'in', anyOf(values))`. */
export const anyOf = (values: Iterable<string>) =>
  sql<string>`(select value from json_each(${JSON.stringify([...values])}))`;

/** A table with a row for each tuple, in order. */
export function tableOf(columns: readonly string[], tuples: readonly (readonly unknown[])[]) {
  const fields = columns.map((column, place) => `tuple ->> '$[${place}]' as "${column}"`);
  // The offset keeps SQLite from merging the two queries, which would make a row's text again for each column.
  return sql`(select ${sql.raw(fields.join())}
    from (select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)}) limit -1 offset 0))`;
}

function fromRows(columns: readonly string[], rows: readonly Row[], storedAs: StoredAs = {}) {
  const standIns = columns.map((column) => storedAs[column]);
  const tuples = rows.map((row) =>
    columns.map((column, place) => {
      const standIn = standIns[place];
      return standIn ? standIn.get(row[column]) : row[column];
    }),
  );
  return sql`select * from ${tableOf(columns, tuples)}`;
}

const list = (columns: readonly string[]) => sql.raw(columns.map((column) => `"${column}"`).join());

/** With `order` as the table's key, each of its pages is visited once, however small the cache. */
export async function insertRows(
  db: Database,
  table: string,
  rows: readonly Row[],
  onConflict = 'do nothing',
  { order = [], storedAs }: { order?: readonly string[]; storedAs?: StoredAs } = {},
) {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const ordering =
    order.length > 0 ? `order by ${order.map((column) => columns.indexOf(column) + 1).join()}` : '';
  await sql`insert into ${sql.id(table)} (${list(columns)}) ${fromRows(columns, rows, storedAs)}
    where true ${sql.raw(ordering)} on conflict ${sql.raw(onConflict)}`.execute(db);
}

export async function deleteRows(
  db: Database,
  table: string,
  key: readonly string[],
  rows: readonly Row[],
  { only = 'true', storedAs }: { only?: string; storedAs?: StoredAs } = {},
) {
  if (rows.length === 0) return;
  await sql`delete from ${sql.id(table)}
    where (${list(key)}) in (${fromRows(key, rows, storedAs)}) and ${sql.raw(only)}`.execute(db);
}

/** For a query with a row for each product: as one text, rows cross the bridge several times faster. */
export async function readManyRows<Found>(
  db: Database,
  query: Expression<Found>,
  columns: readonly (keyof Found & string)[],
): Promise<Found[]> {
  const fields = sql.join(columns.flatMap((column) => [sql.lit(column), sql.id(column)]));
  const { rows } = await sql<{ found: string }>`
    select json_group_array(json_object(${fields})) as found from (${query})`.execute(db);
  return JSON.parse(rows[0]?.found ?? '[]') as Found[];
}
