import { COST_DIGITS, sum } from '../money/arithmetic';
import { shareOf } from '../reports/takings';
import { taxLine } from './line-tax';
import type { AppliedRate } from './schemas';

/** What one unit at a shelf price comes to at the till. */
export function priceBreakdown(price: number, rate: AppliedRate | null) {
  const { taxes, total } = taxLine(price, rate);
  return { taxes, tax: sum(taxes), withTax: total, withoutTax: total - sum(taxes) };
}

/** As a percentage of the price without tax, to one decimal. Null when that price is zero. */
export function marginOn(withoutTax: number, unitCost: number, currencyDigits: number): number | null {
  const price = withoutTax * 10 ** (COST_DIGITS - currencyDigits);
  return shareOf(price - unitCost, price);
}
