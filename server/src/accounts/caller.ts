import { may, type Member } from '@point-sale/core/access/permissions';
import type { Scope } from '../database/engine';
import type { Database } from '../database/tables';
import { toMember } from './members';

/** The tablet behind a call, with its account's access as it is now. */
export interface Caller extends Scope {
  tabletId: string;
  accountId: string;
  account: Member;
  lastSyncAt: number | null;
  failed: number;
}

export const mayHaveAccount = (member: Member) => may(member, 'approve', null);

export const signedInTablets = (db: Database) =>
  db
    .selectFrom('tablets')
    .innerJoin('members', (join) =>
      join
        .onRef('members.businessId', '=', 'tablets.businessId')
        .onRef('members.id', '=', 'tablets.accountId'),
    )
    .selectAll('members')
    .select(['tablets.id as tabletId', 'letters', 'lastSyncAt', 'failed'])
    .where('signedOut', '=', 0);

export async function findCaller(db: Database, tabletId: string): Promise<Caller | null> {
  const row = await signedInTablets(db).where('tablets.id', '=', tabletId).executeTakeFirst();
  if (!row) return null;
  const { businessId, lastSyncAt, failed } = row;
  const account = toMember(row);
  return mayHaveAccount(account)
    ? { tabletId, businessId, accountId: account.id, account, lastSyncAt, failed }
    : null;
}
