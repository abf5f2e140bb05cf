import { accountsAnswer, doneAnswer, type SetAccountRequest } from '@point-sale/core/access/api';
import { notAllowed } from '@point-sale/core/access/authorize';
import { mayManage } from '@point-sale/core/access/permissions';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { serverOf } from '../sync/client';
import { ServerRefusal } from '../sync/http';
import type { Till } from '../till';

// Sign-ins live on the server, so all of this needs a connection.

const fieldByStatus: Record<number, string> = { 403: 'password', 409: 'email' };

/** A call that repeats the password of the account that this tablet is signed in with. */
export async function postWithPassword(till: Till, url: string, data: { password: string }): Promise<void> {
  await serverOf(till)({ method: 'POST', url, data }, doneAnswer).catch((error: unknown) => {
    const field = error instanceof ServerRefusal && fieldByStatus[error.status];
    throw field ? error.at(field) : error;
  });
}

export async function readSignIn(operator: Operator, userId: string): Promise<{ email: string | null }> {
  await requirePermission(operator, 'manageUsers');
  const { accounts } = await serverOf(operator.till)({ url: '/auth/accounts' }, accountsAnswer);
  return { email: accounts.find((account) => account.userId === userId)?.email ?? null };
}
readSignIn.reads = topics();

export async function giveSignIn(operator: Operator, request: SetAccountRequest): Promise<void> {
  const { user, users } = await requirePermission(operator, 'manageUsers');
  if (!users.some((target) => target.id === request.userId && mayManage(user, target))) throw notAllowed();
  await postWithPassword(operator.till, '/auth/account', request);
}

export async function changePassword(operator: Operator, request: { password: string; newPassword: string }) {
  await requirePermission(operator, 'manageSettings');
  await postWithPassword(operator.till, '/auth/password', request);
}

const LOG_OUT_WAIT = 3000;

/** Signing out works offline too; the server then retires this tablet at its next sign-in. */
export async function endServerSession(till: Till): Promise<void> {
  await serverOf(till)(
    { method: 'POST', url: '/auth/logout', data: {}, timeout: LOG_OUT_WAIT },
    doneAnswer,
  ).catch(() => {});
}
