import { groupBy } from '../collections';
import { sum, sumBy } from '../money/arithmetic';
import { withoutTax, type TaxedLine } from './line-tax';
import type { AppliedRate, TaxPart } from './schemas';

export interface RateSummary {
  rate: AppliedRate;
  base: number;
  tax: number;
  parts: (TaxPart & { tax: number })[];
}

/** Adds up stored figures per rate, in the order in which the rates first appear. */
export function summarizeTax(lines: readonly TaxedLine[]): RateSummary[] {
  return [...groupBy(lines, (line) => line.rate?.id).values()].flatMap((group) => {
    const rate = group[0]?.rate;
    if (!rate) return [];
    const parts = rate.parts.map((part, index) => ({
      ...part,
      tax: sumBy(group, (line) => line.taxes[index] ?? 0),
    }));
    return { rate, base: sumBy(group, withoutTax), tax: sum(parts.map((part) => part.tax)), parts };
  });
}
