import { Refusal } from '@point-sale/core/refusal';
import { anyOf } from '../database/bulk';
import { dropChanges } from '../log/changes';
import { syncOnce, type SyncEngine } from '../sync/engine';
import type { Till } from '../till';
import type { Operator } from './operator';
import { write, type Writer } from './write';

/** Pushes and pulls, through the `engine` if one is running, and throws if that fails. */
export async function requireSync(till: Till, engine?: SyncEngine): Promise<void> {
  if (!engine) return syncOnce(till);
  await engine.syncNow();
  const { connection, error } = engine.status.getState();
  if (connection !== 'online') throw error;
}

/** A write that holds only if the server takes it now. What the server does not take is forgotten. */
export async function writeOnline<T>(
  operator: Operator,
  engine: SyncEngine | undefined,
  work: (writer: Writer) => T | Promise<T>,
): Promise<T> {
  const { till } = operator;
  const { outcome, changes } = await write(operator, async (writer) => ({
    outcome: await work(writer),
    changes: writer.changes,
  }));
  // The outbox says how it went: the push may have got through although the pull after it did not.
  await Promise.allSettled([requireSync(till, engine)]);

  const untaken = await till.db.transaction().execute(async (db) => {
    const rows = await db
      .selectFrom('changes')
      .select(['id', 'failure'])
      .where('id', 'in', anyOf(changes.map(({ id }) => id)))
      .where('state', '!=', 'synced')
      .execute();
    // If the server took one and its answer was lost, the next pull brings it back.
    await dropChanges(
      db,
      rows.map(({ id }) => id),
      till,
    );
    return rows;
  });
  if (untaken.length === 0) return outcome;
  till.announce('local');
  const failure = untaken.find((row) => row.failure)?.failure;
  throw failure
    ? new Refusal('server', failure)
    : new Refusal(
        'outage',
        'The server did not answer. Reconnect, and see whether this was saved before you try again.',
      );
}
