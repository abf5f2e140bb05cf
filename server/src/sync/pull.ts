import type { PullAnswer } from '@point-sale/core/sync/api';
import type { Caller } from '../accounts/tablets';
import type { Services } from '../http/services';
import { readCursor, receivedStoreIds, scopeOf, writeCursor, type Cursor } from './cursor';

function whyRestart(given: Cursor | null, start: Cursor): PullAnswer['restart'] {
  if (!given) return null;
  if (given.epoch !== start.epoch || given.seq > start.startedAt) return 'restored';
  return given.scope === start.scope ? null : 'storesChanged';
}

/** Returns the answer as JSON text: the stored changes are spliced in without being parsed. */
export async function pullChanges(
  { db, logEpoch, now }: Services,
  caller: Caller,
  since: string,
  limit: number,
) {
  const { businessId, tabletId, account } = caller;
  const { lastSeq } = await db
    .selectFrom('businesses')
    .select('lastSeq')
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow();
  const start: Cursor = { epoch: logEpoch, scope: scopeOf(account), startedAt: lastSeq, seq: 0 };
  const given = readCursor(since);
  const restart = whyRestart(given, start);
  const from = given && !restart ? given : start;
  const storeIds = receivedStoreIds(account);

  const rows = await db
    .selectFrom('changes')
    .select(['seq', 'body'])
    .where('businessId', '=', businessId)
    .where('seq', '>', from.seq)
    .where('seq', '<=', lastSeq)
    .where((row) => row('sentBy', '!=', tabletId).or('seq', '<=', from.startedAt))
    .$if(storeIds !== null, (query) =>
      query.where((row) => row('storeId', 'is', null).or('storeId', 'in', storeIds ?? [])),
    )
    .orderBy('seq')
    .limit(limit)
    .execute();

  const seq = rows[limit - 1]?.seq ?? lastSeq;
  const page: Omit<PullAnswer, 'changes'> = {
    cursor: writeCursor({ ...from, seq }),
    remaining: lastSeq - seq,
    restart,
    storeIds,
    serverTime: now(),
  };
  return `{"changes":[${rows.map((row) => row.body).join()}],${JSON.stringify(page).slice(1)}`;
}
