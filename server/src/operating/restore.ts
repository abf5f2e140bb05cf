import { existsSync, statSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, sql, SqliteDialect } from 'kysely';
import type { Engine } from '../database/engine';
import { databaseFile, openDatabase, withEngine, type Storage } from '../database/open';
import { openSqlite } from '../database/sqlite';
import type { Database, Tables } from '../database/tables';
import { copyIdentity, findIdentity, offerIdentity } from '../lan/identity';
import { explainFailure, SetupError } from '../setup-error';
import { newLogEpoch } from '../sync/cursor';
import { backUp } from './backup';
import { copyBusinesses } from './copy';
import { fileStamp, finishDraft, snapshotSqlite, SQLITE_SUFFIXES, withDraft } from './files';

function requireWholeBackup(file: string) {
  const database = new Sqlite(file);
  try {
    if (database.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('the file is damaged');
    if (!database.prepare("select 1 from sqlite_schema where name = 'server_settings'").get()) {
      throw new Error('it is not a Point Sale backup');
    }
  } finally {
    database.close();
  }
}

/** Tablets have moved on since the backup: they hold later cursors and later tokens. */
const startNewEpoch = (backup: Engine) =>
  backup.transaction(async (trx) => {
    await trx.updateTable('businesses').set({ logEpoch: newLogEpoch() }).execute();
    await trx.updateTable('tablets').set({ refreshHash: null, previousRefreshHash: null }).execute();
  });

/** Any other failure means that the database is damaged, which is a good reason to restore. */
function requireStopped(file: string) {
  const database = new Sqlite(file, { timeout: 0 });
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') {
      throw new SetupError('The server is running on this database. Stop it, then restore.');
    }
  } finally {
    database.close();
  }
}

/** Null if the replaced database can no longer tell. */
async function readReplaced<T>(file: string, read: (db: Database) => Promise<T>) {
  // Read only, because a damaged file is to be kept as it is.
  const dialect = new SqliteDialect({ database: new Sqlite(file, { readonly: true }) });
  const replaced = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  const found = await read(replaced).catch(() => null);
  await replaced.destroy();
  return found;
}

/** A backup from before the server had a name takes the one that tablets know. */
async function inheritIdentity(draft: string, file: string) {
  const identity = await readReplaced(file, findIdentity);
  if (identity) await withEngine(openSqlite(draft), ({ db }) => offerIdentity(db, identity));
}

const readSignedOut = (db: Database) =>
  db.selectFrom('tablets').selectAll().where('signedOut', '=', 1).execute();

/** Tablets bring sign-outs back too, but a stolen one might connect before they do. */
async function keepSignedOut(db: Database, tablets: { id: string; lost?: 0 | 1 }[]) {
  for (const { id, lost = 0 } of tablets)
    await db.updateTable('tablets').set({ signedOut: 1, lost }).where('id', '=', id).execute();
}

async function replaceSqlite({ dataDir }: Storage, draft: string, keptAs: string) {
  const file = databaseFile(dataDir);
  const replaces = existsSync(file);
  if (replaces) {
    requireStopped(file);
    await inheritIdentity(draft, file);
    const signedOut = (await readReplaced(file, readSignedOut)) ?? [];
    await withEngine(openSqlite(draft), ({ db }) => keepSignedOut(db, signedOut));
  }
  for (const suffix of SQLITE_SUFFIXES) {
    if (existsSync(file + suffix)) await rename(file + suffix, keptAs + suffix);
  }
  await finishDraft(draft, file);
  return replaces ? keptAs : null;
}

async function replacePostgres(storage: Storage, draft: string, keptAs: string) {
  await backUp({ ...storage, now: Date.now }, keptAs);
  await withEngine(openSqlite(draft), (source) =>
    withEngine(openDatabase(storage), (target) =>
      target.transaction(async (to) => {
        const signedOut = await readSignedOut(to);
        await sql`truncate businesses cascade`.execute(to);
        await source.transaction(async (from) => {
          await copyIdentity(from, to);
          await copyBusinesses({ engine: source, trx: from }, { engine: target, trx: to });
        });
        await keepSignedOut(to, signedOut);
      }),
    ),
  );
  return keptAs;
}

/** Replaces the database with a backup. Returns the file that holds what was replaced, if anything was. */
export function restore(storage: Storage, backupFile: string): Promise<string | null> {
  const keptAs = join(storage.dataDir, `before-restore-${fileStamp(Date.now())}.db`);
  return explainFailure(`Cannot restore ${backupFile}`, () =>
    withDraft(databaseFile(storage.dataDir), async (draft) => {
      if (!existsSync(backupFile)) throw new Error('there is no such file');
      if (statSync(backupFile).isDirectory()) throw new Error('that is a folder. Name a backup file in it');
      await snapshotSqlite(backupFile, draft);
      requireWholeBackup(draft);
      await withEngine(openSqlite(draft), startNewEpoch);
      return (storage.databaseUrl ? replacePostgres : replaceSqlite)(storage, draft, keptAs);
    }),
  );
}
