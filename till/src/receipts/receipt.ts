import type { ChangeOf } from '@point-sale/core/log/changes';
import { sumBy } from '@point-sale/core/money/arithmetic';
import type { Letterhead, Refund, Sale } from '@point-sale/core/sales/schemas';
import { changeGiven } from '@point-sale/core/sales/settlement';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { summarizeTax, type RateSummary } from '@point-sale/core/tax/summary';
import { wallClock } from '@point-sale/core/time/days';
import {
  discountLabel,
  methodLabels,
  methodsLabel,
  partLabel,
  quantityLabel,
  rateLabel,
  type Wording,
} from './wording';

export interface PairRow {
  kind: 'pair';
  label: string;
  value: string;
  /** The letter of a line's tax rate. */
  mark?: string;
  style?: 'total' | 'detail';
}

/** A `code` is drawn as a QR code, which Sales History finds the receipt by. */
export type ReceiptRow = { kind: 'title' | 'centered' | 'code'; text: string } | { kind: 'rule' } | PairRow;

/** What the preview, the PDF and the printer all draw. It is made from stored figures alone. */
export interface Receipt {
  number: string;
  rows: ReceiptRow[];
}

export const rule: ReceiptRow = { kind: 'rule' };
export const title = (text: string): ReceiptRow => ({ kind: 'title', text });
const code = (text: string): ReceiptRow => ({ kind: 'code', text });
export const pair = (label: string, value = '', style?: PairRow['style']): PairRow => ({
  kind: 'pair',
  label,
  value,
  style,
});
export const centered = (text: string) =>
  text
    .split(/\r?\n/)
    .flatMap((line): ReceiptRow[] => (line.trim() ? [{ kind: 'centered', text: line }] : []));
export const when = (condition: unknown, ...rows: ReceiptRow[]) => (condition ? rows : []);

const letter = (index: number) => (index < 26 ? String.fromCharCode(65 + index) : String(index + 1));

export function markOf(rates: readonly RateSummary[], rate: AppliedRate | null): string | undefined {
  const index = rates.findIndex((summary) => summary.rate.id === rate?.id);
  return index < 0 ? undefined : letter(index);
}

/** An exempt sale's lines keep their rates, but none was charged. */
export const chargedRates = ({
  lines,
  exemption,
}: Pick<Sale | Refund, 'exemption'> & { lines: Parameters<typeof summarizeTax>[0] }) =>
  exemption === null ? summarizeTax(lines) : [];

export const letterheadRows = (
  { businessName, storeName, header, taxNumber }: Letterhead,
  { t }: Wording,
) => [
  title(businessName),
  ...centered(storeName),
  ...centered(header),
  ...when(taxNumber, ...centered(t('Tax number {{taxNumber}}', { taxNumber }))),
  rule,
];

export const originRows = ({ at, data: { letterhead } }: ChangeOf<'sale' | 'refund'>, { t }: Wording) => [
  pair(t('Date'), wallClock(at, letterhead.timeZone)),
  pair(t('Served by'), letterhead.servedBy),
  rule,
];

export function closingRows(
  document: Sale | Refund,
  rates: readonly RateSummary[],
  wording: Wording,
): ReceiptRow[] {
  const { t, formats } = wording;
  const taxRows = rates.flatMap(({ rate, base, parts }, index) => [
    pair(`${letter(index)}: ${rateLabel(rate, wording)}`),
    pair(t('Base'), formats.amount(base), 'detail'),
    ...when(
      rate.kind === 'standard',
      ...parts.map((part) => pair(partLabel(part, wording), formats.amount(part.tax), 'detail')),
    ),
  ]);
  const { exemption, letterhead } = document;
  return [
    ...when(rates.length > 0, rule, ...taxRows),
    ...when(exemption, rule, ...centered(t('Tax exempt: {{reason}}', { reason: exemption ?? '' }))),
    ...when(letterhead.footer, rule, ...centered(letterhead.footer)),
  ];
}

export const totalRows = ({ total, rounding }: Sale | Refund, { t, formats }: Wording) => [
  ...when(rounding, pair(t('Cash rounding'), formats.amount(rounding))),
  pair(t('Total {{currency}}', { currency: formats.currency }), formats.amount(total + rounding), 'total'),
];

export function paidRows(sale: Sale, { t, formats }: Wording): ReceiptRow[] {
  const given = changeGiven(sale.payments);
  return [
    ...sale.payments.map(({ method, amount, tendered }) =>
      pair(t(methodLabels[method]), formats.amount(tendered ?? amount)),
    ),
    ...when(given, pair(t('Change'), formats.amount(given))),
  ];
}

export const paidBackRows = (refund: Refund, { t, formats }: Wording) => [
  ...when(refund.payments.length, pair(t('Paid back by'), methodsLabel(refund.payments, t))),
  ...when(
    refund.payments.length > 1,
    ...refund.payments.map(({ method, amount }) =>
      pair(t(methodLabels[method]), formats.amount(amount), 'detail'),
    ),
  ),
  ...centered(refund.reason),
];

export function saleReceipt(change: ChangeOf<'sale'>, wording: Wording, { voided = false } = {}): Receipt {
  const { t, formats } = wording;
  const sale = change.data;
  const rates = chargedRates(sale);
  const cartDiscount = sumBy(sale.lines, (line) => line.cartDiscount);
  const lines = sale.lines.flatMap((line) => [
    { ...pair(line.name, formats.amount(line.gross)), mark: markOf(rates, line.rate) },
    pair(`${quantityLabel(line, wording)} x ${formats.amount(line.unitPrice)}`, '', 'detail'),
    ...when(sale.exemption && line.rate?.inclusive, pair(t('Less included tax'), '', 'detail')),
    ...when(
      line.lineDiscount,
      pair(
        discountLabel(t('Discount'), line.discount, wording),
        formats.amount(-line.lineDiscount),
        'detail',
      ),
    ),
  ]);
  const rows = [
    ...letterheadRows(sale.letterhead, wording),
    ...when(voided, title(t('Voided'))),
    pair(t('Receipt'), sale.number),
    ...originRows(change, wording),
    ...lines,
    rule,
    pair(t('Subtotal'), formats.amount(sale.subtotal)),
    ...when(
      sale.discountTotal > cartDiscount,
      pair(t('Line discounts'), formats.amount(cartDiscount - sale.discountTotal)),
    ),
    ...when(
      cartDiscount,
      pair(discountLabel(t('Cart discount'), sale.discount, wording), formats.amount(-cartDiscount)),
    ),
    ...rates.flatMap(({ rate, tax }) =>
      when(!rate.inclusive && tax, pair(rateLabel(rate, wording), formats.amount(tax))),
    ),
    ...totalRows(sale, wording),
    ...paidRows(sale, wording),
    ...closingRows(sale, rates, wording),
    code(sale.number),
  ];
  return { number: sale.number, rows };
}

export function refundReceipt(change: ChangeOf<'refund'>, wording: Wording): Receipt {
  const { t, formats } = wording;
  const refund = change.data;
  const rates = chargedRates(refund);
  const rows = [
    ...letterheadRows(refund.letterhead, wording),
    title(t('Refund')),
    pair(t('Number'), refund.number),
    pair(t('For sale'), refund.saleNumber),
    ...originRows(change, wording),
    ...refund.lines.flatMap(({ name, qty, total, rate }) => [
      { ...pair(name, formats.amount(total)), mark: markOf(rates, rate) },
      pair(t('{{qty}} returned', { qty: formats.quantity(qty) }), '', 'detail'),
    ]),
    rule,
    ...totalRows(refund, wording),
    ...paidBackRows(refund, wording),
    ...closingRows(refund, rates, wording),
    code(refund.number),
  ];
  return { number: refund.number, rows };
}
