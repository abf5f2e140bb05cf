import type { LedgerType } from '@point-sale/core/purchasing/postings';
import { router } from 'expo-router';

type Opened = { id: string; type: LedgerType };

/** A debt or a credit, with what it settled or was settled by. */
export const openBill = ({ id, type }: Opened) =>
  router.push(type === 'invoice' ? `/invoices/${id}` : `/bills/${id}`);

/** The same, except that goods open in their order. */
export function openDocument(document: Opened): void {
  const isGoods = ['delivery', 'invoiceDifference', 'vendorReturn'].includes(document.type);
  if (isGoods) router.push(`/orders/${document.id}`);
  else openBill(document);
}
