import { ofKind, type ChangeOf } from '@point-sale/core/log/changes';
import type { Engine } from '../database/engine';
import type { Database } from '../database/tables';
import type { Services } from '../http/services';
import type { Admitted } from '../sync/admission';
import { lockLog, readChangesBy } from '../sync/log';
import { mayHaveAccount, type Caller } from './caller';
import { appendAsServer, serverEnvelope } from './server-changes';

const announce = (engine: Engine, trx: Database, businessId: string) =>
  engine.publish(trx, { businessId, topic: 'access', byTabletId: null });

const signingOut = (trx: Database, businessId: string) =>
  trx
    .updateTable('tablets')
    .set({ signedOut: 1 })
    .where((row) => row.and({ businessId, signedOut: 0 }));

/** Ends a sign-in that its own device has given up. That has dropped the tokens, so no restore can let it back in. */
export async function retireTablet(
  engine: Engine,
  trx: Database,
  { businessId }: Caller,
  which: { id: string; accountId?: string },
) {
  await signingOut(trx, businessId)
    .where((row) => row.and(which))
    .execute();
  await announce(engine, trx, businessId);
}

/**
 * Signs tablets out from afar, and returns how many. Each sign-out is also a fact in the log, so that the other
 * tablets bring it back to a server that has lost it.
 */
export async function signOutTablets(
  { engine, config }: Services,
  trx: Database,
  { businessId, accountId: actorId }: Caller,
  which: { id: string } | { accountId: string },
  { lost = false, sparing = '' } = {},
) {
  await engine.enter(trx, { businessId, accountId: null });
  await lockLog(trx, businessId);
  const tablets = await signingOut(trx, businessId)
    .set({ lost: lost ? 1 : 0 })
    .where((row) => row.and(which))
    .where('id', '!=', sparing)
    .returning(['id as tabletId', 'accountId'])
    .execute();
  if (tablets.length === 0) return 0;

  const facts = tablets.map((tablet): ChangeOf<'tabletSignOut'> => ({
    ...serverEnvelope(actorId, config.now()),
    // A sign-out that is repeated after a restore is the same fact.
    id: `${lost ? 'lost' : 'signedOut'}:${tablet.tabletId}`,
    kind: 'tabletSignOut',
    data: { ...tablet, lost },
  }));
  const logged = await readChangesBy(
    trx,
    businessId,
    'id',
    facts.map(({ id }) => id),
  );
  const fresh = facts.filter((fact) => !logged.some(({ id }) => id === fact.id));
  await appendAsServer(engine, trx, businessId, fresh);
  await announce(engine, trx, businessId);
  return tablets.length;
}

/** A tablet that the server has forgotten gets a row, or it would take its sign-out for an outage and sell on. */
async function bringBack(trx: Database, businessId: string, { data }: ChangeOf<'tabletSignOut'>) {
  const { tabletId: id, accountId } = data;
  const ended = { signedOut: 1, ...(data.lost && ({ lost: 1 } as const)) } as const;
  await trx
    .insertInto('tablets')
    .values({ id, businessId, accountId, letters: '', deviceHash: '', failed: 0, ...ended })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(ended)
        .where('tablets.businessId', '=', businessId)
        .where('tablets.accountId', '=', accountId),
    )
    .execute();
}

/** Acts on the sign-outs in a push, and signs out for good the tablets of each user who lost their standing in it. */
export async function followPushedAccess(
  services: Services,
  trx: Database,
  caller: Caller,
  admitted: Admitted[],
) {
  const signOuts = ofKind(
    admitted.map(({ change }) => change),
    'tabletSignOut',
  );
  for (const signOut of signOuts) await bringBack(trx, caller.businessId, signOut);
  if (signOuts.length > 0) await announce(services.engine, trx, caller.businessId);

  for (const { record } of admitted) {
    if (record?.kind === 'user' && !mayHaveAccount(record.data))
      await signOutTablets(services, trx, caller, { accountId: record.data.id });
  }
}
