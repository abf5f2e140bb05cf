import { sql } from 'kysely';
import type { Device } from '../ports';
import { cacheSize } from './connect';
import { DatabaseDamaged } from './faults';
import { localValue } from './local-values';
import type { Database } from './tables';

/** Counted before each try, so that a device which dies of it still opens in the end. */
const triesLeft = localValue<number>('shrinkTries');

/** For after rows have been made smaller in place, which frees nothing by itself. */
export const noteSpareSpace = (trx: Database) => triesLeft.write(trx, 3);

async function vacuum(db: Database, file: string) {
  const run = (statement: string) => sql.raw(statement).execute(db);
  // Android has no folder for temporary files. A browser has no folders, and needs none.
  await sql`pragma temp_store_directory = ${sql.lit(file.replace(/[^/]*$/, ''))}`.execute(db).catch(() => {});
  // The copy may be larger than the device's memory, and reads each page once.
  await run('pragma temp_store = FILE');
  await run(cacheSize(2));
  try {
    await run('vacuum');
  } finally {
    await run(cacheSize());
    await run('pragma temp_store = MEMORY');
    await run("pragma temp_store_directory = ''");
    await run('pragma wal_checkpoint(truncate)');
  }
}

/** Shrinks the file, if an upgrade has left it loose and the device has room for a copy. A power cut leaves it as it was. */
export async function giveSpaceBack(db: Database, device: Device, onStart?: () => void): Promise<void> {
  const tries = await triesLeft.read(db);
  if (!tries) return;
  const { rows } = await sql<{ file: string; bytes: number }>`select file, page_count * page_size as bytes
    from pragma_database_list, pragma_page_count, pragma_page_size where name = 'main'`.execute(db);
  const [{ file, bytes } = { file: '', bytes: 0 }] = rows;
  if ((await device.freeBytes().catch(() => 0)) < bytes) return;
  onStart?.();
  try {
    await triesLeft.write(db, tries - 1);
    await vacuum(db, file);
    await triesLeft.clear(db);
  } catch (error) {
    if (error instanceof DatabaseDamaged) throw error;
  }
}
