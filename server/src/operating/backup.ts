import { existsSync, statSync } from 'node:fs';
import type { Config } from '../config';
import { databaseFile, openDatabase, withEngine, type Storage } from '../database/open';
import { openSqlite } from '../database/sqlite';
import { copyIdentity } from '../lan/identity';
import { explainFailure, SetupError } from '../setup-error';
import { bytesShortOfBackup } from './backup-room';
import { copyBusinesses } from './copy';
import { finishDraft, snapshotSqlite, withDraft } from './files';
import { noteBackup } from './last-backup';

export function requireDatabase({ dataDir, databaseUrl }: Storage): void {
  if (!databaseUrl && !existsSync(databaseFile(dataDir))) {
    throw new SetupError(`There is no database at ${databaseFile(dataDir)}. Check DATA_DIR.`);
  }
}

const copyFromPostgres = (storage: Storage, file: string) =>
  withEngine(openDatabase(storage), (source) =>
    withEngine(openSqlite(file), (target) =>
      source.transaction(
        (from) =>
          target.transaction(async (to) => {
            await copyIdentity(from, to);
            await copyBusinesses({ engine: source, trx: from }, { engine: target, trx: to });
          }),
        { snapshot: true },
      ),
    ),
  );

async function copyFromSqlite({ dataDir }: Storage, file: string) {
  const short = statSync(file).dev === statSync(dataDir).dev ? await bytesShortOfBackup(dataDir) : 0;
  if (short > 0)
    throw new Error(
      `it would fill the server's disk. Free ${Math.ceil(short / 2 ** 20)} MB, or use another disk`,
    );
  await snapshotSqlite(databaseFile(dataDir), file);
}

/** Writes everything, photos included, to one SQLite file. Safe while the server runs, on either engine. */
export async function backUp(storage: Storage & Pick<Config, 'now'>, file: string): Promise<void> {
  requireDatabase(storage);
  if (existsSync(file)) throw new SetupError(`${file} already exists. Name a new file.`);
  await explainFailure(`Cannot back up to ${file}`, () =>
    withDraft(file, async (draft) => {
      await (storage.databaseUrl ? copyFromPostgres : copyFromSqlite)(storage, draft);
      await finishDraft(draft, file);
    }),
  );
  // A backup to another disk is good even when this one is too full for the note.
  await noteBackup(storage, storage.now()).catch(() => {});
}
