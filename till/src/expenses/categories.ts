import { groupBy } from '@point-sale/core/collections';
import { categoryKey } from '@point-sale/core/expenses/schemas';
import { sumBy } from '@point-sale/core/money/arithmetic';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';

const MOST_OFFERED = 8;

/** The stores' categories, most used first, each in its commonest spelling and under its `categoryKey`. */
export async function readExpenseCategories(db: Database, storeIds: string[]): Promise<Map<string, string>> {
  const spellings = await db
    .selectFrom('expenses')
    .select(({ fn }) => ['category', fn.countAll<number>().as('uses')])
    .where('storeId', 'in', storeIds)
    .groupBy('category')
    .orderBy('uses', 'desc')
    .orderBy('category')
    .execute();
  const usesOf = (group: typeof spellings) => sumBy(group, ({ uses }) => uses);
  return new Map(
    [...groupBy(spellings, ({ category }) => categoryKey(category))]
      .sort(([, a], [, b]) => usesOf(b) - usesOf(a))
      .map(([key, [commonest]]) => [key, commonest?.category ?? key]),
  );
}

/** Those that the store has used most, to offer in the editor. */
export async function listExpenseCategories(operator: Operator): Promise<string[]> {
  await requirePermission(operator, 'manageExpenses');
  const categories = await readExpenseCategories(operator.till.db, [operator.storeId]);
  return [...categories.values()].slice(0, MOST_OFFERED);
}
listExpenseCategories.reads = topics('expenses');
