import { LIMITS } from '@point-sale/core/limits';
import { pullAnswer } from '@point-sale/core/sync/api';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { applyPage, type Fetched } from './apply-page';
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
  const { failed } = await countUnsynced(round.db);
  let calls = 0;

  async function fetchPage(since: string, seen = '', own = false): Promise<Fetched> {
    const params = { since, seen, limit: round.callSize(calls++, LIMITS.changesPerPull), failed, own };
    const page = await round.call({ url: '/sync/pull', params }, pullAnswer);
    const fetched = { page, clockError: round.till.device.now() - page.serverTime };
    return own || (await holdsAsSynced(round.db, page.ownIds)) ? fetched : fetchPage(since, seen, true);
  }

  let progress = await readPullProgress(round.db);
  let next: Fetched | null = await fetchPage(progress.cursor, await readLastCursor(round.db));
  while (next) {
    const fetching: Promise<Fetched> | null = next.page.remaining > 0 ? fetchPage(next.page.cursor) : null;
    [progress, next] = await together(applyPage(round, progress, next), fetching);
  }
  return progress;
}
