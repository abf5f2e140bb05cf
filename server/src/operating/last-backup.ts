import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase, withEngine, type Storage } from '../database/open';
import { readSetting, saveSetting } from '../database/settings';
import type { Database } from '../database/tables';

/** Beside the embedded database, which a backup only ever reads. */
const noteFile = (dataDir: string) => join(dataDir, 'last-backup');

export async function noteBackup(storage: Storage, at: number): Promise<void> {
  const time = new Date(at).toISOString();
  if (!storage.databaseUrl) return writeFile(noteFile(storage.dataDir), time);
  return withEngine(openDatabase(storage), ({ db }) => saveSetting(db, 'lastBackupAt', time));
}

export async function lastBackupAt({ dataDir, databaseUrl }: Storage, db: Database): Promise<number | null> {
  const reading = databaseUrl
    ? readSetting(db, 'lastBackupAt')
    : readFile(noteFile(dataDir), 'utf8').catch(() => '');
  return Date.parse((await reading) ?? '') || null;
}
