import { notAllowed } from '@point-sale/core/access/authorize';
import { may } from '@point-sale/core/access/permissions';
import type { User } from '@point-sale/core/access/schemas';
import { verifyPin } from '../access/pins';
import { requirePermission, type Operator } from '../operations/operator';

export const approversIn = (users: readonly User[], storeId: string) =>
  users.filter((user) => may(user, 'approve', storeId));

/** Resolves if this is a manager of the store and their PIN. A wrong one counts toward that manager's lockout. */
export async function verifyApprover(operator: Operator, approverId: string, pin: string): Promise<void> {
  const { users } = await requirePermission(operator, 'sell');
  if (!approversIn(users, operator.storeId).some(({ id }) => id === approverId)) throw notAllowed();
  await verifyPin(operator.till, approverId, pin);
}
