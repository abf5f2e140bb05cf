import {
  tableOf,
  type ColumnOf,
  type ExportDocument,
  type ExportJob,
  type Table,
  type Translate,
} from '../exports/document';
import { listReturnsOver } from '../filing/filed-days';
import type { Operator } from '../operations/operator';
import { requireHistory } from '../sync/history';
import { readRegistrations } from '../tax/taxes';
import { headingOf } from './heading';
import { readGaps } from './late-tablets';
import { openScope } from './scope';
import { readTrail } from './tax-documents';
import { registerTables } from './tax-registers';
import { readTaxReport, type TaxReport, type TaxReportScope } from './tax-report';
import { balanceColumns, byPart, salesColumns, statementTables } from './tax-tables';
import { gapWarnings, howTaxIsCounted, overlapNote, registrationDetails, treatmentName } from './wording';

function periodTables({ by, periods }: TaxReport, t: Translate): Table[] {
  const when: ColumnOf<{ period: string }> = {
    label: by === 'day' ? t('Date') : t('Month'),
    kind: by,
    cell: ({ period }) => period,
  };
  const lines = periods.flatMap(({ period, sales }) => byPart(sales).map((line) => ({ ...line, period })));
  return [
    tableOf<TaxReport['periods'][number]>(
      by === 'day' ? t('Totals by day') : t('Totals by month'),
      [
        when,
        { label: t('Total sales, without tax'), kind: 'money', total: true, cell: ({ base }) => base.net },
        {
          label: t('Taxed sales, without tax'),
          kind: 'money',
          total: true,
          cell: (period) => period.taxableBase,
        },
        ...balanceColumns(t),
      ],
      periods,
      t('Total'),
    ),
    tableOf<(typeof lines)[number]>(
      by === 'day' ? t('Rates by day') : t('Rates by month'),
      [
        when,
        { label: t('Kind'), kind: 'text', cell: ({ row }) => treatmentName(row.treatment, t) },
        ...salesColumns(t),
      ],
      lines,
    ),
  ];
}

export async function taxReportDocument(
  operator: Operator,
  scope: TaxReportScope,
  job: ExportJob,
): Promise<ExportDocument> {
  await requireHistory(operator.till.db);
  const { db } = operator.till;
  const { t } = job;
  const covered = await openScope(operator, scope);
  const report = await readTaxReport(operator, scope);
  const registers = await registerTables(db, await readTrail(db, covered), report, job);
  const gaps = await readGaps(operator, scope);
  const filed = (await listReturnsOver(operator, scope.range)).map(({ from, to }) => `${from} – ${to}`);
  const heading = headingOf(t('Tax report'), covered, t);
  return {
    ...heading,
    details: [...heading.details, ...registrationDetails(await readRegistrations(db), t)],
    notes: [
      ...(gaps.open ? [t('This range had not ended when the report was made.')] : []),
      ...(filed.length > 0 ? [overlapNote(filed, t)] : []),
      ...gapWarnings(gaps, t),
      howTaxIsCounted(t),
    ],
    tables: [
      ...statementTables(report, t, [
        [t('Cash rounding'), report.rounding],
        [t('Revenue'), report.revenue],
      ]),
      ...periodTables(report, t),
      ...registers,
    ],
  };
}
