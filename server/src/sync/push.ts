import { parseChange } from '@point-sale/core/log/parse';
import { fromStored } from '@point-sale/core/log/stored';
import { Refusal } from '@point-sale/core/refusal';
import type { PushAnswer, Rejection } from '@point-sale/core/sync/api';
import type { FastifyBaseLogger } from 'fastify';
import type { Caller } from '../accounts/caller';
import { saveMember } from '../accounts/members';
import { followPushedAccess } from '../accounts/sign-outs';
import { inScope } from '../database/engine';
import type { Database } from '../database/tables';
import { aboutField, serverFaults } from '../http/errors';
import type { Services } from '../http/services';
import { prepareAdmission, type Admitted } from './admission';
import { compareWithLog, readSeen, storesDigest, writeCursor } from './cursor';
import { appendToLog, lockLog, type Sender } from './log';
import { saveRecordVersions } from './subjects';

function rejectionOf(id: string, error: unknown, log: FastifyBaseLogger): Rejection {
  if (error instanceof Refusal) {
    const reason = error.code === 'invalid' ? aboutField(error.field, error.message) : error.message;
    return { id, status: 403, reason, code: error.code };
  }
  // The checks are pure, so it would fail the same way on every retry and hold up the tablet's other changes.
  log.error({ err: error, changeId: id }, 'a change could not be checked');
  return { id, status: 403, reason: 'The server could not check this change.', code: 'invalid' };
}

/** Writes up to each edit of a user in turn, so that the database's rules see the staff as the checks did. */
async function writeAdmitted(trx: Database, sender: Sender, admitted: Admitted[]) {
  let run: Admitted[] = [];
  let lastSeq: number | undefined;
  for (const [index, one] of admitted.entries()) {
    const member = one.record?.kind === 'user' && one.record.data;
    run.push(one);
    if (!member && index < admitted.length - 1) continue;
    lastSeq = await appendToLog(trx, sender, run);
    if (member) await saveMember(trx, sender.businessId, member);
    run = [];
  }
  await saveRecordVersions(
    trx,
    sender.businessId,
    admitted.flatMap(({ record }) => record ?? []),
  );
  return lastSeq;
}

export async function pushChanges(
  services: Services,
  caller: Caller,
  offer: { changes: { id: string }[]; restoring: boolean; seen: string },
  log: FastifyBaseLogger,
): Promise<PushAnswer> {
  const { engine } = services;
  const { businessId, tabletId, accountId } = caller;
  const sender = { businessId, tabletId, vouchedBy: offer.restoring ? accountId : null };
  const accepted: string[] = [];
  const rejected: Rejection[] = [];
  function sift<Item extends { id: string }, T>(items: Item[], judge: (item: Item) => T): T[] {
    const passed: T[] = [];
    for (const item of items) {
      try {
        passed.push(judge(item));
      } catch (error) {
        rejected.push(rejectionOf(item.id, error, log));
      }
    }
    return passed;
  }
  const changes = sift(offer.changes, (stored) => parseChange(fromStored(stored)));

  // The checks read the whole business, since an id or a subject may be taken in another store.
  const cursor = await inScope(engine, { businessId, accountId: null }, async (trx) => {
    const { currency, logEpoch, lastSeq } = await lockLog(trx, businessId);
    const before = await compareWithLog(trx, businessId, { logEpoch, lastSeq }, readSeen(offer.seen));
    if (before.hasLost) throw serverFaults.logChanged();
    const admit = await prepareAdmission(trx, { ...sender, accountId, currency }, changes);
    const admitted = sift(changes, (change) => {
      const fresh = admit(change);
      accepted.push(change.id);
      return fresh;
    }).filter((fresh) => fresh !== null);

    await engine.enter(trx, caller);
    const seq = (await writeAdmitted(trx, sender, admitted)) ?? lastSeq;
    await followPushedAccess(services, trx, caller, admitted);
    if (seq > lastSeq) await engine.publish(trx, { businessId, topic: 'changes', byTabletId: tabletId });

    await engine.enter(trx, { businessId, accountId: null });
    const { logEnd } = await compareWithLog(trx, businessId, { logEpoch, lastSeq: seq }, []);
    return writeCursor({ ...logEnd, stores: storesDigest(caller.account), startedAt: seq, seq });
  });

  if (rejected.length > 0) {
    const codes = [...new Set(rejected.map(({ code }) => code))];
    log.info({ businessId, tabletId, count: rejected.length, codes }, 'changes refused');
  }
  return { accepted, rejected, cursor };
}
