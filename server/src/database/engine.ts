import type { EventEmitter } from 'node:events';
import type { Database } from './tables';

/** Whom the database's own rules hold a transaction to. Outside a scope, the log and the photos are closed. */
export interface Scope {
  businessId: string;
  /** Null for the server's own work, which reaches all of that one business. */
  accountId: string | null;
}

export interface News {
  businessId: string;
  /** There is something to pull, or a tablet may have lost its right to. */
  topic: 'changes' | 'access';
  byTabletId: string | null;
}

/** What differs between SQLite and PostgreSQL. */
export interface Engine {
  db: Database;
  /** With `snapshot`, every read sees the database as of one moment. */
  transaction: <T>(work: (trx: Database) => Promise<T>, options?: { snapshot: boolean }) => Promise<T>;
  /** Holds until the transaction ends or enters another scope. */
  enter: (trx: Database, scope: Scope) => Promise<void>;
  /** Reaches every instance. Whoever acts on it sees what the transaction wrote. */
  publish: (trx: Database, news: News) => Promise<void>;
  /** Emits each piece of news under its business's id. */
  news: EventEmitter<Record<string, [News]>>;
  close: () => Promise<void>;
}

export const inScope = <T>(
  engine: Engine,
  scope: Scope,
  work: (trx: Database) => Promise<T>,
  options?: { snapshot: boolean },
) =>
  engine.transaction(async (trx) => {
    await engine.enter(trx, scope);
    return work(trx);
  }, options);
