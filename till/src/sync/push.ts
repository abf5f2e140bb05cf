import { pushAnswer } from '@point-sale/core/sync/api';
import type { Till } from '../till';
import { serverOf } from './client';
import { ServerRefusal } from './http';
import { nextBatch, recordVerdicts } from './outbox';

/** These are about the call, not about the records in it. */
const NOT_THE_RECORDS_FAULT = [401, 408, 426, 429];

async function pushBatch(till: Till, batch: { id: string; body: string }[]): Promise<void> {
  const request = {
    method: 'POST',
    url: '/sync/push',
    headers: { 'content-type': 'application/json' },
    data: `{"changes":[${batch.map(({ body }) => body).join()}]}`,
    // Otherwise axios parses the whole text again, to see that it is JSON.
    transformRequest: [],
  };
  try {
    await recordVerdicts(till, await serverOf(till)(request, pushAnswer));
  } catch (error) {
    if (!(error instanceof ServerRefusal) || NOT_THE_RECORDS_FAULT.includes(error.status)) throw error;
    if (batch.length === 1) {
      const rejected = batch.map(({ id }) => ({
        id,
        status: error.status,
        reason: error.message,
        code: error.code,
      }));
      return recordVerdicts(till, { accepted: [], rejected });
    }
    // Halve the batch until the change at fault stands alone.
    await pushBatch(till, batch.slice(0, batch.length >> 1));
    await pushBatch(till, batch.slice(batch.length >> 1));
  }
}

export async function pushPending(till: Till): Promise<void> {
  for (let position = 0; ;) {
    const batch = await nextBatch(till.db, position);
    const last = batch.at(-1);
    if (!last) return;
    await pushBatch(till, batch);
    position = last.position;
  }
}
