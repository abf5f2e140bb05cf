import { byId } from '@point-sale/core/collections';
import type { Expense } from '@point-sale/core/expenses/schemas';
import { splitExpenseTax } from '@point-sale/core/expenses/tax';
import { periodLength, type Period, type PeriodUnit } from '@point-sale/core/reports/periods';
import { restateClass, taxClassKey } from '@point-sale/core/reports/tax-class';
import type { Restate, TaxEntry } from '@point-sale/core/reports/tax-entries';
import { taxListOf } from '@point-sale/core/tax/taxes';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { parseExpense } from '../expenses/expenses';
import { readRecords } from '../log/records';
import { readPurchaseTax, type PurchaseTax } from '../purchasing/tax-paid';
import { sumOf, within, type Covered } from './scope';
import { partColumns } from './tables';

type DatedEntry = TaxEntry & { period: Period };

/** From the daily totals, so it takes no longer with more sales. */
export async function readSoldEntries(db: Database, covered: Covered, by: PeriodUnit) {
  const rows = await db
    .selectFrom('dayTaxes')
    .select([sql<Period>`substr(day, 1, ${periodLength[by]})`.as('period'), 'storeId', 'classKey', 'source'])
    .select([sumOf('base'), ...partColumns.map(sumOf)])
    .where(within(covered))
    .groupBy([sql`period`, 'storeId', 'classKey', 'source'])
    .execute();
  return rows.map((row) => ({ ...row, taxes: partColumns.map((column) => row[column]) }));
}

export const readExpensesIn = async (db: Database, covered: Covered) =>
  (await db.selectFrom('expenses').select('data').where(within(covered)).execute()).map(parseExpense);

export function entryOfExpense(expense: Expense): TaxEntry {
  const { rate, taxes } = splitExpenseTax(expense);
  return { source: 'expense', classKey: taxClassKey(rate, null), base: expense.amount - expense.tax, taxes };
}

export const entryOfPurchase = ({ rate, base, taxes }: Omit<PurchaseTax, 'day'>): TaxEntry => ({
  source: 'purchase',
  classKey: taxClassKey(rate, null),
  base,
  taxes,
});

/** All that was sold, bought and spent, by the classes that its documents stored. */
export async function readTaxEntries(db: Database, covered: Covered, by: PeriodUnit): Promise<DatedEntry[]> {
  const dated = (entry: TaxEntry, day: string) => ({ ...entry, period: day.slice(0, periodLength[by]) });
  const purchases = await readPurchaseTax(db, covered.storeIds, covered.range);
  return [
    ...(await readSoldEntries(db, covered, by)),
    ...purchases.map((purchase) => dated(entryOfPurchase(purchase), purchase.day)),
    ...(await readExpensesIn(db, covered)).map((expense) => dated(entryOfExpense(expense), expense.day)),
  ];
}

/** Restates classes by the rates and taxes as they are now. */
export async function readRestate(db: Database): Promise<Restate> {
  const records = await readRecords(db, ['tax', 'taxRate', 'taxPercent']);
  const [rates, taxes] = [byId(records.taxRate), taxListOf(records)];
  const known = new Map<string, string>();
  return (classKey) => {
    const restated = known.get(classKey) ?? restateClass(classKey, rates, taxes);
    known.set(classKey, restated);
    return restated;
  };
}
