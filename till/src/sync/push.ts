import { byId } from '@point-sale/core/collections';
import { LIMITS } from '@point-sale/core/limits';
import { pushAnswer } from '@point-sale/core/sync/api';
import { StorageFull } from '../database/faults';
import type { Database } from '../database/tables';
import { inSlices } from '../log/slices';
import { isAboutTheCall, ServerRefusal } from './http';
import { fitInOnePush, nextPending, recordPushResults, type Outgoing, type PushResult } from './outbox';
import { readLastCursor, writeLastCursor } from './pull-progress';
import { together, type Round } from './round';

/** Changes to send, and what to do with the answers. */
export interface PushPlan {
  restoring: boolean;
  next: (last: Outgoing | undefined, limit: number) => Promise<Outgoing[]>;
  record: (trx: Database, results: PushResult[]) => Promise<void>;
}

interface Answered {
  results: PushResult[];
  cursor: string;
}

async function send(round: Round, batch: Outgoing[], restoring: boolean, seen: string): Promise<Answered> {
  if (batch.length === 0) return { results: [], cursor: seen };
  const changes = batch.map(({ body }) => body).join();
  const request = {
    method: 'POST',
    url: '/sync/push',
    headers: { 'content-type': 'application/json' },
    data: `{"restoring":${restoring},"seen":${JSON.stringify(seen)},"changes":[${changes}]}`,
    // Otherwise axios parses the whole text again, to see that it is JSON.
    transformRequest: [],
  };
  try {
    const answer = await round.call(request, pushAnswer);
    const [accepted, rejected] = [new Set(answer.accepted), byId(answer.rejected)];
    const results = batch
      .map((change) => ({ change, rejection: rejected.get(change.id) ?? null }))
      .filter(({ change, rejection }) => rejection ?? accepted.has(change.id));
    return { results, cursor: answer.cursor };
  } catch (error) {
    if (!(error instanceof ServerRefusal) || isAboutTheCall(error)) throw error;
    const rejection = { code: error.code, reason: error.message };
    if (batch.length === 1) return { results: batch.map((change) => ({ change, rejection })), cursor: seen };
    // Halve the batch until the change at fault stands alone.
    const earlier = await send(round, batch.slice(0, batch.length >> 1), restoring, seen);
    const later = await send(round, batch.slice(batch.length >> 1), restoring, earlier.cursor);
    return { ...later, results: [...earlier.results, ...later.results] };
  }
}

/**
 * One batch is on its way at a time, in order, while the last is recorded and the next is read.
 * With no room to record the answers it still sends everything, and only then fails.
 */
export async function pushInBatches(round: Round, { restoring, next, record }: PushPlan): Promise<void> {
  let calls = 0;
  let isFull = false;
  const batchAfter = async (last?: Outgoing) =>
    fitInOnePush(await next(last, round.callSize(calls++, LIMITS.changesPerPush)));

  async function recordAll({ results, cursor }: Answered) {
    try {
      await inSlices(round.till, results, (trx, slice) =>
        writeLastCursor(trx, cursor).then(() => record(trx, slice)),
      );
      // A change that waits is answered so in every round, which must not reset the backoff.
      round.noteChanges({ isProgress: results.some(({ rejection }) => rejection?.code !== 'targetMissing') });
    } catch (error) {
      if (!(error instanceof StorageFull)) throw error;
      isFull = true;
    }
  }
  async function advance(answered: Answered, sent: Outgoing[]) {
    if (answered.results.length > 0) await recordAll(answered);
    return sent.length > 0 ? batchAfter(sent.at(-1)) : [];
  }

  let batch = await batchAfter();
  if (batch.length === 0) return;
  let answered: Answered = { results: [], cursor: await readLastCursor(round.db) };
  while (batch.length > 0 || answered.results.length > 0) {
    [answered, batch] = await together(
      send(round, batch, restoring, answered.cursor),
      advance(answered, batch),
    );
  }
  round.announce();
  if (isFull) throw new StorageFull();
}

export const pushPending = (round: Round) =>
  pushInBatches(round, {
    restoring: false,
    next: (last, limit) => nextPending(round.db, last?.position ?? 0, limit),
    record: (trx, results) => recordPushResults(trx, results, round.till),
  });
