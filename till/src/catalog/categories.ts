import type { Category } from '@point-sale/core/catalog/schemas';
import { foldText } from '@point-sale/core/catalog/search';
import { Refusal } from '@point-sale/core/refusal';
import type { Operator } from '../access/operator';
import { readRecords } from '../log/records';
import { write } from '../log/write';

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

export const reorderCategories = (operator: Operator, orderedIds: readonly string[]) =>
  write(operator, async ({ db, record }) => {
    for (const category of await listCategories(operator, db)) {
      const sortOrder = orderedIds.indexOf(category.id);
      if (sortOrder >= 0 && sortOrder !== category.sortOrder) record('category', { ...category, sortOrder });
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
