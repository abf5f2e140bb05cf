import type { Member } from '@point-sale/core/access/permissions';
import type { Database, Tables } from '../database/tables';

export const toMember = (row: Omit<Tables['members'], 'businessId'>): Member => ({
  id: row.id,
  role: row.role,
  active: row.active === 1,
  storeIds: JSON.parse(row.storeIds) as string[],
});

export async function loadMembers(db: Database, businessId: string): Promise<Map<string, Member>> {
  const rows = await db.selectFrom('members').selectAll().where('businessId', '=', businessId).execute();
  return new Map(rows.map((row) => [row.id, toMember(row)]));
}

export async function saveMember(db: Database, businessId: string, { id, role, active, storeIds }: Member) {
  const access = { role, active: active ? 1 : 0, storeIds: JSON.stringify(storeIds) } as const;
  await db
    .insertInto('members')
    .values({ businessId, id, ...access })
    .onConflict((conflict) => conflict.columns(['businessId', 'id']).doUpdateSet(access))
    .execute();
}

/** Null stands for every store. */
export const receivedStoreIds = (account: Member) =>
  account.role === 'owner' ? null : account.storeIds.toSorted();
