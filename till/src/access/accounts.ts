import {
  accountsAnswer,
  doneAnswer,
  type ChangePasswordRequest,
  type SetAccountRequest,
} from '@point-sale/core/access/api';
import { isActiveOwner, lastOwnerWithSignIn, notAllowed } from '@point-sale/core/access/authorize';
import { mayManage } from '@point-sale/core/access/permissions';
import type { User } from '@point-sale/core/access/schemas';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { serverOf } from '../sync/client';
import { atFieldByStatus } from '../sync/http';
import type { Till } from '../till';

// Sign-ins live on the server, so all of this needs a connection.

/** A call that repeats the password of the account that this tablet is signed in with. */
export async function postWithPassword(till: Till, url: string, data: { password: string }): Promise<void> {
  await serverOf(till)({ method: 'POST', url, data }, doneAnswer).catch(
    atFieldByStatus({ 403: 'password', 409: 'email' }),
  );
}

const listSignIns = async (till: Till) =>
  (await serverOf(till)({ url: '/auth/accounts' }, accountsAnswer)).accounts;

/** Before the owner whose account this tablet uses steps down. Any other owner who does so leaves that one. */
export async function requireAnotherOwnerWithSignIn(till: Till, users: readonly User[]): Promise<void> {
  const others = users.filter((user) => isActiveOwner(user) && user.id !== till.session.accountId);
  // With no other owner at all, the write itself refuses.
  if (others.length === 0) return;
  const signIns = await listSignIns(till);
  if (!others.some(({ id }) => signIns.some(({ userId }) => userId === id))) throw lastOwnerWithSignIn();
}

export async function readSignIn(operator: Operator, userId: string): Promise<{ email: string | null }> {
  await requirePermission(operator, 'manageUsers');
  const accounts = await listSignIns(operator.till);
  return { email: accounts.find((account) => account.userId === userId)?.email ?? null };
}
readSignIn.reads = topics();

export async function giveSignIn(operator: Operator, request: SetAccountRequest): Promise<void> {
  const { user, users } = await requirePermission(operator, 'manageUsers');
  if (!users.some((target) => target.id === request.userId && mayManage(user, target))) throw notAllowed();
  await postWithPassword(operator.till, '/auth/account', request);
}

export async function changePassword(operator: Operator, request: ChangePasswordRequest) {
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
