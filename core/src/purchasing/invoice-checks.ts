import { conflict, requireFigures, targetMissing, type Check } from '../log/check-kit';
import { Refusal } from '../refusal';
import { withoutTax } from '../tax/line-tax';
import { requireCostsInLimit, requireSameReach, requireVendor } from './checks';
import { findDocument, readDocuments } from './documents';
import { deliveryIdsOf, priceInvoice, termsAsDelivered } from './invoice-pricing';
import { landedCosts } from './pricing';
import type { InvoiceTerms } from './ledger-schemas';

const goodsOf = ({ lines }: InvoiceTerms) =>
  lines.map(({ deliveryId, line, productId, units, free, packSize }) => {
    return { deliveryId, line, productId, units, free, packSize };
  });

export const checkInvoice: Check<'invoice'> = ({ id, data: invoice }, { earlier, currencyDigits }) => {
  const documents = readDocuments(earlier);
  const deliveryIds = deliveryIdsOf(invoice);
  const deliveries = documents.deliveries.filter((delivery) => deliveryIds.includes(delivery.id));
  if (deliveries.length < deliveryIds.length) throw targetMissing();

  for (const { data, reversal, invoice: held } of deliveries) {
    const { number } = data;
    if (reversal) throw conflict('{{number}} has been reversed.', { number });
    if (held && held.id !== invoice.replacesId)
      throw conflict('{{number}} is already on invoice {{invoice}}.', { number, invoice: held.data.number });
  }
  // Deliveries may bear the ids of vendors that were merged, which only the till can tell.
  requireVendor(invoice.vendorId, deliveries);
  const replaced = invoice.replacesId === null ? undefined : findDocument(documents, invoice.replacesId);
  if (invoice.purchaseId !== id || (replaced && replaced.kind !== 'invoice'))
    throw new Refusal('invalid', 'That is not valid.');
  if (replaced) requireSameReach(invoice, replaced.data);

  requireFigures(invoice.lines, goodsOf(termsAsDelivered(deliveries)));
  requireFigures(invoice, priceInvoice(invoice, currencyDigits));
  requireCostsInLimit(landedCosts(invoice.lines, withoutTax(invoice.freight)), currencyDigits);
};
