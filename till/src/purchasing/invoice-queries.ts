import { notAllowed } from '@point-sale/core/access/authorize';
import { byId } from '@point-sale/core/collections';
import { purchaseSubject } from '@point-sale/core/log/subjects';
import { purchaseHistory } from '@point-sale/core/purchasing/history';
import { deliveryIdsOf } from '@point-sale/core/purchasing/invoice-pricing';
import type { Database } from '../database/tables';
import { readSubjects } from '../log/changes';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { requireDeliveries } from './invoices';
import { readPurchase, readVendorBook } from './purchases';

/** In the order they were made, and each with what its order asked for on each line. */
async function readMatched(db: Database, deliveryIds: readonly string[]) {
  const deliveries = await requireDeliveries(db, deliveryIds);
  const purchases = await readSubjects(
    db,
    deliveries.map(({ data }) => purchaseSubject(data.purchaseId)),
  );
  const orderLines = byId([...purchases.values()].flatMap((changes) => purchaseHistory(changes).lines));
  return deliveries.map((delivery) => ({
    ...delivery,
    ordered: delivery.lines.map(({ orderLineId }) => orderLines.get(orderLineId ?? '') ?? null),
  }));
}
export type MatchedDelivery = Awaited<ReturnType<typeof readMatched>>[number];

export type InvoiceView = NonNullable<Awaited<ReturnType<typeof viewInvoice>>>;

/** An invoice, withdrawn or not, with its deliveries. */
export async function viewInvoice(operator: Operator, id: string) {
  const { can } = await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const invoice = (await readPurchase(db, id)).invoices.find((other) => other.id === id);
  if (!invoice?.storeId) return null;
  if (!can('purchase', invoice.storeId)) throw notAllowed();
  return {
    invoice,
    vendor: (await readVendorBook(db)).vendorOf(invoice.data.vendorId) ?? null,
    deliveries: await readMatched(db, deliveryIdsOf(invoice.data)),
  };
}
viewInvoice.reads = topics('purchasing');
