import { randomBytes, randomUUID } from 'node:crypto';
import type { RegisterRequest } from '@point-sale/core/access/api';
import type { User } from '@point-sale/core/access/schemas';
import { suggestStoreCode } from '@point-sale/core/business/numbering';
import type { Change } from '@point-sale/core/log/changes';
import { inScope } from '../database/engine';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';
import { newLogEpoch } from '../sync/cursor';
import { appendToLog } from '../sync/log';
import { saveAccount } from './accounts';
import { saveMember } from './members';
import { hashPassword } from './passwords';
import { enrolTablet } from './tablets';

const SERVER = 'server';

function foundingChanges(request: RegisterRequest, businessId: string, owner: User, at: number): Change[] {
  const { businessName, currency, storeName, timeZone = 'UTC' } = request;
  const envelope = () => ({
    id: randomUUID(),
    storeId: null,
    tabletId: SERVER,
    actorId: owner.id,
    approverId: null,
    at,
    stamp: at,
  });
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

export async function registerBusiness({ engine, config }: Services, request: RegisterRequest) {
  if (!config.signUpOpen) throw new HttpError(403, 'This server is not taking new businesses.');
  const passwordHash = await hashPassword(request.password);
  const businessId = randomUUID();
  const owner: User = {
    id: randomUUID(),
    displayName: request.ownerName ?? 'Owner',
    role: 'owner',
    storeIds: [],
    active: true,
  };

  return inScope(engine, { businessId, accountId: null }, async (trx) => {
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
    const changes = foundingChanges(request, businessId, owner, config.now());
    await appendToLog(
      trx,
      { businessId, tabletId: SERVER, vouchedBy: null },
      changes.map((change) => ({ change })),
    );
    return (await enrolTablet(trx, businessId, owner.id)).session;
  });
}
