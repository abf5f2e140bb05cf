import { foldText } from '@point-sale/core/catalog/search';
import { isMeasure } from '@point-sale/core/catalog/units';
import { Refusal } from '@point-sale/core/refusal';
import { inTurns, type Progress } from '../../spreadsheet/turns';
import { blankProduct } from '../products';
import { createClaims, createRecogniser, findTakenBarcodes } from './codes';
import { fields, type Field, type RowError } from './fields';
import { productKeys, type PlannedRow } from './planned-row';
import type { ImportRow } from './rows';
import type { StoreCatalog } from './store-catalog';
import { matchRate } from './taxes';

export interface PlanChoices {
  /** For a tax in the file's words, the rate to give. Null leaves the product's tax, or the default. */
  taxes?: ReadonlyMap<string, string | null>;
  /** A new product with no price is imported at zero, where it would be an error. */
  allowUnpriced?: boolean;
}

/** What is an error in a file that was written for this till. In any other, the row is imported and flagged. */
interface Strictness {
  /** A tax that fits none of the shop's rates. */
  strictTaxes: boolean;
  /** A barcode that an earlier row has, which other tills allow. */
  strictBarcodes: boolean;
}

const noPrice = new Refusal(
  'noPrice',
  'This product has no fixed price. Give it one in the file, or import it at zero.',
  {},
  'price',
);

type Planning = Pick<PlannedRow, 'row' | 'before' | 'product' | 'newCategory' | 'vendorTerms'>;

function changesOf(
  { row, before, product, newCategory, vendorTerms }: Planning,
  { lacksHistory }: StoreCatalog,
): Field[] {
  if (!before) return [];
  const differs = (stated: unknown, known: unknown) => !!row.vendor && !!stated && stated !== known;
  return fields.filter((field) => {
    if (field === 'vendor') return !!row.vendor && !vendorTerms;
    if (field === 'vendorCode') return differs(row.vendorCode, vendorTerms?.code);
    if (field === 'packSize' || field === 'packCost') return differs(row[field], vendorTerms?.[field]);
    if (field === 'cost') return row.cost !== undefined && row.cost !== before.unitCost;
    if (field === 'stock') return row.stock !== undefined && (lacksHistory || row.stock !== before.stockQty);
    return (
      product[productKeys[field]] !== before[productKeys[field]] || (field === 'category' && !!newCategory)
    );
  });
}

/** What importing each row would do. A blank cell leaves an existing product's value alone. */
export async function planRows(
  rows: readonly ImportRow[],
  catalog: StoreCatalog,
  { taxes, allowUnpriced, strictTaxes, strictBarcodes }: PlanChoices & Strictness,
  onProgress?: Progress,
) {
  const recognise = createRecogniser(rows, catalog.products);
  const claims = createClaims();
  const categoryIds = new Map(catalog.categories.map(({ id, name }) => [foldText(name), id]));

  function planRow(row: ImportRow): PlannedRow {
    const { before, sku, barcode } = recognise(row);
    if (row.price === undefined && !before && !allowUnpriced) throw noPrice;
    const current = before ?? blankProduct;
    const categoryId = row.category ? (categoryIds.get(foldText(row.category)) ?? null) : current.categoryId;
    const newCategory = (!categoryId && row.category) || null;
    const barcodeLeftOut = !strictBarcodes && !!row.barcode && claims.hasBarcode(barcode);
    const otherBarcode = claims.hasBarcode(current.barcode) ? null : current.barcode;
    const product: PlannedRow['product'] = {
      name: row.name,
      sku,
      barcode: barcodeLeftOut ? otherBarcode : barcode,
      categoryId,
      salePrice: row.price ?? before?.salePrice ?? 0,
      taxRateId: current.taxRateId,
      unit: row.unit ?? current.unit,
      reorderLevel: row.reorderLevel ?? current.reorderLevel,
      fractional: row.fractional ?? before?.fractional ?? isMeasure(row.unit ?? ''),
      asksPrice: row.asksPrice ?? before?.asksPrice ?? row.price === undefined,
      archived: before?.archived ?? row.archived ?? false,
    };

    let taxDoubt = null;
    if (row.taxRate) {
      const match = taxes?.has(row.taxRate)
        ? taxes.get(row.taxRate)
        : matchRate(row.taxRate, product, catalog);
      if (match instanceof Refusal) taxDoubt = match;
      else product.taxRateId = match ?? product.taxRateId;
    }
    const vendorTerms = before && row.vendor ? catalog.termsOf?.(before.id, row.vendor) : undefined;
    const changes = changesOf({ row, before, product, newCategory, vendorTerms }, catalog);
    const action = before ? (changes.length > 0 ? 'update' : 'none') : 'create';
    return {
      row,
      action,
      before,
      product,
      changes,
      newCategory,
      vendorTerms,
      rate: catalog.rateFor(product),
      taxDoubt,
      barcodeLeftOut,
    };
  }

  const planned: PlannedRow[] = [];
  const errors: RowError[] = [];
  function refuse(row: ImportRow, refusal: Refusal) {
    const field = refusal.field as Field;
    const value = field === 'sku' && row.skuIsMadeUp ? '' : String(row[field] ?? '');
    errors.push({ number: row.number, product: row.name, field, value, refusal });
  }
  function add(row: ImportRow) {
    try {
      const plan = planRow(row);
      const refusals = [...claims.add(plan), ...(strictTaxes && plan.taxDoubt ? [plan.taxDoubt] : [])];
      for (const refusal of refusals) refuse(row, refusal);
      if (refusals.length === 0) planned.push(plan);
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      refuse(row, refusal);
    }
  }
  await inTurns(rows, (slice) => slice.forEach(add), onProgress);

  const taken = findTakenBarcodes(planned, catalog.products);
  for (const [{ row }, { name }] of taken) {
    refuse(row, new Refusal('barcodeTaken', '{{name}} already has this barcode.', { name }, 'barcode'));
  }
  return { planned: planned.filter((row) => !taken.has(row)), errors };
}
