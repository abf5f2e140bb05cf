import { divideHalfAwayFromZero, HUNDRED_PERCENT, sumBy } from '../money/arithmetic';
import type { Cart, CombinedDiscount } from './cart';
import { priceCart, type Priced } from './pricing';
import type { Discount, Sale } from './schemas';

type Fraction = [numerator: bigint, denominator: bigint];

function keptAfter(discount: Discount | null, amount: number): Fraction {
  if (!discount || amount === 0) return [1n, 1n];
  return 'percent' in discount
    ? [BigInt(HUNDRED_PERCENT - discount.percent), BigInt(HUNDRED_PERCENT)]
    : [BigInt(Math.max(amount - discount.amount, 0)), BigInt(amount)];
}

const NO_DISCOUNT: CombinedDiscount = { level: 0, amount: 0 };

/** What the line's and the cart's discounts together take off each line, before any rounding between them. */
function combinedDiscounts({ lines, discount }: Priced): CombinedDiscount[] {
  const rest = sumBy(lines, (line) => line.gross - line.lineDiscount);
  const [cartKept, cartWhole] = keptAfter(discount, rest);
  return lines.map((line) => {
    if (line.gross === 0 || !(discount ?? line.discount)) return NO_DISCOUNT;
    const [lineKept, lineWhole] = keptAfter(line.discount, line.gross);
    const [kept, whole] = [lineKept * cartKept, lineWhole * cartWhole];
    return {
      level: HUNDRED_PERCENT - Number((BigInt(HUNDRED_PERCENT) * kept) / whole),
      amount: divideHalfAwayFromZero(BigInt(line.gross) * (whole - kept), whole),
    };
  });
}

export const saleNeedsApproval = (sale: Sale) =>
  sale.exemption !== null || combinedDiscounts(sale).some(({ level }) => level > sale.discountLimit);

/** The cart's lines that are discounted by more than `limit`. */
export function discountsOver(cart: Cart, limit: number) {
  const discounts = combinedDiscounts(priceCart(cart));
  return cart.lines
    .map((line, index) => ({ line, ...(discounts[index] ?? NO_DISCOUNT) }))
    .filter(({ level }) => level > limit);
}

export function approveCart(cart: Cart, approverId: string): Cart {
  const seen = discountsOver(cart, 0).map(({ line, ...discount }) => [line.key, discount] as const);
  return {
    ...cart,
    approval: { approverId, discounts: Object.fromEntries(seen), exemption: cart.exemption },
  };
}

/** What a cashier's cart still needs a manager for, if anything. */
export function missingApproval(cart: Cart, limit: number): 'exemption' | 'discount' | null {
  if (cart.exemption !== null && cart.exemption !== cart.approval?.exemption) return 'exemption';
  const wentHigher = discountsOver(cart, limit).some(({ line, level, amount }) => {
    const approved = cart.approval?.discounts[line.key] ?? NO_DISCOUNT;
    return level > approved.level || amount > approved.amount;
  });
  return wentHigher ? 'discount' : null;
}

/** The manager whom a sale names: one whose approval the cart still needs, and that covers all of it. */
export function approverOf(cart: Cart, limit: number): string | null {
  if (!cart.approval || missingApproval(cart, limit)) return null;
  return missingApproval({ ...cart, approval: null }, limit) ? cart.approval.approverId : null;
}
