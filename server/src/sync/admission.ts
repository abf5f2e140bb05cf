import { authorize } from '@point-sale/core/access/authorize';
import { byId, groupBy } from '@point-sale/core/collections';
import { addToSubjects, earlierThan } from '@point-sale/core/log/by-subject';
import type { Change, LoggedChange } from '@point-sale/core/log/changes';
import { checkChange, requireNothingUndone } from '@point-sale/core/log/check-change';
import { isDefinition, rulesOf, subjectOf } from '@point-sale/core/log/kinds';
import { findRecord, mergeEdits } from '@point-sale/core/log/merge';
import { parseChange } from '@point-sale/core/log/parse';
import { Refusal } from '@point-sale/core/refusal';
import { dequal } from 'dequal';
import { currencyDigits } from '@point-sale/core/money/currency';
import { guardLastSignIn } from '../accounts/accounts';
import { loadMembers } from '../accounts/members';
import type { Database } from '../database/tables';
import { guardForeignProducts } from './foreign-products';
import { readChangesBy, type Appended, type Sender } from './log';
import { readSubjectsOf, readTakenBeforeUpdate } from './subjects';

export interface Admitted extends Appended {
  /** For a definition, the record as it now stands. */
  record: Change | undefined;
}

/** A change that is sent again may have gained an approver. */
const isRepeat = (stored: LoggedChange, change: LoggedChange) =>
  dequal(parseChange(stored), { ...change, approverId: stored.approverId });

function businessCheckOf({ kind, data }: LoggedChange) {
  const { businessCheck } = rulesOf(kind);
  return businessCheck?.appliesTo(data) ? businessCheck : undefined;
}

/**
 * Loads what a batch is judged by. The function that it returns takes the changes in order, each
 * against the log and those before it. It throws a `Refusal`, or returns null for a repeat.
 */
export async function prepareAdmission(
  trx: Database,
  { businessId, accountId, vouchedBy, currency }: Sender & { accountId: string; currency: string },
  changes: LoggedChange[],
) {
  const members = await loadMembers(trx, businessId);
  const known = byId(
    await readChangesBy(
      trx,
      businessId,
      'id',
      changes.map(({ id }) => id),
    ),
  );
  const fresh = changes.filter(({ id }) => !known.has(id));
  const wider = await readChangesBy(
    trx,
    businessId,
    'kind',
    fresh.flatMap((change) => businessCheckOf(change)?.reads ?? []),
  );
  const subjects = new Map([
    ...groupBy(mergeEdits(wider), subjectOf),
    ...(await readSubjectsOf(trx, businessId, fresh)),
  ]);
  const takenBeforeUpdate = await readTakenBeforeUpdate(trx, businessId, fresh);
  const requireOwnProducts = await guardForeignProducts(trx, businessId, members.get(accountId), changes);
  const requireOwnerWithSignIn = await guardLastSignIn(trx, businessId, fresh);

  return (change: LoggedChange): Admitted | null => {
    const stored = known.get(change.id);
    if (stored && isRepeat(stored, change)) return null;
    if (stored) throw new Refusal('idTaken', 'Another record already has this id.');

    const earlier = earlierThan(change, subjects);
    authorize(vouchedBy ? { ...change, actorId: vouchedBy, approverId: null } : change, accountId, members);
    requireOwnProducts(change);
    const whole = checkChange(change, {
      businessId,
      currency,
      currencyDigits: currencyDigits(currency),
      earlier,
    });
    // A restore replays, in any order, changes that passed these when they were made.
    if (!vouchedBy) {
      requireNothingUndone(change, earlier, takenBeforeUpdate);
      if (whole.kind === 'user') requireOwnerWithSignIn(whole.data, members);
      businessCheckOf(change)?.check(whole, [...subjects.values()].flat());
    }

    addToSubjects(change, subjects);
    const merged = subjects.get(subjectOf(change)) ?? [];
    const record = isDefinition(change) ? findRecord(merged, change) : undefined;
    known.set(change.id, change);
    if (record?.kind === 'user') members.set(record.data.id, record.data);
    return { change, earlier, record };
  };
}
