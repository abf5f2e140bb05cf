import type { ChangeOf } from '@point-sale/core/log/changes';
import { sum } from '@point-sale/core/money/arithmetic';
import { atShelfPrice } from '@point-sale/core/sales/pricing';
import type { RefundLine, SaleLine, SaleStatus } from '@point-sale/core/sales/schemas';
import { ratePct, withoutTax } from '@point-sale/core/tax/line-tax';
import type { ColumnOf, Translate } from '../exports/document';
import { methodsLabel, saleStatusLabels } from '../receipts/wording';

/** What all the rows of one sale or refund share. */
export interface Logged<Kind extends 'sale' | 'refund'> {
  change: ChangeOf<Kind>;
  time: string;
}

export type LoggedLine = Logged<'sale'> & { status: SaleStatus; line: SaleLine };
/** A refund's line, or with no line the cash rounding of a sale or a refund. */
export type Adjustment = Logged<'sale' | 'refund'> & { line: RefundLine | null };

const documentColumns = (t: Translate): ColumnOf<Logged<'sale' | 'refund'>>[] => [
  { label: t('Date'), kind: 'day', cell: ({ change }) => change.data.day },
  { label: t('Time'), kind: 'time', cell: ({ time }) => time },
  {
    label: t('Store'),
    kind: 'text',
    sheetOnly: true,
    cell: ({ change }) => change.data.letterhead.storeName,
  },
  { label: t('Number'), kind: 'text', cell: ({ change }) => change.data.number },
];

const appliedRate = ({ change, line }: LoggedLine) => (change.data.exemption === null ? line.rate : null);

/** A voided line counts for nothing, so its figures are zero and what it came to has a column of its own. */
export function lineColumns(t: Translate): ColumnOf<LoggedLine>[] {
  const counted = (label: string, valueOf: (line: SaleLine) => number): ColumnOf<LoggedLine> => ({
    label,
    kind: 'money',
    cell: ({ status, line }) => (status === 'voided' ? 0 : valueOf(line)),
  });
  const forSheets: ColumnOf<LoggedLine>[] = [
    counted(t('Cost'), ({ cost }) => cost),
    {
      label: t('Voided amount'),
      kind: 'money',
      cell: ({ status, line }) => (status === 'voided' ? line.total : null),
    },
    { label: t('Tax rate'), kind: 'text', cell: (row) => appliedRate(row)?.name ?? null },
    { label: t('Tax %'), kind: 'percent', cell: (row) => ratePct(appliedRate(row) ?? { parts: [] }) },
    { label: t('Exemption'), kind: 'text', cell: ({ change }) => change.data.exemption },
    {
      label: t('Paid by'),
      kind: 'text',
      cell: ({ change }) => methodsLabel(change.data.payments, t),
    },
  ];
  return [
    ...documentColumns(t),
    { label: t('Status'), kind: 'text', cell: ({ status }) => t(saleStatusLabels[status]) },
    { label: t('Cashier'), kind: 'text', cell: ({ change }) => change.data.letterhead.servedBy },
    { label: t('Product'), kind: 'text', cell: ({ line }) => line.name },
    { label: t('SKU'), kind: 'text', sheetOnly: true, cell: ({ line }) => line.sku },
    { label: t('Quantity'), kind: 'quantity', cell: ({ line }) => line.qty },
    { label: t('Price'), kind: 'money', cell: ({ line }) => line.unitPrice },
    counted(t('Tax exempted'), (line) => atShelfPrice(line) - line.gross),
    counted(t('Discount'), (line) => line.lineDiscount + line.cartDiscount),
    counted(t('Without tax'), withoutTax),
    counted(t('Tax'), ({ taxes }) => sum(taxes)),
    counted(t('Total'), ({ total }) => total),
    ...forSheets.map((column) => ({ ...column, sheetOnly: true })),
  ];
}

/** Signed, so that each figure adds to its column on the first sheet. */
export function adjustmentColumns(t: Translate): ColumnOf<Adjustment>[] {
  const rounding = ({ change }: Adjustment) => (change.kind === 'sale' ? 1 : -1) * change.data.rounding;
  const refund = ({ change }: Adjustment) => (change.kind === 'refund' ? change.data : null);
  const returned = (valueOf: (line: RefundLine) => number) => (row: Adjustment) =>
    row.line && 0 - valueOf(row.line);
  return [
    ...documentColumns(t),
    { label: t('Type'), kind: 'text', cell: ({ line }) => (line ? t('Refund') : t('Cash rounding')) },
    { label: t('Sale'), kind: 'text', cell: (row) => refund(row)?.saleNumber ?? row.change.data.number },
    { label: t('By'), kind: 'text', sheetOnly: true, cell: ({ change }) => change.data.letterhead.servedBy },
    { label: t('Product'), kind: 'text', cell: ({ line }) => line?.name ?? null },
    { label: t('Quantity'), kind: 'quantity', cell: returned(({ qty }) => qty) },
    { label: t('Without tax'), kind: 'money', cell: returned(withoutTax) },
    { label: t('Tax'), kind: 'money', cell: returned(({ taxes }) => sum(taxes)) },
    { label: t('Total'), kind: 'money', cell: (row) => (row.line ? 0 - row.line.total : rounding(row)) },
    { label: t('Cost'), kind: 'money', sheetOnly: true, cell: returned(({ cost }) => cost) },
    {
      label: t('Method'),
      kind: 'text',
      cell: (row) => methodsLabel(refund(row)?.payments ?? [{ method: 'cash' }], t),
    },
    { label: t('Reason'), kind: 'text', sheetOnly: true, cell: (row) => refund(row)?.reason ?? null },
  ];
}
