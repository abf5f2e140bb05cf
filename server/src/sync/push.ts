import { isDeepStrictEqual } from 'node:util';
import { authorize } from '@point-sale/core/access/authorize';
import { byId, groupBy } from '@point-sale/core/collections';
import { currencyDigits } from '@point-sale/core/money/currency';
import { Refusal } from '@point-sale/core/refusal';
import type { PushAnswer, Rejection } from '@point-sale/core/sync/api';
import { compareChanges, parseChange, type Change } from '@point-sale/core/sync/changes';
import { checkChange } from '@point-sale/core/sync/check-change';
import { subjectOf } from '@point-sale/core/sync/subjects';
import { loadMembers, saveMember } from '../accounts/members';
import type { Caller } from '../accounts/tablets';
import type { Services } from '../http/services';
import { scopeOf, writeCursor } from './cursor';
import { appendToLog, readChangesBy } from './log';

export async function pushChanges(
  services: Services,
  caller: Caller,
  offered: { id: string }[],
): Promise<PushAnswer> {
  const { businessId } = caller;
  const accepted: string[] = [];
  const rejected: Rejection[] = [];
  function attempt<T>(id: string, step: () => T): T[] {
    try {
      return [step()];
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push({ id, status: 403, reason: error.message, code: error.code });
      return [];
    }
  }
  const changes = offered.flatMap((value) => attempt(value.id, () => parseChange(value)));
  const fresh: Change[] = [];

  const lastSeq = await services.db.transaction().execute(async (trx) => {
    const { currency } = await trx
      .selectFrom('businesses')
      .select('currency')
      .where('id', '=', businessId)
      .executeTakeFirstOrThrow();
    const members = await loadMembers(trx, businessId);
    const known = byId(
      await readChangesBy(
        trx,
        businessId,
        'id',
        changes.map(({ id }) => id),
      ),
    );
    const groups = groupBy(
      await readChangesBy(trx, businessId, 'subject', changes.map(subjectOf)),
      subjectOf,
    );
    const editedMembers = new Set<string>();

    function admit(change: Change) {
      const stored = known.get(change.id);
      if (stored) {
        if (isDeepStrictEqual({ ...stored, approverId: null }, { ...change, approverId: null })) return;
        throw new Refusal('idTaken', 'Another record already has this id.');
      }
      const earlier = (groups.get(subjectOf(change)) ?? []).toSorted(compareChanges);
      authorize(change, caller.account.id, members);
      checkChange(change, { currency, currencyDigits: currencyDigits(currency), earlier });

      fresh.push(change);
      known.set(change.id, change);
      groups.set(subjectOf(change), [...earlier, change]);
      if (change.kind === 'user' && earlier.every((version) => compareChanges(version, change) < 0)) {
        members.set(change.data.id, change.data);
        editedMembers.add(change.data.id);
      }
    }
    for (const change of changes) accepted.push(...attempt(change.id, () => (admit(change), change.id)));

    const last = await appendToLog(trx, businessId, caller.tabletId, fresh);
    for (const member of members.values())
      if (editedMembers.has(member.id)) await saveMember(trx, businessId, member);
    return last;
  });

  if (fresh.length > 0) services.events.announce(businessId, caller.tabletId);
  const cursor = writeCursor({
    epoch: services.logEpoch,
    scope: scopeOf(caller.account),
    startedAt: lastSeq,
    seq: lastSeq,
  });
  return { accepted, rejected, cursor };
}
