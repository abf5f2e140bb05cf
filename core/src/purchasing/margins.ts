import { COST_DIGITS, divideHalfAwayFromZero, HUNDRED_PERCENT, scale } from '../money/arithmetic';
import { ratePct } from '../tax/line-tax';
import type { AppliedRate } from '../tax/schemas';

export interface CostChange {
  before: number;
  after: number;
}

/** The share of a shelf price, less its tax, that is profit. Null for a price of zero. */
export function marginOn(
  { price, rate }: { price: number; rate: AppliedRate | null },
  unitCost: number,
  currencyDigits: number,
): number | null {
  if (price <= 0) return null;
  const withTax = HUNDRED_PERCENT + (rate?.inclusive ? ratePct(rate) : 0);
  const priceAsCost = BigInt(price) * BigInt(10 ** (COST_DIGITS - currencyDigits));
  return HUNDRED_PERCENT - divideHalfAwayFromZero(BigInt(unitCost) * BigInt(withTax), priceAsCost);
}

/** A margin stays where price and cost move in proportion, whatever the tax. */
export const priceKeepingMargin = (price: number, { before, after }: CostChange) =>
  before > 0 && after > 0 ? scale(price, after, before) : price;
