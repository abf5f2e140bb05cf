import { invoiceDifference } from './pricing';
import type { Delivery, LedgerDigest, Reversal, VendorEntry, VendorEntryType, VendorReturn } from './schemas';

export type LedgerType = VendorEntryType | 'delivery' | 'invoiceDifference' | 'vendorReturn' | 'otherStore';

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

const posting = (
  { vendorId, day, purchaseId }: Pick<Posting, 'vendorId' | 'day' | 'purchaseId'>,
  amounts: PostedAmount[],
): Posting => ({ vendorId, day, purchaseId, amounts, reversesId: null, differenceOnly: false });

export function postDelivery(delivery: Delivery): Posting {
  const names = { reference: delivery.number, invoiceNumber: delivery.invoiceNumber };
  const amounts: PostedAmount[] = [{ ...names, type: 'delivery', amount: delivery.total }];
  const difference = invoiceDifference(delivery);
  if (difference !== 0) amounts.push({ ...names, type: 'invoiceDifference', amount: difference });
  return posting(delivery, amounts);
}

export const postReturn = (made: VendorReturn) =>
  posting(made, [
    { type: 'vendorReturn', reference: made.number, invoiceNumber: '', amount: 0 - made.total },
  ]);

export const postEntry = (entry: VendorEntry) =>
  posting(entry, [
    { type: entry.type, reference: entry.reference, invoiceNumber: '', amount: signOf(entry) * entry.amount },
  ]);

export const postReversal = (reversal: Reversal): Posting => ({
  ...posting(reversal, []),
  reversesId: reversal.targetId,
  differenceOnly: reversal.differenceOnly,
});

export const postDigest = (digest: LedgerDigest): Posting => ({
  ...digest,
  amounts: digest.amounts.map((amount) => ({ type: 'otherStore', reference: '', invoiceNumber: '', amount })),
});
