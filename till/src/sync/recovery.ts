import { worksIn } from '@point-sale/core/access/permissions';
import { compareChanges } from '@point-sale/core/log/changes';
import { ownersOnlyKinds } from '@point-sale/core/log/kinds';
import { fromStoredRow } from '@point-sale/core/log/stored';
import { ownSubject } from '@point-sale/core/log/subjects';
import type { PullAnswer } from '@point-sale/core/sync/api';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { backOutChanges, dropChanges, markRestored } from '../log/changes';
import { readRecords } from '../log/records';
import { inSlices } from '../log/slices';
import type { Till } from '../till';
import { writePullProgress, type PullProgress } from './pull-progress';
import { outgoingColumns, recordPushResults, requeueFailed, type PushResult } from './outbox';
import { pushPending, pushInBatches } from './push';
import type { Round } from './round';

// What a tablet does when the server makes it pull from the start. Every step can be cut and run again.

const DROPS_PER_READ = 2000;

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** A cross join fixes SQLite's order of tables. Left to choose, it reads the whole log, even for an empty list. */
const unrestoredChanges = (db: Database) =>
  db.selectFrom('unrestored').crossJoin('changes').whereRef('changes.position', '=', 'unrestored.position');

export const hasUnrestored = async (db: Database) =>
  (await db.selectFrom('unrestored').selectAll().limit(1).execute()).length > 0;

/** What the restored server still lacks, of the records that this tablet shows. */
export async function countUnrestored(db: Database): Promise<number> {
  const { count } = await unrestoredChanges(db)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((row) => row.and({ counts: 1, superseded: 0 }))
    .executeTakeFirstOrThrow();
  return count;
}

/** Runs in the transaction that takes the new cursor. */
export async function beginRecovery(trx: Database, restart: NonNullable<PullAnswer['restart']>, till: Till) {
  const digests = await trx.selectFrom('changes').select('id').where('kind', '=', 'ledgerDigest').execute();
  await dropChanges(trx, idsOf(digests), till);
  if (restart !== 'restored') return;
  for (const { afterRestore } of till.projections) await afterRestore?.(trx);
  await trx
    .insertInto('unrestored')
    .orIgnore()
    .columns(['position'])
    .expression(trx.selectFrom('changes').select('position').where('state', '=', 'synced'))
    .execute();
}

/**
 * With them go their staff's PINs and what only owners receive. Unsynced changes stay. So does, out of sight,
 * what may be the only copy since a restore.
 */
export async function dropLostStores(round: Round, storeIds: string[] | null): Promise<void> {
  if (storeIds === null) return;
  const { user: users } = await readRecords(round.db, ['user']);
  const strangers = users.filter((user) => !storeIds.some((storeId) => worksIn(user, storeId)));
  for (let position = 0; ;) {
    const rows = await round.db
      .selectFrom('changes')
      .leftJoin('unrestored', 'unrestored.position', 'changes.position')
      .select(['changes.position', 'id', 'unrestored.position as unrestored'])
      .where('changes.position', '>', position)
      .where('state', '=', 'synced')
      .where((row) =>
        row.or([
          row('storeId', 'is not', null).and('storeId', 'not in', anyOf(storeIds)),
          row('kind', 'in', ownersOnlyKinds),
          row('subject', 'in', anyOf(strangers.map(({ id }) => ownSubject('userPin', id)))),
        ]),
      )
      .orderBy('changes.position')
      .limit(DROPS_PER_READ)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    await inSlices(round.till, rows, async (trx, slice) => {
      await backOutChanges(trx, idsOf(slice.filter(({ unrestored }) => unrestored !== null)), round.till);
      await dropChanges(trx, idsOf(slice.filter(({ unrestored }) => unrestored === null)), round.till);
    });
    round.noteChanges();
    position = last.position;
  }
}

/**
 * Offers what the pull did not show. A change that lost a conflict meanwhile fails like any other.
 * One that this account may not send is no failure: it waits for another tablet or account.
 */
async function offerUnrestored(round: Round): Promise<void> {
  let [settled, refused] = [false, false];
  async function record(trx: Database, results: PushResult[]) {
    const final = results.filter(({ rejection }) => !rejection || rejection.code === 'conflict');
    await recordPushResults(trx, final, round.till);
    await markRestored(trx, idsOf(final.map(({ change }) => change)));
    settled ||= final.length > 0;
    refused ||= final.length < results.length;
  }
  const offers = unrestoredChanges(round.db).select(outgoingColumns);

  // Users go newest first: replaying an old deactivation of this account would sign the tablet out.
  const users = await offers.where('kind', '=', 'user').execute();
  users.sort((a, b) => compareChanges(fromStoredRow(b), fromStoredRow(a)));
  await pushInBatches(round, {
    restoring: true,
    record,
    next: async (last, limit) => users.slice(last ? users.indexOf(last) + 1 : 0).slice(0, limit),
  });
  await pushInBatches(round, {
    restoring: true,
    record,
    next: (last, limit) =>
      offers
        .where('kind', '!=', 'user')
        .where('unrestored.position', '>', last?.position ?? 0)
        .orderBy('unrestored.position')
        .limit(limit)
        .execute(),
  });
  // What was refused may have needed a change that came after it.
  if (settled && refused) await offerUnrestored(round);
}

/** For when the pull has reached the end of the log again. */
export async function finishRecovery(round: Round, progress: PullProgress): Promise<void> {
  await offerUnrestored(round);
  // These may have failed only for what the server had forgotten, or under another account.
  await requeueFailed(round.db);
  await pushPending(round);
  await dropLostStores(round, progress.storeIds);
  await writePullProgress(round.db, { ...progress, recovering: false });
}
