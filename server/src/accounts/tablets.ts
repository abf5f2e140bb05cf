import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { may, type Member } from '@point-sale/core/access/permissions';
import { tabletLetters } from '@point-sale/core/business/numbering';
import type { Database } from '../database/tables';
import { HttpError, signedOut } from '../http/errors';
import { toMember } from './members';

/** The tablet behind a call, with its account's access as it is now. */
export interface Caller {
  tabletId: string;
  businessId: string;
  account: Member;
}

const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');
const newRefreshToken = (tabletId: string) => `${tabletId}.${randomBytes(32).toString('base64url')}`;

export async function findCaller(db: Database, tabletId: string): Promise<Caller | null> {
  const row = await db
    .selectFrom('tablets')
    .innerJoin('members', (join) =>
      join
        .onRef('members.businessId', '=', 'tablets.businessId')
        .onRef('members.id', '=', 'tablets.accountId'),
    )
    .selectAll('members')
    .where('tablets.id', '=', tabletId)
    .where('signedOut', '=', 0)
    .executeTakeFirst();
  const account = row && toMember(row);
  return row && account && may(account, 'approve', null)
    ? { tabletId, businessId: row.businessId, account }
    : null;
}

/** Every sign-in gets letters of its own, so that document numbers made offline cannot collide. */
export async function enrolTablet(db: Database, businessId: string, accountId: string) {
  const { tabletCount, currency, pinKey } = await db
    .updateTable('businesses')
    .set((row) => ({ tabletCount: row('tabletCount', '+', 1) }))
    .where('id', '=', businessId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const tabletId = randomUUID();
  const letters = tabletLetters(tabletCount);
  const refreshToken = newRefreshToken(tabletId);
  await db
    .insertInto('tablets')
    .values({
      id: tabletId,
      businessId,
      accountId,
      letters,
      refreshHash: hashToken(refreshToken),
      signedOut: 0,
    })
    .execute();
  if (!(await findCaller(db, tabletId))) throw new HttpError(403, 'This account can no longer sign in.');
  return { businessId, currency, accountId, tabletId, letters, pinKey, refreshToken };
}

export async function signOutTablet(db: Database, businessId: string, tabletId: string) {
  await db
    .updateTable('tablets')
    .set({ signedOut: 1 })
    .where('businessId', '=', businessId)
    .where('id', '=', tabletId)
    .execute();
}

/** The token just used stays good until its successor is, so a tablet that lost the answer can ask again. */
export async function rotateRefreshToken(db: Database, usedToken: string) {
  const [tabletId = ''] = usedToken.split('.');
  const usedHash = hashToken(usedToken);
  const refreshToken = newRefreshToken(tabletId);
  const rotated = await db
    .updateTable('tablets')
    .set({ refreshHash: hashToken(refreshToken), previousRefreshHash: usedHash })
    .where('id', '=', tabletId)
    .where((row) => row('refreshHash', '=', usedHash).or('previousRefreshHash', '=', usedHash))
    .returning('id')
    .executeTakeFirst();
  if (!rotated || !(await findCaller(db, tabletId))) throw signedOut();
  return { tabletId, refreshToken };
}
