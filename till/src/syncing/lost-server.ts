import type { LoginRequest } from '@point-sale/core/access/api';
import { signInAnswer } from '@point-sale/core/access/api';
import { mergeEdits, versionsOf } from '@point-sale/core/log/merge';
import { fromStoredRow, toStored } from '@point-sale/core/log/stored';
import { ownSubject } from '@point-sale/core/log/subjects';
import { Refusal } from '@point-sale/core/refusal';
import type { RefillForm } from '@point-sale/core/sync/refill';
import { logIn } from '../access/session';
import { readWorkplace, type Operator } from '../operations/operator';
import { atFieldByStatus, callServer, createHttp } from '../sync/http';
import type { Session, Till } from '../till';

// The ways back for a tablet that its server does not know. Each gives a new session for the same database,
// whose first sync sends all that the server lacks.

/** Any tablet can do this, once an owner has unlocked it. It is then signed in as that owner. */
export async function refillServer(operator: Operator, form: RefillForm): Promise<Session> {
  const { db, session } = operator.till;
  const { user } = await readWorkplace(operator);
  if (user.role !== 'owner') throw new Refusal('forbidden', 'Only an owner can refill the server.');

  const rows = await db
    .selectFrom('changes')
    .select('body')
    .where((row) => row.and({ subject: ownSubject('user', user.id), state: 'synced' }))
    .execute();
  const owner = mergeEdits(rows.map(fromStoredRow)).flatMap(versionsOf).map(toStored);
  const { serverUrl, businessId, currency, pinKey } = session;
  const request = {
    method: 'POST',
    url: '/auth/refill',
    data: { ...form, businessId, currency, pinKey, owner },
  };
  const answer = await callServer(createHttp(serverUrl), request, signInAnswer).catch(
    atFieldByStatus({ 403: 'code', 409: 'email' }),
  );
  return { ...answer, serverUrl, email: form.email };
}

export async function signInAgain({ device, session }: Till, account: LoginRequest): Promise<Session> {
  const renewed = await logIn(device, session.serverUrl, account);
  if (renewed.businessId === session.businessId) return renewed;
  throw new Refusal('otherBusiness', 'That account belongs to another business.').at('email');
}
