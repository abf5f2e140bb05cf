import { byId } from '@point-sale/core/collections';
import { pullAnswer, type PullAnswer } from '@point-sale/core/sync/api';
import type { Change } from '@point-sale/core/sync/changes';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { applyChanges, markRestored } from '../log/changes';
import { readBookmark, writeBookmark, type Bookmark } from './bookmark';
import { confirmClock } from './clock';
import { countUnsynced } from './outbox';
import { beginRecovery, dropLostStores, hasUnrestored } from './recovery';
import { together, type Round } from './round';

/** Totals and indexes are written once for each commit, so a first sync gathers this many changes into one. */
const GATHERED = 4000;

interface Fetched {
  page: PullAnswer;
  clockError: number;
}

function bookmarkAfter(before: Bookmark, page: PullAnswer, now: number): Bookmark {
  const { cursor, storeIds, remaining, restart, changes } = page;
  const continues = before.remaining > 0 && !restart;
  return {
    cursor,
    storeIds,
    remaining,
    total: Math.max(continues ? before.total : 0, remaining + changes.length),
    syncedAt: remaining === 0 ? now : before.syncedAt,
    recovering: before.recovering || restart !== null,
  };
}

/** After a restart most of the log is here already, and only needs ticking off. */
async function withoutHeld(trx: Database, changes: Change[]): Promise<Change[]> {
  const ids = changes.map(({ id }) => id);
  await markRestored(trx, ids);
  const rows = await trx
    .selectFrom('changes')
    .select(['id', 'kind'])
    .where('id', 'in', anyOf(ids))
    .where((row) => row.and({ state: 'synced', counts: 1 }))
    .execute();
  // A ledger digest has the id of the change that it replaces.
  const held = byId(rows);
  return changes.filter(({ id, kind }) => held.get(id)?.kind !== kind);
}

async function applyPage(round: Round, before: Bookmark, { page, clockError }: Fetched): Promise<Bookmark> {
  const { till, db } = round;
  const now = till.device.now();
  const isFirstSync = before.syncedAt === null;
  const bookmark = bookmarkAfter(before, page, now);
  const mayRepeat = page.changes.length > 0 && (bookmark.recovering || (await hasUnrestored(db)));

  // A slice can be applied twice, so the bookmark waits for the page's last.
  async function applySlice(trx: Database, changes: Change[], isLast: boolean) {
    await applyChanges(trx, mayRepeat ? await withoutHeld(trx, changes) : changes, 'synced', till);
    if (!isLast) return;
    await writeBookmark(trx, bookmark);
    if (page.remaining === 0) await confirmClock(trx, clockError, now);
  }

  const { restart } = page;
  if (restart) {
    await db.transaction().execute(async (trx) => {
      await beginRecovery(trx, restart, till);
      await applySlice(trx, page.changes, true);
    });
    await dropLostStores(round, page.storeIds);
  } else if (isFirstSync) {
    // The till is not open yet, so there is nobody to give way to.
    await db.transaction().execute((trx) => applySlice(trx, page.changes, true));
  } else {
    await round.inSlices(page.changes, applySlice);
  }
  if (restart || page.changes.length > 0 || before.remaining > 0) round.noteChanges({ quietly: isFirstSync });
  round.onPage?.(page, bookmark, clockError);
  return bookmark;
}

/** Pulls to the end of the log, fetching each page while the one before is applied. */
export async function pullChanges(round: Round): Promise<Bookmark> {
  const { failed } = await countUnsynced(round.db);
  let calls = 0;
  async function fetchPage(since: string): Promise<Fetched> {
    const params = { since, limit: round.callSize(calls++), failed };
    const page = await round.call({ url: '/sync/pull', params }, pullAnswer);
    return { page, clockError: round.till.device.now() - page.serverTime };
  }

  async function gatherPages(since: string): Promise<Fetched> {
    let gathered = await fetchPage(since);
    const wantsMore = ({ changes, remaining, restart }: PullAnswer) =>
      remaining > 0 && !restart && changes.length < GATHERED;
    while (wantsMore(gathered.page)) {
      // What has come is kept. The next call meets the failure or the restart again.
      const next = await fetchPage(gathered.page.cursor).catch(() => null);
      if (!next || next.page.restart) break;
      gathered = {
        ...next,
        page: { ...next.page, changes: [...gathered.page.changes, ...next.page.changes] },
      };
    }
    return gathered;
  }

  let bookmark = await readBookmark(round.db);
  const fetchNext = bookmark.syncedAt === null ? gatherPages : fetchPage;
  let fetched = await fetchPage(bookmark.cursor);
  while (fetched.page.remaining > 0) {
    [bookmark, fetched] = await together(applyPage(round, bookmark, fetched), fetchNext(fetched.page.cursor));
  }
  return applyPage(round, bookmark, fetched);
}
