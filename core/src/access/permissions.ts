import type { Role, User } from './schemas';

export const roles = ['owner', 'manager', 'cashier'] as const;

const everyone = roles;
const managers = ['owner', 'manager'] as const;
const owners = ['owner'] as const;

/** The one table behind the menus, the till's operations, the server and the database's rules. */
export const permissions = {
  sell: everyone,
  viewProducts: everyone,
  setOwnPin: everyone,
  approve: managers,
  viewAllSales: managers,
  undoSales: managers,
  viewCosts: managers,
  manageCatalog: managers,
  adjustStock: managers,
  purchase: managers,
  manageExpenses: managers,
  viewReports: managers,
  manageUsers: managers,
  manageSettings: managers,
  manageTaxes: owners,
  manageStores: owners,
  manageBusiness: owners,
} as const satisfies Record<string, readonly Role[]>;
export type Permission = keyof typeof permissions;

export type Member = Pick<User, 'id' | 'role' | 'storeIds' | 'active'>;
export type Members = ReadonlyMap<string, Member>;

export const worksIn = (member: Member, storeId: string) =>
  member.role === 'owner' || member.storeIds.includes(storeId);

export const shareAStore = (a: Member, b: Member) =>
  a.role === 'owner' || a.storeIds.some((storeId) => worksIn(b, storeId));

/** A null `storeId` is for what belongs to the whole business. */
export const may = (member: Member | undefined, permission: Permission, storeId: string | null) =>
  member !== undefined &&
  member.active &&
  (permissions[permission] as readonly Role[]).includes(member.role) &&
  (storeId === null || worksIn(member, storeId));

/** A manager manages the staff of their own stores, and never an owner. */
export const mayManage = (manager: Member, target: Member) =>
  may(manager, 'manageUsers', null) &&
  (manager.role === 'owner' ||
    (target.role !== 'owner' && target.storeIds.every((storeId) => worksIn(manager, storeId))));

/** A user's access once these fields are set. A user who is not known yet has none. */
export const memberAfter = (fields: Partial<Member> & { id: string }, members: Members): Member => ({
  role: 'cashier',
  storeIds: [],
  active: false,
  ...members.get(fields.id),
  ...fields,
});
