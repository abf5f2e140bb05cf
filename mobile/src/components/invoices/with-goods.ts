import type { DeliveryDraft } from '@point-sale/till/purchasing/delivery-draft';
import type { InvoiceDetails } from '@point-sale/till/purchasing/invoices';
import type { ReceivedLine } from '@point-sale/till/purchasing/receiving';

interface Typed extends Pick<DeliveryDraft, 'invoiceNumber' | 'invoiceDetails'> {
  invoiceTotal: number | null;
}

export const countKey = (lines: readonly ReceivedLine[]) => JSON.stringify(lines);

/** The invoice that was typed in Review, if any. Changes to its lines and taxes lapse when the count changes. */
export function invoiceWithGoods(typed: Typed, lines: readonly ReceivedLine[]): InvoiceDetails | null {
  const { invoiceNumber: number, invoiceTotal: total, invoiceDetails: details } = typed;
  if (number === '' && total === null) return null;
  return { ...details, ...(details?.count !== countKey(lines) && { lines: [], taxes: {} }), number, total };
}
