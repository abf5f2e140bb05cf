import { compareText, groupBy } from '@point-sale/core/collections';
import { splitExpenseTax } from '@point-sale/core/expenses/tax';
import { periodLength, periodWithin, type Period, type PeriodUnit } from '@point-sale/core/reports/periods';
import { taxClassKey } from '@point-sale/core/reports/tax-class';
import { summarizeTaxEntries, type TaxEntry } from '@point-sale/core/reports/tax-summary';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { parseExpense } from '../expenses/expenses';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';
import { readPurchaseTax } from '../purchasing/tax-paid';
import { openScope, sumOf, within, type Covered, type ReportScope } from './scope';
import { partColumns } from './tables';
import { sumTakings } from './takings';

export interface TaxReportScope extends ReportScope {
  by: PeriodUnit;
}

type DatedEntry = TaxEntry & { period: Period };

async function salesEntries(db: Database, covered: Covered, by: PeriodUnit): Promise<DatedEntry[]> {
  const rows = await db
    .selectFrom('dayTaxes')
    .select([
      sql<Period>`substr(day, 1, ${periodLength[by]})`.as('period'),
      'classKey',
      'source',
      sumOf('base'),
    ])
    .select(partColumns.map(sumOf))
    .where(within(covered))
    .groupBy([sql`period`, 'classKey', 'source'])
    .execute();
  return rows.map((row) => ({ ...row, taxes: partColumns.map((column) => row[column]) }));
}

/** An expense that states no tax, such as wages, is no part of a return. */
async function paidEntries(db: Database, covered: Covered, by: PeriodUnit): Promise<DatedEntry[]> {
  const purchases = await readPurchaseTax(db, covered.storeIds, covered.range);
  const taxed = await db
    .selectFrom('expenses')
    .select('data')
    .where(within(covered))
    .where('tax', '>', 0)
    .execute();
  const expenses = taxed.map(parseExpense).map((expense) => ({
    day: expense.day,
    base: expense.amount - expense.tax,
    ...splitExpenseTax(expense),
  }));
  return [
    ...purchases.map((row) => ({ ...row, source: 'purchase' as const })),
    ...expenses.map((row) => ({ ...row, source: 'expense' as const })),
  ].map(({ day, rate, ...entry }) => ({
    ...entry,
    period: day.slice(0, periodLength[by]),
    classKey: taxClassKey(rate, null),
  }));
}

export type TaxReport = Awaited<ReturnType<typeof readTaxReport>>;

/** The whole range, and each day or month of it in which anything happened. */
export async function readTaxReport(operator: Operator, { by, ...scope }: TaxReportScope) {
  const covered = await openScope(operator, scope);
  // One transaction, so that a sale arriving meanwhile is in every figure or in none.
  const { entries, rounding } = await operator.till.db.transaction().execute(async (db) => ({
    entries: [...(await salesEntries(db, covered, by)), ...(await paidEntries(db, covered, by))],
    rounding: (await sumTakings(db, covered)).rounding,
  }));
  const whole = summarizeTaxEntries(entries);
  const periods = [...groupBy(entries, ({ period }) => period)]
    .sort(([a], [b]) => compareText(a, b))
    .map(([period, group]) => ({
      period,
      range: periodWithin(period, scope.range),
      ...summarizeTaxEntries(group),
    }));
  return { ...whole, by, periods, rounding, revenue: whole.base.net + whole.collected + rounding };
}
readTaxReport.reads = topics('sales', 'purchasing', 'expenses');
