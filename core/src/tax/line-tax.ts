import { HUNDRED_PERCENT, scale, spread, sum, sumBy } from '../money/arithmetic';
import type { AppliedRate } from './schemas';

export const ratePct = (rate: Pick<AppliedRate, 'parts'>) => sumBy(rate.parts, (part) => part.pct);

/** Each part's tax on `net`, rounded on its own, and what the line then costs. */
export function taxLine(net: number, rate: AppliedRate | null): { taxes: number[]; total: number } {
  if (!rate) return { taxes: [], total: net };
  const divisor = HUNDRED_PERCENT + (rate.inclusive ? ratePct(rate) : 0);
  const taxes = rate.parts.map((part) => scale(net, part.pct, divisor));
  return { taxes, total: rate.inclusive ? net : net + sum(taxes) };
}

/** Divides a tax that was given as one sum. */
export const amongParts = (tax: number, { parts }: AppliedRate) =>
  spread(
    tax,
    parts.map(({ pct }) => pct),
  );

export interface TaxedLine {
  rate: AppliedRate | null;
  taxes: number[];
  total: number;
}

export const withoutTax = (line: Pick<TaxedLine, 'taxes' | 'total'>) => line.total - sum(line.taxes);
