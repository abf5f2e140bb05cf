import { statSync } from 'node:fs';
import { databaseFile } from '../database/open';
import { freeBytes } from './disk';

/** What a backup must leave free, for months of sales. */
const LEFT_FREE = 200 * 2 ** 20;

export const sizeOf = (file: string) => statSync(file, { throwIfNoEntry: false })?.size ?? 0;

/** How many bytes must be freed before the embedded database can be backed up on its own disk. */
export async function bytesShortOfBackup(dataDir: string): Promise<number> {
  const size = sizeOf(databaseFile(dataDir)) + sizeOf(`${databaseFile(dataDir)}-wal`);
  return Math.max(size + LEFT_FREE - (await freeBytes(dataDir)), 0);
}
