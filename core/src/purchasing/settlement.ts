import { compareText } from '../collections';
import type { Day } from '../time/days';

/** One standing document of a vendor's account: a debt if its amount is positive, and otherwise a credit. */
export interface AccountEntry {
  id: string;
  amount: number;
  dueDay: Day;
  stamp: number;
  holdsDeliveries: boolean;
  /** The deliveries that an invoice holds, or the debts and deliveries that a credit names. */
  names: readonly string[];
}

export interface Settlement<Entry> {
  debt: Entry;
  credit: Entry;
  amount: number;
}

type Ordered = Pick<AccountEntry, 'id' | 'stamp' | 'dueDay'>;

const asMade = (a: Ordered, b: Ordered) => a.stamp - b.stamp || compareText(a.id, b.id);
export const earliestDueFirst = (a: Ordered, b: Ordered) => compareText(a.dueDay, b.dueDay) || asMade(a, b);

/** Step 1: credits, in the order they were made, settle the debts that they name. */
export function settleNamed<Entry extends AccountEntry>(entries: readonly Entry[]) {
  const unsettled = (entry: Entry) => ({ entry, left: Math.abs(entry.amount) });
  const debts = entries
    .filter(({ amount }) => amount > 0)
    .sort(earliestDueFirst)
    .map(unsettled);
  const credits = entries
    .filter(({ amount }) => amount < 0)
    .sort(asMade)
    .map(unsettled);
  const settlements: Settlement<Entry>[] = [];

  function apply(credit: (typeof credits)[number], debt: typeof credit) {
    const amount = Math.min(credit.left, debt.left);
    if (amount === 0) return;
    credit.left -= amount;
    debt.left -= amount;
    settlements.push({ debt: debt.entry, credit: credit.entry, amount });
  }

  const holders = new Map(
    debts.flatMap((debt) =>
      [debt.entry.id, ...(debt.entry.holdsDeliveries ? debt.entry.names : [])].map(
        (id) => [id, debt] as const,
      ),
    ),
  );
  for (const credit of credits) {
    const named = credit.entry.names.flatMap((id) => holders.get(id) ?? []);
    for (const debt of named.sort((a, b) => earliestDueFirst(a.entry, b.entry))) apply(credit, debt);
  }
  return { debts, credits, settlements, apply };
}

/** Both steps, on a whole account: what is left of the credits then settles the remaining debts, earliest due first. */
export function settleAccount<Entry extends AccountEntry>(entries: readonly Entry[]) {
  const { debts, credits, settlements, apply } = settleNamed(entries);
  let next = 0;
  for (const credit of credits) {
    for (let debt = debts[next]; debt && credit.left > 0; debt = debts[next]) {
      apply(credit, debt);
      if (debt.left === 0) next += 1;
    }
  }
  return { debts, settlements };
}
