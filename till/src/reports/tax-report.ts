import { reclaimsTax } from '@point-sale/core/business/schemas';
import { compareText, groupBy } from '@point-sale/core/collections';
import { periodWithin, type PeriodUnit } from '@point-sale/core/reports/periods';
import { restated } from '@point-sale/core/reports/tax-entries';
import { showsPurchases, summarizeTaxEntries } from '@point-sale/core/reports/tax-summary';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';
import { openScope, type ReportScope } from './scope';
import { sumTakings } from './takings';
import { readRestate, readTaxEntries } from './tax-entries';

export interface TaxReportScope extends ReportScope {
  by: PeriodUnit;
}

export type TaxReport = Awaited<ReturnType<typeof readTaxReport>>;

/** The whole range, and each day or month of it in which anything happened. */
export async function readTaxReport(operator: Operator, { by, ...scope }: TaxReportScope) {
  const covered = await openScope(operator, scope);
  // One transaction, so that a sale arriving meanwhile is in every figure or in none.
  const { entries, rounding } = await operator.till.db.transaction().execute(async (db) => ({
    entries: restated(await readTaxEntries(db, covered, by), await readRestate(db)),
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
  return {
    ...whole,
    by,
    periods,
    rounding,
    revenue: whole.base.net + whole.collected + rounding,
    showsPurchases: showsPurchases(whole, reclaimsTax(covered.workplace.business)),
  };
}
readTaxReport.reads = topics('sales', 'purchasing', 'expenses');
