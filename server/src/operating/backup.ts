import { existsSync } from 'node:fs';
import { databaseFile, openDatabase, withEngine, type Storage } from '../database/open';
import { openSqlite } from '../database/sqlite';
import { copyIdentity } from '../lan/identity';
import { explainFailure, SetupError } from '../setup-error';
import { copyBusinesses } from './copy';
import { finishDraft, snapshotSqlite, withDraft } from './files';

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

/** Writes everything, photos included, to one SQLite file. Safe while the server runs, on either engine. */
export async function backUp(storage: Storage, file: string): Promise<void> {
  requireDatabase(storage);
  if (existsSync(file)) throw new SetupError(`${file} already exists. Name a new file.`);
  await explainFailure(`Cannot back up to ${file}`, () =>
    withDraft(file, async (draft) => {
      if (storage.databaseUrl) await copyFromPostgres(storage, draft);
      else await snapshotSqlite(databaseFile(storage.dataDir), draft);
      await finishDraft(draft, file);
    }),
  );
}
