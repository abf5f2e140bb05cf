import type { WayToPay } from '@point-sale/core/drawer/cash';
import { groupBy } from '@point-sale/core/collections';
import { day as dayField, parseOrRefuse } from '@point-sale/core/fields';
import type { Change } from '@point-sale/core/log/changes';
import { targetMissing } from '@point-sale/core/log/check-kit';
import { purchaseIdsOf, readDocuments } from '@point-sale/core/purchasing/documents';
import { priceInvoice, termsAsDelivered } from '@point-sale/core/purchasing/invoice-pricing';
import { taxesOn } from '@point-sale/core/purchasing/invoice-taxes';
import { invoiceTerms, type Delivery } from '@point-sale/core/purchasing/ledger-schemas';
import { Refusal } from '@point-sale/core/refusal';
import type { Discount } from '@point-sale/core/sales/schemas';
import { standingTax } from '@point-sale/core/tax/taxes';
import { addDays, type Day } from '@point-sale/core/time/days';
import { hasChange } from '../log/changes';
import type { Operator } from '../operations/operator';
import { write } from '../operations/write';
import { recordPaidNow } from './entries';
import { readLineRates } from './line-rates';
import { readUnpaid } from './open-bills';
import {
  readChangesAround,
  requireDocument,
  requireNotFuture,
  requireOneAccount,
  requireVendor,
  type QueryContext,
} from './purchases';
import { recordShelfPrices, type ShelfPrices } from './shelf-prices';

/** A rate, at the percentages of the invoice's day. `inclusive` is as the rate says unless it is given. */
export type RateChoice = { id: string; inclusive?: boolean } | null;

/** What the paper says. Whatever is left out is as it was delivered. */
export interface InvoiceDetails {
  number: string;
  day?: Day;
  dueDay?: Day;
  photo?: string | null;
  /** Only those that differ. `line` is an index into the delivery's lines. */
  lines?: readonly {
    deliveryId: string;
    line: number;
    packCost?: number;
    rate?: RateChoice;
    discount?: Discount | null;
  }[];
  discount?: Discount | null;
  freight?: number;
  freightRate?: RateChoice;
  /** Each tax as printed, by its id. */
  taxes?: Readonly<Record<string, number>>;
  /** As printed. */
  total?: number | null;
}

export interface InvoiceInput extends InvoiceDetails {
  /** Chosen when the form opens, so that a double tap makes one invoice. */
  id: string;
  deliveryIds: readonly string[];
  /** The invoice that this one corrects. */
  replacesId?: string | null;
  /** Pays in the same step what payments for its deliveries have left of it. */
  paidBy?: WayToPay | null;
  /** Today, unless it is given. */
  paidOn?: Day;
  /** Those that were accepted to keep a margin. */
  prices?: ShelfPrices;
}

export type Received = { id: string; data: Pick<Delivery, 'vendorId' | 'purchaseId' | 'lines' | 'freight'> };

async function termsOf(
  context: QueryContext,
  deliveries: readonly Received[],
  details: InvoiceDetails,
  day: Day,
) {
  const { rateOf, taxes } = await readLineRates(context);
  const chosen = (choice: RateChoice) => choice && rateOf(choice.id, day, choice.inclusive);
  const asDelivered = termsAsDelivered(deliveries);
  const keyOf = ({ deliveryId, line }: { deliveryId: string; line: number }) => `${deliveryId} ${line}`;
  const changes = groupBy(details.lines ?? [], keyOf);
  const known = new Set(asDelivered.lines.map(keyOf));
  if ([...changes.keys()].some((key) => !known.has(key)))
    throw new Refusal('invalid', 'The delivery has no such line.');

  const lines = asDelivered.lines.map((line) => {
    const { packCost = line.packCost, rate, discount = null } = changes.get(keyOf(line))?.at(-1) ?? {};
    return { ...line, packCost, discount, rate: rate === undefined ? line.rate : chosen(rate) };
  });
  const freight = {
    amount: details.freight ?? asDelivered.freight.amount,
    rate: chosen(details.freightRate ?? null),
  };
  const carried = taxesOn(taxes, [...lines, freight]);
  const printedTaxes = Object.entries(details.taxes ?? {}).map(([taxId, amount]) => ({
    names: carried.find(({ id }) => id === taxId)?.names ?? [standingTax(taxes, taxId).name],
    amount,
  }));
  const { discount = null, total: printedTotal = null } = details;
  return parseOrRefuse(invoiceTerms, { lines, discount, freight, printedTaxes, printedTotal });
}

/** Prices an invoice for deliveries that are in the order they were made. */
export async function draftInvoice(
  context: QueryContext,
  deliveries: readonly Received[],
  details: InvoiceDetails,
  currencyDigits: number,
) {
  const [first] = deliveries;
  if (!first) throw new Refusal('invalid', 'Choose at least one delivery.');
  await requireOneAccount(
    context.db,
    deliveries.map(({ data }) => data.vendorId),
  );
  const { termsDays } = await requireVendor(context.db, first.data.vendorId);
  const day = parseOrRefuse(dayField, details.day ?? context.day);
  requireNotFuture(day, context.day);
  return {
    ...priceInvoice(await termsOf(context, deliveries, details, day), currencyDigits),
    vendorId: first.data.vendorId,
    otherPurchaseIds: [...new Set(deliveries.map(({ data }) => data.purchaseId))],
    number: details.number.trim(),
    day,
    dueDay: details.dueDay ?? addDays(day, termsDays),
    photo: details.photo ?? null,
    replacesId: null,
  };
}

/** In the order they were made. */
export function requireDeliveries(changes: readonly Change[], ids: readonly string[]) {
  const { deliveries } = readDocuments(changes);
  const named = deliveries.filter(({ id }) => ids.includes(id));
  if (named.length < new Set(ids).size) throw targetMissing();
  return named;
}

/** Enters an invoice, or corrects one, in its deliveries' store. Giving the same id again does nothing. */
export const enterInvoice = (
  operator: Operator,
  { id, deliveryIds, replacesId = null, paidBy, paidOn, prices, ...details }: InvoiceInput,
) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    const { db } = writer;
    if (await hasChange(db, id)) return id;
    const replaced = replacesId === null ? null : await requireDocument(db, replacesId);
    if (replaced?.reversal)
      throw new Refusal('alreadyReversed', 'This invoice has been corrected or withdrawn meanwhile.');

    const deliveries = requireDeliveries(await readChangesAround(db, deliveryIds), deliveryIds);
    const invoice = await draftInvoice(writer, deliveries, details, operator.till.currencyDigits);
    const otherPurchaseIds = [
      ...new Set([...invoice.otherPurchaseIds, ...(replaced ? purchaseIdsOf(replaced.data) : [])]),
    ];
    const storeId = deliveries[0]?.storeId ?? undefined;
    writer.record('invoice', { ...invoice, purchaseId: id, otherPurchaseIds, replacesId }, { id, storeId });
    await recordShelfPrices(writer, invoice, prices);
    if (paidBy) {
      const amount = await readUnpaid(db, {
        id,
        amount: invoice.total,
        dueDay: invoice.dueDay,
        stamp: writer.now,
        holdsDeliveries: true,
        names: deliveryIds,
      });
      const payment = { day: paidOn ?? writer.day, amount, method: paidBy, reference: invoice.number };
      await recordPaidNow(writer, deliveries, payment, storeId);
    }
    return id;
  });
