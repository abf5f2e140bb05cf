import { HUNDRED_PERCENT, scale, sumBy } from '../money/arithmetic';
import { paymentMethods, type Refund, type Sale } from '../sales/schemas';

/** What is added up for each day. Tax, cost, rounding and the methods are net of refunds. */
export const noTakings = {
  saleCount: 0,
  voidCount: 0,
  refundCount: 0,
  /** Sale lines, voided ones too: the length of the sales log. */
  lineCount: 0,
  /** With tax and cash rounding, as is `refunded`. */
  sold: 0,
  refunded: 0,
  discounts: 0,
  tax: 0,
  cost: 0,
  rounding: 0,
  cash: 0,
  card: 0,
  wallet: 0,
  other: 0,
};
export type Takings = typeof noTakings;
export const takingsFigures = Object.keys(noTakings) as (keyof Takings)[];

/** Without the payments that others took: see `takingsOfColleagues`. */
export function takingsOfSale(sale: Sale, voided: boolean): Takings {
  if (voided) return { ...noTakings, lineCount: sale.lines.length, voidCount: 1 };
  const takings = {
    ...noTakings,
    saleCount: 1,
    lineCount: sale.lines.length,
    sold: sale.total + sale.rounding,
    discounts: sale.discountTotal,
    tax: sale.taxTotal,
    cost: sumBy(sale.lines, ({ cost }) => cost),
    rounding: sale.rounding,
  };
  for (const { method, amount, takenBy } of sale.payments) if (!takenBy) takings[method] += amount;
  return takings;
}

/** A payment counts under whoever took it, though someone else finished the sale. */
export const takingsOfColleagues = ({ payments }: Sale) =>
  payments.flatMap(({ method, amount, takenBy }) =>
    takenBy ? [{ cashierId: takenBy, ...noTakings, [method]: amount }] : [],
  );

/** A sale's money alone, whoever took it. A void moves this between two drawers, and counts in the second. */
export function moneyOfSale(sale: Sale, sign: 1 | -1): Takings {
  const { total, rounding, discountTotal, taxTotal, payments } = sale;
  const money = {
    ...noTakings,
    voidCount: -sign,
    sold: sign * (total + rounding),
    discounts: sign * discountTotal,
    tax: sign * taxTotal,
  };
  for (const { method, amount } of payments) money[method] += sign * amount;
  return money;
}

export const takingsOfRefund = ({ total, rounding, taxTotal, lines, payments }: Refund): Takings => ({
  ...noTakings,
  refundCount: 1,
  refunded: total + rounding,
  tax: 0 - taxTotal,
  cost: 0 - sumBy(lines, ({ cost }) => cost),
  rounding: 0 - rounding,
  ...Object.fromEntries(payments.map(({ method, amount }) => [method, -amount])),
});

export const addTakings = (all: readonly Takings[]) =>
  Object.fromEntries(takingsFigures.map((name) => [name, sumBy(all, (one) => one[name])])) as Takings;

/** `part` as a percentage of `whole`, to one decimal. Null unless the whole is above zero. */
export function shareOf(part: number, whole: number): number | null {
  const tenths = 1000;
  return whole > 0 ? scale(part, tenths, whole) * (HUNDRED_PERCENT / tenths) : null;
}

export type Performance = ReturnType<typeof performanceOf>;

export function performanceOf(takings: Takings) {
  const { sold, refunded, tax, cost, saleCount } = takings;
  const revenue = sold - refunded;
  const netRevenue = revenue - tax;
  const grossProfit = netRevenue - cost;
  return {
    ...takings,
    revenue,
    netRevenue,
    grossProfit,
    margin: shareOf(grossProfit, netRevenue),
    averageTicket: saleCount > 0 ? scale(sold, 1, saleCount) : null,
    /** Adds up to `revenue`. A method that paid out more than it took is negative. */
    byMethod: paymentMethods.map((method) => ({ method, amount: takings[method] })),
  };
}
