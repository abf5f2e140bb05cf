import { categoryKey, expense as rules, type Expense } from '@point-sale/core/expenses/schemas';
import { parseOrRefuse } from '@point-sale/core/fields';
import { ofKind } from '@point-sale/core/log/changes';
import { changedFields } from '@point-sale/core/log/edits';
import { ownSubject } from '@point-sale/core/log/subjects';
import { Refusal } from '@point-sale/core/refusal';
import type { DayRange } from '@point-sale/core/time/days';
import type { Database } from '../database/tables';
import { recordCash } from '../drawer/move-cash';
import { readSubject } from '../log/changes';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { requireRange, sumOf, within } from '../reports/scope';
import { readStoreRates } from '../tax/rate-book';
import { readExpenseCategories } from './categories';
import { taxAfter, type TaxChoices } from './tax';

export interface ExpenseInput
  extends TaxChoices, Partial<Pick<Expense, 'day' | 'category' | 'amount' | 'note' | 'photo'>> {
  /** Chosen when the form opens, so that a double tap makes one expense. */
  id: string;
  /** A new expense was paid with cash from this tablet's drawer. */
  fromDrawer?: boolean;
}

export const parseExpense = ({ data }: { data: string }) => JSON.parse(data) as Expense;

async function findExpense(db: Database, id: string) {
  const [stored] = ofKind(await readSubject(db, ownSubject('expense', id)), 'expense');
  return stored && { expense: stored.data, storeId: stored.storeId ?? '' };
}

const untaxed = { tax: 0, rate: null, typedTaxes: [] };
const blank = { ...untaxed, category: '', amount: 0, note: '', photo: null, archived: false };

/** Creates an expense, or changes the given fields of one. One that was deleted meanwhile stays deleted. */
export const saveExpense = (operator: Operator, { rateId, typedTaxes, fromDrawer, ...input }: ExpenseInput) =>
  write(operator, async (writer) => {
    const { db, day: today } = writer;
    const stored = await findExpense(db, input.id);
    const { expense: before = { ...blank, id: input.id, day: today }, storeId = operator.storeId } =
      stored ?? {};
    const entered = parseOrRefuse(rules, { ...before, ...changedFields(before, input), ...untaxed });
    if ((input.day ?? today) > today)
      throw new Refusal('invalid', 'Choose today or an earlier day.').at('day');

    const key = categoryKey(entered.category);
    // Retyping its own category is how a spelling is corrected.
    const known =
      key !== categoryKey(before.category) && (await readExpenseCategories(db, [storeId])).get(key);
    const { book } = await readStoreRates(db, writer);
    const fields = {
      ...input,
      category: known || entered.category,
      ...taxAfter(book, before, entered, { rateId, typedTaxes }),
    };
    if (stored) writer.edit('expense', before, fields, { storeId });
    else writer.record('expense', { ...entered, ...changedFields(entered, fields) });
    if (fromDrawer && !stored) {
      const source = { kind: 'expense', id: input.id } as const;
      recordCash(writer, { amount: -entered.amount, reason: fields.category, source });
    }
    return input.id;
  });

export const deleteExpense = (operator: Operator, id: string) =>
  write(operator, async ({ db, edit }) => {
    const stored = await findExpense(db, id);
    if (stored) edit('expense', stored.expense, { archived: true }, { storeId: stored.storeId });
  });

/** From any store whose expenses the operator manages, since a return opens them all. */
export async function readExpense(
  operator: Operator,
  id: string,
  { evenIfDeleted = false } = {},
): Promise<Expense | null> {
  const { can } = await requirePermission(operator, 'manageExpenses');
  const stored = await findExpense(operator.till.db, id);
  if (!stored || !can('manageExpenses', stored.storeId)) return null;
  return evenIfDeleted || !stored.expense.archived ? stored.expense : null;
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
