import type { Change, ChangeOf } from '../sync/changes';
import type { Day } from '../time/days';
import { isLedgerChange, ledgerFigures, type LedgerChange } from './digest';
import { standingChanges } from './history';
import type { LedgerDigest, VendorEntryType } from './schemas';

export type LedgerType = VendorEntryType | 'delivery' | 'invoiceDifference' | 'vendorReturn' | 'otherStore';

export interface LedgerEntry {
  /** The document, or its reversal. */
  id: string;
  /** 1 for an invoice's difference, which shares its delivery's id. */
  part: number;
  vendorId: string;
  purchaseId: string;
  storeId: string | null;
  day: Day;
  at: number;
  /** Of the document, also on its reversal. */
  type: LedgerType;
  reference: string;
  invoiceNumber: string;
  /** Positive raises what the shop owes. */
  amount: number;
  state: 'standing' | 'reversed' | 'reversal';
}

type Posted = LedgerChange | ChangeOf<'ledgerDigest'>;

function describe(
  { kind, data }: Posted,
  part: number,
): Pick<LedgerEntry, 'type' | 'reference' | 'invoiceNumber'> {
  switch (kind) {
    case 'delivery': {
      const type = part === 0 ? 'delivery' : 'invoiceDifference';
      return { type, reference: data.number, invoiceNumber: data.invoiceNumber };
    }
    case 'vendorReturn':
      return { type: 'vendorReturn', reference: data.number, invoiceNumber: '' };
    case 'vendorEntry':
      return { type: data.type, reference: data.reference, invoiceNumber: '' };
    default:
      return { type: 'otherStore', reference: '', invoiceNumber: '' };
  }
}

/** What one purchase's changes put on the ledger. A reversal is an entry of its own, on its own day. */
export function ledgerEntries(changes: readonly Change[]): LedgerEntry[] {
  const posted = standingChanges(changes).flatMap((change): { change: Posted; figures: LedgerDigest }[] => {
    if (change.kind === 'ledgerDigest') return [{ change, figures: change.data }];
    return isLedgerChange(change) ? [{ change, figures: ledgerFigures(change) }] : [];
  });
  return posted.flatMap(({ change, figures: { vendorId, purchaseId, day, amounts } }) =>
    amounts.flatMap((amount, part): LedgerEntry[] => {
      const { id, storeId, at } = change;
      const entry = { id, part, vendorId, purchaseId, storeId, day, at, ...describe(change, part), amount };
      const undo = posted.find(
        ({ figures }) => figures.reversesId === id && (part > 0 || !figures.differenceOnly),
      );
      if (!undo) return [{ ...entry, state: 'standing' }];
      const stamp = { id: undo.change.id, at: undo.change.at, day: undo.figures.day };
      return [
        { ...entry, state: 'reversed' },
        { ...entry, ...stamp, amount: 0 - amount, state: 'reversal' },
      ];
    }),
  );
}
