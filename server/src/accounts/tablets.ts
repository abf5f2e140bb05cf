import { randomUUID } from 'node:crypto';
import { shareAStore } from '@point-sale/core/access/permissions';
import { tabletLetters } from '@point-sale/core/business/numbering';
import { compareText } from '@point-sale/core/collections';
import type { TabletsAnswer } from '@point-sale/core/sync/api';
import { MINUTE } from '@point-sale/core/time/days';
import type { Engine } from '../database/engine';
import type { Database } from '../database/tables';
import { HttpError } from '../http/errors';
import { findCaller, mayHaveAccount, signedInTablets, type Caller } from './caller';
import { receivedStoreIds, toMember } from './members';
import { newRefreshToken } from './refresh-tokens';

/** Every sign-in gets letters of its own, so that document numbers made offline cannot collide. */
export async function enrolTablet(trx: Database, businessId: string, accountId: string) {
  const { tabletCount, currency, pinKey } = await trx
    .updateTable('businesses')
    .set((row) => ({ tabletCount: row('tabletCount', '+', row.ref('letterStep')), letterStep: 1 }))
    .where('id', '=', businessId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const tabletId = randomUUID();
  const letters = tabletLetters(tabletCount);
  const { refreshToken, ...hashes } = newRefreshToken(tabletId);
  await trx
    .insertInto('tablets')
    .values({ id: tabletId, businessId, accountId, letters, ...hashes, signedOut: 0, failed: 0 })
    .execute();
  const caller = await findCaller(trx, tabletId);
  if (!caller) throw new HttpError(403, 'This account can no longer sign in.');
  return { caller, session: { businessId, currency, accountId, tabletId, letters, pinKey, refreshToken } };
}

/** An owner can sign out any of the business's tablets, and a manager those of their own account. */
export async function signOutTablet(engine: Engine, trx: Database, caller: Caller, tabletId: string) {
  const { businessId, account } = caller;
  const found = await trx
    .updateTable('tablets')
    .set({ signedOut: 1 })
    .where('businessId', '=', businessId)
    .where('id', '=', tabletId)
    .$if(account.role !== 'owner', (query) => query.where('accountId', '=', account.id))
    .returning('id')
    .executeTakeFirst();
  if (found) await engine.publish(trx, { businessId, topic: 'access', byTabletId: null });
  return found !== undefined;
}

export async function listTablets(db: Database, caller: Caller): Promise<TabletsAnswer> {
  const rows = await signedInTablets(db).where('tablets.businessId', '=', caller.businessId).execute();
  const tablets = rows
    .filter((row) => mayHaveAccount(toMember(row)) && shareAStore(caller.account, toMember(row)))
    .sort((a, b) => a.letters.length - b.letters.length || compareText(a.letters, b.letters))
    .map((row) => ({
      id: row.tabletId,
      letters: row.letters,
      accountId: row.id,
      storeIds: receivedStoreIds(toMember(row)),
      lastSyncAt: row.lastSyncAt,
      failed: row.failed,
    }));
  return { tablets };
}

/** Kept to the minute, because a write for every pull would cost each one a trip to the disk. */
export async function noteSync(db: Database, caller: Caller, failed: number, now: number) {
  if (failed === caller.failed && Math.abs(now - (caller.lastSyncAt ?? 0)) < MINUTE) return;
  await db
    .updateTable('tablets')
    .set({ lastSyncAt: now, failed })
    .where('id', '=', caller.tabletId)
    .execute();
}
