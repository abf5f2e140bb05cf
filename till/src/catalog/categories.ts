import type { Category } from '@point-sale/core/catalog/schemas';
import { foldText } from '@point-sale/core/catalog/search';
import { Refusal } from '@point-sale/core/refusal';
import { topics } from '../log/news';
import { readRecord, readRecords } from '../log/records';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { readStoreRates } from '../tax/rate-book';

export async function listCategories({ till, storeId }: Operator, db = till.db): Promise<Category[]> {
  const { category: categories } = await readRecords(db, ['category'], storeId);
  return categories
    .filter(({ archived }) => !archived)
    .sort((a, b) => a.sortOrder - b.sortOrder || a.name.localeCompare(b.name));
}
listCategories.reads = topics();

export const saveCategory = (
  operator: Operator,
  input: { id?: string; name?: string; defaultRateId?: string | null },
) =>
  write(operator, async ({ db, record, edit, newId }) => {
    const categories = await listCategories(operator, db);
    const id = input.id ?? newId();
    if (
      categories.some(
        (other) => other.id !== id && foldText(other.name) === foldText(input.name?.trim() ?? ''),
      )
    ) {
      throw new Refusal('nameTaken', 'There is already a category with that name.').at('name');
    }
    const blank = {
      name: '',
      sortOrder: (categories.at(-1)?.sortOrder ?? -1) + 1,
      defaultRateId: null,
      archived: false,
    };
    const stored = await readRecord(db, 'category', id);
    if (stored) edit('category', stored, input);
    else record('category', { ...blank, ...input, id });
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
listCategoryViews.reads = topics('catalog');

/** Down the list by `places`, or up if that is negative. */
export const moveCategory = (operator: Operator, id: string, places: number) =>
  write(operator, async ({ db, edit }) => {
    const categories = await listCategories(operator, db);
    const from = categories.findIndex((category) => category.id === id);
    if (from < 0) return;
    categories.splice(Math.max(from + places, 0), 0, ...categories.splice(from, 1));
    for (const [sortOrder, category] of categories.entries()) edit('category', category, { sortOrder });
  });

export async function requireEmptyCategory({ till, storeId }: Operator, id: string, db = till.db) {
  const inUse = await db
    .selectFrom('products')
    .select('id')
    .where((row) => row.and({ storeId, categoryId: id, archived: 0 }))
    .limit(1)
    .executeTakeFirst();
  if (inUse) throw new Refusal('categoryInUse', 'This category has products. Move them first.');
}

export const deleteCategory = (operator: Operator, id: string) =>
  write(operator, async ({ db, edit }) => {
    await requireEmptyCategory(operator, id, db);
    const category = (await listCategories(operator, db)).find((candidate) => candidate.id === id);
    if (category) edit('category', category, { archived: true });
  });
