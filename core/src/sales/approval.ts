import { HUNDRED_PERCENT, sumBy } from '../money/arithmetic';
import type { Priced } from './pricing';
import type { Discount, Sale } from './schemas';

type Fraction = [numerator: bigint, denominator: bigint];

function keptAfter(discount: Discount | null, amount: number): Fraction {
  if (!discount || amount === 0) return [1n, 1n];
  return 'percent' in discount
    ? [BigInt(HUNDRED_PERCENT - discount.percent), BigInt(HUNDRED_PERCENT)]
    : [BigInt(Math.max(amount - discount.amount, 0)), BigInt(amount)];
}

/** Each line's combined discount as a percentage, rounded up so that comparing with a limit is exact. */
export function discountLevels({ lines, discount }: Priced): number[] {
  const rest = sumBy(lines, (line) => line.gross - line.lineDiscount);
  const [cartKept, cartWhole] = keptAfter(discount, rest);
  return lines.map((line) => {
    if (line.gross === 0) return 0;
    const [kept, whole] = keptAfter(line.discount, line.gross);
    return HUNDRED_PERCENT - Number((BigInt(HUNDRED_PERCENT) * kept * cartKept) / (whole * cartWhole));
  });
}

export const saleNeedsApproval = (sale: Sale) =>
  sale.exemption !== null || discountLevels(sale).some((level) => level > sale.discountLimit);
