import { pullAnswer, type PullAnswer } from '@point-sale/core/sync/api';
import { localValue } from '../database/local-values';
import { applyChanges } from '../log/changes';
import type { Till } from '../till';
import { serverOf } from './client';

const storedCursor = localValue<string>('cursor');

export async function pullChanges(till: Till, onPage?: (page: PullAnswer) => void): Promise<void> {
  let since = (await storedCursor.read(till.db)) ?? '';
  for (;;) {
    const page = await serverOf(till)({ url: '/sync/pull', params: { since } }, pullAnswer);
    if (page.cursor !== since) {
      await till.db.transaction().execute(async (trx) => {
        await applyChanges(trx, page.changes, 'synced', till);
        await storedCursor.write(trx, page.cursor);
      });
    }
    if (page.changes.length > 0) till.announce('sync');
    onPage?.(page);
    if (page.remaining === 0) return;
    since = page.cursor;
  }
}
