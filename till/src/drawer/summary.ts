import { paymentMethods } from '@point-sale/core/sales/schemas';
import { wallClock } from '@point-sale/core/time/days';
import type { Translate } from '../exports/document';
import type { Workplace } from '../operations/operator';
import { centered, pair, rule, title, when, type Receipt } from '../receipts/receipt';
import { methodLabels, type Wording } from '../receipts/wording';
import type { Drawer } from './drawers';

export type ClosedDrawer = Drawer & { closing: NonNullable<Drawer['closing']> };

export function movementLabel({ sourceKind, reason, amount }: Drawer['movements'][number], t: Translate) {
  if (sourceKind === 'vendorEntry') return t('Vendor: {{reason}}', { reason });
  if (sourceKind === 'expense') return t('Expense: {{reason}}', { reason });
  return amount > 0 ? t('Cash in: {{reason}}', { reason }) : t('Cash out: {{reason}}', { reason });
}

export const differenceName = (difference: number, t: Translate) =>
  difference === 0 ? t('Exact') : difference > 0 ? t('Over') : t('Short');

/** A closed drawer's day, in the form that the printer, the PDF and the preview draw. */
export function daySummary(
  { opening, closing, movements }: ClosedDrawer,
  { business, store }: Pick<Workplace, 'business' | 'store'>,
  { t, formats }: Wording,
): Receipt {
  const { amount } = formats;
  const { takings, difference } = closing;
  const unfinished = closing.unfinished - opening.unfinished;
  const rows = [
    title(t('Day’s summary')),
    ...centered(`${business.name}\n${store.name}`),
    rule,
    pair(t('Tablet'), opening.letters),
    pair(t('Opened'), wallClock(opening.at, store.timeZone)),
    pair(opening.by, '', 'detail'),
    pair(t('Closed'), wallClock(closing.at, store.timeZone)),
    pair(closing.by, '', 'detail'),
    rule,
    pair(t('Sales ({{number}})', { number: takings.saleCount }), amount(takings.sold)),
    pair(t('Refunds ({{number}})', { number: takings.refundCount }), amount(0 - takings.refunded)),
    pair(
      t('Revenue {{currency}}', { currency: formats.currency }),
      amount(takings.sold - takings.refunded),
      'total',
    ),
    ...paymentMethods.flatMap((method) =>
      when(takings[method], pair(t(methodLabels[method]), amount(takings[method]), 'detail')),
    ),
    pair(t('Tax included'), amount(takings.tax)),
    pair(t('Discounts given'), amount(takings.discounts)),
    ...when(takings.voidCount, pair(t('Voided sales'), String(takings.voidCount))),
    rule,
    pair(t('Opening float'), amount(opening.float)),
    pair(t('Cash sales less refunds'), amount(takings.cash)),
    ...when(unfinished, pair(t('Cash on unfinished sales'), amount(unfinished))),
    ...movements.map((movement) => pair(movementLabel(movement, t), amount(movement.amount))),
    pair(t('Expected'), amount(closing.expected), 'total'),
    pair(t('Counted'), amount(closing.counted), 'total'),
    pair(differenceName(difference, t), amount(Math.abs(difference)), 'total'),
    ...when(closing.note, rule, ...centered(closing.note)),
  ];
  return { number: `DAY-${store.code}-${opening.day.replaceAll('-', '')}-${opening.letters}`, rows };
}
