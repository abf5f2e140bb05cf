import type { ChangeOf } from '@point-sale/core/log/changes';
import { sumBy } from '@point-sale/core/money/arithmetic';
import {
  addTakings,
  noTakings,
  performanceOf,
  takingsOfRefund,
  takingsOfSale,
  type Takings,
} from '@point-sale/core/reports/takings';
import type { SaleStatus } from '@point-sale/core/sales/schemas';
import { wallClock } from '@point-sale/core/time/days';
import {
  cellsOf,
  figuresTable,
  requireRoom,
  tableOf,
  type ExportDocument,
  type ExportJob,
  type Translate,
} from '../exports/document';
import { pacer } from '../exports/pacing';
import type { Operator } from '../operations/operator';
import { requireHistory } from '../sync/history';
import { documentsOn } from './documents-by-day';
import { headingOf } from './heading';
import { adjustmentColumns, lineColumns } from './sales-log-columns';
import { openScope, sumOf, within, type ReportScope } from './scope';

const timeOf = ({ at, data }: ChangeOf<'sale' | 'refund'>) =>
  wallClock(at, data.letterhead.timeZone).slice(11);

function summaryTable(takings: Takings, t: Translate) {
  const { sold, refunded, revenue, rounding, tax, netRevenue, cost, grossProfit } = performanceOf(takings);
  return figuresTable(t('Summary'), t, [
    [t('Sales, with tax and cash rounding'), sold],
    [t('Refunds'), refunded],
    [t('Revenue'), revenue],
    [t('Of which cash rounding'), rounding],
    [t('Of which tax'), tax],
    [t('Net revenue'), netRevenue],
    [t('Cost of goods'), cost],
    [t('Gross profit'), grossProfit],
  ]);
}

/** One row for each sale line. With the second table's refunds and cash rounding, it adds up to revenue. */
export async function salesLogDocument(
  operator: Operator,
  scope: ReportScope,
  job: ExportJob,
): Promise<ExportDocument> {
  await requireHistory(operator.till.db);
  const { db } = operator.till;
  const { t } = job;
  const covered = await openScope(operator, scope);
  const days = await db
    .selectFrom('dayTakings')
    .select(['storeId', 'day', sumOf('lineCount'), sumOf('refundCount')])
    .where(within(covered))
    .groupBy(['day', 'storeId'])
    .orderBy('day')
    .execute();
  const lineCount = sumBy(days, (day) => day.lineCount);
  requireRoom(lineCount, job.format);
  const advance = pacer(job, 'reading', lineCount);

  const [ofLine, ofAdjustment] = [lineColumns(t), adjustmentColumns(t)];
  const lines = tableOf(t('Sale lines'), ofLine, []);
  const adjustments = tableOf(t('Refunds and rounding'), ofAdjustment, []);
  // Added up from the rows that are read, so that the file agrees with itself while the shop goes on selling.
  let takings = noTakings;

  function logSale(change: ChangeOf<'sale'>, status: SaleStatus): Takings {
    const time = timeOf(change);
    for (const line of change.data.lines) lines.rows.push(cellsOf(ofLine, { change, time, status, line }));
    if (status !== 'voided') logRounding(change, time);
    return takingsOfSale(change.data, status === 'voided');
  }
  function logRefund(change: ChangeOf<'refund'>): Takings {
    const time = timeOf(change);
    for (const line of change.data.lines)
      adjustments.rows.push(cellsOf(ofAdjustment, { change, time, line }));
    logRounding(change, time);
    return takingsOfRefund(change.data);
  }
  function logRounding(change: ChangeOf<'sale' | 'refund'>, time: string) {
    if (change.data.rounding !== 0)
      adjustments.rows.push(cellsOf(ofAdjustment, { change, time, line: null }));
  }

  for (const day of days) {
    for await (const page of documentsOn(db, 'sale', day)) {
      takings = addTakings([takings, ...page.map(({ change, status }) => logSale(change, status))]);
      await advance(sumBy(page, ({ change }) => change.data.lines.length));
    }
    if (day.refundCount === 0) continue;
    for await (const page of documentsOn(db, 'refund', day)) {
      takings = addTakings([takings, ...page.map(({ change }) => logRefund(change))]);
    }
  }
  const summary = summaryTable(takings, t);
  return {
    ...headingOf(t('Sales log'), covered, t),
    notes: [t('A voided sale is listed with zero amounts. A refund counts on the day that it was made.')],
    tables: job.format === 'pdf' ? [summary, lines, adjustments] : [lines, adjustments, summary],
  };
}
