import { sql } from 'kysely';
import { anyOf, insertRows, type Row, type StoredAs } from '../database/bulk';
import type { Database } from '../database/tables';
import type { TableShape } from './projection';

// The tables that have rows for each line of each sale store numbers in place of ids. A record gets its number
// when it is first named, and a change's is its position in the log. The numbers mean nothing on another tablet.

export const createShortIds = `create table shortIds (short integer primary key, long text not null unique)`;

/** For queries on such a table. Each takes a value, or a column from `sql.ref`. */
export const shortId = (id: unknown) => sql<number>`(select short from shortIds where long = ${id})`;
export const longId = (short: unknown) => sql<string>`(select long from shortIds where short = ${short})`;
export const changeIdAt = (position: unknown) =>
  sql<string>`(select named.id from changes as named where named.position = ${position})`;

/** For `where productId in ...`. */
export const anyShortId = (ids: Iterable<string>) =>
  sql<number>`(select short from shortIds where long in ${anyOf(ids)})`;

type Numbers = Record<'record' | 'change', Map<unknown, number>>;

/** Lists the numbers in the order of the ids, with null for an id that has none. */
async function readNumbers(db: Database, records: unknown[], changes: unknown[]) {
  const { rows } = await sql<Record<keyof Numbers, string>>`select
    (select json_group_array(${shortId(sql.ref('value'))}) from json_each(${JSON.stringify(records)})) as record,
    (select json_group_array((select position from changes where changes.id = value))
      from json_each(${JSON.stringify(changes)})) as change`.execute(db);
  const paired = (ids: unknown[], text = '[]') =>
    new Map((JSON.parse(text) as number[]).map((short, index) => [ids[index], short]));
  return { record: paired(records, rows[0]?.record), change: paired(changes, rows[0]?.change) };
}

async function numberIds(db: Database, records: unknown[], changes: unknown[]): Promise<Numbers> {
  const numbers = await readNumbers(db, records, changes);
  const fresh = records.filter((id) => numbers.record.get(id) === null);
  if (fresh.length === 0) return numbers;
  await insertRows(
    db,
    'shortIds',
    fresh.map((long) => ({ long })),
  );
  for (const [id, short] of (await readNumbers(db, fresh, [])).record) numbers.record.set(id, short);
  return numbers;
}

const columnsOf = ({ shortIds = {} }: TableShape<Row>) =>
  Object.entries(shortIds) as [string, keyof Numbers][];

/** Numbers every id in these rows. Gives, for each table, what its columns store. */
export async function shortenIds(db: Database, tables: { shape: TableShape<Row>; rows: readonly Row[] }[]) {
  const ids = { record: new Set(), change: new Set() };
  for (const { shape, rows } of tables)
    for (const [column, named] of columnsOf(shape)) for (const row of rows) ids[named].add(row[column]);
  const numbers =
    ids.record.size + ids.change.size > 0 ? await numberIds(db, [...ids.record], [...ids.change]) : null;
  return (shape: TableShape<Row>): StoredAs =>
    Object.fromEntries(columnsOf(shape).map(([column, named]) => [column, numbers?.[named]]));
}
