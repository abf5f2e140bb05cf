import type { ResetPinRequest, UserPassword } from '@point-sale/core/access/api';
import { inScope } from '../database/engine';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';
import { confirmPassword } from './accounts';
import { mayHaveAccount, type Caller } from './caller';
import { loadMembers } from './members';
import { editAsServer, serverEnvelope } from './server-changes';

interface Call<Body> {
  caller: Caller;
  ip: string;
  body: Body;
}

/** For any user of the caller's business, whichever account the tablet is signed in with. */
export async function confirmUser(services: Services, call: Call<UserPassword>) {
  const { userId, password } = call.body;
  await confirmPassword(services, call, password, userId);
  const member = (await loadMembers(services.engine.db, call.caller.businessId)).get(userId);
  if (!member || !mayHaveAccount(member)) throw new HttpError(403, 'This account can no longer sign in.');
}

/** The server records it, since the tablet's account may be a manager's, which cannot set an owner's PIN. */
export async function resetPin(services: Services, call: Call<ResetPinRequest>) {
  const { engine, config } = services;
  const { businessId } = call.caller;
  const { userId, hash, salt } = call.body;
  await confirmUser(services, call);
  await inScope(engine, { businessId, accountId: null }, (trx) =>
    editAsServer(engine, trx, businessId, {
      ...serverEnvelope(userId, config.now()),
      kind: 'userPin',
      data: { id: userId, hash, salt },
    }),
  );
}
