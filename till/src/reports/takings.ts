import { sumBy } from '@point-sale/core/money/arithmetic';
import {
  addTakings,
  noTakings,
  performanceOf,
  takingsFigures,
  type Performance,
} from '@point-sale/core/reports/takings';
import { paymentMethods } from '@point-sale/core/sales/schemas';
import type { DayRange } from '@point-sale/core/time/days';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { readRefusedPayouts } from '../sales/refused-payouts';
import { requireRange, sumOf, within, type Covered } from './scope';

export const selectTakings = (db: Database, covered: Covered) =>
  db.selectFrom('dayTakings').select(takingsFigures.map(sumOf)).where(within(covered));

export const sumTakings = async (db: Database, covered: Covered) =>
  (await selectTakings(db, covered).executeTakeFirst()) ?? noTakings;

export type DrawerTotals = Omit<Performance, 'cost' | 'grossProfit' | 'margin'> & {
  /** Paid out by refunds and voids that the server refused. It is taken off each method, and is in no other figure. */
  refused: number;
};

/** What the operator's store took, for counting the drawer. A cashier gets only their own, and no costs. */
export async function readDrawerTotals(
  operator: Operator,
  { range, cashierId }: { range: DayRange; cashierId?: string | null },
): Promise<DrawerTotals> {
  const { can } = await requirePermission(operator, 'sell');
  requireRange(range);
  const only = can('viewAllSales') ? cashierId : operator.userId;
  const all = selectTakings(operator.till.db, { storeIds: [operator.storeId], range });
  const takings = await (only ? all.where('cashierId', '=', only) : all).executeTakeFirstOrThrow();
  const refused = addTakings(await readRefusedPayouts(operator, { range, cashierId: only }));
  for (const method of paymentMethods) takings[method] += refused[method];
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  const { cost, grossProfit, margin, ...totals } = performanceOf(takings);
  return { ...totals, refused: 0 - sumBy(paymentMethods, (method) => refused[method]) };
}
readDrawerTotals.reads = topics('sales', 'changes');
