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
import type { Database, Tables } from './tables';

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

export async function connect(sqlite: SqlConnection): Promise<Database> {
  await sqlite.query('pragma journal_mode = WAL', []);
  await sqlite.query('pragma synchronous = FULL', []);
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => queuedDriver(sqlite),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}
