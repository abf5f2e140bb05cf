import type { Expense } from '@point-sale/core/expenses/schemas';
import { Refusal } from '@point-sale/core/refusal';
import type { DayRange } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import { requirePermission, type Operator } from '../access/operator';
import type { Database } from '../database/tables';
import { write } from '../log/write';
import { requireRange, sumOf, within } from '../reports/scope';

/** The id is chosen when the form opens, so that a double tap makes one expense. */
export type ExpenseInput = Pick<Expense, 'id' | 'day' | 'category' | 'amount'> &
  Partial<Pick<Expense, 'tax' | 'rate' | 'note' | 'photo'>>;

export const parseExpense = ({ data }: { data: string }) => JSON.parse(data) as Expense;

async function findExpense(db: Database, storeId: string, id: string) {
  const row = await db
    .selectFrom('expenses')
    .select('data')
    .where('id', '=', id)
    .where('storeId', '=', storeId)
    .executeTakeFirst();
  return row ? parseExpense(row) : null;
}

export const saveExpense = (operator: Operator, input: ExpenseInput) =>
  write(operator, ({ record, day }) => {
    record('expense', { tax: 0, rate: null, note: '', photo: null, ...input, archived: false });
    if (input.day > day) throw new Refusal('invalid', 'Choose today or an earlier day.').at('day');
    return input.id;
  });

export const deleteExpense = (operator: Operator, id: string) =>
  write(operator, async ({ db, record }) => {
    const expense = await findExpense(db, operator.storeId, id);
    if (expense) record('expense', { ...expense, archived: true });
  });

export async function readExpense(operator: Operator, id: string): Promise<Expense | null> {
  await requirePermission(operator, 'manageExpenses');
  return findExpense(operator.till.db, operator.storeId, id);
}

async function expensesIn(operator: Operator, range: DayRange) {
  await requirePermission(operator, 'manageExpenses');
  requireRange(range);
  return within({ storeIds: [operator.storeId], range });
}

/** Newest first. */
export async function listExpenses(
  operator: Operator,
  { range, limit = 50 }: { range: DayRange; limit?: number },
) {
  const rows = await operator.till.db
    .selectFrom('expenses')
    .select('data')
    .where(await expensesIn(operator, range))
    .orderBy('day', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(parseExpense);
}

export const sumExpenses = async (operator: Operator, range: DayRange) =>
  operator.till.db
    .selectFrom('expenses')
    .select([sumOf('amount'), sumOf('tax')])
    .where(await expensesIn(operator, range))
    .executeTakeFirstOrThrow();

/** Those that the store has used most, to offer in the editor. */
export async function listExpenseCategories(operator: Operator): Promise<string[]> {
  await requirePermission(operator, 'manageExpenses');
  const rows = await operator.till.db
    .selectFrom('expenses')
    .select('category')
    .where('storeId', '=', operator.storeId)
    .groupBy('category')
    .orderBy(sql`count(*)`, 'desc')
    .limit(8)
    .execute();
  return rows.map(({ category }) => category);
}
