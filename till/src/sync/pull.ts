import type { PullRequest } from '@point-sale/core/sync/api';
import type { PulledPage } from '@point-sale/core/sync/page-text';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { giveWay } from '../log/slices';
import { applyPage } from './apply-page';
import { tunedForDownload } from './download';
import { countUnsynced } from './outbox';
import { requestPage } from './protocol';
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

interface Plan {
  history: Exclude<PullRequest['history'], 'inOrder'>;
  /** Whether to fetch the page after this one. */
  goesOn: (page: PulledPage) => boolean;
}

interface Fetched {
  page: PulledPage;
  limit: number;
}

/**
 * Each commit writes a catalog's indexes again, and they grow as it arrives. So until the till opens, pages are
 * committed in runs that grow too.
 */
const RUN = { callsPerPage: 3, mostPages: 4 };

/** Fetches each page while the one before is applied. */
async function pullPages(
  round: Round,
  { history, goesOn }: Plan,
  progress: PullProgress,
  mostChanges: number,
) {
  const { till } = round;
  const { failed } = await countUnsynced(round.db);
  let calls = 0;
  const nextLimit = () => round.callSize(calls, mostChanges);

  async function fetchPage(since: string, seen = '', own = false): Promise<Fetched> {
    const limit = nextLimit();
    calls++;
    const askedAt = till.clock.now();
    const page = await requestPage(round, { since, seen, limit, failed, own, history, packed: true });
    if (till.clock.hear(page.serverTime, askedAt)) till.announce('sync', 'setUp');
    const isWhole = own || (await holdsAsSynced(round.db, page.ownIds));
    return isWhole ? { page, limit } : fetchPage(since, seen, true);
  }

  /** Whatever stops a run, the pages that it has are kept. The next call meets the same thing. */
  async function fetchRun(since: string): Promise<Fetched> {
    const length = progress.syncedAt === null ? Math.min(calls / RUN.callsPerPage, RUN.mostPages) : 1;
    const run = await fetchPage(since);
    for (let pages = 2; pages <= length && goesOn(run.page) && !run.page.restart; pages++) {
      const more = await fetchPage(run.page.cursor).catch(() => null);
      if (!more || more.page.restart) break;
      run.page = { ...more.page, changes: run.page.changes.concat(more.page.changes) };
    }
    return run;
  }

  const fetchFromCursor = async () => fetchPage(progress.cursor, await readLastCursor(round.db));
  let next: Fetched | null = await fetchFromCursor();
  while (next) {
    // Someone has come to the till. At their pace a large page would hold up the push of their sales.
    if (next.limit > nextLimit()) next = await fetchFromCursor();
    const { page, limit }: Fetched = next;
    const fetching = goesOn(page) ? fetchRun(page.cursor) : null;
    [progress, next] = await together(applyPage(round, progress, page, limit), fetching);
    if (next) await giveWay(till);
  }
  return progress;
}

async function pull(round: Round, plan: Plan): Promise<PullProgress> {
  const from = await readPullProgress(round.db);
  return tunedForDownload(round.till, from, (mostChanges) => pullPages(round, plan, from, mostChanges));
}

/** Pulls to the end of the log. From the start, it leaves history for `pullHistory`. */
export const pullChanges = (round: Round) =>
  pull(round, { history: 'later', goesOn: ({ remaining }) => remaining > 0 });

/** Pulls what `pullChanges` left, and whatever is new meanwhile. It stops early, after a page, once `mustStop`. */
export const pullHistory = (round: Round, mustStop = () => false) =>
  pull(round, { history: 'now', goesOn: ({ remaining, history }) => remaining + history > 0 && !mustStop() });
