import type { Change } from '../log/changes';
import { postingOf } from '../log/kinds';
import { sumBy } from '../money/arithmetic';
import type { Day } from '../time/days';
import { changesInEffect, restatedReturns } from './documents';
import type { PostedAmount, Posting } from './postings';

/** A reversal has the type and references of its document. */
export interface LedgerEntry extends PostedAmount {
  /** The document, or its reversal. */
  id: string;
  /** 1 for an invoice note's difference, which shares its delivery's id. */
  part: number;
  vendorId: string;
  /** A credit note has a further entry, to add to its own, in each purchase where its returns have since moved. */
  purchaseId: string;
  storeId: string | null;
  day: Day;
  /** An invoice's. Any other debt is due by the vendor's terms. */
  dueDay: Day | null;
  stamp: number;
  state: 'standing' | 'reversed' | 'reversal';
}

type Posted = Posting & Pick<Change, 'id' | 'stamp' | 'storeId'>;

/** The deliveries that an invoice holds, or the debts that a credit names. */
function namesOf(document: Posted, posted: readonly Posted[]): string[] {
  if (document.settles) return [...document.holds, ...document.settles];
  const isCredit = ({ amounts }: Posted) => (amounts[0]?.amount ?? -1) < 0;
  const isEarlierDebt = (other: Posted) =>
    other.purchaseId === document.purchaseId && other.stamp <= document.stamp && !isCredit(other);
  const delivery = isCredit(document) && posted.findLast(isEarlierDebt);
  return delivery ? [delivery.id] : [];
}

/**
 * What one purchase's changes put on the ledger. A reversal is an entry of its own, on its own day.
 * A withdrawn invoice and an invoiced delivery have none.
 */
export function ledgerEntries(
  changes: readonly Change[],
  purchaseId: string,
): (LedgerEntry & { names: string[] })[] {
  const posted = changesInEffect(changes).flatMap((change): Posted[] => {
    const posting = postingOf(change);
    return posting ? [{ ...posting, id: change.id, stamp: change.stamp, storeId: change.storeId }] : [];
  });
  const undoOf = (id: string, part = 0) =>
    posted.find(({ reversesId, differenceOnly }) => reversesId === id && (part > 0 || !differenceOnly));
  const invoiced = new Set(posted.flatMap(({ id, holds }) => (undoOf(id) ? [] : holds)));
  const restated = [...restatedReturns(changes), ...posted.flatMap(({ restates }) => restates)];
  const movedBy = (documentId: string) => sumBy(restated, ({ id, by }) => (id === documentId ? by : 0));
  function creditOf(returnId: string) {
    const made = undoOf(returnId) ? undefined : posted.find(({ id }) => id === returnId)?.amounts[0];
    return made ? 0 - made.amount - movedBy(returnId) : 0;
  }

  function amountsHere({ id, amounts, holds, returns, ...document }: Posted): PostedAmount[] {
    if (invoiced.has(id) || (holds.length > 0 && undoOf(id))) return [];
    if (document.purchaseId === purchaseId)
      return amounts.map((one) => ({ ...one, amount: one.amount + movedBy(id) }));
    const moved = sumBy(returns, (made) =>
      made.purchaseId === purchaseId ? creditOf(made.id) - made.total : 0,
    );
    return moved === 0 ? [] : amounts.map((one) => ({ ...one, amount: moved }));
  }

  return posted.flatMap((document) =>
    amountsHere(document).flatMap((amount, part) => {
      const { id, vendorId, storeId, day, dueDay, stamp } = document;
      const entry = { id, part, vendorId, purchaseId, storeId, day, dueDay, stamp, ...amount };
      const undo = undoOf(id, part);
      const entries: LedgerEntry[] = undo
        ? [
            { ...entry, state: 'reversed' },
            {
              ...entry,
              id: undo.id,
              stamp: undo.stamp,
              day: undo.day,
              amount: 0 - entry.amount,
              state: 'reversal',
            },
          ]
        : [{ ...entry, state: 'standing' }];
      return entries.map((one) => ({ ...one, names: undo ? [] : namesOf(document, posted) }));
    }),
  );
}
