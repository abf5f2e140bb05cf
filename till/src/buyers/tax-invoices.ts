import { notAllowed } from '@point-sale/core/access/authorize';
import { parseExemption } from '@point-sale/core/buyers/exemption';
import {
  buyer as rules,
  buyerDetails,
  type BuyerDetails,
  type TaxInvoice,
} from '@point-sale/core/buyers/schemas';
import { parseOrRefuse } from '@point-sale/core/fields';
import { targetMissing } from '@point-sale/core/log/check-kit';
import { changedFields } from '@point-sale/core/log/edits';
import { saleSubject } from '@point-sale/core/log/subjects';
import { Refusal } from '@point-sale/core/refusal';
import { saleHistory } from '@point-sale/core/sales/refunds';
import type { Database } from '../database/tables';
import { readSubject } from '../log/changes';
import { topics } from '../log/news';
import { readRecord } from '../log/records';
import { requirePermission, type Operator, type Workplace } from '../operations/operator';
import { write } from '../operations/write';
import { requireHistoryOf } from '../sync/history';
import { readRegistrations } from '../tax/taxes';
import { findBuyer, readBuyers, recordBuyer } from './buyers';

/** The shop's details are today's, so that an address or a number which was missing at the sale can be added. */
async function readSaleAndSeller(db: Database, { business, user, can }: Workplace, saleId: string) {
  const history = saleHistory(await readSubject(db, saleSubject(saleId)));
  if (!history) throw targetMissing();
  const storeId = history.sale.storeId ?? '';
  if (history.sale.actorId !== user.id && !can('viewAllSales', storeId)) throw notAllowed();
  const seller: TaxInvoice['seller'] = {
    businessName: business.name,
    header: (await readRecord(db, 'storeSettings', storeId))?.receiptHeader ?? '',
    taxNumber: business.taxNumber,
    registrations: await readRegistrations(db),
  };
  return { ...history, storeId, seller, exempted: parseExemption(history.sale.data.exemption) };
}

/** What a sale's tax invoice starts as: its latest one, or else the buyer that it was exempted for. */
export async function readInvoiceDraft(operator: Operator, saleId: string) {
  const { db } = operator.till;
  const { taxInvoice, seller, exempted } = await readSaleAndSeller(
    db,
    await requirePermission(operator, 'sell'),
    saleId,
  );
  const known = taxInvoice?.data.buyer ?? findBuyer(await readBuyers(db), exempted);
  const { name = exempted.name, address = '', taxNumber = '' } = known ?? {};
  return { seller, buyer: { name, address, taxNumber }, isIssued: taxInvoice !== null };
}
readInvoiceDraft.reads = topics('sales');

export type InvoiceDraft = Awaited<ReturnType<typeof readInvoiceDraft>>;

/**
 * Issuing another corrects the last. The buyer is remembered, with the certificate of an exempt sale.
 * `shown` is the draft that the form started from.
 */
export const issueTaxInvoice = (
  operator: Operator,
  saleId: string,
  details: BuyerDetails,
  shown: BuyerDetails = { name: '', address: '', taxNumber: '' },
) =>
  write(operator, async (writer) => {
    const { sale, voided, taxInvoice, storeId, seller, exempted } = await readSaleAndSeller(
      writer.db,
      writer,
      saleId,
    );
    await requireHistoryOf(writer.db, operator.till, sale);
    if (voided) throw new Refusal('voided', 'A voided sale cannot have a tax invoice.');
    const buyer = parseOrRefuse(buyerDetails, details);
    const invoice = { saleId, saleNumber: sale.data.number, day: sale.data.day, buyer, seller };
    if (taxInvoice && Object.keys(changedFields(taxInvoice.data, invoice)).length === 0) return;
    writer.record('taxInvoice', invoice, { storeId });

    // A certificate that was given with a name is that buyer's already.
    const certificate = exempted.name ? '' : rules.shape.certificate.safeParse(exempted.certificate).data;
    await recordBuyer(writer, certificate ? { ...buyer, certificate } : buyer, shown);
  });
