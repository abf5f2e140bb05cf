import type { Product } from '@point-sale/core/catalog/schemas';
import { barcodeKey, foldText, skuKey } from '@point-sale/core/catalog/search';
import { byId } from '@point-sale/core/collections';
import { Refusal } from '@point-sale/core/refusal';
import { rateOnDay } from '@point-sale/core/tax/lookup';
import { anyOf } from '../../database/bulk';
import type { Database } from '../../database/tables';
import { requirePermission, type Operator, type Workplace } from '../../operations/operator';
import { writeInSlices, type Writer } from '../../operations/write';
import { readStoreRates } from '../../tax/rate-book';
import { recordOpeningStock } from '../products';
import { planRows, type StoreCatalog } from './plan';
import { previewFile, type ImportPreview } from './preview';
import type { ImportRow } from './rows';
import type { Progress } from './turns';

async function readCatalog(db: Database, workplace: Workplace, rows: ImportRow[]): Promise<StoreCatalog> {
  const { book, categories, rateFor } = await readStoreRates(db, workplace);
  const holding = (column: 'skuKey' | 'barcodeKey', keys: string[]) =>
    db
      .selectFrom('products')
      .select('data')
      .where('storeId', '=', workplace.store.id)
      .where(column, 'in', anyOf(keys));
  const found = await holding(
    'skuKey',
    rows.map(({ sku }) => skuKey(sku)),
  )
    .union(
      holding(
        'barcodeKey',
        rows.flatMap(({ barcode }) => (barcode ? [barcodeKey(barcode)] : [])),
      ),
    )
    .execute();
  return {
    products: found
      .map(({ data }) => JSON.parse(data) as Product)
      .sort((a, b) => Number(b.archived) - Number(a.archived)),
    categories: [...categories.values()],
    rates: [...book.rates.values()].flatMap(
      ({ id, archived }) => (!archived && rateOnDay(book, id, workplace.day)) || [],
    ),
    rateFor: (product) => rateFor(product).rate,
  };
}

export async function previewImport(operator: Operator, bytes: Uint8Array, onProgress?: Progress) {
  const workplace = await requirePermission(operator, 'manageCatalog');
  const { db } = operator.till;
  return previewFile(
    bytes,
    workplace.business.currency,
    (rows) => readCatalog(db, workplace, rows),
    onProgress,
  );
}

/** Plans the rows again, because the catalog may have changed since the preview. Returns how many no longer fit. */
async function recordRows(writer: Writer, rows: ImportRow[]): Promise<number> {
  const catalog = await readCatalog(writer.db, writer, rows);
  const { planned, errors } = planRows(rows, catalog);
  const stored = byId(catalog.products);
  const madeCategories = new Map<string, string>();
  let sortOrder = Math.max(-1, ...catalog.categories.map((category) => category.sortOrder));

  function categoryIdOf(name: string): string {
    const made = madeCategories.get(foldText(name));
    if (made) return made;
    const id = writer.newId();
    writer.record('category', { id, name, sortOrder: ++sortOrder, defaultRateId: null, archived: false });
    madeCategories.set(foldText(name), id);
    return id;
  }

  for (const { row, action, product, newCategory } of planned) {
    if (action === 'none') continue;
    const id = product.id ?? writer.newId();
    if (action === 'create') {
      recordOpeningStock(writer, id, row.stock);
      if (row.cost) writer.record('typedCost', { productId: id, unitCost: row.cost });
    }
    const saved = {
      ...product,
      id,
      categoryId: newCategory ? categoryIdOf(newCategory) : product.categoryId,
    };
    const before = stored.get(id);
    if (before) writer.edit('product', before, saved);
    else writer.record('product', saved);
  }
  return errors.length;
}

/** Saves in slices that give way to the till. One that is cut short is finished by importing the file again. */
export async function applyImport(operator: Operator, { planned }: ImportPreview, onProgress?: Progress) {
  await requirePermission(operator, 'manageCatalog');
  const rows = planned.filter(({ action }) => action !== 'none').map(({ row }) => row);
  let [done, skipped] = [0, 0];
  try {
    await writeInSlices(operator, rows, async (writer, slice) => {
      onProgress?.(done / Math.max(rows.length, 1));
      skipped += await recordRows(writer, slice);
      done += slice.length;
    });
  } catch (error) {
    const detail = error instanceof Error ? error.message : String(error);
    throw new Refusal(
      'importStopped',
      'The import stopped part-way ({{detail}}). Import the file again to finish it.',
      { detail },
    );
  }
  return { imported: rows.length - skipped, skipped };
}
