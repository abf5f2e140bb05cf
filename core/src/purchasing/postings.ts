import { sumBy } from '../money/arithmetic';
import { deliveryIdsOf } from './invoice-pricing';
import { invoiceDifference } from './pricing';
import type {
  Delivery,
  Invoice,
  LedgerDigest,
  Reversal,
  VendorEntry,
  VendorEntryType,
  VendorReturn,
} from './ledger-schemas';

export type LedgerType =
  VendorEntryType | 'delivery' | 'invoice' | 'invoiceDifference' | 'vendorReturn' | 'otherStore';

export interface PostedAmount {
  type: LedgerType;
  reference: string;
  invoiceNumber: string;
  /** Positive raises what the shop owes. */
  amount: number;
}

/** What one fact does to a vendor's balance, which spans all stores. */
export interface Posting extends Omit<LedgerDigest, 'amounts'> {
  amounts: PostedAmount[];
}

/** 1 if the entry raises what the shop owes. */
export const signOf = ({ type }: Pick<VendorEntry, 'type'>) =>
  type === 'payment' || type === 'creditNote' ? -1 : 1;

type Placed = Pick<Posting, 'vendorId' | 'day' | 'purchaseId'> & { otherPurchaseIds?: string[] };

const posting = (
  { vendorId, day, purchaseId, otherPurchaseIds = [] }: Placed,
  figures: Partial<Posting>,
): Posting => ({
  ...{ vendorId, day, purchaseId, otherPurchaseIds },
  ...{ amounts: [], reversesId: null, differenceOnly: false },
  ...{ dueDay: null, holds: [], settles: [], returns: [], restates: [] },
  ...figures,
});

export function postDelivery(delivery: Delivery): Posting {
  const names = { reference: delivery.number, invoiceNumber: delivery.invoiceNote?.number ?? '' };
  const amounts: PostedAmount[] = [{ ...names, type: 'delivery', amount: delivery.total }];
  const difference = invoiceDifference(delivery);
  if (difference !== 0) amounts.push({ ...names, type: 'invoiceDifference', amount: difference });
  return posting(delivery, { amounts });
}

export const postInvoice = (invoice: Invoice) =>
  posting(invoice, {
    amounts: [{ type: 'invoice', reference: '', invoiceNumber: invoice.number, amount: invoice.total }],
    dueDay: invoice.dueDay,
    holds: deliveryIdsOf(invoice),
    reversesId: invoice.replacesId,
  });

export const postReturn = (made: VendorReturn) =>
  posting(made, {
    amounts: [{ type: 'vendorReturn', reference: made.number, invoiceNumber: '', amount: 0 - made.total }],
    settles: [made.deliveryId],
  });

export function postEntry(entry: VendorEntry): Posting {
  const { type, reference, settles, returns } = entry;
  const amount = signOf(entry) * entry.amount + sumBy(returns, ({ total }) => total);
  return posting(entry, { amounts: [{ type, reference, invoiceNumber: '', amount }], settles, returns });
}

export const postReversal = (reversal: Reversal) =>
  posting(reversal, { reversesId: reversal.targetId, differenceOnly: reversal.differenceOnly });

export const postDigest = (digest: LedgerDigest): Posting => ({
  ...digest,
  amounts: digest.amounts.map((amount) => ({ type: 'otherStore', reference: '', invoiceNumber: '', amount })),
});
