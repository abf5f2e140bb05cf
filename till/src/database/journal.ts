import { sql } from 'kysely';
import type { Database } from './tables';

/**
 * The write-ahead log suits a sale, which it commits with one fsync, but it writes every page twice.
 * A rollback journal is as safe and writes new pages once, so work that adds many of them runs under that.
 */
export async function addingInBulk(db: Database, work: () => Promise<void>): Promise<void> {
  await sql`pragma journal_mode = TRUNCATE`.execute(db);
  await work().finally(() => sql`pragma journal_mode = WAL`.execute(db));
}
