import { EventEmitter } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Engine, Scope } from './engine';
import { migrate } from './migrations';
import { guardedTables, installRules } from './rules';
import type { Tables } from './tables';

function refuse(table: string, event: string, when: string) {
  const name = `${table}_${event}_rule`;
  return [
    `drop trigger if exists ${name}`,
    `create trigger ${name} before ${event} on ${table} when ${when}
      begin select raise(abort, 'this ${event} violates the rules of ${table}'); end`,
  ];
}

const rules = () =>
  guardedTables({
    business: 'scope_business()',
    account: 'scope_account()',
    elements: (array) => `json_each(${array})`,
    dataField: (body, field) => `(${body} ->> '$.data.${field}')`,
  }).flatMap(({ table, add, view }) => [
    ...view,
    ...refuse(table, 'insert', `(${add('new')}) is not true`),
    ...refuse(table, 'update', 'true'),
    ...refuse(table, 'delete', 'true'),
  ]);

/**
 * Without statistics, SQLite takes a business for ten rows, and reads its whole log to find a push's ids.
 * Fixed figures give the same plans to a new shop and an old one.
 */
const PLANNER_STATISTICS = `analyze sqlite_schema;
  delete from sqlite_stat1;
  insert into sqlite_stat1
    select 'changes', name, iif(name = 'changes_but_sales', '100000 50000 1', '1000000 500000 1')
    from pragma_index_list('changes');
  analyze sqlite_schema`;

const STATEMENTS_KEPT = 128;
const LONGEST_KEPT = 5000;

/** Compiling the rules into a statement costs more than running it, so the most recently used are kept. */
function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, Sqlite.Statement<unknown[]>>();
  return {
    close: () => void database.close(),
    prepare(text) {
      // On a full disk SQLite has rolled back already, and saying so would hide the real error.
      if (text === 'rollback' && !database.inTransaction) return database.prepare('select 1');
      const statement = kept.get(text) ?? database.prepare(text);
      kept.delete(text);
      if (text.length <= LONGEST_KEPT) kept.set(text, statement);
      const [oldest] = kept.keys();
      if (oldest && kept.size > STATEMENTS_KEPT) kept.delete(oldest);
      return statement;
    },
  };
}

/** A migration that copies a table leaves the old one's pages empty. With no room to do this, the next start does. */
function giveSpaceBack(database: Sqlite.Database) {
  const pages = (pragma: string) => database.pragma(pragma, { simple: true }) as number;
  if (pages('freelist_count') < pages('page_count') / 8) return;
  try {
    database.exec('vacuum').pragma('wal_checkpoint(truncate)');
  } catch (error) {
    console.error(`The database could not be made smaller: ${(error as Error).message}`);
  }
}

export async function openSqlite(file: string): Promise<Engine> {
  closeSync(openSync(file, 'a', 0o600));
  const database = new Sqlite(file);
  // There is one connection, and Kysely lends it to one transaction at a time.
  let scope: Scope | null = null;
  database.function('scope_business', { deterministic: true }, () => scope?.businessId ?? null);
  database.function('scope_account', { deterministic: true }, () => scope?.accountId ?? null);
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: keepingStatements(database) }),
    plugins: [new CamelCasePlugin()],
  });

  try {
    // A page of the default size would hold only three or four sales, and waste the rest.
    database.pragma('page_size = 16384');
    database.pragma('journal_mode = WAL');
    // In WAL mode SQLite skips the fsync on commit unless told otherwise.
    database.pragma('synchronous = FULL');
    // Otherwise "insert or replace" removes a row without firing the delete trigger.
    database.pragma('recursive_triggers = ON');
    // Kysely runs SQLite's migrations outside a transaction, where a power cut would leave half of one.
    database.exec('begin immediate');
    await migrate(db, 'blob');
    await installRules(db, rules());
    database.exec(PLANNER_STATISTICS).exec('commit');
    giveSpaceBack(database);
  } catch (error) {
    database.close();
    throw error;
  }

  const news: Engine['news'] = new EventEmitter();
  return {
    db,
    transaction: (work) => db.transaction().execute((trx) => work(trx).finally(() => (scope = null))),
    enter: async (_trx, entered) => void (scope = entered),
    // Early, but any query that it prompts waits for the connection, and so for the commit.
    publish: async (_trx, item) => void news.emit(item.businessId, item),
    news: news.setMaxListeners(0),
    // Taking the connection first lets a running transaction finish.
    close: () => db.connection().execute(async () => void database.close()),
  };
}
