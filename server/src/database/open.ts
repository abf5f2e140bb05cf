import { randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, Migrator, SqliteDialect } from 'kysely';
import type { Config } from '../config';
import { migrations } from './migrations';
import type { Database, Tables } from './tables';

export async function openDatabase({ dataDir }: Config): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(dataDir, 'point-sale.db'));
  database.pragma('journal_mode = WAL');
  // In WAL mode SQLite skips the fsync on commit unless told otherwise.
  database.pragma('synchronous = FULL');

  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database }),
    plugins: [new CamelCasePlugin()],
  });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
  return db;
}

/** A random value that is generated on first start and then kept. */
export async function serverSetting(db: Database, key: Tables['serverSettings']['key'], bytes: number) {
  await db
    .insertInto('serverSettings')
    .values({ key, value: randomBytes(bytes).toString('hex') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (
    await db.selectFrom('serverSettings').select('value').where('key', '=', key).executeTakeFirstOrThrow()
  ).value;
}
