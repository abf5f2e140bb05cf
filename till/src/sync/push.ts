import { byId } from '@point-sale/core/collections';
import { LIMITS } from '@point-sale/core/limits';
import { pushAnswer } from '@point-sale/core/sync/api';
import type { Database } from '../database/tables';
import { inSlices } from '../log/slices';
import { isAboutTheCall, ServerRefusal } from './http';
import { fitInOnePush, nextPending, recordPushResults, type Outgoing, type PushResult } from './outbox';
import { together, type Round } from './round';

/** Changes to send, and what to do with the answers. */
export interface PushPlan {
  restoring: boolean;
  next: (last: Outgoing | undefined, limit: number) => Promise<Outgoing[]>;
  record: (trx: Database, results: PushResult[]) => Promise<void>;
}

async function send(round: Round, batch: Outgoing[], restoring: boolean): Promise<PushResult[]> {
  if (batch.length === 0) return [];
  const request = {
    method: 'POST',
    url: '/sync/push',
    headers: { 'content-type': 'application/json' },
    data: `{"restoring":${restoring},"changes":[${batch.map(({ body }) => body).join()}]}`,
    // Otherwise axios parses the whole text again, to see that it is JSON.
    transformRequest: [],
  };
  try {
    const answer = await round.call(request, pushAnswer);
    const [accepted, rejected] = [new Set(answer.accepted), byId(answer.rejected)];
    return batch
      .map((change) => ({ change, rejection: rejected.get(change.id) ?? null }))
      .filter(({ change, rejection }) => rejection ?? accepted.has(change.id));
  } catch (error) {
    if (!(error instanceof ServerRefusal) || isAboutTheCall(error)) throw error;
    const rejection = { code: error.code, reason: error.message };
    if (batch.length === 1) return batch.map((change) => ({ change, rejection }));
    // Halve the batch until the change at fault stands alone.
    const earlier = await send(round, batch.slice(0, batch.length >> 1), restoring);
    return [...earlier, ...(await send(round, batch.slice(batch.length >> 1), restoring))];
  }
}

/** One batch is on its way at a time, in order, while the last is recorded and the next is read. */
export async function pushInBatches(round: Round, { restoring, next, record }: PushPlan): Promise<void> {
  let calls = 0;
  const batchAfter = async (last?: Outgoing) =>
    fitInOnePush(await next(last, round.callSize(calls++, LIMITS.changesPerPush)));
  async function advance(results: PushResult[], sent: Outgoing[]) {
    if (results.length > 0) await inSlices(round.till, results, record);
    if (results.some(({ rejection }) => rejection?.code !== 'targetMissing')) round.noteChanges();
    return sent.length > 0 ? batchAfter(sent.at(-1)) : [];
  }

  let results: PushResult[] = [];
  let batch = await batchAfter();
  while (batch.length > 0 || results.length > 0) {
    [results, batch] = await together(send(round, batch, restoring), advance(results, batch));
  }
  round.announce();
}

export const pushPending = (round: Round) =>
  pushInBatches(round, {
    restoring: false,
    next: (last, limit) => nextPending(round.db, last?.position ?? 0, limit),
    record: (trx, results) => recordPushResults(trx, results, round.till),
  });
