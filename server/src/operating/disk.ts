import { statfs } from 'node:fs/promises';
import { MINUTE } from '@point-sale/core/time/days';
import type { Config } from '../config';

/** SQLite's, the system's and PostgreSQL's. */
const FULL_DISK_CODES = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', 'ENOSPC', 'EDQUOT', '53100'];
/** With less than this, the next push may not fit. */
const AS_GOOD_AS_FULL = 2 ** 20;
/** Longer than a tablet waits between tries. */
const REMEMBERED_FOR = 6 * MINUTE;

export const isDiskFull = (error: unknown) =>
  FULL_DISK_CODES.includes((error as { code?: string }).code ?? '');

export async function freeBytes(dir: string): Promise<number> {
  const { bavail, bsize } = await statfs(dir);
  return bavail * bsize;
}

export type DiskWatch = ReturnType<typeof watchDisk>;

/** PostgreSQL's disk cannot be measured from here, and nor can a quota, so failed writes count too. */
export function watchDisk({ dataDir, databaseUrl }: Config) {
  let fullUntil = 0;
  return {
    noteFailure(error: unknown) {
      if (isDiskFull(error)) fullUntil = performance.now() + REMEMBERED_FOR;
    },
    noteWrite: () => void (fullUntil = 0),
    isFull: async () =>
      performance.now() < fullUntil || (!databaseUrl && (await freeBytes(dataDir)) < AS_GOOD_AS_FULL),
  };
}
