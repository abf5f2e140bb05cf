import { conflict, requireFigures, targetMissing, type Check } from '../log/check-kit';
import { costOfQuantity, QUANTITY_DIGITS } from '../money/arithmetic';
import { decimalText } from '../money/decimal';
import { Refusal } from '../refusal';
import { priceCart } from './pricing';
import { priceRefund, saleHistory, settleRefund } from './refunds';
import { settleInFull } from './settlement';

export const checkSale: Check<'sale'> = ({ data: sale }, { currencyDigits }) => {
  const lines = sale.lines.map(({ qty, unitPrice, labelPrice, rate, discount, unitCost }) => ({
    qty,
    unitPrice,
    labelPrice,
    rate,
    discount,
    cost: costOfQuantity(unitCost, qty, currencyDigits),
  }));
  requireFigures(sale, priceCart({ lines, discount: sale.discount, exemption: sale.exemption }));
  const tenders = sale.payments.map(({ method, amount, tendered }) => ({
    method,
    amount: tendered ?? amount,
  }));
  requireFigures(sale, settleInFull(sale.total, tenders, sale.cashStep));
};

export const checkRefund: Check<'refund'> = ({ data: refund }, { earlier }) => {
  const history = saleHistory(earlier);
  if (!history) throw targetMissing();
  if (history.voided) throw conflict('A voided sale cannot be refunded.');
  if (new Set(refund.lines.map(({ line }) => line)).size < refund.lines.length) {
    throw new Refusal('invalid', 'A line is listed twice.');
  }
  if (new Set(refund.payments.map(({ method }) => method)).size < refund.payments.length) {
    throw new Refusal('invalid', 'A method is listed twice.');
  }
  requireFigures(refund, priceRefund(history.sale.data, refund.lines));
  requireFigures(refund, settleRefund(history.sale.data, refund, refund.payments));
  for (const { line, qty, before, name } of refund.lines) {
    const left = (history.sale.data.lines[line]?.qty ?? 0) - Math.max(history.refundedQty[line] ?? 0, before);
    if (qty > left) {
      throw conflict('Only {{left}} of {{name}} can be refunded.', {
        left: decimalText(left, QUANTITY_DIGITS, 0),
        name,
      });
    }
  }
};

export const checkSaleVoid: Check<'saleVoid'> = ({ data }, { earlier }) => {
  const history = saleHistory(earlier);
  if (!history) throw targetMissing();
  if (history.refunds.length > 0) throw conflict('A sale with a refund cannot be voided.');
  if (history.sale.data.day !== data.day) {
    throw new Refusal('voidTooLate', 'A sale can be voided only on its own day. Refund it instead.');
  }
};
