import type { Category } from '@point-sale/core/catalog/schemas';
import { foldText } from '@point-sale/core/catalog/search';
import { Refusal } from '@point-sale/core/refusal';
import { requirePermission, type Operator } from '../access/operator';
import { readRecords } from '../log/records';
import { write } from '../log/write';
import { readStoreRates } from '../tax/rate-book';

export async function listCategories({ till, storeId }: Operator, db = till.db): Promise<Category[]> {
  const { category: categories } = await readRecords(db, ['category'], storeId);
  return categories
    .filter(({ archived }) => !archived)
    .sort((a, b) => a.sortOrder - b.sortOrder || a.name.localeCompare(b.name));
}

export const saveCategory = (
  operator: Operator,
  input: { id?: string; name: string; defaultRateId?: string | null },
) =>
  write(operator, async ({ db, record, newId }) => {
    const categories = await listCategories(operator, db);
    const id = input.id ?? newId();
    if (categories.some((other) => other.id !== id && foldText(other.name) === foldText(input.name.trim()))) {
      throw new Refusal('nameTaken', 'There is already a category with that name.').at('name');
    }
    const blank = {
      sortOrder: (categories.at(-1)?.sortOrder ?? -1) + 1,
      defaultRateId: null,
      archived: false,
    };
    record('category', { ...(categories.find((category) => category.id === id) ?? blank), ...input, id });
    return id;
  });

/** Each category with how many products it holds, and the rate that they get by default. */
export async function listCategoryViews(operator: Operator) {
  const { db } = operator.till;
  const { rateFor } = await readStoreRates(db, await requirePermission(operator, 'manageCatalog'));
  const counts = await db
    .selectFrom('products')
    .select(({ fn }) => ['categoryId', fn.countAll<number>().as('count')])
    .where((row) => row.and({ storeId: operator.storeId, archived: 0 }))
    .groupBy('categoryId')
    .execute();
  return (await listCategories(operator)).map((category) => ({
    ...category,
    rate: rateFor({ taxRateId: null, categoryId: category.id }).rate,
    productCount: counts.find(({ categoryId }) => categoryId === category.id)?.count ?? 0,
  }));
}

/** Down the list by `places`, or up if that is negative. */
export const moveCategory = (operator: Operator, id: string, places: number) =>
  write(operator, async ({ db, record }) => {
    const categories = await listCategories(operator, db);
    const from = categories.findIndex((category) => category.id === id);
    if (from < 0) return;
    categories.splice(Math.max(from + places, 0), 0, ...categories.splice(from, 1));
    for (const [sortOrder, category] of categories.entries()) {
      if (sortOrder !== category.sortOrder) record('category', { ...category, sortOrder });
    }
  });

export const deleteCategory = (operator: Operator, id: string) =>
  write(operator, async ({ db, record, store }) => {
    const inUse = await db
      .selectFrom('products')
      .select('id')
      .where((row) => row.and({ storeId: store.id, categoryId: id, archived: 0 }))
      .limit(1)
      .executeTakeFirst();
    if (inUse) throw new Refusal('categoryInUse', 'This category has products. Move them first.');
    const category = (await listCategories(operator, db)).find((candidate) => candidate.id === id);
    if (category) record('category', { ...category, archived: true });
  });
