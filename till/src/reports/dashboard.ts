import { byId } from '@point-sale/core/collections';
import { dayCount, periodLength, periodsOf, unitFor } from '@point-sale/core/reports/periods';
import { addTakings, performanceOf } from '@point-sale/core/reports/takings';
import { addDays } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';
import { openScope, within, type Covered, type ReportScope } from './scope';
import { selectTakings } from './takings';

const LEAST_TREND_DAYS = 7;

/** A range shorter than a week is shown after the days that led up to it, since one bar is no trend. */
async function readTrend(db: Database, { storeIds, range }: Covered) {
  const shown =
    dayCount(range) < LEAST_TREND_DAYS ? { ...range, from: addDays(range.to, 1 - LEAST_TREND_DAYS) } : range;
  const unit = unitFor(shown);
  const rows = await db
    .selectFrom('dayTakings')
    .select([
      sql<string>`substr(day, 1, ${periodLength[unit]})`.as('period'),
      sql<number>`sum(sold - refunded)`.as('revenue'),
    ])
    .where(within({ storeIds, range: shown }))
    .groupBy(sql`period`)
    .execute();
  const revenues = new Map(rows.map(({ period, revenue }) => [period, revenue]));
  const points = periodsOf(shown, unit).map((period) => ({
    period,
    revenue: revenues.get(period) ?? 0,
    inRange: period >= range.from.slice(0, period.length),
  }));
  return { unit, points };
}

export type Dashboard = Awaited<ReturnType<typeof readDashboard>>;

export async function readDashboard(operator: Operator, scope: ReportScope) {
  const { db } = operator.till;
  const covered = await openScope(operator, scope);
  const rows = await selectTakings(db, covered).select('cashierId').groupBy('cashierId').execute();
  const users = byId(covered.workplace.users);
  const cashiers = rows
    .map(({ cashierId, ...takings }) => ({
      id: cashierId,
      name: users.get(cashierId)?.displayName ?? '',
      ...performanceOf(takings),
    }))
    .sort((a, b) => b.revenue - a.revenue || a.name.localeCompare(b.name));
  return { ...performanceOf(addTakings(rows)), cashiers, trend: await readTrend(db, covered) };
}
readDashboard.reads = topics('sales');
