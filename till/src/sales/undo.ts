import { Refusal } from '@point-sale/core/refusal';
import { targetMissing } from '@point-sale/core/sync/check-kit';
import { priceRefund, saleHistory } from '@point-sale/core/sales/refunds';
import type { PaymentMethod } from '@point-sale/core/sales/schemas';
import { saleSubject } from '@point-sale/core/sync/subjects';
import type { Operator } from '../access/operator';
import { hasChange, readSubject } from '../log/changes';
import { write } from '../log/write';
import { letterheadOf } from './letterhead';

export interface RefundInput {
  /** Chosen when the form opens, so that a double tap makes one refund. */
  id: string;
  saleId: string;
  lines: { line: number; qty: number }[];
  method: PaymentMethod;
  reason: string;
}

export const refundSale = (operator: Operator, { id, saleId, lines, method, reason }: RefundInput) =>
  write(operator, async (writer) => {
    if (await hasChange(writer.db, id)) return id;
    const history = saleHistory(await readSubject(writer.db, saleSubject(saleId)));
    if (!history) throw targetMissing();
    if (lines.length === 0) throw new Refusal('invalid', 'Enter a quantity for at least one item.');
    const { cashStep } = writer.settings;
    const returned = lines.map(({ line, qty }) => ({ line, qty, before: history.refundedQty[line] ?? 0 }));
    const refund = {
      ...priceRefund(history.sale.data, returned, method, cashStep),
      number: await writer.nextNumber('RF-'),
      day: writer.day,
      letterhead: letterheadOf(writer),
      saleId,
      saleNumber: history.sale.data.number,
      cashStep,
      method,
      reason,
    };
    return writer.record('refund', refund, { id });
  });

export const voidSale = (operator: Operator, saleId: string, reason = '') =>
  write(operator, async ({ db, record, day }) => {
    if (saleHistory(await readSubject(db, saleSubject(saleId)))?.voided) {
      throw new Refusal('alreadyVoided', 'This sale is already voided.');
    }
    return record('saleVoid', { saleId, day, reason });
  });
