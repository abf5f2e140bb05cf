import type { Category, Product } from '@point-sale/core/catalog/schemas';
import { barcodeKey, foldText, skuKey } from '@point-sale/core/catalog/search';
import { PERCENT_DIGITS, sumBy } from '@point-sale/core/money/arithmetic';
import { parseDecimal } from '@point-sale/core/money/decimal';
import { Refusal } from '@point-sale/core/refusal';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { blankProduct } from '../products';
import type { Column, LineError } from './columns';
import type { ImportRow } from './rows';

/** What a store already has that some rows could meet. */
export interface StoreCatalog {
  /** An active product comes after any archived one with its SKU. */
  products: Product[];
  categories: Category[];
  rates: AppliedRate[];
  rateFor: (product: Pick<Product, 'taxRateId' | 'categoryId'>) => AppliedRate | null;
}

export interface PlannedRow {
  row: ImportRow;
  action: 'create' | 'update' | 'none';
  /** With no id while it is new, and no category while `newCategory` is yet to be made. */
  product: Omit<Product, 'id'> & { id?: string };
  newCategory: string | null;
  /** The tax that it will sell at. */
  rate: AppliedRate | null;
}

const PERCENTAGE = /^(\d{1,3}(?:[.,]\d{1,4})?)\s*%?$/;
const percentOf = (rate: AppliedRate | null) => sumBy(rate?.parts ?? [], ({ pct }) => pct);

/** A rate's name, or a percentage that only one rate has. One that describes the product's present tax changes nothing. */
function chooseRateId(text: string, product: PlannedRow['product'], { rates, rateFor }: StoreCatalog) {
  const present = rateFor(product);
  const named = rates.filter(({ name }) => foldText(name) === foldText(text));
  if (product.taxRateId && present && foldText(present.name) === foldText(text)) return product.taxRateId;
  const typed = named.length === 0 && PERCENTAGE.exec(text)?.[1];
  const percent = typed ? parseDecimal(typed.replace(',', '.'), PERCENT_DIGITS) : null;
  if (percent === percentOf(present)) return product.taxRateId;

  const [match, other] = typed ? rates.filter((rate) => percentOf(rate) === percent) : named;
  if (match && !other) return match.id;
  throw match
    ? new Refusal('rate', 'More than one tax rate fits this. Write the name of the one that you mean.').at(
        'taxRate',
      )
    : new Refusal(
        'rate',
        'There is no such tax rate. Add it under Taxes first, or leave the cell empty for the default.',
      ).at('taxRate');
}

/** What importing each row would do. A blank cell leaves an existing product's value alone. */
export function planRows(rows: readonly ImportRow[], catalog: StoreCatalog) {
  const bySku = new Map(catalog.products.map((product) => [skuKey(product.sku), product]));
  const byBarcode = new Map(
    catalog.products
      .filter(({ archived }) => !archived)
      .map((product) => [barcodeKey(product.barcode ?? ''), product]),
  );
  const categoryIds = new Map(catalog.categories.map(({ id, name }) => [foldText(name), id]));

  function planRow(row: ImportRow): PlannedRow {
    const existing = bySku.get(skuKey(row.sku));
    const current = existing ?? blankProduct;
    const holder = row.barcode !== current.barcode && row.barcode && byBarcode.get(barcodeKey(row.barcode));
    if (holder && holder !== existing) {
      throw new Refusal(
        'barcodeTaken',
        '{{name}} already has this barcode.',
        { name: holder.name },
        'barcode',
      );
    }
    const categoryId = row.category ? (categoryIds.get(foldText(row.category)) ?? null) : current.categoryId;
    const newCategory = (!categoryId && row.category) || null;
    const product: PlannedRow['product'] = {
      ...current,
      name: row.name,
      sku: row.sku,
      barcode: row.barcode ?? current.barcode,
      categoryId,
      salePrice: row.price,
      unit: row.unit ?? current.unit,
      reorderLevel: row.reorderLevel ?? current.reorderLevel,
    };
    if (row.taxRate) product.taxRateId = chooseRateId(row.taxRate, product, catalog);
    const unchanged = !newCategory && JSON.stringify(product) === JSON.stringify(existing);
    const action = existing ? (unchanged ? 'none' : 'update') : 'create';
    return { row, action, product, newCategory, rate: catalog.rateFor(product) };
  }

  const planned: PlannedRow[] = [];
  const errors: LineError[] = [];
  for (const row of rows) {
    try {
      planned.push(planRow(row));
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      const column = refusal.field as Column;
      errors.push({ line: row.line, column, value: String(row[column]), refusal });
    }
  }
  return { planned, errors };
}
