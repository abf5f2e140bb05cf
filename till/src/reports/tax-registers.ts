import { shareOfFigure, type TaxFigure } from '@point-sale/core/reports/tax-documents';
import { taxClassOf } from '@point-sale/core/reports/tax-class';
import { paidSources, soldSources, taxSources } from '@point-sale/core/reports/tax-entries';
import { summarizeTaxEntries, type TaxStatement } from '@point-sale/core/reports/tax-summary';
import type { Database } from '../database/tables';
import {
  MOST_ROWS,
  tableOf,
  type ColumnOf,
  type ExportJob,
  type Table,
  type Translate,
} from '../exports/document';
import { pacer } from '../exports/pacing';
import { traceFigure, type TaxTrail, type TracedDocument } from './tax-documents';
import { balanceName, taxDocumentName } from './wording';

type Column = ColumnOf<TracedDocument>;

async function allBehind(db: Database, trail: TaxTrail, figure: TaxFigure, job: ExportJob) {
  const advance = pacer(job, 'reading', trail.salesDays.length);
  const found: TracedDocument[][] = [];
  for await (const page of traceFigure(db, trail, figure)) {
    found.push(page);
    await advance(1);
  }
  return found.flat();
}

const text = (label: string, cell: (document: TracedDocument) => string | null): Column => ({
  label,
  kind: 'text',
  cell: (document) => cell(document) || null,
});
const money = (label: string, cell: Column['cell']): Column => ({ label, kind: 'money', total: true, cell });

const documentColumns = (t: Translate): Column[] => [
  { label: t('Date'), kind: 'day', cell: ({ day }) => day },
  text(t('Document'), ({ kind, isAdjustment }) => {
    const name = taxDocumentName(kind, t);
    return isAdjustment ? t('{{name}} (adjustment)', { name }) : name;
  }),
  text(t('Number or note'), ({ number }) => number),
];

const partyColumns = (t: Translate): Column[] => [
  text(t('Vendor or category'), ({ party }) => party),
  text(t('Tax number'), ({ partyTaxNumber }) => partyTaxNumber),
  text(t('Invoice number'), ({ invoiceNumber }) => invoiceNumber),
];

/** The base, and each tax that any of the documents holds. */
function figureColumns(documents: readonly TracedDocument[], t: Translate): Column[] {
  const { balances } = summarizeTaxEntries(documents.flatMap(({ entries }) => entries));
  return [
    money(t('Base'), ({ base }) => base),
    ...balances.map(({ taxId, name }) =>
      money(
        balanceName(name, t),
        ({ entries }) => shareOfFigure(entries, { sources: taxSources, taxId })?.tax ?? 0,
      ),
    ),
  ];
}

/** A list that is too long for a PDF keeps its totals there, so that the return itself can still be printed. */
function listTable(title: string, columns: Column[], documents: TracedDocument[], { t, format }: ExportJob) {
  const table = tableOf(title, [...documentColumns(t), ...columns], documents, t('Total'));
  if (format !== 'pdf' || documents.length <= MOST_ROWS.pdf) return table;
  const note = t('{{rows}} documents, listed in the Excel file', { rows: documents.length });
  return { ...table, rows: [table.columns.map((_, index) => (index === 1 ? note : null))] };
}

/** The purchase register and the list of exempt sales. Each adds up to its figures in the statement. */
export async function registerTables(db: Database, trail: TaxTrail, statement: TaxStatement, job: ExportJob) {
  const { t } = job;
  const tables: Table[] = [];
  if (statement.showsPurchases) {
    const paid = await allBehind(db, trail, { sources: paidSources }, job);
    tables.push(
      listTable(t('Purchase register'), [...partyColumns(t), ...figureColumns(paid, t)], paid, job),
    );
  }
  const exempt = await allBehind(db, trail, { sources: soldSources, treatments: ['exemptSale'] }, job);
  const reason = text(t('Reason or certificate'), ({ entries: [first] }) =>
    first ? taxClassOf(first.classKey).exemption : null,
  );
  return [
    ...tables,
    listTable(t('Exempt sales'), [reason, money(t('Amount'), ({ base }) => base)], exempt, job),
  ];
}

/** The documents behind a return's adjustments: its sales, and then its purchases. */
export async function adjustmentTables(
  db: Database,
  trail: TaxTrail,
  statement: TaxStatement,
  job: ExportJob,
) {
  const { t } = job;
  const sold = await allBehind(db, trail, { sources: soldSources, onlyAdjustments: true }, job);
  const paid = await allBehind(db, trail, { sources: paidSources, onlyAdjustments: true }, job);
  return [
    listTable(t('Adjusted sales'), figureColumns(sold, t), sold, job),
    listTable(
      t('Adjusted purchases'),
      [...partyColumns(t), ...figureColumns(paid, t)],
      statement.showsPurchases ? paid : [],
      job,
    ),
  ].filter(({ rows }) => rows.length > 0);
}
