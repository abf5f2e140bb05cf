import { shareAStore } from '@point-sale/core/access/permissions';
import { LIMITS } from '@point-sale/core/limits';
import type { PullAnswer, PullRequest } from '@point-sale/core/sync/api';
import { mayHaveAccount, signedInTablets, type Caller } from '../accounts/caller';
import { receivedStoreIds, toMember } from '../accounts/members';
import { inScope } from '../database/engine';
import type { Database } from '../database/tables';
import { signedOut } from '../http/errors';
import type { Services } from '../http/services';
import { compareWithLog, readCursor, readSeen, storesDigest, writeCursor, type Cursor } from './cursor';

/** How much of the log one page looks through, however little of it is for this tablet. */
const LONGEST_SCAN = 20_000;

const visibleTo = (trx: Database, { businessId }: Caller) =>
  trx.selectFrom('visibleChanges').where('businessId', '=', businessId);

/** A PIN is held back while its user shares no store with the account, so an edit of the user brings it along. */
async function readSkippedPins(trx: Database, caller: Caller, page: { subject: string }[], before: number) {
  const subjects = page.flatMap(({ subject }) =>
    subject.startsWith('user:') ? [subject.replace('user:', 'userPin:')] : [],
  );
  if (subjects.length === 0) return [];
  const pins = await visibleTo(trx, caller)
    .select(['seq', 'body'])
    .where('subject', 'in', subjects)
    .execute();
  return pins.filter(({ seq }) => seq <= before);
}

async function readPage(trx: Database, caller: Caller, from: Cursor, lastSeq: number, limit: number) {
  const upTo = (end: number) =>
    visibleTo(trx, caller)
      .where('seq', '>', from.seq)
      .where('seq', '<=', end)
      .where((row) => row('sentBy', '!=', caller.tabletId).or('seq', '<=', from.startedAt))
      .orderBy('seq');

  const scanEnd = Math.min(lastSeq, from.seq + LONGEST_SCAN);
  const sizes = scanEnd > from.seq ? await upTo(scanEnd).select(['seq', 'size']).limit(limit).execute() : [];
  let characters = 0;
  const filled = sizes.find(
    ({ size }, index) => (characters += size) >= LIMITS.pageCharacters || index + 1 === limit,
  );
  const seq = filled?.seq ?? scanEnd;
  return { seq, rows: sizes.length > 0 ? await upTo(seq).select(['subject', 'body']).execute() : [] };
}

/** What `readPage` leaves out because the tablet sent it. */
async function readOwnIds(trx: Database, caller: Caller, after: number, upTo: number) {
  if (upTo <= after) return [];
  const rows = await visibleTo(trx, caller)
    .select('id')
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .where('sentBy', '=', caller.tabletId)
    .execute();
  return rows.map(({ id }) => id);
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

/** The answer is JSON text: the stored changes are spliced in without being parsed. */
export function pullChanges(
  { engine, config }: Services,
  caller: Caller,
  { since, seen, limit, own }: PullRequest,
) {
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
    const from = given && !restart ? given : start;
    const storeIds = receivedStoreIds(account);

    const { seq, rows } = await readPage(
      trx,
      caller,
      own ? { ...from, startedAt: lastSeq } : from,
      lastSeq,
      limit,
    );
    const pins = storeIds ? await readSkippedPins(trx, caller, rows, from.seq) : [];
    const page: Omit<PullAnswer, 'changes'> = {
      cursor: writeCursor({ ...from, ...logEnd, seq }),
      remaining: lastSeq - seq,
      ownIds: own ? [] : await readOwnIds(trx, caller, Math.max(from.seq, from.startedAt), seq),
      restart,
      storeIds,
      failedElsewhere: await countFailedElsewhere(trx, caller),
      serverTime: config.now(),
    };
    const changes = [...pins, ...rows].map(({ body }) => body).join();
    return { hasLost, text: `{"changes":[${changes}],${JSON.stringify(page).slice(1)}` };
  }
  return inScope(engine, { businessId: caller.businessId, accountId: null }, answer, { snapshot: true });
}
