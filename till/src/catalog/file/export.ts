import { byId } from '@point-sale/core/collections';
import { numberFormats, type NumberKind } from '@point-sale/core/money/formats';
import Papa from 'papaparse';
import { requirePermission, type Operator } from '../../operations/operator';
import { readProducts, type ProductView } from '../product-queries';
import { guardText } from '../../spreadsheet/cells';
import { headings, productFields, type Field } from './fields';
import { unambiguous } from '../../spreadsheet/numbers';
import { inTurns, type Progress } from '../../spreadsheet/turns';
import { requireHistory } from '../../sync/history';

/** It tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

// Quoted, because a spreadsheet may split at a semicolon too.
const asLines = (rows: string[][]) =>
  `${Papa.unparse(rows, { quotes: (cell: string) => /[;\t]/.test(cell) })}\r\n`;

/** The store's active products, in the columns that an import reads. */
export async function exportCatalog(operator: Operator, onProgress?: Progress): Promise<string> {
  const { business } = await requirePermission(operator, 'manageCatalog');
  await requireHistory(operator.till.db);
  const { plain } = numberFormats(business.currency, 'en');
  const number = (kind: NumberKind, value: number) => unambiguous(plain(kind, value));
  const cellsOf = (product: ProductView): Partial<Record<Field, string>> => ({
    name: guardText(product.name),
    sku: guardText(product.sku),
    barcode: guardText(product.barcode ?? ''),
    category: guardText(product.categoryName ?? ''),
    cost: number('cost', product.unitCost ?? 0),
    price: number('money', product.salePrice),
    taxRate: guardText((product.taxRateId && product.rate?.name) ?? ''),
    unit: guardText(product.unit),
    stock: number('quantity', product.stockQty),
    reorderLevel: number('quantity', product.reorderLevel),
    fractional: product.fractional ? 'yes' : 'no',
    asksPrice: product.asksPrice ? 'yes' : 'no',
  });

  const listed = await operator.till.db
    .selectFrom('products')
    .select('id')
    .where((row) => row.and({ storeId: operator.storeId, archived: 0 }))
    .orderBy('sortName')
    .execute();
  const parts = [BYTE_ORDER_MARK, asLines([productFields.map((field) => headings[field])])];
  async function add(ids: string[]) {
    const products = byId(await readProducts(operator, ids));
    const cells = ids.flatMap((id) => products.get(id) ?? []).map(cellsOf);
    parts.push(asLines(cells.map((row) => productFields.map((field) => row[field] ?? ''))));
  }
  await inTurns(
    listed.map(({ id }) => id),
    add,
    onProgress,
  );
  return parts.join('');
}
