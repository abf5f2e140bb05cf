import type { Product } from '@point-sale/core/catalog/schemas';
import { barcodeKey, foldText, skuKey } from '@point-sale/core/catalog/search';
import { byId, groupBy } from '@point-sale/core/collections';
import { changedFields } from '@point-sale/core/log/edits';
import { Refusal } from '@point-sale/core/refusal';
import { anyOf } from '../../database/bulk';
import { requirePermission, type Operator } from '../../operations/operator';
import { writeInSlices, type Writer } from '../../operations/write';
import type { Progress } from '../../spreadsheet/turns';
import { recordCounts } from '../../stock/adjust';
import { afterCosts } from '../../stock/ordering';
import { readStoreRates } from '../../tax/rate-book';
import { blankProduct, recordOpeningStock } from '../products';
import type { Field } from './fields';
import type { PlannedRow } from './planned-row';
import { inSavingOrder, rowsToSave, type Overwrites } from './selection';
import { importProgress, tillsImporting } from './unfinished';
import { recordRowVendors } from './vendors';

/** The products that the rows are about, and any that hold their codes, as they are now. */
async function readPresent({ db, store }: Writer, rows: PlannedRow[]): Promise<Product[]> {
  const all = db.selectFrom('products').select('data');
  const inStore = all.where('storeId', '=', store.id);
  const barcodes = rows.flatMap(({ product }) => product.barcode ?? []);
  const found = await all
    .where('id', 'in', anyOf(rows.flatMap(({ before }) => before?.id ?? [])))
    .union(inStore.where('skuKey', 'in', anyOf(rows.map(({ product }) => skuKey(product.sku)))))
    .union(inStore.where('barcodeKey', 'in', anyOf(barcodes.map(barcodeKey))))
    .execute();
  return found.map(({ data }) => JSON.parse(data));
}

/** Leaves out a row whose code another product has taken since the preview, unless the import takes it from that one. */
function withFreeCodes(rows: PlannedRow[], present: Product[], givenUp: Map<string, string | null>) {
  const active = present.filter(({ archived }) => !archived);
  const staying = active.filter(({ id, barcode }) => barcode && givenUp.get(id) !== barcode);
  const bySku = groupBy(active, ({ sku }) => skuKey(sku));
  const byBarcode = groupBy(staying, ({ barcode }) => barcodeKey(barcode ?? ''));
  return rows.filter(({ before, product, changes }) => {
    const isTaken = (field: Field, holders: Product[] = []) =>
      (!before || changes.includes(field)) && holders.some(({ id }) => id !== before?.id);
    const barcodeHolders = product.archived ? [] : byBarcode.get(barcodeKey(product.barcode ?? ''));
    return !isTaken('sku', bySku.get(skuKey(product.sku))) && !isTaken('barcode', barcodeHolders);
  });
}

async function categoryMaker(writer: Writer) {
  const categories = [...(await readStoreRates(writer.db, writer)).categories.values()];
  const ids = new Map(categories.map(({ id, name }) => [foldText(name), id]));
  let sortOrder = categories.reduce((last, category) => Math.max(last, category.sortOrder), -1);
  return (name: string): string => {
    const known = ids.get(foldText(name));
    if (known) return known;
    const id = writer.newId();
    writer.record('category', { id, name, sortOrder: ++sortOrder, defaultRateId: null, archived: false });
    ids.set(foldText(name), id);
    return id;
  };
}

const changing = (rows: PlannedRow[], field: Field) =>
  rows.flatMap(({ row, before, changes }) => (before && changes.includes(field) ? { row, before } : []));

async function recordRows(writer: Writer, rows: PlannedRow[], present: Map<string, Product>) {
  const categoryIdOf = await categoryMaker(writer);
  const identified = rows.map((row) => ({
    ...row,
    productId: present.get(row.before?.id ?? '')?.id ?? writer.newId(),
  }));
  for (const { row, before, product, newCategory, productId: id } of identified) {
    const values = newCategory ? { ...product, categoryId: categoryIdOf(newCategory) } : product;
    const stored = before && present.get(before.id);
    if (stored) {
      // Only what the preview showed as changed, so that an edit made since then stands.
      writer.edit('product', stored, changedFields(before, values));
      continue;
    }
    recordOpeningStock(writer, id, row.stock);
    if (row.cost) writer.record('typedCost', { productId: id, unitCost: row.cost });
    writer.record('product', { ...blankProduct, ...values, id });
  }
  await recordRowVendors(writer, identified);

  const counts = changing(rows, 'stock').map(({ row, before }) => ({
    productId: before.id,
    counted: row.stock ?? 0,
  }));
  if (counts.length > 0) await recordCounts(writer, counts);
  const costs = changing(rows, 'cost').map(({ row, before }) => ({
    productId: before.id,
    unitCost: row.cost ?? 0,
  }));
  const latest = await afterCosts(
    writer.db,
    costs.map(({ productId }) => productId),
  );
  for (const cost of costs) {
    writer.record('typedCost', cost, { after: new Map([[cost.productId, latest.get(cost.productId) ?? 0]]) });
  }
}

/** Saves in slices that give way to the till. One that is cut short is finished by importing the file again. */
export async function applyImport(
  operator: Operator,
  planned: PlannedRow[],
  { fileName = '', ...overwrites }: Overwrites & { fileName?: string } = {},
  onProgress?: Progress,
) {
  await requirePermission(operator, 'manageCatalog');
  const { till } = operator;
  if (tillsImporting.has(till))
    throw new Refusal('importRunning', 'Another import is running. Wait for it to end.');
  const rows = inSavingOrder(rowsToSave(planned, overwrites));
  const total = rows.length;
  const givenUp = new Map(changing(rows, 'barcode').map(({ before }) => [before.id, before.barcode]));
  const progress = importProgress(operator);
  let [done, saved] = [0, 0];
  tillsImporting.add(till);
  try {
    await progress.write(till.db, { fileName, saved, total });
    await writeInSlices(operator, rows, async (writer, slice) => {
      onProgress?.(done / Math.max(total, 1));
      const present = await readPresent(writer, slice);
      const free = withFreeCodes(slice, present, givenUp);
      await recordRows(writer, free, byId(present));
      done += slice.length;
      saved += free.length;
      await (done < total
        ? progress.write(writer.db, { fileName, saved, total })
        : progress.clear(writer.db));
    });
  } catch (error) {
    const detail = error instanceof Error ? error.message : String(error);
    throw new Refusal(
      'importStopped',
      'The import stopped part-way ({{detail}}). Import the file again to finish it.',
      { detail },
    );
  } finally {
    tillsImporting.delete(till);
    till.announce('local', 'catalog');
  }
  return { imported: saved, skipped: total - saved };
}
