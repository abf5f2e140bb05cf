import { accountNotAllowed, notAllowed } from '@point-sale/core/access/authorize';
import { may, type Permission } from '@point-sale/core/access/permissions';
import { defaultStoreSettings } from '@point-sale/core/business/default-settings';
import { businessDay } from '@point-sale/core/time/days';
import { readRecords } from '../log/records';
import type { Till } from '../till';

/** Who is at the till, and in which store. Operations and queries take this first. */
export interface Operator {
  till: Till;
  userId: string;
  storeId: string;
}

export type Workplace = Awaited<ReturnType<typeof readWorkplace>>;

/** The operator's business, store, settings and rights as they are now. */
export async function readWorkplace({ till, userId, storeId }: Operator, db = till.db) {
  const records = await readRecords(
    db,
    ['business', 'store', 'storeSettings', 'user', 'drawerOpening'],
    storeId,
  );
  const [business] = records.business;
  const [store] = records.store;
  const user = records.user.find(({ id }) => id === userId);
  const account = records.user.find(({ id }) => id === till.session.accountId);
  if (!business || !store || !user || !account) throw notAllowed();

  const now = till.clock.now();
  const can = (permission: Permission, inStore = storeId) =>
    may(user, permission, inStore) && may(account, permission, inStore);
  return {
    business,
    store,
    settings: records.storeSettings[0] ?? defaultStoreSettings(storeId),
    user,
    /** The user whose account the tablet is signed in with. */
    account,
    users: records.user,
    /** This tablet's, while it is open. */
    drawer: records.drawerOpening.find(({ tabletId }) => tabletId === till.session.tabletId) ?? null,
    now,
    day: businessDay(now, store.timeZone),
    can,
    require(permission: Permission, inStore = storeId) {
      if (!may(user, permission, inStore)) throw notAllowed();
      if (!can(permission, inStore)) throw accountNotAllowed();
    },
  };
}

/** For queries: the workplace, or a refusal if the operator lacks the permission. */
export async function requirePermission(operator: Operator, permission: Permission) {
  const workplace = await readWorkplace(operator);
  workplace.require(permission);
  return workplace;
}
