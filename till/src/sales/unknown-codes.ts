import { barcodeKey, skuKey } from '@point-sale/core/catalog/search';
import { groupBy } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { addDays } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';

/** A misread code is never made a product, and must leave the list by itself. */
const DAYS_LISTED = 60;

/** The barcodes that were sold lately and that still no product has, each as it was last sold, the latest first. */
export async function listUnknownCodes(operator: Operator) {
  const { till, storeId } = operator;
  const { day } = await requirePermission(operator, 'manageCatalog');
  const lines = await till.db
    .selectFrom('unknownCodes')
    .select(['code', 'day', 'unitPrice', 'categoryId', 'qty'])
    .where('storeId', '=', storeId)
    .where('day', '>', addDays(day, -DAYS_LISTED))
    .orderBy('day', 'desc')
    .orderBy('at', 'desc')
    .execute();
  if (lines.length === 0) return [];

  async function takenAs(column: 'barcodeKey' | 'skuKey', keyOf: (code: string) => string) {
    const rows = await till.db
      .selectFrom('products')
      .select(column)
      .where('storeId', '=', storeId)
      .where(column, 'in', anyOf(lines.map(({ code }) => keyOf(code))))
      .execute();
    const keys = new Set(rows.map((row) => row[column]));
    return (code: string) => keys.has(keyOf(code));
  }
  const [isBarcode, isSku] = [await takenAs('barcodeKey', barcodeKey), await takenAs('skuKey', skuKey)];
  const unknown = lines.filter(({ code }) => !isBarcode(code) && !isSku(code));
  return [...groupBy(unknown, ({ code }) => barcodeKey(code)).values()].flatMap((sold) =>
    sold.slice(0, 1).map((latest) => ({ ...latest, qty: sumBy(sold, ({ qty }) => qty) })),
  );
}
listUnknownCodes.reads = topics('sales', 'catalog');
