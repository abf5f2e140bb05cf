import { ofKind, type Change, type ChangeOf } from '../log/changes';
import { nextShare, sum, sumBy } from '../money/arithmetic';
import { Refusal } from '../refusal';
import type { PaymentMethod, RefundLine, Sale, SaleStatus } from './schemas';
import { dueBy } from './settlement';

/** A sale with everything that has happened to it since. */
export interface SaleHistory {
  sale: ChangeOf<'sale'>;
  refunds: ChangeOf<'refund'>[];
  /** The first void, if two tablets made one. */
  voided: ChangeOf<'saleVoid'> | null;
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
  return { sale, refunds, voided, refundedQty, status: voided ? 'voided' : refundStatus };
}

/** What can still come back of each of the sale's lines. */
export const refundableQty = ({ sale, refundedQty }: SaleHistory) =>
  sale.data.lines.map(({ qty }, line) => Math.max(qty - (refundedQty[line] ?? 0), 0));

export function priceRefund(
  sale: Sale,
  returned: readonly Pick<RefundLine, 'line' | 'qty' | 'before'>[],
  method: PaymentMethod,
  cashStep: number,
) {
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
  return {
    lines,
    total,
    taxTotal,
    rounding: dueBy(method, total, cashStep) - total,
    exemption: sale.exemption,
  };
}
