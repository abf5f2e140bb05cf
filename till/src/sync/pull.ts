import { LIMITS } from '@point-sale/core/limits';
import { pullAnswer, type PullAnswer } from '@point-sale/core/sync/api';
import { addingInBulk } from '../database/journal';
import type { Database } from '../database/tables';
import { applyPage, type Fetched } from './apply-page';
import { readBookmark, type Bookmark } from './bookmark';
import { expectsLatePushes } from './late-pushes';
import { countUnsynced } from './outbox';
import { together, type Round } from './round';

/** Each commit rewrites the same pages of totals and indexes, so a first sync makes one only this often. */
const FIRST_SYNC_COMMIT_EVERY = 15_000;
/** The larger the shop, the more changes it takes before its products repeat and their totals are written once. */
const GATHERED = { shareOfLog: 1 / 100, most: 7000 };

/** Pulls to the end of the log, fetching each page while the one before is applied. */
export async function pullChanges(round: Round): Promise<Bookmark> {
  const { failed } = await countUnsynced(round.db);
  const own = await expectsLatePushes(round.db);
  let calls = 0;
  async function fetchPage(since: string): Promise<Fetched> {
    const params = { since, limit: round.callSize(calls++, LIMITS.changesPerPull), failed, own };
    const page = await round.call({ url: '/sync/pull', params }, pullAnswer);
    return { page, clockError: round.till.device.now() - page.serverTime };
  }

  async function gatherPages(since: string, wanted: number): Promise<Fetched> {
    let gathered = await fetchPage(since);
    const wantsMore = ({ changes, remaining, restart }: PullAnswer) =>
      remaining > 0 && !restart && changes.length < wanted;
    while (wantsMore(gathered.page)) {
      // What has come is kept. The next call meets the failure or the restart again.
      const more = await fetchPage(gathered.page.cursor).catch(() => null);
      if (!more || more.page.restart) break;
      more.page.changes = [...gathered.page.changes, ...more.page.changes];
      gathered = more;
    }
    return gathered;
  }

  let bookmark = await readBookmark(round.db);
  let next: Fetched | null = await fetchPage(bookmark.cursor);
  /** Thrown only after the commit, so that what has come is kept. */
  let failure: unknown;

  async function advance(fetched: Fetched, within?: Database) {
    const { cursor, remaining } = fetched.page;
    const wanted = within ? Math.min(bookmark.total * GATHERED.shareOfLog, GATHERED.most) : 0;
    const fetching =
      remaining > 0 ? gatherPages(cursor, wanted).catch((error) => ((failure = error), null)) : null;
    [bookmark, next] = await together(applyPage(round, bookmark, fetched, within), fetching);
  }

  async function advanceFirstSync(trx: Database) {
    const began = performance.now();
    while (next && !next.page.restart) {
      await advance(next, trx);
      if (round.wantedSince(began) || performance.now() - began > FIRST_SYNC_COMMIT_EVERY) return;
    }
  }

  async function advanceToEnd() {
    while (next) {
      if (bookmark.syncedAt !== null || next.page.restart) await advance(next);
      else await round.db.transaction().execute(advanceFirstSync);
    }
  }

  await (next.page.remaining > LIMITS.changesPerPull ? addingInBulk(round.db, advanceToEnd) : advanceToEnd());
  if (failure) throw failure;
  return bookmark;
}
