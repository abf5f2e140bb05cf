import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sum, sumBy, timesQuantity } from '../src/money/arithmetic';
import { priceCart } from '../src/sales/pricing';
import { nextRefund, priceRefund, settleRefund } from '../src/sales/refunds';
import { amountPaid, changeGiven, dueBy, settleInFull } from '../src/sales/settlement';
import { summarizeTax } from '../src/tax/summary';

const part = fc.record({ name: fc.constant('Part'), pct: fc.integer({ min: 0, max: 300000 }) });
const rateOf = (inclusive) =>
  fc
    .record({
      name: fc.constant('Tax'),
      kind: fc.constant('standard'),
      inclusive,
      parts: fc.array(part, { minLength: 1, maxLength: 3 }),
    })
    .map((rate) => ({ ...rate, id: JSON.stringify(rate) }));

describe.each([
  ['JPY', 0],
  ['USD', 2],
  ['KWD', 3],
])('random carts in %s', (_, digits) => {
  const amount = fc.integer({ min: 0, max: 500 * 10 ** digits });
  const discount = fc.option(
    fc.oneof(fc.record({ percent: fc.integer({ min: 0, max: 1000000 }) }), fc.record({ amount })),
  );
  const cartOf = (line, whole) =>
    fc.record({
      lines: fc.array(
        fc.record({ qty: fc.integer({ min: 1, max: 20000 }), unitPrice: amount, cost: amount, ...line }),
        { minLength: 1, maxLength: 8 },
      ),
      ...whole,
    });
  const carts = cartOf(
    { rate: fc.option(rateOf(fc.boolean())), discount },
    { discount, exemption: fc.option(fc.constant('Certificate'), { freq: 2 }) },
  );
  const holds = (...property) => fc.assert(fc.property(...property), { seed: 2027 + digits, numRuns: 500 });

  test('add up, and no line is negative', () =>
    holds(carts, (cart) => {
      const { lines, subtotal, discountTotal, taxTotal, total } = priceCart(cart);
      const addedTax = sumBy(lines, ({ rate, taxes }) => (rate?.inclusive ? 0 : sum(taxes)));
      expect(sumBy(lines, (line) => line.total)).toBe(total);
      expect(subtotal - discountTotal + addedTax).toBe(total);
      expect(sumBy(summarizeTax(lines), ({ tax }) => tax)).toBe(taxTotal);
      for (const line of lines) {
        expect(
          Math.min(
            line.gross - line.lineDiscount - line.cartDiscount,
            line.total - sum(line.taxes),
            ...line.taxes,
          ),
        ).toBeGreaterThanOrEqual(0);
      }
    }));

  test('cost their shelf prices when tax is included and nothing is discounted', () => {
    const none = fc.constant(null);
    holds(
      cartOf({ rate: rateOf(fc.constant(true)), discount: none }, { discount: none, exemption: none }),
      (cart) => {
        expect(priceCart(cart).total).toBe(
          sumBy(cart.lines, ({ unitPrice, qty }) => timesQuantity(unitPrice, qty)),
        );
      },
    );
  });

  test('refunded bit by bit return exactly what was paid, tax part by tax part', () =>
    holds(carts, fc.array(fc.tuple(fc.nat(), fc.nat())), (cart, picks) => {
      const sale = { ...priceCart(cart), exemption: cart.exemption };
      const back = sale.lines.map(() => 0);
      const returned = [];
      function refund(line, qty) {
        if (qty === 0) return;
        returned.push(...priceRefund(sale, [{ line, qty, before: back[line] }]).lines);
        back[line] += qty;
      }
      for (const [which, much] of picks) {
        const line = which % back.length;
        refund(line, much % (sale.lines[line].qty - back[line] + 1));
      }
      sale.lines.forEach((sold, line) => {
        refund(line, sold.qty - back[line]);
        const own = returned.filter((each) => each.line === line);
        expect(sumBy(own, ({ total }) => total)).toBe(sold.total);
        expect(sumBy(own, ({ cost }) => cost)).toBe(sold.cost);
        expect(sold.taxes.map((_, index) => sumBy(own, ({ taxes }) => taxes[index]))).toEqual(sold.taxes);
      });
      expect(returned.filter(({ total }) => total < 0)).toEqual([]);
    }));

  test('never refund more than they took, in all or to the card', () =>
    holds(carts, fc.constantFrom(0, 5, 100), fc.nat(), (cart, step, share) => {
      const priced = priceCart(cart);
      fc.pre(priced.total > step);
      const card = share % priced.total;
      const tenders = [
        ...(card > 0 ? [{ method: 'card', amount: card }] : []),
        { method: 'cash', amount: dueBy('cash', priced.total - card, step) },
      ];
      const data = { ...priced, ...settleInFull(priced.total, tenders, step) };
      const history = { sale: { data }, refunds: [], refundedQty: [] };
      for (const [line, { qty }] of data.lines.entries())
        history.refunds.push({ data: nextRefund(history, [{ line, qty }], null, step) });
      const paidOut = history.refunds.flatMap((refund) => refund.data.payments);
      expect(amountPaid(paidOut)).toBeLessThanOrEqual(amountPaid(data.payments));
      expect(amountPaid(paidOut.filter(({ method }) => method === 'card'))).toBe(card);
      for (const refund of history.refunds)
        expect(refund.data).toMatchObject(settleRefund(data, refund.data, refund.data.payments));
    }));

  test('are paid exactly, with cash rounded by at most half a step', () =>
    holds(carts, fc.constantFrom(0, 5, 10, 100), fc.nat(), amount, (cart, step, share, extra) => {
      const { total } = priceCart(cart);
      fc.pre(total > 0);
      const card = share % total;
      const cash = dueBy('cash', total - card, step);
      const tenders = [
        ...(card > 0 ? [{ method: 'card', amount: card }] : []),
        { method: 'cash', amount: cash + extra },
      ];
      const { payments, rounding } = settleInFull(total, tenders, step);
      expect(sumBy(payments, (payment) => payment.amount)).toBe(total + rounding);
      expect(Math.abs(rounding)).toBeLessThanOrEqual(step / 2);
      expect(cash % (step || 1)).toBe(0);
      expect(changeGiven(payments)).toBe(extra);
    }));
});
