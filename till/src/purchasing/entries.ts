import { methodOf, type WayToPay } from '@point-sale/core/drawer/cash';
import { amount as amountField, parseOrRefuse } from '@point-sale/core/fields';
import { targetMissing } from '@point-sale/core/log/check-kit';
import { postingOf } from '@point-sale/core/log/kinds';
import { purchaseSubject } from '@point-sale/core/log/subjects';
import { sum, sumBy } from '@point-sale/core/money/arithmetic';
import { isNotReversed, readDocuments, type InvoiceHistory } from '@point-sale/core/purchasing/documents';
import { deliveryIdsOf } from '@point-sale/core/purchasing/invoice-pricing';
import { taxableAmount } from '@point-sale/core/purchasing/pricing';
import { statesTax, type VendorEntry } from '@point-sale/core/purchasing/ledger-schemas';
import { Refusal } from '@point-sale/core/refusal';
import { amongParts, ratePct, taxLine } from '@point-sale/core/tax/line-tax';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { together } from '@point-sale/core/log/by-subject';
import type { Database } from '../database/tables';
import { recordCash } from '../drawer/move-cash';
import { hasChange, readSubjects } from '../log/changes';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import { readLineRates } from './line-rates';
import {
  readChangesAround,
  readVendorBook,
  requireNotFuture,
  requireOneAccount,
  requireVendor,
  type QueryContext,
} from './purchases';

export interface VendorEntryInput
  extends
    Pick<VendorEntry, 'vendorId' | 'type' | 'amount'>,
    Partial<Pick<VendorEntry, 'day' | 'reference' | 'note'>> {
  /** Chosen when the form opens, so that a double tap makes one entry. */
  id: string;
  method?: WayToPay | null;
  /** For a charge or a credit note, whose amount includes the rate's tax. */
  rateId?: string | null;
  /** That tax as printed, if it is not what the rate gives. */
  tax?: number | null;
  /** The invoices, deliveries or other debts that a payment or a credit note is for. */
  billIds?: readonly string[];
  /** The returns that a credit note is for. */
  returnIds?: readonly string[];
}

async function recordDrawerCash(writer: Writer, id: string, { vendorId, type, amount }: VendorEntry) {
  const { name } = await requireVendor(writer.db, vendorId);
  const source = { kind: 'vendorEntry', id } as const;
  recordCash(writer, { amount: type === 'payment' ? -amount : amount, reason: name, source });
}

/** A payment on the spot. It stands in its delivery's purchase, where a reversal of that finds it. */
export async function recordPaidNow(
  writer: Writer,
  deliveries: readonly { id: string; data: Pick<VendorEntry, 'vendorId' | 'purchaseId'> }[],
  payment: Pick<VendorEntry, 'day' | 'amount' | 'reference'> & { method: WayToPay },
  storeId?: string,
): Promise<void> {
  if (!deliveries[0] || payment.amount === 0) return;
  const { vendorId, purchaseId } = deliveries[0].data;
  const settles = deliveries.map(({ id }) => id);
  const blank = { otherPurchaseIds: [], rate: null, taxes: [], note: '', returns: [], clears: [] };
  const method = methodOf(payment.method);
  const entry: VendorEntry = { ...blank, ...payment, method, type: 'payment', vendorId, purchaseId, settles };
  const id = writer.record('vendorEntry', entry, { storeId });
  if (payment.method === 'drawer') await recordDrawerCash(writer, id, entry);
}

async function requireNoOpeningBalance(db: Database, vendorId: string) {
  const opening = await db
    .selectFrom('vendorLedger')
    .select('id')
    .where('vendorId', 'in', (await readVendorBook(db)).idsOf(vendorId))
    .where((row) => row.and({ type: 'opening', state: 'standing' }))
    .executeTakeFirst();
  if (opening)
    throw new Refusal('openingExists', 'This vendor already has an opening balance. Reverse it first.');
}

/** Read as postings, since another store's bill is here only as its digest. */
async function readNamed(db: Database, { vendorId, billIds = [], returnIds = [] }: VendorEntryInput) {
  const ids = new Set([...billIds, ...returnIds]);
  const changes = await readChangesAround(db, [...ids]);
  const named = changes.flatMap((change) => {
    const posting = ids.has(change.id) && postingOf(change);
    return posting ? { ...posting, id: change.id } : [];
  });
  if (named.length < ids.size) throw targetMissing();
  await requireOneAccount(db, [vendorId, ...named.map((posting) => posting.vendorId)]);

  const { deliveries, invoices } = readDocuments(changes);
  const returns = deliveries
    .flatMap((delivery) => delivery.returns)
    .filter(({ id }) => returnIds.includes(id));
  const bills = named
    .filter(({ id }) => billIds.includes(id))
    .flatMap(({ id, holds }) => (holds.length > 0 ? holds : id));
  return {
    returns,
    invoices: invoices.filter(
      (invoice) => isNotReversed(invoice) && deliveryIdsOf(invoice.data).some((id) => bills.includes(id)),
    ),
    settles: [...new Set([...bills, ...returns.map(({ data }) => data.deliveryId)])],
  };
}

/** What earlier credit notes have left of an invoice's remainder. They join its deliveries' purchases. */
async function remainderOf(db: Database, { data }: InvoiceHistory) {
  const purchases = await readSubjects(db, data.otherPurchaseIds.map(purchaseSubject));
  const cleared = readDocuments(together(purchases.values()))
    .entries.filter(isNotReversed)
    .flatMap((entry) => entry.data.clears)
    .filter(({ deliveryId }) => deliveryIdsOf(data).includes(deliveryId));
  return data.remainder - sumBy(cleared, ({ amount }) => amount);
}

function taxesIn(taxable: number, rate: AppliedRate | null, printed: number | null): number[] {
  const computed = taxLine(taxable, rate).taxes;
  if (printed === null || printed === Math.abs(sum(computed))) return computed;
  if (!rate || ratePct(rate) === 0)
    throw new Refusal('invalid', 'Choose the rate that this tax is at.').at('rateId');
  return amongParts(printed, rate).map((share) => (taxable < 0 ? 0 - share : share));
}

async function draftEntry(context: QueryContext, input: VendorEntryInput) {
  const { db } = context;
  const { id, vendorId, type, amount, day = context.day, method = null, reference = '', note = '' } = input;
  const named = await readNamed(db, input);
  const returns = named.returns.map(({ id, data, credit }) => ({
    id,
    purchaseId: data.purchaseId,
    total: credit.total,
  }));

  const clears: VendorEntry['clears'] = [];
  const cleared: InvoiceHistory[] = [];
  for (const invoice of type === 'creditNote' ? named.invoices : []) {
    const share = Math.min(await remainderOf(db, invoice), taxableAmount({ amount, returns, clears }));
    if (share <= 0) continue;
    clears.push({ deliveryId: deliveryIdsOf(invoice.data)[0] ?? '', amount: share });
    cleared.push(invoice);
  }

  const rateId = statesTax(type) ? input.rateId : null;
  const rate = rateId ? (await readLineRates(context)).rateOf(rateId, day, true) : null;
  const printed = parseOrRefuse(amountField.nullable(), input.tax ?? null);
  const joined = [
    ...returns.map(({ purchaseId }) => purchaseId),
    ...cleared.flatMap(({ data }) => data.otherPurchaseIds),
  ];
  const entry: VendorEntry = {
    ...{
      vendorId,
      purchaseId: id,
      otherPurchaseIds: [...new Set(joined)],
      type,
      day,
      amount,
      method: method && methodOf(method),
      reference,
      note,
    },
    ...{ settles: named.settles, returns, clears, rate },
    taxes: taxesIn(taxableAmount({ amount, returns, clears }), rate, printed),
  };
  return { entry, storeId: [...named.returns, ...cleared][0]?.storeId ?? undefined };
}

export async function recordEntry(writer: Writer, input: VendorEntryInput) {
  requireNotFuture(input.day ?? writer.day, writer.day);
  if (input.type === 'opening') await requireNoOpeningBalance(writer.db, input.vendorId);
  const { entry, storeId } = await draftEntry(writer, input);
  const id = writer.record('vendorEntry', entry, { id: input.id, storeId });
  if (input.method === 'drawer') await recordDrawerCash(writer, id, entry);
  return id;
}

/** A payment, a credit note, a charge, money refunded by the vendor, or an opening balance. */
export const addVendorEntry = (operator: Operator, input: VendorEntryInput) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    if (await hasChange(writer.db, input.id)) return input.id;
    await requireVendor(writer.db, input.vendorId);
    return recordEntry(writer, input);
  });

/** The entry as it would be saved: how it divides between returns, shortages and tax. */
export async function previewEntry(operator: Operator, input: VendorEntryInput) {
  const context = { ...(await requirePermission(operator, 'purchase')), db: operator.till.db };
  return (await draftEntry(context, input)).entry;
}
previewEntry.reads = topics('purchasing');
