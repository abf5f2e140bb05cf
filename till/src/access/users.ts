import { worksIn } from '@point-sale/core/access/permissions';
import { roles, type User } from '@point-sale/core/access/schemas';
import { readRecords } from '../log/records';
import { write } from '../log/write';
import type { Till } from '../till';
import type { Operator } from './operator';
import { recordPin } from './pins';

/** Creates a user, or edits one when `id` is given. A PIN is set only when one is given. */
export const saveUser = (
  operator: Operator,
  { pin, ...input }: Omit<User, 'id'> & { id?: string; pin?: string },
) =>
  write(operator, async (writer) => {
    const user = { ...input, id: input.id ?? writer.newId() };
    writer.record('user', user);
    if (pin !== undefined) await recordPin(operator.till, writer, user, pin);
    return user.id;
  });

/** Who can unlock the till in a store, owners first. */
export async function listStaff(till: Till, storeId: string): Promise<User[]> {
  const { user: users } = await readRecords(till.db, ['user']);
  return users
    .filter((user) => user.active && worksIn(user, storeId))
    .sort(
      (a, b) => roles.indexOf(a.role) - roles.indexOf(b.role) || a.displayName.localeCompare(b.displayName),
    );
}
