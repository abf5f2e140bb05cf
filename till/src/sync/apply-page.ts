import { byId, inBatches } from '@point-sale/core/collections';
import type { LoggedChange } from '@point-sale/core/log/changes';
import { fromStoredTexts } from '@point-sale/core/log/stored';
import type { PulledPage } from '@point-sale/core/sync/page-text';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { applyChanges, markRestored, type TextOf } from '../log/changes';
import { inSlices } from '../log/slices';
import { noteNumbersUsed } from './numbers';
import { writeLastCursor, writePullProgress, type PullProgress } from './pull-progress';
import { beginRecovery, dropLostStores, hasUnrestored } from './recovery';
import type { Round } from './round';

const gainsAStore = ({ storeIds: had }: PullProgress, { storeIds }: PulledPage) =>
  had !== null && (storeIds === null || storeIds.some((id) => !had.includes(id)));

function progressAfter(before: PullProgress, page: PulledPage, now: number): PullProgress {
  const { cursor, storeIds, remaining, history, restart, changes } = page;
  const continues = before.remaining > 0 && !restart;
  const isHistory = history < before.history && !restart;
  const lacked = before.lacksHistory || before.syncedAt === null || gainsAStore(before, page);
  return {
    cursor,
    storeIds,
    remaining,
    total: Math.max(continues ? before.total : 0, remaining + changes.length),
    history,
    historyTotal: Math.max(restart ? 0 : before.historyTotal, history),
    lacksHistory: lacked && remaining + history > 0,
    syncedAt: remaining === 0 && !isHistory ? now : before.syncedAt,
    recovering: before.recovering || restart !== null,
  };
}

/** After a restart most of the log is here already, and only needs ticking off. */
async function withoutHeld(trx: Database, changes: LoggedChange[], textOf: TextOf) {
  const ids = changes.map(({ id }) => id);
  await markRestored(trx, ids);
  const rows = await trx
    .selectFrom('changes')
    .select(['id', 'body'])
    .where('id', 'in', anyOf(ids))
    .where((row) => row.and({ state: 'synced', counts: 1 }))
    .execute();
  // An id is not enough: a ledger digest has that of the change that it replaces, and a repair may have saved a garbled copy.
  const held = byId(rows);
  return changes.filter((change) => held.get(change.id)?.body !== textOf(change));
}

/** `page` may be a run of pages, of at most `limit` changes each. */
export async function applyPage(round: Round, before: PullProgress, page: PulledPage, limit: number) {
  const { till, db } = round;
  const progress = progressAfter(before, page, till.clock.now());
  const mayRepeat = page.changes.length > 0 && (progress.recovering || (await hasUnrestored(db)));

  // The cursor moves with the page's last slice. After a power cut the earlier ones are applied again, which does no harm.
  async function applySlice(trx: Database, texts: string[], isLast: boolean) {
    const { changes, textOf } = fromStoredTexts(texts);
    const fresh = mayRepeat ? await withoutHeld(trx, changes, textOf) : changes;
    await applyChanges(trx, fresh, 'synced', till, { textOf });
    await noteNumbersUsed(trx, till, changes);
    await writeLastCursor(trx, page.cursor);
    if (!isLast) return;
    await writePullProgress(trx, progress);
    await till.clock.save(trx);
  }

  const { restart } = page;
  if (restart) {
    await db.transaction().execute(async (trx) => {
      await beginRecovery(trx, restart, till);
      await applySlice(trx, page.changes, true);
    });
    await dropLostStores(round, page.storeIds);
  } else if (before.syncedAt === null && page.changes.length > limit) {
    await db.transaction().execute(async (trx) => {
      const slices = [...inBatches(page.changes, limit)];
      for (const slice of slices) await applySlice(trx, slice, slice === slices.at(-1));
    });
  } else {
    await inSlices(till, page.changes, applySlice);
  }
  // What was waiting for history reads again, even if the last page was empty.
  if (before.lacksHistory && !progress.lacksHistory) {
    till.noteChanged('sales');
    till.noteChanged('stock');
  }
  if (restart || page.changes.length > 0 || before.remaining > 0 || page.history < before.history)
    round.noteChanges({ quietly: before.syncedAt === null });
  round.onPage?.(page, progress);
  return progress;
}
