import type { SetAccountRequest } from '@point-sale/core/access/api';
import { isActiveOwner, lastOwnerWithSignIn } from '@point-sale/core/access/authorize';
import { mayManage, type Member, type Members } from '@point-sale/core/access/permissions';
import type { LoggedChange } from '@point-sale/core/log/changes';
import type { Database, Tables } from '../database/tables';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';
import { mayHaveAccount, type Caller } from './caller';
import { loadMembers } from './members';
import { hashPassword } from './passwords';

const isUniqueViolation = ({ code }: { code?: string }) =>
  code === 'SQLITE_CONSTRAINT_UNIQUE' || code === '23505';

/** Gives a user a sign-in, or replaces theirs. */
export async function saveAccount(db: Database, account: Tables['accounts']) {
  const { email, passwordHash } = account;
  await db
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.columns(['businessId', 'userId']).doUpdateSet({ email, passwordHash }))
    .execute()
    .catch((error: NodeJS.ErrnoException) => {
      throw isUniqueViolation(error)
        ? new HttpError(409, 'That e-mail address already has an account.')
        : error;
    });
}

/** A tablet stays signed in for months, so whoever holds it must show that the account is theirs. */
export async function confirmPassword(
  { engine, checkPassword }: Services,
  { caller, ip }: { caller: Caller; ip: string },
  password: string,
  userId = caller.accountId,
) {
  const account = await engine.db
    .selectFrom('accounts')
    .selectAll()
    .where('businessId', '=', caller.businessId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!account)
    throw new HttpError(400, 'This user has no sign-in. An owner can set their PIN in Users & roles.');
  if (!(await checkPassword({ ...account, address: ip, password })))
    throw new HttpError(403, 'Wrong password.');
  return account;
}

/** Returns a check of one user's edit, since owners who have only a PIN could never sign a tablet in. */
export async function guardLastSignIn(db: Database, businessId: string, changes: LoggedChange[]) {
  const accounts = changes.some(({ kind }) => kind === 'user')
    ? await db.selectFrom('accounts').select('userId').where('businessId', '=', businessId).execute()
    : [];
  return (after: Member, members: Members) => {
    const owners = accounts.filter(({ userId }) => isActiveOwner(members.get(userId)));
    if (owners.length === 1 && owners[0]?.userId === after.id && !isActiveOwner(after))
      throw lastOwnerWithSignIn();
  };
}

export async function listAccounts(db: Database, { businessId, account }: Caller) {
  const members = await loadMembers(db, businessId);
  const accounts = await db
    .selectFrom('accounts')
    .select(['userId', 'email'])
    .where('businessId', '=', businessId)
    .orderBy('email')
    .execute();
  return accounts.filter(({ userId }) => {
    const member = members.get(userId);
    return member && mayManage(account, member);
  });
}

export async function giveAccount(db: Database, { businessId, account }: Caller, request: SetAccountRequest) {
  const { userId, email, newPassword } = request;
  const member = (await loadMembers(db, businessId)).get(userId);
  if (!member) throw new HttpError(404, 'The server does not have this user yet. Sync, then try again.');
  if (!mayManage(account, member)) throw new HttpError(403, 'This account cannot manage that user.');
  if (!mayHaveAccount(member))
    throw new HttpError(403, 'Only an active manager or owner can have a sign-in.');
  await saveAccount(db, { businessId, userId, email, passwordHash: await hashPassword(newPassword) });
}
