import { accountNotAllowed, isActiveOwner, notAllowed } from '@point-sale/core/access/authorize';
import { namesakesOf } from '@point-sale/core/access/names';
import { mayManage, roles, shareAStore, worksIn } from '@point-sale/core/access/permissions';
import { user as userSchema, type User } from '@point-sale/core/access/schemas';
import { parseOrRefuse } from '@point-sale/core/fields';
import { Refusal } from '@point-sale/core/refusal';
import { topics } from '../log/news';
import { readRecords } from '../log/records';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import type { Till } from '../till';
import { requireAnotherOwnerWithSignIn } from './accounts';
import { recordPin, reportingTakenPin, requirePinStillUnique } from './pins';

type UserInput = Partial<User> & { pin?: string };

const writeUser = (operator: Operator, { pin, ...input }: UserInput) =>
  write(operator, async (writer) => {
    const before = writer.users.find(({ id }) => id === input.id);
    const user = parseOrRefuse(userSchema, { ...before, ...input, id: input.id ?? writer.newId() });
    if (user.displayName !== before?.displayName && namesakesOf(user, writer.users).length > 0) {
      throw new Refusal(
        'nameTaken',
        'A colleague has that name. Add an initial, so that staff can tell them apart.',
      ).at('displayName');
    }
    if (before) writer.edit('user', before, user);
    else writer.record('user', user);
    if (pin !== undefined) await recordPin(operator.till, writer, user, pin);
    else if (before) await requirePinStillUnique(writer, before, user);
    return user.id;
  });

/** Creates a user, or changes the given fields of the one with `id`. A PIN is set only when one is given. */
export async function saveUser(operator: Operator, input: UserInput): Promise<string> {
  const { till, userId } = operator;
  // First, or "that PIN is taken" would let anyone at the till test guesses.
  const { account, users } = await requirePermission(operator, 'manageUsers');
  if (input.id === account.id && isActiveOwner(account) && !isActiveOwner({ ...account, ...input }))
    await requireAnotherOwnerWithSignIn(till, users);
  return reportingTakenPin(till, userId, writeUser(operator, input));
}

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
  const { user: self, users, account } = await requirePermission(operator, 'manageUsers');
  const user = users.find((other) => other.id === userId && shareAStore(other, self)) ?? null;
  if (user && !mayManage(self, user)) throw notAllowed();
  if (user && !mayManage(account, user)) throw accountNotAllowed();
  return user;
}
readUserToEdit.reads = topics();
