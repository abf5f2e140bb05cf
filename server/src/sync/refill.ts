import { parseChange } from '@point-sale/core/log/parse';
import { mergeEdits } from '@point-sale/core/log/merge';
import { fromStored } from '@point-sale/core/log/stored';
import { Refusal } from '@point-sale/core/refusal';
import type { RefillRequest } from '@point-sale/core/sync/refill';
import { saveAccount } from '../accounts/accounts';
import { letterLeap } from '../accounts/letters';
import { saveMember } from '../accounts/members';
import { hashPassword } from '../accounts/passwords';
import { hashOf } from '../accounts/refresh-tokens';
import { enrolTablet } from '../accounts/tablets';
import type { Database } from '../database/tables';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';
import { newLogEpoch } from './cursor';
import { appendToLog } from './log';

function readOwner(stored: RefillRequest['owner']) {
  try {
    const changes = stored.map((change) => parseChange(fromStored(change)));
    const [record, ...others] = mergeEdits(changes);
    if (record?.kind === 'user' && record.data.role === 'owner' && record.data.active && others.length === 0)
      return { changes, owner: record.data };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  throw new HttpError(400, 'Only an active owner can refill the server.');
}

async function spendCode(trx: Database, code: string) {
  const spent = await trx
    .deleteFrom('serverSettings')
    .where((row) => row.and({ key: 'refillCode', value: hashOf(code) }))
    .returning('key')
    .executeTakeFirst();
  if (!spent)
    throw new HttpError(
      403,
      'That code is wrong or has been used. If the server was refilled, sign in again.',
    );
}

/** Founds a lost business again, under its old id and PIN key, and signs the tablet in as its owner. */
export async function refillBusiness({ engine }: Services, request: RefillRequest) {
  const { businessId, currency, pinKey, email } = request;
  const { changes, owner } = readOwner(request.owner);
  const passwordHash = await hashPassword(request.password);

  return engine.transaction(async (trx) => {
    await spendCode(trx, request.code);
    await engine.enter(trx, { businessId, accountId: null });
    const emptyLog = { logEpoch: newLogEpoch(), lastSeq: 0 };
    const founded = await trx
      .insertInto('businesses')
      .values({ id: businessId, currency, pinKey, ...emptyLog, tabletCount: letterLeap() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!founded) throw new HttpError(400, 'The server has this business already. Sign in again instead.');

    await saveAccount(trx, { businessId, userId: owner.id, email, passwordHash });
    await saveMember(trx, businessId, owner);
    const appended = changes.map((change) => ({ change }));
    await appendToLog(trx, { businessId, tabletId: 'server', vouchedBy: owner.id }, appended);
    return (await enrolTablet(trx, businessId, owner.id)).session;
  });
}
