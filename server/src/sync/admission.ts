import { authorize } from '@point-sale/core/access/authorize';
import type { Member } from '@point-sale/core/access/permissions';
import { byId, groupBy } from '@point-sale/core/collections';
import { currencyDigits } from '@point-sale/core/money/currency';
import { Refusal } from '@point-sale/core/refusal';
import { compareChanges, parseChange, type Change } from '@point-sale/core/sync/changes';
import { checkChange } from '@point-sale/core/sync/check-change';
import { subjectOf } from '@point-sale/core/sync/subjects';
import { loadMembers } from '../accounts/members';
import type { Database } from '../database/tables';
import { guardForeignProducts } from './foreign-products';
import { readChangesBy, type Sender } from './log';
import { archivesWithoutReplacement, readRateChoices, requireUnused } from './rates-in-use';

export interface Admitted {
  change: Change;
  /** Set when the change is now a user's latest version. */
  member: Member | null;
}

/** A change that is sent again may have gained an approver, or defaults that its schema has since been given. */
const isRepeat = (stored: Change, change: Change) =>
  JSON.stringify(parseChange(stored)) === JSON.stringify({ ...change, approverId: stored.approverId });

/**
 * Loads what a batch is judged by. The function that it returns takes the changes in order, each
 * against the log and those before it. It throws a `Refusal`, or returns null for a repeat.
 */
export async function prepareAdmission(
  trx: Database,
  { businessId, accountId, vouchedBy, currency }: Sender & { accountId: string; currency: string },
  changes: Change[],
) {
  const ids = changes.map(({ id }) => id);
  const members = await loadMembers(trx, businessId);
  const known = byId(await readChangesBy(trx, businessId, 'id', ids));
  const subjects = changes.filter(({ id }) => !known.has(id)).map(subjectOf);
  // A restore replays archives that were checked when they were made.
  const needsRateCheck = (change: Change) => !vouchedBy && archivesWithoutReplacement(change);
  const related = byId([
    ...(await readChangesBy(trx, businessId, 'subject', subjects)),
    ...(changes.some(needsRateCheck) ? await readRateChoices(trx, businessId) : []),
  ]);
  const groups = groupBy(related.values(), subjectOf);
  const requireOwnProducts = await guardForeignProducts(trx, businessId, members.get(accountId), changes);

  return (change: Change): Admitted | null => {
    const stored = known.get(change.id);
    if (stored && isRepeat(stored, change)) return null;
    if (stored) throw new Refusal('idTaken', 'Another record already has this id.');

    const subject = subjectOf(change);
    const earlier = (groups.get(subject) ?? []).sort(compareChanges);
    authorize(vouchedBy ? { ...change, actorId: vouchedBy, approverId: null } : change, accountId, members);
    if (change.kind === 'business' && change.data.id !== businessId) {
      throw new Refusal('forbidden', 'That record belongs to another business.');
    }
    requireOwnProducts(change);
    checkChange(change, { currency, currencyDigits: currencyDigits(currency), earlier });
    if (needsRateCheck(change)) {
      requireUnused(
        change,
        [...groups.values()].flatMap((group) => group.sort(compareChanges).slice(-1)),
      );
    }

    known.set(change.id, change);
    groups.set(subject, [...earlier, change]);
    const isLatestUser =
      change.kind === 'user' && earlier.every((other) => compareChanges(other, change) < 0);
    if (isLatestUser) members.set(change.data.id, change.data);
    return { change, member: isLatestUser ? change.data : null };
  };
}
