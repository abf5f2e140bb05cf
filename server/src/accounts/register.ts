import { randomBytes, randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { RegisterRequest } from '@point-sale/core/access/api';
import type { User } from '@point-sale/core/access/schemas';
import { suggestStoreCode } from '@point-sale/core/business/numbering';
import type { Change } from '@point-sale/core/sync/changes';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';
import { appendToLog } from '../sync/log';
import { saveMember } from './members';
import { enrolTablet } from './tablets';

const SERVER = 'server';

function foundingChanges(request: RegisterRequest, businessId: string, owner: User, at: number): Change[] {
  const { businessName, currency, storeName, timeZone = 'UTC' } = request;
  const stamp = () => ({
    id: randomUUID(),
    storeId: null,
    tabletId: SERVER,
    actorId: owner.id,
    approverId: null,
    at,
  });
  const business = {
    id: businessId,
    name: businessName,
    currency,
    taxNumber: '',
    defaultRateId: null,
    taxSetupDone: false,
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
    { ...stamp(), kind: 'business', data: business },
    { ...stamp(), kind: 'store', storeId: store.id, data: store },
    { ...stamp(), kind: 'user', data: owner },
  ];
}

export async function registerBusiness({ db, now }: Services, request: RegisterRequest) {
  const passwordHash = await hash(request.password);
  const businessId = randomUUID();
  const owner: User = {
    id: randomUUID(),
    displayName: request.ownerName ?? 'Owner',
    role: 'owner',
    storeIds: [],
    active: true,
  };

  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('businesses')
      .values({
        id: businessId,
        currency: request.currency,
        pinKey: randomBytes(32).toString('hex'),
        lastSeq: 0,
        tabletCount: 0,
      })
      .execute();
    const account = await trx
      .insertInto('accounts')
      .values({ businessId, userId: owner.id, email: request.email, passwordHash })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst();
    if (!account) throw new HttpError(409, 'That e-mail address already has an account. Sign in instead.');
    await saveMember(trx, businessId, owner);
    await appendToLog(trx, businessId, SERVER, foundingChanges(request, businessId, owner, now()));
    return enrolTablet(trx, businessId, owner.id);
  });
}
