import { LIMITS } from '@point-sale/core/limits';
import { pullAnswer, type PullAnswer } from '@point-sale/core/sync/api';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { applyPage } from './apply-page';
import { countUnsynced } from './outbox';
import { readLastCursor, readPullProgress, type PullProgress } from './pull-progress';
import { together, type Round } from './round';

/**
 * A page lists this tablet's own changes by id alone. One may have been accepted with no answer to say so,
 * as when a push that timed out arrives after its repeat was refused. Or this database has lost its tail.
 */
async function holdsAsSynced(db: Database, ids: string[]): Promise<boolean> {
  if (ids.length === 0) return true;
  const { count } = await db
    .selectFrom('changes')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('id', 'in', anyOf(ids))
    .where('state', '=', 'synced')
    .executeTakeFirstOrThrow();
  return count === ids.length;
}

/** Pulls to the end of the log, fetching each page while the one before is applied. */
export async function pullChanges(round: Round): Promise<PullProgress> {
  const { till } = round;
  const { failed } = await countUnsynced(round.db);
  let calls = 0;

  async function fetchPage(since: string, seen = '', own = false): Promise<PullAnswer> {
    const params = { since, seen, limit: round.callSize(calls++, LIMITS.changesPerPull), failed, own };
    const askedAt = till.clock.now();
    const page = await round.call({ url: '/sync/pull', params }, pullAnswer);
    if (till.clock.hear(page.serverTime, askedAt)) till.announce('sync', 'setUp');
    return own || (await holdsAsSynced(round.db, page.ownIds)) ? page : fetchPage(since, seen, true);
  }

  let progress = await readPullProgress(round.db);
  let next: PullAnswer | null = await fetchPage(progress.cursor, await readLastCursor(round.db));
  while (next) {
    const fetching: Promise<PullAnswer> | null = next.remaining > 0 ? fetchPage(next.cursor) : null;
    [progress, next] = await together(applyPage(round, progress, next), fetching);
  }
  return progress;
}
