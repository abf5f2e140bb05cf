import { byId } from '@point-sale/core/collections';
import type { PullAnswer } from '@point-sale/core/sync/api';
import type { Change } from '@point-sale/core/sync/changes';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { applyChanges, markRestored } from '../log/changes';
import { writeBookmark, type Bookmark } from './bookmark';
import { confirmClock } from './clock';
import { ageLatePushes } from './late-pushes';
import { beginRecovery, dropLostStores, hasUnrestored } from './recovery';
import type { Round } from './round';

export interface Fetched {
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

/** With `within`, the page joins that transaction. Otherwise it gives way to the till, in slices. */
export async function applyPage(
  round: Round,
  before: Bookmark,
  { page, clockError }: Fetched,
  within?: Database,
) {
  const { till, db } = round;
  const now = till.device.now();
  const bookmark = bookmarkAfter(before, page, now);
  const mayRepeat = page.changes.length > 0 && (bookmark.recovering || (await hasUnrestored(within ?? db)));

  // A slice can be applied twice, so the bookmark waits for the page's last.
  async function applySlice(trx: Database, changes: Change[], isLast: boolean) {
    await applyChanges(trx, mayRepeat ? await withoutHeld(trx, changes) : changes, 'synced', till);
    if (!isLast) return;
    await writeBookmark(trx, bookmark);
    if (page.remaining > 0) return;
    await confirmClock(trx, clockError, now);
    await ageLatePushes(trx, page.serverTime);
  }

  const { restart } = page;
  if (restart) {
    await db.transaction().execute(async (trx) => {
      await beginRecovery(trx, restart, till);
      await applySlice(trx, page.changes, true);
    });
    await dropLostStores(round, page.storeIds);
  } else if (within) {
    await applySlice(within, page.changes, true);
  } else {
    await round.inSlices(page.changes, applySlice);
  }
  if (restart || page.changes.length > 0 || before.remaining > 0)
    round.noteChanges({ quietly: before.syncedAt === null });
  round.onPage?.(page, bookmark, clockError);
  return bookmark;
}
