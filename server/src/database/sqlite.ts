import { EventEmitter } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, SqliteDialect } from 'kysely';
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

export async function openSqlite(file: string): Promise<Engine> {
  closeSync(openSync(file, 'a', 0o600));
  const database = new Sqlite(file);
  // There is one connection, and Kysely lends it to one transaction at a time.
  let scope: Scope | null = null;
  database.function('scope_business', { deterministic: true }, () => scope?.businessId ?? null);
  database.function('scope_account', { deterministic: true }, () => scope?.accountId ?? null);
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database }),
    plugins: [new CamelCasePlugin()],
  });

  try {
    database.pragma('journal_mode = WAL');
    // In WAL mode SQLite skips the fsync on commit unless told otherwise.
    database.pragma('synchronous = FULL');
    // Otherwise "insert or replace" removes a row without firing the delete trigger.
    database.pragma('recursive_triggers = ON');
    // Kysely runs SQLite's migrations outside a transaction, where a power cut would leave half of one.
    database.exec('begin immediate');
    await migrate(db, 'blob');
    await installRules(db, rules());
    database.exec('commit');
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
