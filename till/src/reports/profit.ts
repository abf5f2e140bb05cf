import { reclaimsTax } from '@point-sale/core/business/schemas';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { performanceOf } from '@point-sale/core/reports/takings';
import type { LossReason } from '@point-sale/core/stock/schemas';
import {
  figuresTable,
  requireRoom,
  tableOf,
  type ExportDocument,
  type ExportJob,
  type Translate,
} from '../exports/document';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';
import { requireHistory } from '../sync/history';
import { headingOf } from './heading';
import { readLosses } from './losses';
import { openScope, sumOf, within, type ReportScope } from './scope';
import { sumTakings } from './takings';

export type Profit = Awaited<ReturnType<typeof readProfit>>;

/** Tax on an expense is a cost only to a business that does not reclaim it. */
export async function readProfit(operator: Operator, scope: ReportScope) {
  const { till } = operator;
  const covered = await openScope(operator, scope);
  const { revenue, tax, cost, grossProfit } = performanceOf(await sumTakings(till.db, covered));
  const spent = await till.db
    .selectFrom('expenses')
    .select([sumOf('amount'), sumOf('tax')])
    .where(within(covered))
    .executeTakeFirstOrThrow();
  const expenses = spent.amount - (reclaimsTax(covered.workplace.business) ? spent.tax : 0);
  const losses = await readLosses(till, covered);
  const lost = sumBy(losses, ({ value }) => value);
  return { revenue, tax, cost, grossProfit, expenses, losses, lost, profit: grossProfit - expenses - lost };
}
readProfit.reads = topics('sales', 'expenses', 'stock', 'catalog');

export const lossName = (reason: LossReason, t: Translate) =>
  ({ damage: t('Damage'), theft: t('Theft'), count: t('Count differences') })[reason];

/** From revenue down to the line before profit. */
export const profitLines = (report: Profit, t: Translate): [label: string, amount: number][] => [
  [t('Revenue'), report.revenue],
  [t('Tax collected'), 0 - report.tax],
  [t('Cost of goods sold'), 0 - report.cost],
  [t('Gross profit'), report.grossProfit],
  [t('Expenses'), 0 - report.expenses],
  [report.lost < 0 ? t('Stock found, less losses') : t('Stock losses'), 0 - report.lost],
];

export async function profitDocument(
  operator: Operator,
  scope: ReportScope,
  { t, format }: ExportJob,
): Promise<ExportDocument> {
  await requireHistory(operator.till.db);
  const report = await readProfit(operator, scope);
  const lost = report.losses.flatMap(({ reason, products }) =>
    products.map((product) => ({ ...product, reason })),
  );
  requireRoom(lost.length, format);
  return {
    ...headingOf(t('Profit and losses'), await openScope(operator, scope), t),
    tables: [
      { ...figuresTable(t('Profit'), t, profitLines(report, t)), footer: [[t('Profit'), report.profit]] },
      figuresTable(
        t('Losses by reason'),
        t,
        report.losses.map(({ reason, value }) => [lossName(reason, t), value]),
      ),
      tableOf<(typeof lost)[number]>(
        t('Losses by product'),
        [
          { label: t('Reason'), kind: 'text', cell: ({ reason }) => lossName(reason, t) },
          { label: t('Product'), kind: 'text', cell: ({ name }) => name },
          { label: t('Quantity'), kind: 'quantity', cell: ({ qty }) => qty },
          { label: t('Unit'), kind: 'text', cell: ({ unit }) => unit },
          { label: t('Value'), kind: 'money', total: true, cell: ({ value }) => value },
        ],
        lost,
        t('Total'),
      ),
    ],
  };
}
