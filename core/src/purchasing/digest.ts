import type { Change, ChangeKind, ChangeOf } from '../sync/changes';
import { invoiceDifference } from './pricing';
import type { LedgerDigest, VendorEntry } from './schemas';

/** The facts that move a vendor's balance, which spans all stores. */
export const ledgerKinds = [
  'delivery',
  'vendorReturn',
  'vendorEntry',
  'reversal',
] as const satisfies ChangeKind[];
export type LedgerChange = ChangeOf<(typeof ledgerKinds)[number]>;

export const isLedgerChange = (change: Change): change is LedgerChange =>
  ledgerKinds.some((kind) => kind === change.kind);

/** 1 if the entry raises what the shop owes. */
export const signOf = ({ type }: Pick<VendorEntry, 'type'>) =>
  type === 'payment' || type === 'creditNote' ? -1 : 1;

function amountsOf({ kind, data }: LedgerChange): number[] {
  switch (kind) {
    case 'delivery':
      return invoiceDifference(data) === 0 ? [data.total] : [data.total, invoiceDifference(data)];
    case 'vendorReturn':
      return [0 - data.total];
    case 'vendorEntry':
      return [signOf(data) * data.amount];
    case 'reversal':
      return [];
  }
}

export function ledgerFigures(change: LedgerChange): LedgerDigest {
  const { vendorId, day, purchaseId } = change.data;
  const reversal = change.kind === 'reversal' ? change.data : null;
  return {
    vendorId,
    day,
    purchaseId,
    amounts: amountsOf(change),
    reversesId: reversal?.targetId ?? null,
    differenceOnly: reversal?.differenceOnly ?? false,
  };
}

/** What a manager of another store receives in place of a change of one of the `ledgerKinds`. */
export function toLedgerDigest(change: Change): ChangeOf<'ledgerDigest'> {
  if (!isLedgerChange(change)) throw new Error(`A ${change.kind} is not on the vendor ledger.`);
  const { id, tabletId, at } = change;
  const anonymous = { storeId: null, actorId: 'another-store', approverId: null };
  return { id, kind: 'ledgerDigest', ...anonymous, tabletId, at, data: ledgerFigures(change) };
}
