import type { Change } from '../log/changes';
import { postingOf } from '../log/kinds';
import type { Day } from '../time/days';
import { changesInEffect } from './history';
import type { PostedAmount } from './postings';

/** A reversal has the type and references of its document. */
export interface LedgerEntry extends PostedAmount {
  /** The document, or its reversal. */
  id: string;
  /** 1 for an invoice's difference, which shares its delivery's id. */
  part: number;
  vendorId: string;
  purchaseId: string;
  storeId: string | null;
  day: Day;
  at: number;

  state: 'standing' | 'reversed' | 'reversal';
}

/** What one purchase's changes put on the ledger. A reversal is an entry of its own, on its own day. */
export function ledgerEntries(changes: readonly Change[]): LedgerEntry[] {
  const posted = changesInEffect(changes).flatMap((change) => {
    const figures = postingOf(change);
    return figures ? [{ change, figures }] : [];
  });
  return posted.flatMap(({ change, figures: { vendorId, purchaseId, day, amounts } }) =>
    amounts.flatMap((posting, part): LedgerEntry[] => {
      const { id, storeId, at } = change;
      const entry = { id, part, vendorId, purchaseId, storeId, day, at, ...posting };
      const undo = posted.find(
        ({ figures }) => figures.reversesId === id && (part > 0 || !figures.differenceOnly),
      );
      if (!undo) return [{ ...entry, state: 'standing' }];
      const stamp = { id: undo.change.id, at: undo.change.at, day: undo.figures.day };
      return [
        { ...entry, state: 'reversed' },
        { ...entry, ...stamp, amount: 0 - entry.amount, state: 'reversal' },
      ];
    }),
  );
}
