import { notAllowed } from '@point-sale/core/access/authorize';
import { foldText } from '@point-sale/core/catalog/search';
import { byId, groupBy } from '@point-sale/core/collections';
import { together } from '@point-sale/core/log/by-subject';
import { purchaseHistory } from '@point-sale/core/purchasing/history';
import { deliveryIdsOf } from '@point-sale/core/purchasing/invoice-pricing';
import { landedCosts } from '@point-sale/core/purchasing/pricing';
import type { Invoice } from '@point-sale/core/purchasing/ledger-schemas';
import { movingAverageCost } from '@point-sale/core/stock/moving-average';
import { withoutTax } from '@point-sale/core/tax/line-tax';
import { addDays } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { readCostEvents } from '../stock/costs';
import { readTaxList } from '../tax/taxes';
import { detailsOfTerms, matchInvoice } from './invoice-matching';
import { requireDeliveries, type InvoiceDetails, type InvoiceInput } from './invoices';
import { readPurchase, readPurchasesAround, readVendorBook } from './purchases';

/** In the order they were made, and each with what its order asked for on each line. */
async function readMatched(db: Database, deliveryIds: readonly string[]) {
  const purchases = await readPurchasesAround(db, deliveryIds);
  const deliveries = requireDeliveries(together(purchases), deliveryIds);
  const orderLines = byId(purchases.flatMap((changes) => purchaseHistory(changes).lines));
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
  const deliveries = await readMatched(db, deliveryIdsOf(invoice.data));
  const { number, day, dueDay, photo, printedTotal: total } = invoice.data;
  const vendor = (await readVendorBook(db)).vendorOf(invoice.data.vendorId) ?? null;
  const followsTerms = dueDay === addDays(day, vendor?.termsDays ?? 0);
  const typed = detailsOfTerms(invoice.data, deliveries, await readTaxList(db));
  return {
    invoice,
    /** What a correction starts from. */
    details: {
      ...typed,
      number,
      day,
      dueDay: followsTerms ? undefined : dueDay,
      photo,
      total,
    } satisfies InvoiceDetails,
    vendor,
    deliveries,
  };
}
viewInvoice.reads = topics('purchasing');

/**
 * Each product's cost now, and with its delivered lines at the invoice's values. A cost is folded from its whole past,
 * so only for the products whose value moves, and those whose shelf price is to change.
 */
async function readCostChanges(
  db: Database,
  { lines, freight, prices = {} }: Pick<Invoice, 'lines' | 'freight'> & Pick<InvoiceInput, 'prices'>,
  deliveries: readonly MatchedDelivery[],
  currencyDigits: number,
) {
  const standing = byId(deliveries);
  const billed = groupBy(landedCosts(lines, withoutTax(freight)), ({ productId }) => productId);
  for (const [productId, group] of billed) {
    const moves = group.some(
      ({ deliveryId, line, value }) => value !== standing.get(deliveryId)?.lines[line]?.value,
    );
    if (!moves && !(productId in prices)) billed.delete(productId);
  }
  const eventsOf = await readCostEvents(db, [...billed.keys()]);
  return [...billed].map(([productId, group]) => {
    const events = eventsOf.get(productId) ?? [];
    const linesOf = groupBy(group, ({ deliveryId }) => deliveryId);
    const invoiced = events.map((event) =>
      event.kind === 'delivered'
        ? { ...event, value: linesOf.get(event.documentId)?.shift()?.value ?? event.value }
        : event,
    );
    const cost = {
      before: movingAverageCost(events, currencyDigits),
      after: movingAverageCost(invoiced, currencyDigits),
    };
    return { productId, name: group[0]?.name ?? '', cost };
  });
}

export type InvoicePreview = Awaited<ReturnType<typeof previewInvoice>>;

/** What entering this invoice would come to, beside what was ordered and delivered. */
export async function previewInvoice(
  operator: Operator,
  { deliveryIds, ...details }: Omit<InvoiceInput, 'id'>,
) {
  const { db, currencyDigits } = operator.till;
  const context = { ...(await requirePermission(operator, 'purchase')), db };
  const deliveries = await readMatched(db, deliveryIds);
  for (const { storeId } of deliveries) context.require('purchase', storeId ?? '');
  const match = await matchInvoice(context, deliveries, details, currencyDigits);
  return {
    ...match,
    deliveries,
    vendor: (await readVendorBook(db)).vendorOf(match.invoice.vendorId) ?? null,
    products: await readCostChanges(
      db,
      { ...match.invoice, prices: details.prices },
      deliveries,
      currencyDigits,
    ),
  };
}
previewInvoice.reads = topics('stock', 'purchasing');

/** The store's standing invoices, newest first. `text` matches a number or a vendor. */
export async function listInvoices(
  operator: Operator,
  { text = '', limit = 50 }: { text?: string; limit?: number },
) {
  await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const { vendors, vendorOf, idsOf } = await readVendorBook(db);
  const wanted = foldText(text.trim());
  const named = vendors.filter(({ name }) => foldText(name).includes(wanted)).flatMap(({ id }) => idsOf(id));
  const rows = await db
    .selectFrom('purchaseRegister as listed')
    .crossJoin('vendorLedger as posted')
    .whereRef('posted.id', '=', 'listed.id')
    .select([
      'listed.id',
      'listed.vendorId',
      'listed.day',
      'listed.invoiceNumber as number',
      'amount as total',
    ])
    .where((row) => row.and({ 'listed.storeId': operator.storeId, 'listed.type': 'invoice' }))
    .where(
      sql<boolean>`(instr(lower(listed.invoiceNumber), ${wanted}) or listed.vendorId in ${anyOf(named)})`,
    )
    .orderBy(sql`listed.day desc, listed.id desc`)
    .limit(limit)
    .execute();
  const open = byId(await db.selectFrom('openBills').select(['id', 'open']).execute());
  return rows.map((row) => ({
    ...row,
    vendorName: vendorOf(row.vendorId)?.name ?? '',
    open: open.get(row.id)?.open ?? 0,
  }));
}
listInvoices.reads = topics('purchasing');
