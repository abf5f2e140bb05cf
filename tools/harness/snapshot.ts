import { derivedTablesOf } from '@point-sale/till/log/derive';
import type { Till } from '@point-sale/till/till';
import { sql } from 'kysely';

/** Every row of every table that is derived from the log, as sorted lines of text. */
export async function readCaches(till: Till): Promise<string[]> {
  const lines: string[] = [];
  for (const [table] of derivedTablesOf(till)) {
    const { rows } = await sql`select * from ${sql.id(table)}`.execute(till.db);
    lines.push(...rows.map((row) => `${table} ${JSON.stringify(row)}`));
  }
  return lines.sort();
}
