import { spread, sum } from '../money/arithmetic';
import { ratePct, taxLine } from '../tax/line-tax';
import type { AppliedRate } from '../tax/schemas';
import type { Expense } from './schemas';

/** What an amount that was paid holds at a rate. The receipt has the last word, so this is only a proposal. */
export const taxIncludedIn = (amount: number, rate: AppliedRate) =>
  sum(taxLine(amount, { ...rate, inclusive: true }).taxes);

/** The stated tax, divided between the parts of its rate. With no rate that could hold it, it stays whole. */
export function splitExpenseTax({ tax, rate }: Pick<Expense, 'tax' | 'rate'>) {
  if (!rate || ratePct(rate) === 0 || tax === 0) return { rate: null, taxes: [tax] };
  return {
    rate,
    taxes: spread(
      tax,
      rate.parts.map(({ pct }) => pct),
    ),
  };
}
