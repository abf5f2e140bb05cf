import type { Change, ChangeOf, LoggedChange } from '../log/changes';
import { postingOf } from '../log/kinds';
import { withChange } from '../log/merge';
import { restatedReturns } from './documents';

function restatedBy(change: LoggedChange, earlier: readonly Change[]) {
  const before = new Map(restatedReturns(earlier).map(({ id, by }) => [id, by]));
  return restatedReturns(withChange(earlier, change))
    .map(({ id, by }) => ({ id, by: by - (before.get(id) ?? 0) }))
    .filter(({ by }) => by !== 0);
}

/**
 * What a manager of another store receives in place of a change, if that is on a vendor's ledger.
 * `earlier` is what the change was checked against.
 */
export function toLedgerDigest(
  change: LoggedChange,
  earlier: readonly Change[],
): ChangeOf<'ledgerDigest'> | null {
  const posting = postingOf(change);
  if (!posting) return null;
  const { id, tabletId, at, stamp } = change;
  const anonymous = { storeId: null, actorId: 'another-store', approverId: null };
  const amounts = posting.amounts.map(({ amount }) => amount);
  const data = { ...posting, amounts, restates: restatedBy(change, earlier) };
  return { id, kind: 'ledgerDigest', ...anonymous, tabletId, at, stamp, data };
}
