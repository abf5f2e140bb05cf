import { randomBytes, randomUUID } from 'node:crypto';
import type { RegisterRequest } from '@point-sale/core/access/api';
import type { User } from '@point-sale/core/access/schemas';
import { suggestStoreCode } from '@point-sale/core/business/numbering';
import type { Change } from '@point-sale/core/log/changes';
import type { Config } from '../config';
import { hasAnyBusiness } from '../database/businesses';
import type { Database } from '../database/tables';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';
import { newLogEpoch } from '../sync/cursor';
import { saveAccount } from './accounts';
import { saveMember } from './members';
import { hashPassword } from './passwords';
import { appendAsServer, serverEnvelope } from './server-changes';
import { enrolTablet } from './tablets';

function foundingChanges(request: RegisterRequest, businessId: string, owner: User, at: number): Change[] {
  const { businessName, currency, storeName, timeZone = 'UTC' } = request;
  const envelope = () => serverEnvelope(owner.id, at);
  const business = {
    id: businessId,
    name: businessName,
    currency,
    taxNumber: '',
    defaultRateId: null,
  };
  const store = {
    id: randomUUID(),
    name: storeName,
    code: suggestStoreCode(storeName),
    timeZone,
    defaultRateId: null,
    active: true,
  };
  return [
    { ...envelope(), kind: 'business', data: business },
    { ...envelope(), kind: 'store', storeId: store.id, data: store },
    { ...envelope(), kind: 'user', data: owner },
  ];
}

async function requireSignUpOpen(db: Database, { signUp }: Config) {
  if (signUp === 'open') return;
  if (signUp === 'closed' || (await hasAnyBusiness(db))) {
    throw new HttpError(
      403,
      'This server is not taking new businesses. Go back and sign in, or have it started with SIGN_UP=open.',
    );
  }
}

/** Holds a row that every server has until the commit, so that only one of two sign-ups at once is the first. */
const awaitOtherSignUps = (trx: Database) =>
  trx.updateTable('serverSettings').set({ key: 'signingKey' }).where('key', '=', 'signingKey').execute();

export async function registerBusiness({ engine, config }: Services, request: RegisterRequest) {
  await requireSignUpOpen(engine.db, config);
  const passwordHash = await hashPassword(request.password);
  const businessId = randomUUID();
  const owner: User = {
    id: randomUUID(),
    displayName: request.ownerName ?? 'Owner',
    role: 'owner',
    storeIds: [],
    active: true,
  };

  return engine.transaction(async (trx) => {
    await awaitOtherSignUps(trx);
    await requireSignUpOpen(trx, config);
    await engine.enter(trx, { businessId, accountId: null });
    await trx
      .insertInto('businesses')
      .values({
        id: businessId,
        currency: request.currency,
        pinKey: randomBytes(32).toString('hex'),
        logEpoch: newLogEpoch(),
        lastSeq: 0,
        tabletCount: 0,
      })
      .execute();
    await saveAccount(trx, { businessId, userId: owner.id, email: request.email, passwordHash });
    await saveMember(trx, businessId, owner);
    await appendAsServer(engine, trx, businessId, foundingChanges(request, businessId, owner, config.now()));
    return (await enrolTablet(trx, businessId, owner.id)).session;
  });
}
