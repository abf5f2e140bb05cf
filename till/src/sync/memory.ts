import { LIMITS } from '@point-sale/core/limits';
import { sql } from 'kysely';
import { cacheSize } from '../database/connect';
import type { Till } from '../till';
import type { PullProgress } from './pull-progress';

const SPARING = { cacheMegabytes: 12, changesPerPull: 500 };

/**
 * Runs a pull, and tells it the most changes to take in a page. A whole shop would fill SQLite's cache with what is
 * never read again, so a device that is short of memory downloads one with a smaller cache and smaller pages.
 */
export async function withinMemory<T>(
  { db, device }: Till,
  { syncedAt, lacksHistory }: PullProgress,
  pull: (mostChanges: number) => Promise<T>,
): Promise<T> {
  if (!device.isShortOfMemory || (syncedAt !== null && !lacksHistory)) return pull(LIMITS.changesPerPull);
  await sql.raw(cacheSize(SPARING.cacheMegabytes)).execute(db);
  try {
    return await pull(SPARING.changesPerPull);
  } finally {
    await sql.raw(cacheSize()).execute(db);
  }
}
