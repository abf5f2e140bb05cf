import { sql } from 'kysely';
import type { Database } from './tables';

/** SQLite's own figure, and 128 MB. */
const PAGES = { usual: 1000, rare: 8000 };

/**
 * For long work while nobody can sell. Each commit still reaches the disk, in the write-ahead log. But a large catalog's
 * commits each rewrite most of its indexes, which need not be copied from there to the database every time.
 */
export async function withRareCheckpoints<T>(db: Database, work: () => Promise<T>): Promise<T> {
  const pragma = (text: string) => sql.raw(`pragma ${text}`).execute(db);
  await pragma(`wal_autocheckpoint = ${PAGES.rare}`);
  const result = await work().finally(() => pragma(`wal_autocheckpoint = ${PAGES.usual}`));
  await pragma('wal_checkpoint(truncate)');
  return result;
}
