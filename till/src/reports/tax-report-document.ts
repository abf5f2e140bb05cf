import { sumBy } from '@point-sale/core/money/arithmetic';
import type { Flow, SalesTaxRow, TaxSummary } from '@point-sale/core/reports/tax-summary';
import {
  figuresTable,
  tableOf,
  type ColumnOf,
  type ExportDocument,
  type ExportJob,
  type Table,
  type Translate,
} from '../exports/document';
import type { Operator } from '../operations/operator';
import { headingOf } from './heading';
import { readGaps } from './late-tablets';
import { openScope } from './scope';
import { readTaxReport, type TaxReport, type TaxReportScope } from './tax-report';
import { balanceName, gapWarnings, paidSourceName, taxClassName, treatmentName } from './wording';

/** A rate has a line for each of its parts, and each line repeats the rate's base. */
const byPart = <Row extends { parts: unknown[] }>(rows: Row[]) =>
  rows.flatMap((row) =>
    (row.parts.length > 0 ? row.parts : [null]).map((part) => ({
      row,
      part: part as Row['parts'][number] | null,
    })),
  );
type SalesLine = ReturnType<typeof byPart<SalesTaxRow>>[number];

const flowColumns = <Item>(labels: Record<keyof Flow, string>, flowOf: (item: Item) => Flow) =>
  (['sales', 'refunds', 'net'] as const).map((name): ColumnOf<Item> => ({
    label: labels[name],
    kind: 'money',
    total: true,
    cell: (item) => flowOf(item)[name],
  }));

const partColumns = (t: Translate): ColumnOf<{ part: { name: string; pct: number } | null }>[] => [
  { label: t('Part'), kind: 'text', cell: ({ part }) => part?.name ?? null },
  { label: t('Percentage'), kind: 'percent', cell: ({ part }) => part?.pct ?? null },
];

const salesColumns = (t: Translate): ColumnOf<SalesLine>[] => [
  { label: t('Rate'), kind: 'text', cell: ({ row }) => taxClassName(row, t) },
  ...partColumns(t),
  ...flowColumns<SalesLine>(
    { sales: t('Base sold'), refunds: t('Base refunded'), net: t('Net base') },
    ({ row }) => row.base,
  ),
  ...flowColumns<SalesLine>(
    { sales: t('Tax collected'), refunds: t('Tax refunded'), net: t('Net tax') },
    ({ row, part }) => (part ?? row).tax,
  ),
];

const balanceColumns = (t: Translate): ColumnOf<Pick<TaxSummary, 'collected' | 'paid' | 'payable'>>[] => [
  { label: t('Collected'), kind: 'money', total: true, cell: ({ collected }) => collected },
  { label: t('Paid'), kind: 'money', total: true, cell: ({ paid }) => paid },
  { label: t('Net payable'), kind: 'money', total: true, cell: ({ payable }) => payable },
];

const summaryTable = (report: TaxReport, t: Translate) =>
  figuresTable(t('Summary'), t, [
    [t('Taxed sales, without tax'), report.taxableBase],
    [t('Sales with no tax'), report.base.net - report.taxableBase],
    [t('Total sales, without tax'), report.base.net],
    [t('Tax collected, less refunds'), report.collected],
    [t('Cash rounding'), report.rounding],
    [t('Revenue'), report.revenue],
    [t('Purchases and taxed expenses, without tax'), report.purchasesBase],
    [t('Tax paid on purchases and expenses'), report.paid],
    [t('Net tax payable'), report.payable],
  ]);

const balancesTable = ({ balances }: TaxReport, t: Translate) =>
  tableOf<TaxReport['balances'][number]>(
    t('Payable by tax'),
    [{ label: t('Tax'), kind: 'text', cell: ({ name }) => balanceName(name, t) }, ...balanceColumns(t)],
    balances,
    t('Total'),
  );

function taxedSalesTable({ sales }: TaxReport, t: Translate): Table {
  const taxed = sales.filter(({ treatment }) => treatment === 'standard');
  const totals = (figure: 'base' | 'tax') =>
    (['sales', 'refunds', 'net'] as const).map((name) => sumBy(taxed, (row) => row[figure][name]));
  const table = tableOf(t('Taxed sales'), salesColumns(t), byPart(taxed));
  return taxed.length > 0
    ? { ...table, footer: [[t('Total'), null, null, ...totals('base'), ...totals('tax')]] }
    : table;
}

const untaxedSalesTable = ({ sales }: TaxReport, t: Translate) =>
  tableOf<SalesTaxRow>(
    t('Sales with no tax'),
    [
      { label: t('Kind'), kind: 'text', cell: ({ treatment }) => treatmentName(treatment, t) },
      { label: t('Rate or reason'), kind: 'text', cell: (row) => taxClassName(row, t) },
      ...flowColumns<SalesTaxRow>(
        { sales: t('Sold'), refunds: t('Refunded'), net: t('Net') },
        ({ base }) => base,
      ),
    ],
    sales.filter(({ treatment }) => treatment !== 'standard'),
    t('Total'),
  );

function paidTable({ purchases, purchasesBase, paid }: TaxReport, t: Translate): Table {
  const lines = byPart(purchases);
  const table = tableOf<(typeof lines)[number]>(
    t('Tax paid'),
    [
      { label: t('On'), kind: 'text', cell: ({ row }) => paidSourceName(row.source, t) },
      { label: t('Rate'), kind: 'text', cell: ({ row }) => taxClassName(row, t) },
      ...partColumns(t),
      { label: t('Base'), kind: 'money', cell: ({ row }) => row.base },
      { label: t('Tax'), kind: 'money', cell: ({ row, part }) => (part ?? row).tax },
    ],
    lines,
  );
  return lines.length > 0
    ? { ...table, footer: [[t('Total'), null, null, null, purchasesBase, paid]] }
    : table;
}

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
  { t }: ExportJob,
): Promise<ExportDocument> {
  const report = await readTaxReport(operator, scope);
  const gaps = await readGaps(operator, scope);
  const tables = [summaryTable, balancesTable, taxedSalesTable, untaxedSalesTable, paidTable];
  return {
    ...headingOf(t('Tax report'), await openScope(operator, scope), t),
    notes: [
      ...(gaps.open ? [t('This range had not ended when the report was made.')] : []),
      ...gapWarnings(gaps, t),
      t(
        'Refunds count on the day that they were made. A rate’s base is shown for each of its parts, and counted once in a total.',
      ),
    ],
    tables: [...tables.map((table) => table(report, t)), ...periodTables(report, t)],
  };
}
