import { randomUUID } from 'node:crypto';
import type { describeTabletRequest } from '@point-sale/core/access/api';
import { shareAStore } from '@point-sale/core/access/permissions';
import { tabletLetters } from '@point-sale/core/business/numbering';
import { compareText } from '@point-sale/core/collections';
import type { TabletsAnswer } from '@point-sale/core/sync/api';
import { MINUTE } from '@point-sale/core/time/days';
import { dequal } from 'dequal';
import type { z } from 'zod';
import type { Engine } from '../database/engine';
import type { Database } from '../database/tables';
import { HttpError } from '../http/errors';
import { findCaller, mayHaveAccount, signedInTablets, type Caller } from './caller';
import { receivedStoreIds, toMember } from './members';
import { hashOf, newRefreshToken } from './refresh-tokens';
import { retireTablet } from './sign-outs';

export const noSuchTablet = () => new HttpError(404, 'This business has no such tablet signed in.');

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

/** A device has one entry: its earlier one ends, whichever account that had, and hands on its name. */
export async function describeTablet(
  engine: Engine,
  caller: Caller,
  { deviceId, ...details }: z.infer<typeof describeTabletRequest>,
) {
  const deviceKey = hashOf(deviceId);
  const own = engine.db.selectFrom('tablets').where('id', '=', caller.tabletId);
  const known = await own.select(['deviceKey', 'model', 'storeId']).executeTakeFirstOrThrow();
  if (dequal({ ...known }, { deviceKey, ...details })) return;

  await engine.transaction(async (trx) => {
    const update = trx.updateTable('tablets').where('id', '=', caller.tabletId);
    const earlier = await trx
      .updateTable('tablets')
      .set({ deviceKey: null })
      .where((row) => row.and({ businessId: caller.businessId, deviceKey }))
      .where('id', '!=', caller.tabletId)
      .returning(['id', 'name'])
      .executeTakeFirst();
    if (earlier) await retireTablet(engine, trx, caller, { id: earlier.id });
    await update.set({ deviceKey, ...details, ...(earlier?.name && { name: earlier.name }) }).execute();
  });
}

export async function nameTablet(db: Database, { businessId }: Caller, id: string, name: string) {
  const named = db.updateTable('tablets').set({ name });
  const found = await named
    .where((row) => row.and({ businessId, id }))
    .returning('id')
    .executeTakeFirst();
  if (!found) throw noSuchTablet();
}

export async function listTablets(db: Database, caller: Caller): Promise<TabletsAnswer> {
  const rows = await signedInTablets(db)
    .select(['name', 'model', 'storeId'])
    .where('tablets.businessId', '=', caller.businessId)
    .execute();
  const tablets = rows
    .filter((row) => mayHaveAccount(toMember(row)) && shareAStore(caller.account, toMember(row)))
    .sort((a, b) => a.letters.length - b.letters.length || compareText(a.letters, b.letters))
    .map((row) => ({
      id: row.tabletId,
      letters: row.letters,
      accountId: row.id,
      name: row.name ?? row.model,
      storeId: row.storeId,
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
