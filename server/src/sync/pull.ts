import { shareAStore } from '@point-sale/core/access/permissions';
import { spelledOut } from '@point-sale/core/log/stored';
import type { PullRequest } from '@point-sale/core/sync/api';
import { toPageText } from '@point-sale/core/sync/page-text';
import { sql } from 'kysely';
import { mayHaveAccount, signedInTablets, type Caller } from '../accounts/caller';
import { receivedStoreIds, toMember } from '../accounts/members';
import { inScope } from '../database/engine';
import type { Database } from '../database/tables';
import { signedOut } from '../http/errors';
import type { Services } from '../http/services';
import { compareWithLog, readCursor, readSeen, storesDigest, writeCursor, type Cursor } from './cursor';
import { owedAfter, putOffHistory, readPage, visibleTo } from './pages';

/** A PIN is held back while its user shares no store with the account, so an edit of the user brings it along. */
async function readSkippedPins(
  trx: Database,
  caller: Caller,
  page: { subject: string | null }[],
  before: number,
) {
  const subjects = page.flatMap(({ subject }) =>
    subject?.startsWith('user:') ? [subject.replace('user:', 'userPin:')] : [],
  );
  if (subjects.length === 0) return [];
  const pins = await visibleTo(trx, caller)
    .select(['seq', 'body'])
    .where('subject', 'in', subjects)
    .execute();
  return pins.filter(({ seq }) => seq <= before);
}

/** What `readPage` leaves out because the tablet sent it. */
async function readOwnIds(trx: Database, caller: Caller, after: number, upTo: number) {
  if (upTo <= after) return [];
  // A long push leaves thousands, which come far quicker as one text than as rows.
  const { ids } = await visibleTo(trx, caller)
    .select(sql<string | null>`string_agg(id, ' ')`.as('ids'))
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .where('sentBy', '=', caller.tabletId)
    .executeTakeFirstOrThrow();
  return ids?.split(' ') ?? [];
}

async function countFailedElsewhere(trx: Database, { businessId, tabletId, account }: Caller) {
  const others = await signedInTablets(trx)
    .where('tablets.businessId', '=', businessId)
    .where('tablets.id', '!=', tabletId)
    .where('failed', '>', 0)
    .execute();
  return others
    .filter((row) => mayHaveAccount(toMember(row)) && shareAStore(account, toMember(row)))
    .reduce((count, { failed }) => count + failed, 0);
}

export function pullChanges({ engine, config }: Services, caller: Caller, request: PullRequest) {
  const { since, seen, own, history, packed } = request;
  async function answer(trx: Database) {
    // The account is read again, so that the cursor describes the very rules that filtered the page.
    const { lastSeq, logEpoch, ...member } = await trx
      .selectFrom('members')
      .innerJoin('businesses', 'businesses.id', 'members.businessId')
      .select(['lastSeq', 'logEpoch', 'members.id', 'role', 'active', 'storeIds'])
      .where('businessId', '=', caller.businessId)
      .where('members.id', '=', caller.accountId)
      .executeTakeFirstOrThrow();
    const account = toMember(member);
    if (!mayHaveAccount(account)) throw signedOut();
    const given = readCursor(since);
    const cursors = readSeen(seen).concat(given ?? []);
    const { logEnd, hasLost } = await compareWithLog(trx, caller.businessId, { logEpoch, lastSeq }, cursors);
    await engine.enter(trx, caller);

    const start: Cursor = { ...logEnd, stores: storesDigest(account), startedAt: lastSeq, seq: 0 };
    const restart = hasLost ? 'restored' : given && given.stores !== start.stores ? 'storesChanged' : null;
    const visible = visibleTo(trx, caller);
    const begin = () => (history === 'inOrder' ? start : putOffHistory(visible, start));
    const from = given && !restart ? { ...given, ...logEnd } : await begin();
    const storeIds = receivedStoreIds(account);

    const { rows, next } = await readPage(visible, caller, from, request);
    const pins = storeIds ? await readSkippedPins(trx, caller, rows, from.seq) : [];
    const text = toPageText({
      changes: [...pins, ...rows].map((row) => (packed ? row.body : spelledOut(row))),
      cursor: writeCursor(next),
      ...owedAfter(next),
      ownIds: own ? [] : await readOwnIds(trx, caller, Math.max(from.seq, from.startedAt), next.seq),
      restart,
      storeIds,
      failedElsewhere: await countFailedElsewhere(trx, caller),
      serverTime: config.now(),
    });
    return { hasLost, text };
  }
  return inScope(engine, { businessId: caller.businessId, accountId: null }, answer, { snapshot: true });
}
