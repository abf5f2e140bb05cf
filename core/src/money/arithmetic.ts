export const QUANTITY_DIGITS = 3;
export const PERCENT_DIGITS = 4;
/** Of the major unit, in every currency. */
export const COST_DIGITS = 4;

export const ONE_UNIT = 10 ** QUANTITY_DIGITS;
export const HUNDRED_PERCENT = 100 * 10 ** PERCENT_DIGITS;

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
export const sumBy = <T>(items: readonly T[], valueOf: (item: T) => number) =>
  items.reduce((total, item) => total + valueOf(item), 0);

/** The one rounding rule. `divisor` is above zero. */
export function divideHalfAwayFromZero(dividend: bigint, divisor: bigint): number {
  const half = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

/** `round(value × numerator / denominator)`, multiplied exactly. */
export const scale = (value: number, numerator: number, denominator: number) =>
  divideHalfAwayFromZero(BigInt(value) * BigInt(numerator), BigInt(denominator));

export const timesQuantity = (price: number, qty: number) => scale(price, qty, ONE_UNIT);
export const percentOf = (amount: number, pct: number) => scale(amount, pct, HUNDRED_PERCENT);
export const roundToStep = (amount: number, step: number) =>
  step > 0 ? scale(amount, 1, step) * step : amount;

/** What `qty` at a four-decimal unit cost is worth, in minor units. */
export const costOfQuantity = (unitCost: number, qty: number, currencyDigits: number) =>
  scale(unitCost, qty, ONE_UNIT * 10 ** (COST_DIGITS - currencyDigits));

/** The part of `amount` that `qty` more of `whole` units carry once `before` have gone. Parts add up exactly. */
export const nextShare = (amount: number, before: number, qty: number, whole: number) =>
  scale(amount, before + qty, whole) - scale(amount, before, whole);

/** Shares are floored; leftover units go to the largest remainders, ties to the earlier weight. */
export function spread(amount: number, weights: readonly number[]): number[] {
  const whole = amount === 0 ? 0n : weights.reduce((total, weight) => total + BigInt(weight), 0n);
  if (whole === 0n) return weights.map(() => 0);
  const parts = weights.map((weight) => {
    const exact = BigInt(amount) * BigInt(weight);
    return { share: Number(exact / whole), remainder: exact % whole };
  });
  const leftover = amount - sumBy(parts, (part) => part.share);
  const ranked = [...parts].sort((a, b) => Number(b.remainder - a.remainder));
  for (const part of ranked.slice(0, leftover)) part.share += 1;
  return parts.map((part) => part.share);
}
