import { Refusal } from '@point-sale/core/refusal';
import { sql } from 'kysely';
import { logAndCatalog } from './migrations/001-log-and-catalog';
import { sales } from './migrations/002-sales';
import { purchasing } from './migrations/003-purchasing';
import { reports } from './migrations/004-reports';
import { alerts } from './migrations/005-alerts';
import { fieldEdits } from './migrations/006-field-edits';
import { changeLinks } from './migrations/007-change-links';
import type { Database } from './tables';

/** A database's format version is how many of these it has had. A released one is never edited. */
const migrations = [logAndCatalog, sales, purchasing, reports, alerts, fieldEdits, changeLinks];
export const FORMAT_VERSION = migrations.length;

export async function migrate(db: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > FORMAT_VERSION)
    throw new Refusal('newerFormat', 'This data was saved by a newer version. Update the app.');
  if (version === FORMAT_VERSION) return;

  await db.transaction().execute(async (trx) => {
    for (const statement of migrations.slice(version).flat()) await sql.raw(statement).execute(trx);
    await sql.raw(`pragma user_version = ${FORMAT_VERSION}`).execute(trx);
  });
}
