import type { Database } from '../database/tables';

const memories = new WeakMap<Database, Map<unknown, unknown>>();

function copiesOf(db: Database) {
  const copies = memories.get(db) ?? new Map<unknown, unknown>();
  memories.set(db, copies);
  return copies;
}

/**
 * Declares a copy in memory of derived rows, one for each till's `db`. Reading it waits neither for the bridge nor for
 * a transaction. The rows' projection must drop from it what has changed, in `afterWrite`; a rollback then needs nothing.
 */
export function keptInMemory<Copy>(create: () => Copy) {
  return (db: Database): Copy => {
    const copies = copiesOf(db);
    if (!copies.has(create)) copies.set(create, create());
    return copies.get(create) as Copy;
  };
}

/** Lets a transaction read its till's copies. */
export function shareKept(db: Database, trx: Database): void {
  memories.set(trx, copiesOf(db));
}

export const forgetKept = (db: Database) => void memories.delete(db);
