import type { Expense } from '@point-sale/core/expenses/schemas';
import { ofKind } from '@point-sale/core/log/changes';
import { ownSubject } from '@point-sale/core/log/subjects';
import { Refusal } from '@point-sale/core/refusal';
import type { DayRange } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { readSubject } from '../log/changes';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { requireRange, sumOf, within } from '../reports/scope';

/** The id is chosen when the form opens, so that a double tap makes one expense. */
export type ExpenseInput = Pick<Expense, 'id'> & Partial<Omit<Expense, 'archived'>>;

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

/** Creates an expense, or changes the given fields of one. One that was deleted meanwhile stays deleted. */
export const saveExpense = (operator: Operator, input: ExpenseInput) =>
  write(operator, async ({ db, record, edit, day }) => {
    const [stored] = ofKind(await readSubject(db, ownSubject('expense', input.id)), 'expense');
    const blank = {
      day,
      category: '',
      amount: 0,
      tax: 0,
      rate: null,
      note: '',
      photo: null,
      archived: false,
    };
    if (stored) edit('expense', stored.data, input);
    else record('expense', { ...blank, ...input });
    if ((input.day ?? day) > day) throw new Refusal('invalid', 'Choose today or an earlier day.').at('day');
    return input.id;
  });

export const deleteExpense = (operator: Operator, id: string) =>
  write(operator, async ({ db, edit }) => {
    const expense = await findExpense(db, operator.storeId, id);
    if (expense) edit('expense', expense, { archived: true });
  });

export async function readExpense(operator: Operator, id: string): Promise<Expense | null> {
  await requirePermission(operator, 'manageExpenses');
  return findExpense(operator.till.db, operator.storeId, id);
}
readExpense.reads = topics('expenses');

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
listExpenses.reads = topics('expenses');

export const sumExpenses = async (operator: Operator, range: DayRange) =>
  operator.till.db
    .selectFrom('expenses')
    .select([sumOf('amount'), sumOf('tax')])
    .where(await expensesIn(operator, range))
    .executeTakeFirstOrThrow();
sumExpenses.reads = topics('expenses');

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
listExpenseCategories.reads = topics('expenses');
