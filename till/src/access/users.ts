import { notAllowed } from '@point-sale/core/access/authorize';
import { mayManage, shareAStore, worksIn } from '@point-sale/core/access/permissions';
import { roles, user as userSchema, type User } from '@point-sale/core/access/schemas';
import { parseOrRefuse } from '@point-sale/core/fields';
import { topics } from '../log/news';
import { readRecords } from '../log/records';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import type { Till } from '../till';
import { recordPin, requirePinStillUnique } from './pins';

/** Creates a user, or changes the given fields of the one with `id`. A PIN is set only when one is given. */
export const saveUser = (operator: Operator, { pin, ...input }: Partial<User> & { pin?: string }) =>
  write(operator, async (writer) => {
    const before = writer.users.find(({ id }) => id === input.id);
    // First, or "that PIN is taken" would let anyone at the till test guesses.
    writer.require('manageUsers');
    const user = parseOrRefuse(userSchema, { ...before, ...input, id: input.id ?? writer.newId() });
    if (before) writer.edit('user', before, user);
    else writer.record('user', user);
    if (pin !== undefined) await recordPin(operator.till, writer, user, pin);
    else if (before) await requirePinStillUnique(writer, before, user);
    return user.id;
  });

const byRoleAndName = (a: User, b: User) =>
  roles.indexOf(a.role) - roles.indexOf(b.role) || a.displayName.localeCompare(b.displayName);

/** Who can unlock the till in a store, owners first. */
export async function listStaff(till: Till, storeId: string): Promise<User[]> {
  const { user: users } = await readRecords(till.db, ['user']);
  return users.filter((user) => user.active && worksIn(user, storeId)).sort(byRoleAndName);
}

/** Everyone who shares a store with the operator, and whether the operator may change them. */
export async function listUsers(operator: Operator) {
  const { user: self, users, account } = await requirePermission(operator, 'manageUsers');
  return users
    .filter((user) => shareAStore(user, self))
    .sort((a, b) => Number(b.active) - Number(a.active) || byRoleAndName(a, b))
    .map((user) => ({ ...user, editable: mayManage(self, user) && mayManage(account, user) }));
}
listUsers.reads = topics();

export async function readUserToEdit(operator: Operator, userId: string): Promise<User | null> {
  const user = (await listUsers(operator)).find(({ id }) => id === userId) ?? null;
  if (user && !user.editable) throw notAllowed();
  return user;
}
readUserToEdit.reads = topics();
