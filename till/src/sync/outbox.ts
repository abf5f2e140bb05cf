import { fromStoredRow } from '@point-sale/core/log/stored';
import type { Rejection } from '@point-sale/core/sync/api';
import { CHARACTERS_PER_PUSH } from '@point-sale/core/sync/size';
import { sql, type Expression } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { applyChanges, backOutChanges } from '../log/changes';
import type { Till } from '../till';
import { readPullProgress, writePullProgress } from './pull-progress';

export const outgoingColumns = ['changes.position', 'id', 'targetId', 'counts', 'body'] as const;

export interface Outgoing {
  position: number;
  id: string;
  targetId: string | null;
  counts: 0 | 1;
  body: string;
}

/** The server's word on one change. With no rejection, it was accepted. */
export interface PushResult {
  change: Outgoing;
  rejection: Pick<Rejection, 'code' | 'reason'> | null;
}

// SQLite uses the partial index only for a query that repeats its condition.
const isUnsynced = sql<boolean>`state != 'synced'`;

export const changesIn = (db: Database, state: 'pending' | 'failed') =>
  db.selectFrom('changes').where(isUnsynced).where('state', '=', state);

/** What the server has yet to accept, or has lost since. */
export const changesNotOnServer = (db: Database) =>
  db
    .selectFrom('changes')
    .where((row) =>
      row('state', '!=', 'synced').or(
        'position',
        'in',
        row.selectFrom('unrestored').select('unrestored.position'),
      ),
    );

/** The ids of the given changes, of those that undo or edit them, and so on. */
export const withDependants = (ids: Expression<unknown>) => sql<string>`(
  with recursive chain(id) as (
    select * from ${ids} union select later.id from chain join changes later on later.targetId = chain.id
  ) select id from chain)`;

export async function countUnsynced(db: Database): Promise<{ pending: number; failed: number }> {
  const rows = await db
    .selectFrom('changes')
    .where(isUnsynced)
    .select(({ fn }) => ['state', fn.countAll<number>().as('count')])
    .groupBy('state')
    .execute();
  const count = (state: string) => rows.find((row) => row.state === state)?.count ?? 0;
  return { pending: count('pending'), failed: count('failed') };
}

/** The oldest pending changes after `position`. One that undoes or edits a failed change waits behind it. */
export const nextPending = (db: Database, position: number, limit: number): Promise<Outgoing[]> =>
  changesIn(db, 'pending')
    .select(outgoingColumns)
    .where('position', '>', position)
    .where('id', 'not in', withDependants(changesIn(db, 'failed').select('id')))
    .orderBy('position')
    .limit(limit)
    .execute();

export function fitInOnePush(changes: Outgoing[]): Outgoing[] {
  let characters = 0;
  return changes.filter(
    ({ body }, index) => (characters += body.length) <= CHARACTERS_PER_PUSH || index === 0,
  );
}

/** Puts one failed change, or all of them, back in the outbox. */
export async function requeueFailed(db: Database, id?: string): Promise<void> {
  const failed = db
    .updateTable('changes')
    .set({ state: 'pending', failure: null })
    .where(isUnsynced)
    .where('state', '=', 'failed');
  await (id === undefined ? failed : failed.where('id', '=', id)).execute();
}

/** A change of a lost store can be accepted long after the rest was dropped. The next pull then drops it too. */
async function noteLostStores(trx: Database, accepted: Outgoing[]): Promise<void> {
  const progress = await readPullProgress(trx);
  if (progress.storeIds === null || progress.recovering) return;
  const stray = await trx
    .selectFrom('changes')
    .select('id')
    .where('id', 'in', anyOf(accepted.map(({ id }) => id)))
    .where('storeId', 'is not', null)
    .where('storeId', 'not in', anyOf(progress.storeIds))
    .limit(1)
    .executeTakeFirst();
  if (stray) await writePullProgress(trx, { ...progress, recovering: true });
}

/** A change that lacks anything but its target must fail: no withdrawal would take it out of the outbox. */
const waitsForTarget = async (trx: Database, { targetId }: Outgoing) =>
  targetId !== null &&
  (await changesNotOnServer(trx).select('id').where('id', '=', targetId).execute()).length > 0;

export async function recordPushResults(trx: Database, results: PushResult[], till: Till): Promise<void> {
  const accepted = results.filter(({ rejection }) => !rejection).map(({ change }) => change);
  await trx
    .updateTable('changes')
    .set({ state: 'synced' })
    .where('id', 'in', anyOf(accepted.map(({ id }) => id)))
    .execute();
  await applyChanges(trx, accepted.filter(({ counts }) => !counts).map(fromStoredRow), 'synced', till);
  await noteLostStores(trx, accepted);
  till.noteChanged('changes');

  for (const { change, rejection } of results) {
    if (!rejection) continue;
    const { id } = change;
    if (rejection.code === 'targetMissing' && (await waitsForTarget(trx, change))) continue;
    await trx
      .updateTable('changes')
      .set({ state: 'failed', failure: rejection.reason })
      .where('id', '=', id)
      .execute();
    if (rejection.code === 'conflict') await backOutChanges(trx, [id], till);
  }
}
