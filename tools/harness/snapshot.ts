import { derivedTablesOf } from '@point-sale/till/log/derive';
import { changeIdAt, longId } from '@point-sale/till/log/short-ids';
import type { Till } from '@point-sale/till/till';
import { sql } from 'kysely';

/** A derived table's rows as sorted lines of text, with the ids that its numbers stand for on this tablet. */
export async function readDerived(till: Till, table: string): Promise<string[]> {
  const { shortIds = {} } = new Map(derivedTablesOf(till)).get(table) ?? {};
  const ids = Object.entries(shortIds).map(([column, named]) =>
    (named === 'change' ? changeIdAt : longId)(sql.ref(`stored.${column}`)).as(column),
  );
  // Of two columns with one name, a row keeps the later.
  const { rows } = await sql`select ${sql.join([sql`*`, ...ids])} from ${sql.id(table)} as stored`.execute(
    till.db,
  );
  return rows.map((row) => `${table} ${JSON.stringify(row)}`).sort();
}

/** Every row of every table that is derived from the log. */
export async function readCaches(till: Till): Promise<string[]> {
  const lines: string[][] = [];
  for (const [table] of derivedTablesOf(till)) lines.push(await readDerived(till, table));
  return lines.flat().sort();
}
