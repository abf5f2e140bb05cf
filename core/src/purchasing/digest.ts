import type { ChangeOf, LoggedChange } from '../log/changes';
import { postingOf } from '../log/kinds';

/** What a manager of another store receives in place of a change, if that is on a vendor's ledger. */
export function toLedgerDigest(change: LoggedChange): ChangeOf<'ledgerDigest'> | null {
  const posting = postingOf(change);
  if (!posting) return null;
  const { id, tabletId, at, stamp } = change;
  const anonymous = { storeId: null, actorId: 'another-store', approverId: null };
  const data = { ...posting, amounts: posting.amounts.map(({ amount }) => amount) };
  return { id, kind: 'ledgerDigest', ...anonymous, tabletId, at, stamp, data };
}
