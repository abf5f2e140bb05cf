import { Refusal } from '@point-sale/core/refusal';
import type { Database } from '../database/tables';
import type { Till } from '../till';
import { changesIn } from './outbox';
import { readPullProgress } from './pull-progress';

/** For whatever would store or export a figure that past sales are part of, such as stock or a total. */
export async function requireHistory(db: Database): Promise<void> {
  if ((await readPullProgress(db)).lacksHistory)
    throw new Refusal(
      'lacksHistory',
      'This needs past sales, which are still downloading. Try again when they are here, or use another tablet.',
    );
}

/**
 * The same for acting on one sale or drawer. What this tablet made, and all that followed it, is newer than its history.
 * But once a pull has started over, as after a repair, that holds only for what it has yet to send.
 */
export async function requireHistoryOf(db: Database, till: Till, made: { id: string; tabletId: string }) {
  if (made.tabletId === till.session.tabletId) {
    if (!(await readPullProgress(db)).recovering) return;
    if (await changesIn(db, 'pending').select('id').where('id', '=', made.id).executeTakeFirst()) return;
  }
  await requireHistory(db);
}
