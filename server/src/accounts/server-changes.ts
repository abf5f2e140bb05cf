import { randomUUID } from 'node:crypto';
import { earlierThan } from '@point-sale/core/log/by-subject';
import type { Envelope, LoggedChange } from '@point-sale/core/log/changes';
import { placeAfter } from '@point-sale/core/log/edits';
import { findRecord, withChange } from '@point-sale/core/log/merge';
import type { Engine } from '../database/engine';
import type { Database } from '../database/tables';
import { appendToLog, lockLog } from '../sync/log';
import { readSubjectsOf, saveRecordVersions } from '../sync/subjects';

// Changes that the server makes itself. The transaction must be in the scope of the whole business.

const SERVER = 'server';

export const serverEnvelope = (actorId: string, at: number): Envelope => ({
  id: randomUUID(),
  storeId: null,
  tabletId: SERVER,
  actorId,
  approverId: null,
  at,
  stamp: at,
});

export async function appendAsServer(
  engine: Engine,
  trx: Database,
  businessId: string,
  changes: LoggedChange[],
) {
  await appendToLog(
    trx,
    { businessId, tabletId: SERVER, vouchedBy: null },
    changes.map((change) => ({ change })),
  );
  await engine.publish(trx, { businessId, topic: 'changes', byTabletId: null });
}

/** Sets fields of a definition, after every edit of them that the server has. */
export async function editAsServer(
  engine: Engine,
  trx: Database,
  businessId: string,
  unplaced: LoggedChange,
) {
  await lockLog(trx, businessId);
  const earlier = earlierThan(unplaced, await readSubjectsOf(trx, businessId, [unplaced]));
  const change = placeAfter(unplaced, earlier);
  await appendAsServer(engine, trx, businessId, [change]);
  const record = findRecord(withChange(earlier, change), change);
  if (record) await saveRecordVersions(trx, businessId, [record]);
}
