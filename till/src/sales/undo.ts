import { targetMissing } from '@point-sale/core/log/check-kit';
import { productsOfLines } from '@point-sale/core/log/kind';
import { saleSubject } from '@point-sale/core/log/subjects';
import { Refusal } from '@point-sale/core/refusal';
import { nextRefund, saleHistory } from '@point-sale/core/sales/refunds';
import type { PaymentMethod } from '@point-sale/core/sales/schemas';
import { inDrawer } from '../drawer/move-cash';
import { hasChange, readSubject } from '../log/changes';
import type { Operator } from '../operations/operator';
import { write } from '../operations/write';
import { afterCounts } from '../stock/ordering';
import { requireHistoryOf } from '../sync/history';
import { letterheadOf } from './letterhead';

export interface RefundInput {
  /** Chosen when the form opens, so that a double tap makes one refund. */
  id: string;
  saleId: string;
  lines: { line: number; qty: number }[];
  /** Without one, the money goes back the ways that it came. */
  method?: PaymentMethod | null;
  writtenOff?: boolean;
  reason: string;
}

export const refundSale = (
  operator: Operator,
  { id, saleId, lines, method = null, writtenOff = false, reason }: RefundInput,
) =>
  write(operator, async (writer) => {
    if (await hasChange(writer.db, id)) return id;
    const history = saleHistory(await readSubject(writer.db, saleSubject(saleId)));
    if (!history) throw targetMissing();
    await requireHistoryOf(writer.db, operator.till, history.sale);
    if (lines.length === 0) throw new Refusal('invalid', 'Enter a quantity for at least one item.');
    const refund = {
      ...nextRefund(history, lines, method, writer.settings.cashStep),
      number: await writer.nextNumber('RF-'),
      day: writer.day,
      ...inDrawer(writer),
      letterhead: letterheadOf(writer),
      saleId,
      saleNumber: history.sale.data.number,
      writtenOff,
      reason,
    };
    return writer.record('refund', refund, {
      id,
      after: await afterCounts(writer.db, productsOfLines(refund)),
    });
  });

export const voidSale = (operator: Operator, saleId: string, reason = '') =>
  write(operator, async ({ db, record, day, drawer }) => {
    const history = saleHistory(await readSubject(db, saleSubject(saleId)));
    if (!history) throw targetMissing();
    await requireHistoryOf(db, operator.till, history.sale);
    if (history.voided) {
      throw new Refusal('alreadyVoided', 'This sale is already voided.');
    }
    return record(
      'saleVoid',
      { saleId, day, reason, ...inDrawer({ drawer }) },
      { after: await afterCounts(db, productsOfLines(history.sale.data)) },
    );
  });
