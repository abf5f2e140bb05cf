import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { SqlConnection } from '../ports';
import { DatabaseDamaged, nameFault } from './faults';
import type { Database, Tables } from './tables';
import { writingBehind } from './write-behind';

/** One connection behind one queue, so that nothing can run inside another caller's transaction. */
function queuedDriver(sqlite: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: (await sqlite.query(sql, parameters)) as Row[],
    }),
    streamQuery() {
      throw new Error('Read in pages instead of streaming.');
    },
  };
  const run = async (sql: string) => void (await connection.executeQuery(CompiledQuery.raw(sql)));
  const waiting: (() => void)[] = [];
  let busy = false;

  return {
    async init() {},
    async acquireConnection() {
      if (busy) await new Promise<void>((resume) => waiting.push(resume));
      busy = true;
      return connection;
    },
    async releaseConnection() {
      const next = waiting.shift();
      if (next) next();
      else busy = false;
    },
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has rolled back already, and saying so would hide the real error.
    rollbackTransaction: () => run('rollback').catch(() => {}),
    async destroy() {
      await this.acquireConnection();
      await sqlite.close().finally(() => this.releaseConnection(connection));
    },
  };
}

const databaseOn = (driver: Driver) =>
  new Kysely<Tables>({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });

/** For a damaged file, on which any statement may fail. */
export const connectAsItIs = (sqlite: SqlConnection): Database => databaseOn(queuedDriver(sqlite));

/** 64 MB holds the stock, costs and month's totals of 50,000 products, which every page of a sync touches. */
export const cacheSize = (megabytes = 64) => `pragma cache_size = -${megabytes * 1000}`;

async function configure(sqlite: SqlConnection): Promise<void> {
  // Each page is one call to the file system, which is slow in a browser.
  await sqlite.query('pragma page_size = 16384', []);
  await sqlite.query('pragma journal_mode = WAL', []);
  await sqlite.query('pragma synchronous = FULL', []);
  // On Apple's systems an ordinary fsync stops at the drive's cache.
  await sqlite.query('pragma fullfsync = ON', []);
  await sqlite.query(cacheSize(), []);
  // Otherwise each bulk statement copies the pages that it changes to a file, in case it alone must be undone.
  await sqlite.query('pragma temp_store = MEMORY', []);
}

export async function connect(opened: SqlConnection, onDamage?: () => void): Promise<Database> {
  const sqlite: SqlConnection = {
    close: () => opened.close(),
    query: (sql, parameters) =>
      opened.query(sql, parameters).catch((error: unknown) => {
        const fault = nameFault(error);
        if (fault instanceof DatabaseDamaged) onDamage?.();
        throw fault;
      }),
  };
  await configure(sqlite).catch(async (error: unknown) => {
    await sqlite.close();
    throw error;
  });
  return connectAsItIs(writingBehind(sqlite));
}
