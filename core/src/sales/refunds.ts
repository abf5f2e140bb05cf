import { ofKind, type Change, type ChangeOf } from '../log/changes';
import { nextShare, roundToStep, sum, sumBy } from '../money/arithmetic';
import { Refusal } from '../refusal';
import {
  paymentMethods,
  type PaymentMethod,
  type Payout,
  type Refund,
  type RefundLine,
  type Sale,
  type SaleStatus,
} from './schemas';
import { amountPaid, cashStepFor } from './settlement';

/** A sale with everything that has happened to it since. */
export interface SaleHistory {
  sale: ChangeOf<'sale'>;
  refunds: ChangeOf<'refund'>[];
  /** The first void, if two tablets made one. */
  voided: ChangeOf<'saleVoid'> | null;
  /** The latest, which corrects any before it. */
  taxInvoice: ChangeOf<'taxInvoice'> | null;
  /** For each of the sale's lines. */
  refundedQty: number[];
  status: SaleStatus;
}

/** `changes` are one sale's, in the order they were made. */
export function saleHistory(changes: readonly Change[]): SaleHistory | null {
  const [sale] = ofKind(changes, 'sale');
  if (!sale) return null;
  const refunds = ofKind(changes, 'refund');
  // A void that races a refund counts for nothing until the server has chosen between them.
  const voided = refunds.length === 0 ? (ofKind(changes, 'saleVoid')[0] ?? null) : null;
  const refundedQty = sale.data.lines.map(() => 0);
  for (const { line, qty } of refunds.flatMap((refund) => refund.data.lines)) {
    refundedQty[line] = (refundedQty[line] ?? 0) + qty;
  }
  const allBack = sale.data.lines.every((line, index) => (refundedQty[index] ?? 0) >= line.qty);
  const refundStatus = allBack ? 'refunded' : refunds.length > 0 ? 'partially_refunded' : 'completed';
  const taxInvoice = ofKind(changes, 'taxInvoice').at(-1) ?? null;
  return { sale, refunds, voided, taxInvoice, refundedQty, status: voided ? 'voided' : refundStatus };
}

/** What can still come back of each of the sale's lines. */
export const refundableQty = ({ sale, refundedQty }: SaleHistory) =>
  sale.data.lines.map(({ qty }, line) => Math.max(qty - (refundedQty[line] ?? 0), 0));

export function priceRefund(sale: Sale, returned: readonly Pick<RefundLine, 'line' | 'qty' | 'before'>[]) {
  const lines = returned.map(({ line, qty, before }): RefundLine => {
    const sold = sale.lines[line];
    if (!sold) throw new Refusal('invalid', 'The sale has no such line.');
    const share = (amount: number) => nextShare(amount, before, qty, sold.qty);
    const { productId, name, rate } = sold;
    const figures = { taxes: sold.taxes.map(share), total: share(sold.total), cost: share(sold.cost) };
    return { productId, name, rate, line, qty, before, ...figures };
  });
  const total = sumBy(lines, (line) => line.total);
  const taxTotal = sumBy(lines, (line) => sum(line.taxes));
  return { lines, total, taxTotal, exemption: sale.exemption };
}

/** Pays by each of `ways` up to its amount and the rest in cash, and never more than is left of what the sale took. */
export function settleRefund(
  sale: Sale,
  { total, cashStep, paidBefore }: Pick<Refund, 'total' | 'cashStep' | 'paidBefore'>,
  ways: readonly Payout[],
) {
  const most = paidBefore === null ? Infinity : Math.max(sale.total + sale.rounding - paidBefore, 0);
  const owed = Math.min(total, most);
  const payments: Payout[] = [];
  for (const { method, amount } of ways) {
    if (method !== 'cash') payments.push({ method, amount: Math.min(amount, owed - amountPaid(payments)) });
  }
  const otherwise = amountPaid(payments);
  const cash = roundToStep(owed - otherwise, cashStep);
  payments.push({ method: 'cash', amount: otherwise + cash > most ? cash - cashStep : cash });
  return { payments: payments.filter(({ amount }) => amount > 0), rounding: amountPaid(payments) - total };
}

/** All the figures of a sale's next refund. With no `method`, the money goes back the ways that it came. */
export function nextRefund(
  { sale: { data: sale }, refunds, refundedQty }: SaleHistory,
  lines: readonly Pick<RefundLine, 'line' | 'qty'>[],
  method: PaymentMethod | null,
  storeStep: number,
) {
  const goods = priceRefund(
    sale,
    lines.map(({ line, qty }) => ({ line, qty, before: refundedQty[line] ?? 0 })),
  );
  const paidOut = refunds.flatMap(({ data }) => data.payments);
  const stillHeld = (way: PaymentMethod) => {
    const by = (payments: readonly Payout[]) => amountPaid(payments.filter((paid) => paid.method === way));
    return { method: way, amount: Math.max(by(sale.payments) - by(paidOut), 0) };
  };
  const ways = method ? [{ method, amount: goods.total }] : paymentMethods.map(stillHeld);
  const refund = { ...goods, cashStep: cashStepFor(sale.total, storeStep), paidBefore: amountPaid(paidOut) };
  return { ...refund, ...settleRefund(sale, refund, ways) };
}
