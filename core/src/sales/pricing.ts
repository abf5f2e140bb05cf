import { percentOf, spread, sum, sumBy, timesQuantity } from '../money/arithmetic';
import { taxLine, withoutTax } from '../tax/line-tax';
import type { Discount, SaleLine } from './schemas';

export type LineToPrice = Pick<SaleLine, 'qty' | 'unitPrice' | 'labelPrice' | 'rate' | 'discount'>;
type LineFigures = Pick<SaleLine, 'gross' | 'lineDiscount' | 'cartDiscount' | 'taxes' | 'total'>;

export interface Priced<Line extends LineToPrice = LineToPrice> {
  lines: (Line & LineFigures)[];
  discount: Discount | null;
  subtotal: number;
  discountTotal: number;
  taxTotal: number;
  total: number;
}

/** Before discounts, and before an exemption takes off the tax that the price includes. */
export const atShelfPrice = ({ labelPrice, unitPrice, qty }: LineToPrice) =>
  labelPrice ?? timesQuantity(unitPrice, qty);

function discountOn(amount: number, discount: Discount | null): number {
  if (!discount) return 0;
  return Math.min('percent' in discount ? percentOf(amount, discount.percent) : discount.amount, amount);
}

/** The one function that prices a cart. The server runs it again on every sale it receives. */
export function priceCart<Line extends LineToPrice>(cart: {
  lines: readonly Line[];
  discount: Discount | null;
  exemption: string | null;
}): Priced<Line> {
  const exempt = cart.exemption !== null;
  const discounted = cart.lines.map((line) => {
    const shelf = atShelfPrice(line);
    const gross = exempt ? withoutTax(taxLine(shelf, line.rate)) : shelf;
    return { line, gross, lineDiscount: discountOn(gross, line.discount) };
  });
  const rests = discounted.map(({ gross, lineDiscount }) => gross - lineDiscount);
  const shares = spread(discountOn(sum(rests), cart.discount), rests);

  const lines = discounted.map(({ line, gross, lineDiscount }, index) => {
    const cartDiscount = shares[index] ?? 0;
    const taxed = taxLine(gross - lineDiscount - cartDiscount, exempt ? null : line.rate);
    // V8 is many times slower to add to a spread copy, and the server prices every line that it receives.
    return Object.assign({}, line, { gross, lineDiscount, cartDiscount }, taxed);
  });
  return {
    lines,
    discount: cart.discount,
    subtotal: sumBy(lines, (line) => line.gross),
    discountTotal: sumBy(lines, (line) => line.lineDiscount + line.cartDiscount),
    taxTotal: sumBy(lines, (line) => sum(line.taxes)),
    total: sumBy(lines, (line) => line.total),
  };
}
