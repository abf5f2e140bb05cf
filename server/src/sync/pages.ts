import { LIMITS } from '@point-sale/core/limits';
import { historyKinds } from '@point-sale/core/log/kinds';
import type { PullRequest } from '@point-sale/core/sync/api';
import type { Caller } from '../accounts/caller';
import { isNoSale } from '../database/history-index';
import type { Database } from '../database/tables';
import type { Cursor } from './cursor';

// A pull that puts history off goes through the log up to `startedAt` twice: for all else, and then for history.
// What came after `startedAt` is sent in order, sales and all, and ahead of any history that is still owed.

/** How much of the log one page looks through, however little of it is for this tablet. */
const LONGEST_SCAN = 20_000;

export const visibleTo = (trx: Database, { businessId }: Caller) =>
  trx.selectFrom('visibleChanges').where('businessId', '=', businessId);

type Changes = ReturnType<typeof visibleTo>;

const onlyHistory = (changes: Changes) => changes.where('kind', 'in', historyKinds);
export const butHistory = (changes: Changes) => changes.where(isNoSale).where('kind', 'not in', historyKinds);

/** The first cursor of a pull that takes history last. */
export async function putOffHistory(visible: Changes, start: Cursor): Promise<Cursor> {
  const first = await onlyHistory(visible).select('seq').orderBy('seq').limit(1).executeTakeFirst();
  if (!first) return start;
  const { count } = await butHistory(visible)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return { ...start, putOff: { historySeq: first.seq - 1, othersLeft: count } };
}

/** As many of the changes between two places as fit in a page, and the place at which that ends. */
async function readStretch(changes: Changes, after: number, until: number, limit: number) {
  const upTo = (end: number) => changes.where('seq', '>', after).where('seq', '<=', end).orderBy('seq');
  const sizes = until > after ? await upTo(until).select(['seq', 'size']).limit(limit).execute() : [];
  let characters = 0;
  const filled = sizes.find(
    ({ size }, index) => (characters += size) >= LIMITS.pageCharacters || index + 1 === limit,
  );
  const seq = filled?.seq ?? until;
  return { seq, rows: sizes.length > 0 ? await upTo(seq).select(['subject', 'body']).execute() : [] };
}

/** The page after a cursor whose `end` is the log's, and the cursor after that page. */
export async function readPage(
  visible: Changes,
  { tabletId }: Caller,
  from: Cursor,
  { limit, own, history }: PullRequest,
) {
  const { startedAt, end, putOff } = from;
  const scan = (changes: Changes, after: number, until: number) =>
    readStretch(changes, after, Math.min(until, after + LONGEST_SCAN), limit);

  if (putOff && from.seq < startedAt) {
    const { seq, rows } = await readStretch(butHistory(visible), from.seq, startedAt, limit);
    const othersLeft = seq < startedAt ? Math.max(putOff.othersLeft - rows.length, 1) : 0;
    return { rows, next: { ...from, seq, putOff: { ...putOff, othersLeft } } };
  }
  if (putOff && from.seq === end && history !== 'later') {
    const { seq: historySeq, rows } = await scan(onlyHistory(visible), putOff.historySeq, startedAt);
    return {
      rows,
      next: { ...from, putOff: historySeq < startedAt ? { ...putOff, historySeq } : undefined },
    };
  }
  const notHeld = visible.where((row) => row('sentBy', '!=', tabletId).or('seq', '<=', startedAt));
  const { seq, rows } = await scan(own ? visible : notHeld, from.seq, end);
  return { rows, next: { ...from, seq } };
}

export const owedAfter = ({ startedAt, seq, end, putOff }: Cursor) =>
  putOff
    ? {
        remaining: putOff.othersLeft + end - Math.max(seq, startedAt),
        history: startedAt - putOff.historySeq,
      }
    : { remaining: end - seq, history: 0 };
