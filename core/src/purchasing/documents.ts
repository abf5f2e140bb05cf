import { groupBy } from '../collections';
import { ofKind, type Change, type ChangeOf } from '../log/changes';
import { spread, sum, sumBy } from '../money/arithmetic';
import { withoutTax } from '../tax/line-tax';
import type { AppliedRate } from '../tax/schemas';
import { deliveryIdsOf } from './invoice-pricing';
import {
  allUnits,
  deliveredLine,
  invoiceDifference,
  landedCosts,
  priceReturn,
  type LandedLine,
} from './pricing';
import type { Delivery, Invoice } from './ledger-schemas';

type Reversal = ChangeOf<'reversal'>;

/** A document, with the first reversal if two tablets made one. */
export type Reversible<Kind extends 'delivery' | 'vendorReturn' | 'vendorEntry'> = ChangeOf<Kind> & {
  reversal: Reversal | null;
};

/** The rate that was later given to tax that it stated as one sum. */
type Assignable = { assignedRate: AppliedRate | null };

export type EntryHistory = Reversible<'vendorEntry'> & Assignable;

/** `reversal` is its withdrawal, or the invoice that corrected it. */
export type InvoiceHistory = ChangeOf<'invoice'> & { reversal: Reversal | ChangeOf<'invoice'> | null };

export type ReturnHistory = Reversible<'vendorReturn'> & {
  /** What it credits as the delivery's figures now stand. */
  credit: ReturnType<typeof priceReturn>;
  creditNote: EntryHistory | null;
};

/** Its `lines` and `total` are as they now stand, and those in `data` as they were received. */
export type DeliveryHistory = Reversible<'delivery'> &
  Assignable &
  ReturnType<typeof standingFigures> & {
    invoice: InvoiceHistory | null;
    differenceReversal: Reversal | null;
    returns: ReturnHistory[];
    /** For each line, the units of its unreversed returns. */
    returnedUnits: number[];
    /** The unreversed payment that was made with it. */
    paidNow: EntryHistory | null;
  };

/** With the invoices and credit notes that join from other purchases. */
export interface Documents {
  deliveries: DeliveryHistory[];
  invoices: InvoiceHistory[];
  entries: EntryHistory[];
}

export const isNotReversed = ({ reversal }: { reversal: object | null }) => reversal === null;

export const findDocument = ({ deliveries, invoices, entries }: Documents, documentId: string) =>
  [...deliveries, ...deliveries.flatMap(({ returns }) => returns), ...invoices, ...entries].find(
    ({ id }) => id === documentId,
  );
export type PurchaseDocument = NonNullable<ReturnType<typeof findDocument>>;

export const purchaseIdsOf = ({
  purchaseId,
  otherPurchaseIds = [],
}: {
  purchaseId: string;
  otherPurchaseIds?: string[];
}) => [purchaseId, ...otherPurchaseIds];

/** What a delivery's line still holds, and so can be returned. */
export const unitsHeld = ({ data, returnedUnits }: DeliveryHistory, line: number) =>
  allUnits(deliveredLine(data, line)) - (returnedUnits[line] ?? 0);

export const invoiceNumberOf = ({ invoice, data }: DeliveryHistory) =>
  invoice?.data.number ?? data.invoiceNote?.number ?? '';

/** One that notes its invoice's number or total has had its paper, though the invoice can still be entered. */
export const awaitsInvoice = (delivery: DeliveryHistory) =>
  isNotReversed(delivery) &&
  invoiceNumberOf(delivery) === '' &&
  (delivery.data.invoiceNote?.total ?? null) === null;

/** Tax that a document states as one sum, with no rate of its own. */
export function statedTaxOf({ kind, data }: PurchaseDocument): number {
  if (kind === 'delivery') return data.invoiceNote?.freightTax ?? 0;
  return kind === 'vendorEntry' && !data.rate ? sum(data.taxes) : 0;
}

type Received = { id: string; data: Pick<Delivery, 'lines' | 'freight' | 'total' | 'invoiceNote'> };

/** A delivery's part of its invoice: the total, shared out by the deliveries' lines. */
function shareOfInvoice(deliveryId: string, invoice: Pick<Invoice, 'lines' | 'total'>): number {
  const linesOf = groupBy(invoice.lines, (line) => line.deliveryId);
  const totals = [...linesOf.values()].map((lines) => sumBy(lines, ({ total }) => total));
  const shares = spread(invoice.total, sum(totals) > 0 ? totals : totals.map(() => 1));
  return shares[[...linesOf.keys()].indexOf(deliveryId)] ?? 0;
}

/** A delivery's figures: its invoice's if it has one. */
export function standingFigures(
  { id, data }: Received,
  invoice: Pick<Invoice, 'lines' | 'freight' | 'total'> | null,
): { lines: LandedLine[]; total: number } {
  if (!invoice) {
    const freight = data.freight - (data.invoiceNote?.freightTax ?? 0);
    return { lines: landedCosts(data.lines, freight), total: data.total + invoiceDifference(data) };
  }
  const lines = landedCosts(invoice.lines, withoutTax(invoice.freight))
    .filter(({ deliveryId }) => deliveryId === id)
    .map(({ line, packCost, rate, taxes, total, value }) => {
      return { ...deliveredLine(data, line), packCost, rate, taxes, total, value };
    });
  return { lines, total: shareOfInvoice(id, invoice) };
}

const readInvoices = (changes: readonly Change[]) =>
  ofKind(changes, 'invoice').map((invoice): InvoiceHistory => {
    const withdraws = (change: Change): change is Reversal | ChangeOf<'invoice'> =>
      (change.kind === 'reversal' && change.data.targetId === invoice.id) ||
      (change.kind === 'invoice' && change.data.replacesId === invoice.id);
    return { ...invoice, reversal: changes.find(withdraws) ?? null };
  });

/** A reversal that races a return or an invoice counts for nothing until the server has chosen between them. */
export function changesInEffect(changes: readonly Change[]): readonly Change[] {
  const reversedIds = new Set(ofKind(changes, 'reversal').map(({ data }) => data.targetId));
  if (reversedIds.size === 0) return changes;
  const builtOn = new Set([
    ...ofKind(changes, 'vendorReturn').flatMap(({ id, data }) =>
      reversedIds.has(id) ? [] : data.deliveryId,
    ),
    ...readInvoices(changes).flatMap(({ reversal, data }) => (reversal ? [] : deliveryIdsOf(data))),
  ]);
  return changes.filter(
    ({ kind, data }) => kind !== 'reversal' || data.differenceOnly || !builtOn.has(data.targetId),
  );
}

/** Each return goes on from those that its tablet knew of, as far as they still stand. */
function priceReturns(
  lines: LandedLine[],
  made: readonly Reversible<'vendorReturn'>[],
  notes: EntryHistory[],
) {
  const returnedUnits = lines.map(() => 0);
  const returns = made.map((one): ReturnHistory => {
    const returned = one.data.lines.map(({ line, units, before }) => {
      const standing = one.data.keepsShare ? before : (returnedUnits[line] ?? 0);
      return { line, units, before: Math.min(before, standing) };
    });
    if (isNotReversed(one))
      for (const { line, units } of returned) returnedUnits[line] = (returnedUnits[line] ?? 0) + units;
    const creditNote = notes.find(({ data }) => data.returns.some(({ id }) => id === one.id)) ?? null;
    return { ...one, credit: priceReturn({ lines }, returned), creditNote };
  });
  return { returns, returnedUnits };
}

/** `changes` are those of one purchase or of several, in the order they were made. */
export function readDocuments(changes: readonly Change[]): Documents {
  const reversals = ofKind(changesInEffect(changes), 'reversal');
  const reversalOf = (id: string, differenceOnly = false) =>
    reversals.find(({ data }) => data.targetId === id && data.differenceOnly === differenceOnly) ?? null;
  const assigned = new Map(ofKind(changes, 'taxAssignment').map(({ data }) => [data.targetId, data.rate]));
  const withSequel = <Fact extends Change>(fact: Fact) => ({
    ...fact,
    reversal: reversalOf(fact.id),
    assignedRate: assigned.get(fact.id) ?? null,
  });

  const invoices = readInvoices(changes);
  const entries = ofKind(changes, 'vendorEntry').map(withSequel);
  const standingEntries = entries.filter(isNotReversed);
  const returnsOf = groupBy(ofKind(changes, 'vendorReturn').map(withSequel), ({ data }) => data.deliveryId);
  const received = ofKind(changes, 'delivery');
  const paysOnTheSpot = (delivery: ChangeOf<'delivery'>, { stamp, data }: EntryHistory) =>
    data.purchaseId === delivery.data.purchaseId &&
    (data.settles?.[0] ?? received.findLast((other) => other.stamp <= stamp)?.id) === delivery.id;

  const deliveries = received.map((delivery): DeliveryHistory => {
    const covers = ({ data }: InvoiceHistory) =>
      data.lines.some(({ deliveryId }) => deliveryId === delivery.id);
    const invoice = invoices.find((one) => isNotReversed(one) && covers(one)) ?? null;
    const { lines, total } = standingFigures(delivery, invoice?.data ?? null);
    const differenceReversal = reversalOf(delivery.id, true);
    return {
      ...withSequel(delivery),
      lines,
      total: differenceReversal && !invoice ? delivery.data.total : total,
      invoice,
      differenceReversal,
      ...priceReturns(lines, returnsOf.get(delivery.id) ?? [], standingEntries),
      paidNow: standingEntries.find((entry) => paysOnTheSpot(delivery, entry)) ?? null,
    };
  });
  return { deliveries, invoices, entries };
}

/** For each return, how far what it adds to the balance has moved from its own total. */
export const restatedReturns = (changes: readonly Change[]) =>
  (changes.some(({ kind }) => kind === 'vendorReturn') ? readDocuments(changes).deliveries : []).flatMap(
    ({ returns }) => returns.map(({ id, data, credit }) => ({ id, by: data.total - credit.total })),
  );
