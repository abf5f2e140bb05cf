import { LIMITS } from '@point-sale/core/limits';
import { sql } from 'kysely';
import { cacheSize } from '../database/connect';
import type { Till } from '../till';
import type { PullProgress } from './pull-progress';

const SPARING = { cacheMegabytes: 12, changesPerPull: 500 };
/** SQLite's own figure, and 128 MB. */
const CHECKPOINT_PAGES = { usual: 1000, rare: 8000 };

/**
 * Runs a pull, and tells it the most changes to take in a page. Two things differ while it downloads a whole shop.
 * - That would fill SQLite's cache with what is never read again, so a device that is short of memory uses a smaller
 *   cache and smaller pages.
 * - A large catalog's commits each rewrite most of its indexes. Until the till opens, they reach the disk in the
 *   write-ahead log, and are seldom copied from there.
 */
export async function tunedForDownload<T>(
  { db, device }: Till,
  { syncedAt, lacksHistory }: PullProgress,
  pull: (mostChanges: number) => Promise<T>,
): Promise<T> {
  const run = (statement: string) => sql.raw(statement).execute(db);
  const isFirst = syncedAt === null;
  const isSparing = device.isShortOfMemory && (isFirst || lacksHistory);
  if (isSparing) await run(cacheSize(SPARING.cacheMegabytes));
  if (isFirst) await run(`pragma wal_autocheckpoint = ${CHECKPOINT_PAGES.rare}`);
  try {
    const outcome = await pull(isSparing ? SPARING.changesPerPull : LIMITS.changesPerPull);
    if (isFirst) await run('pragma wal_checkpoint(truncate)');
    return outcome;
  } finally {
    if (isFirst) await run(`pragma wal_autocheckpoint = ${CHECKPOINT_PAGES.usual}`);
    if (isSparing) await run(cacheSize());
  }
}
