import { changedFields } from '@point-sale/core/log/edits';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { explainRemainder } from '@point-sale/core/purchasing/explain';
import { partsNamed, termsAsDelivered } from '@point-sale/core/purchasing/invoice-pricing';
import { taxesOn } from '@point-sale/core/purchasing/invoice-taxes';
import type { InvoiceTerms } from '@point-sale/core/purchasing/ledger-schemas';
import { Refusal } from '@point-sale/core/refusal';
import type { TaxList } from '@point-sale/core/tax/taxes';
import { draftInvoice, type InvoiceDetails, type RateChoice, type Received } from './invoices';
import { readLineRates } from './line-rates';
import type { QueryContext } from './purchases';
import { findInvoice } from './to-check';

/** What to type to get these terms: only where they differ from what was delivered. */
export function detailsOfTerms(terms: InvoiceTerms, deliveries: readonly Received[], taxList: TaxList) {
  const { lines, discount, freight, printedTaxes } = terms;
  const delivered = termsAsDelivered(deliveries);
  const choiceOf = (rate: RateChoice): RateChoice => rate && { id: rate.id, inclusive: rate.inclusive };
  const printed = taxesOn(taxList, [...lines, freight]).flatMap(({ id, names }) => {
    const figures = printedTaxes.filter((tax) => tax.names.some((name) => names.includes(name)));
    return figures.length > 0 ? [[id, sumBy(figures, ({ amount }) => amount)] as const] : [];
  });
  const changed = lines.flatMap(({ deliveryId, line, packCost, rate, discount }, index) => {
    const fields = changedFields(delivered.lines[index] ?? {}, { packCost, rate, discount });
    if (Object.keys(fields).length === 0) return [];
    return { deliveryId, line, ...fields, rate: fields.rate && choiceOf(fields.rate) };
  });
  return {
    lines: changed,
    discount,
    freight: freight.amount === delivered.freight.amount ? undefined : freight.amount,
    freightRate: choiceOf(freight.rate),
    taxes: Object.fromEntries(printed),
  } satisfies Partial<InvoiceDetails>;
}

function onlyRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

export type InvoiceMatch = Awaited<ReturnType<typeof matchInvoice>>;

/** An invoice as it is being typed. Printed taxes that cannot be right are left out, and named as its `problem`. */
export async function matchInvoice(
  context: QueryContext,
  deliveries: readonly Received[],
  details: InvoiceDetails & { replacesId?: string | null },
  currencyDigits: number,
) {
  const { taxes: taxList, addedRates } = await readLineRates(context);
  const lines = details.lines?.filter(({ deliveryId }) => deliveries.some(({ id }) => id === deliveryId));
  const draft = (taxes: InvoiceDetails['taxes']) =>
    draftInvoice(context, deliveries, { ...details, lines, taxes }, currencyDigits);
  const computed = await draft({});
  const taxed = [...computed.lines, computed.freight];
  const carried = taxesOn(taxList, taxed);
  const printed = Object.entries(details.taxes ?? {}).filter(([taxId]) =>
    carried.some(({ id }) => id === taxId),
  );
  const asPrinted =
    printed.length === 0 ? computed : await draft(Object.fromEntries(printed)).catch(onlyRefusal);
  const invoice = asPrinted instanceof Refusal ? computed : asPrinted;

  const explanations =
    invoice.remainder === 0 ? [] : explainRemainder(invoice, addedRates(invoice.day), currencyDigits);
  return {
    invoice,
    problem: asPrinted instanceof Refusal ? asPrinted : null,
    /** Without what was typed for a delivery or a tax that has since left the invoice. */
    stillTyped: { lines, taxes: Object.fromEntries(printed) },
    taxes: carried.map(({ id, name, names }) => ({
      id,
      name,
      computed: sumBy(partsNamed(taxed, names), ({ tax }) => tax),
    })),
    fixes: explanations.map(({ terms, ...explanation }) => ({
      explanation,
      details: detailsOfTerms(terms, deliveries, taxList),
    })),
    /** Another invoice of this vendor with the same number. */
    repeated: await findInvoice(context.db, invoice.vendorId, invoice.number, [
      details.replacesId ?? '',
      ...deliveries.map(({ id }) => id),
    ]),
  };
}
