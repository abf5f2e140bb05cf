import { groupBy } from '../collections';
import { sumBy } from '../money/arithmetic';
import { amongParts, taxLine, withoutTax, type TaxedLine } from '../tax/line-tax';
import type { AppliedRate } from '../tax/schemas';
import type { Day } from '../time/days';
import {
  invoiceNumberOf,
  isNotReversed,
  statedTaxOf,
  type DeliveryHistory,
  type Documents,
  type EntryHistory,
  type PurchaseDocument,
} from './documents';
import { signOf } from './postings';
import { deliveredLine, taxableAmount } from './pricing';
import { statesTax } from './ledger-schemas';

/** What was bought at one rate. Returns and credit notes count as negative. */
export interface TaxedPurchase {
  /** Null for untaxed purchases, which have no `taxes`, and for tax stated as one sum, which has one. */
  rate: AppliedRate | null;
  /** Without tax. */
  base: number;
  taxes: number[];
}

/** One document's part in the tax that was paid. */
export interface TaxDocument {
  id: string;
  type: 'invoice' | 'delivery' | 'vendorReturn' | 'charge' | 'creditNote';
  purchaseId: string;
  storeId: string;
  vendorId: string;
  day: Day;
  /** A delivery's or return's own number, or an entry's reference. */
  reference: string;
  invoiceNumber: string;
  rates: TaxedPurchase[];
}

function byRate(lines: readonly TaxedLine[], sign: number): TaxedPurchase[] {
  const groups = groupBy(lines, ({ rate, taxes }) => JSON.stringify([rate, taxes.length]));
  return [...groups.values()].map((group) => ({
    rate: group[0]?.rate ?? null,
    base: sumBy(group, (line) => sign * withoutTax(line)),
    taxes: (group[0]?.taxes ?? []).map((_, part) => sumBy(group, ({ taxes }) => sign * (taxes[part] ?? 0))),
  }));
}

/** An amount that includes whatever tax its document states as one sum. */
function stated(document: DeliveryHistory | EntryHistory, total: number): TaxedLine {
  const [tax, rate] = [statedTaxOf(document), document.assignedRate];
  if (!rate || tax === 0) return { rate: null, taxes: tax === 0 ? [] : [tax], total };
  return { rate, total, taxes: amongParts(tax, rate) };
}

const unlessZero = (line: TaxedLine) => (line.total === 0 ? [] : [line]);

/** One purchase's standing documents. An invoice counts in its own purchase, and its deliveries then in none. */
export function taxDocumentsOf(
  { deliveries, invoices, entries }: Documents,
  purchaseId: string,
): TaxDocument[] {
  const documents: TaxDocument[] = [];
  function add(
    { id, storeId, data: { vendorId, day } }: PurchaseDocument,
    names: Pick<TaxDocument, 'type' | 'reference' | 'invoiceNumber'>,
    rates: TaxedPurchase[],
  ) {
    if (rates.length > 0)
      documents.push({ id, purchaseId, storeId: storeId ?? '', vendorId, day, ...names, rates });
  }

  const credits = new Map<string, number>();
  for (const delivery of deliveries.filter(isNotReversed)) {
    const invoiceNumber = invoiceNumberOf(delivery);
    const bought = delivery.invoice
      ? []
      : [...delivery.lines, ...unlessZero(stated(delivery, delivery.data.freight))];
    add(delivery, { type: 'delivery', reference: delivery.data.number, invoiceNumber }, byRate(bought, 1));
    for (const made of delivery.returns.filter(isNotReversed)) {
      const lines = made.credit.lines.map((line) => ({
        ...line,
        rate: deliveredLine(delivery, line.line).rate,
      }));
      add(made, { type: 'vendorReturn', reference: made.data.number, invoiceNumber }, byRate(lines, -1));
      credits.set(made.id, made.credit.total);
    }
  }
  for (const invoice of invoices.filter(isNotReversed).filter(({ id }) => id === purchaseId)) {
    const { number, lines, freight } = invoice.data;
    add(
      invoice,
      { type: 'invoice', reference: '', invoiceNumber: number },
      byRate([...lines, ...unlessZero(freight)], 1),
    );
  }
  for (const entry of entries.filter(isNotReversed)) {
    const { type, reference, rate, taxes, returns } = entry.data;
    if (!statesTax(type)) continue;
    // As far as its returns have moved since, so has a credit note's difference from them.
    const moved = sumBy(returns, (made) =>
      made.purchaseId === purchaseId ? made.total - (credits.get(made.id) ?? 0) : 0,
    );
    const total = taxableAmount(entry.data);
    const own = rate ? { rate, taxes, total } : stated(entry, total);
    const line = entry.data.purchaseId === purchaseId ? own : { rate, ...taxLine(moved, rate) };
    add(entry, { type, reference, invoiceNumber: '' }, byRate(unlessZero(line), signOf(entry.data)));
  }
  return documents;
}
