import type { Product } from '@point-sale/core/catalog/schemas';
import { foldText } from '@point-sale/core/catalog/search';
import { compareText, groupBy } from '@point-sale/core/collections';
import { Refusal } from '@point-sale/core/refusal';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { writeInSlices } from '../operations/write';
import { deleteCategory, listCategories } from './categories';

/** Categories of one name. Every tablet would keep the same one, so that two merges made apart agree. */
export async function listTwinCategories(operator: Operator) {
  await requirePermission(operator, 'manageCatalog');
  const categories = (await listCategories(operator)).sort((a, b) => compareText(a.id, b.id));
  return [...groupBy(categories, ({ name }) => foldText(name)).values()].flatMap(([kept, ...others]) =>
    kept && others.length > 0 ? { kept, others } : [],
  );
}
listTwinCategories.reads = topics();

export async function mergeTwinCategories(operator: Operator, name: string): Promise<void> {
  const twins = (await listTwinCategories(operator)).find(
    ({ kept }) => foldText(kept.name) === foldText(name),
  );
  if (!twins) return;
  const { kept, others } = twins;
  if (others.some(({ defaultRateId }) => defaultRateId !== kept.defaultRateId))
    throw new Refusal('ratesDiffer', 'Their tax rates differ. In Categories, give them one rate first.');

  for (const { id } of others) {
    const rows = await operator.till.db
      .selectFrom('products')
      .select('data')
      .where((row) => row.and({ storeId: operator.storeId, categoryId: id }))
      .execute();
    await writeInSlices(operator, rows, ({ edit }, slice) => {
      for (const { data } of slice) edit('product', JSON.parse(data) as Product, { categoryId: kept.id });
    });
    await deleteCategory(operator, id);
  }
}
