import { hash, verify } from '@node-rs/argon2';
import type { LoginRequest } from '@point-sale/core/access/api';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';
import { enrolTablet, signOutTablet } from './tablets';

export async function logIn({ db }: Services, { email, password, previousTabletId }: LoginRequest) {
  const account = await db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
  // An unknown address costs one hash too, so the time taken does not tell who has an account.
  const matches = await (account ? verify(account.passwordHash, password) : hash(password).then(() => false));
  if (!account || !matches) throw new HttpError(401, 'Wrong e-mail address or password.');

  return db.transaction().execute(async (trx) => {
    if (previousTabletId) await signOutTablet(trx, account.businessId, previousTabletId);
    return enrolTablet(trx, account.businessId, account.userId);
  });
}
