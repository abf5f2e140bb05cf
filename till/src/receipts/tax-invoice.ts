import type { TaxInvoice } from '@point-sale/core/buyers/schemas';
import { groupBy } from '@point-sale/core/collections';
import type { ChangeOf } from '@point-sale/core/log/changes';
import { COST_DIGITS, HUNDRED_PERCENT, scale, sumBy } from '@point-sale/core/money/arithmetic';
import type { SaleHistory } from '@point-sale/core/sales/refunds';
import type { Letterhead, Refund, RefundLine, Sale, SaleLine } from '@point-sale/core/sales/schemas';
import { ratePct, taxLine, withoutTax, type TaxedLine } from '@point-sale/core/tax/line-tax';
import { businessDay } from '@point-sale/core/time/days';
import {
  centered,
  chargedRates,
  closingRows,
  letterheadRows,
  markOf,
  originRows,
  paidBackRows,
  paidRows,
  pair,
  refundReceipt,
  rule,
  saleReceipt,
  title,
  totalRows,
  when,
  type Receipt,
  type ReceiptRow,
} from './receipt';
import { partLabel, quantityLabel, rateLabel, type Wording } from './wording';

function sellerRows(letterhead: Letterhead, { seller }: TaxInvoice, wording: Wording): ReceiptRow[] {
  const { businessName, registrations } = seller;
  const numbers = registrations.map((registration) => wording.t('{{name}} number {{number}}', registration));
  const taxNumber = registrations.some(({ number }) => number === seller.taxNumber) ? '' : seller.taxNumber;
  const header = [seller.header, ...numbers].join('\n');
  return letterheadRows({ ...letterhead, businessName, header, taxNumber }, wording);
}

const buyerRows = ({ buyer: { name, address, taxNumber } }: TaxInvoice, { t }: Wording) => [
  pair(t('Sold to')),
  ...[name, ...address.split(/\r?\n/), taxNumber && t('Tax number {{taxNumber}}', { taxNumber })].flatMap(
    (line) => when(line.trim(), pair(line, '', 'detail')),
  ),
  rule,
  ...centered(t('Prices are without tax')),
];

function taxRows({ rate, taxes }: TaxedLine, exemption: string | null, wording: Wording) {
  const { t, formats } = wording;
  const row = (label: string, tax = 0) => pair(label, formats.amount(tax), 'detail');
  if (exemption !== null) return [row(t('Tax exempt'))];
  if (rate?.kind !== 'standard') return [row(rate ? rateLabel(rate, wording) : t('No tax'))];
  return rate.parts.map((part, index) => row(partLabel(part, wording), taxes[index]));
}

/** Each line without its tax, what `detailsOf` says of it, and then each of its taxes. */
function lineRows<Line extends SaleLine | RefundLine>(
  document: Pick<Sale, 'exemption'> & { lines: Line[] },
  detailsOf: (line: Line) => string[],
  wording: Wording,
): ReceiptRow[] {
  const rates = chargedRates(document);
  return document.lines.flatMap((line) => [
    { ...pair(line.name, wording.formats.amount(withoutTax(line))), mark: markOf(rates, line.rate) },
    ...detailsOf(line).map((text) => pair(text, '', 'detail')),
    ...taxRows(line, document.exemption, wording),
  ]);
}

/** The unit price has up to four decimals, since one that included tax rarely comes to a whole cent without it. */
function priceDetails(line: SaleLine, { exemption }: Sale, wording: Wording): string[] {
  const { t, formats } = wording;
  const included = line.rate?.inclusive ? ratePct(line.rate) : 0;
  const toCost = HUNDRED_PERCENT * 10 ** (COST_DIGITS - formats.digits);
  const unitPrice = scale(line.unitPrice, toCost, HUNDRED_PERCENT + included);
  const discount = withoutTax(taxLine(line.gross, exemption === null ? line.rate : null)) - withoutTax(line);
  return [
    `${quantityLabel(line, wording)} x ${formats.costAmount(unitPrice)}`,
    ...(discount > 0 ? [t('Less discount {{amount}}', { amount: formats.amount(discount) })] : []),
  ];
}

function sumRows(document: Sale | Refund, wording: Wording): ReceiptRow[] {
  const { t, formats } = wording;
  const parts = chargedRates(document).flatMap(({ rate, parts }) => (rate.kind === 'standard' ? parts : []));
  return [
    rule,
    pair(t('Total without tax'), formats.amount(document.total - document.taxTotal)),
    ...[...groupBy(parts, ({ name }) => name)].map(([name, same]) =>
      pair(name, formats.amount(sumBy(same, ({ tax }) => tax))),
    ),
    ...totalRows(document, wording),
  ];
}

function invoicePaper(
  { sale, voided }: SaleHistory,
  invoice: ChangeOf<'taxInvoice'>,
  wording: Wording,
): Receipt {
  const { t } = wording;
  const { number, day, letterhead } = sale.data;
  const issuedOn = businessDay(invoice.at, letterhead.timeZone);
  const rows: ReceiptRow[] = [
    ...sellerRows(letterhead, invoice.data, wording),
    title(t('Tax invoice')),
    ...when(voided, title(t('Voided'))),
    pair(t('Number'), number),
    ...when(issuedOn > day, pair(t('Issued'), issuedOn)),
    ...originRows(sale, wording),
    ...buyerRows(invoice.data, wording),
    ...lineRows(sale.data, (line) => priceDetails(line, sale.data, wording), wording),
    ...sumRows(sale.data, wording),
    ...paidRows(sale.data, wording),
    ...closingRows(sale.data, chargedRates(sale.data), wording),
    { kind: 'code', text: number },
  ];
  return { number, rows };
}

function creditNote(refund: ChangeOf<'refund'>, invoice: TaxInvoice, wording: Wording): Receipt {
  const { t, formats } = wording;
  const { number, letterhead } = refund.data;
  const returned = ({ qty }: RefundLine) => [t('{{qty}} returned', { qty: formats.quantity(qty) })];
  const rows: ReceiptRow[] = [
    ...sellerRows(letterhead, invoice, wording),
    title(t('Credit note')),
    ...centered(t('For tax invoice')),
    ...centered(t('{{number}}, {{day}}', { number: invoice.saleNumber, day: invoice.day })),
    pair(t('Number'), number),
    ...originRows(refund, wording),
    ...buyerRows(invoice, wording),
    ...lineRows(refund.data, returned, wording),
    ...sumRows(refund.data, wording),
    ...paidBackRows(refund.data, wording),
    ...closingRows(refund.data, chargedRates(refund.data), wording),
    { kind: 'code', text: number },
  ];
  return { number, rows };
}

/** What a sale or one of its refunds prints as, and a translation key for what that is called. */
export function paperFor(history: SaleHistory, wording: Wording, refundId?: string) {
  const { sale, refunds, voided, taxInvoice } = history;
  const refund = refunds.find(({ id }) => id === refundId);
  if (refund && taxInvoice)
    return { name: 'Credit note', receipt: creditNote(refund, taxInvoice.data, wording) };
  if (refund) return { name: 'Refund receipt', receipt: refundReceipt(refund, wording) };
  if (taxInvoice) return { name: 'Tax invoice', receipt: invoicePaper(history, taxInvoice, wording) };
  return { name: 'Receipt', receipt: saleReceipt(sale, wording, { voided: voided !== null }) };
}
