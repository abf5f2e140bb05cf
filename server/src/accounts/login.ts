import type { LoginRequest } from '@point-sale/core/access/api';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';
import { retireTablet } from './sign-outs';
import { enrolTablet } from './tablets';

export async function logIn({ engine, checkPassword }: Services, request: LoginRequest, address: string) {
  const { email, password, previousTabletId } = request;
  const account = await engine.db
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const right = await checkPassword({ address, email, password, passwordHash: account?.passwordHash });
  if (!account || !right) throw new HttpError(401, 'Wrong e-mail address or password.');

  return engine.transaction(async (trx) => {
    const { caller, session } = await enrolTablet(trx, account.businessId, account.userId);
    // Tablets' ids are no secret, so a manager may name only their own account's.
    const whose = caller.account.role === 'owner' ? {} : { accountId: caller.accountId };
    if (previousTabletId) await retireTablet(engine, trx, caller, { id: previousTabletId, ...whose });
    return session;
  });
}
