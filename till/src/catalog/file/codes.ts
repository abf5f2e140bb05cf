import { barcodeKey, foldText, skuKey } from '@point-sale/core/catalog/search';
import { groupBy } from '@point-sale/core/collections';
import { Refusal } from '@point-sale/core/refusal';
import type { ProductView } from '../product-queries';
import type { PlannedRow } from './planned-row';
import type { ImportRow } from './rows';
import { lostZeros, withoutZeros, withZerosRestored } from './digits';

const activeByBarcode = (products: ProductView[]) =>
  groupBy(
    products.filter(({ archived, barcode }) => !archived && barcode),
    ({ barcode }) => barcodeKey(barcode ?? ''),
  );

/** Finds the product that a row is about, and the codes that it should have, though the file may have lost their zeros. */
export function createRecogniser(rows: readonly ImportRow[], products: ProductView[]) {
  // An active product stands for any archived one with its SKU.
  const archivedFirst = [...products].sort((a, b) => Number(b.archived) - Number(a.archived));
  const bySku = new Map(archivedFirst.map((product) => [skuKey(product.sku), product]));
  const byBareSku = groupBy(bySku.values(), ({ sku }) => withoutZeros(skuKey(sku)));
  const byBarcode = activeByBarcode(products);
  const writtenSkus = new Set(rows.map(({ sku }) => skuKey(sku)));
  const isUnclaimed = ({ sku }: ProductView) => !writtenSkus.has(skuKey(sku));

  function find(row: ImportRow, barcode?: string): ProductView | undefined {
    const exact = bySku.get(skuKey(row.sku));
    if (row.skuIsMadeUp) return exact ?? byBarcode.get(barcodeKey(barcode ?? ''))?.find(isUnclaimed);
    const others = byBareSku.get(withoutZeros(skuKey(row.sku)))?.filter(isUnclaimed) ?? [];
    if (row.skuIsExact || others.length === 0) return exact;

    const candidates = exact ? [exact, ...others] : others;
    const alike =
      candidates.find((other) => barcode && withoutZeros(other.barcode ?? '') === withoutZeros(barcode)) ??
      candidates.find(({ name }) => foldText(name) === foldText(row.name));
    const [padded, rival] = others.filter(({ sku }) => lostZeros(row.sku, sku));
    if (alike || exact || !padded || !rival) return alike ?? exact ?? padded;
    throw new Refusal(
      'ambiguousSku',
      'This could be SKU {{first}} or {{second}}. Format the column as text and write it with its zeros.',
      { first: padded.sku, second: rival.sku },
      'sku',
    );
  }

  return (row: ImportRow) => {
    const barcode = row.barcode && !row.barcodeIsExact ? withZerosRestored(row.barcode) : row.barcode;
    const before = find(row, barcode);
    if (!before) return { before: null, sku: row.sku, barcode: barcode ?? null };
    const keepsBarcode =
      !row.barcode ||
      row.barcode === before.barcode ||
      (!row.barcodeIsExact && lostZeros(row.barcode, before.barcode ?? ''));
    return {
      before,
      sku: row.skuIsMadeUp || lostZeros(row.sku, before.sku) ? before.sku : row.sku,
      barcode: keepsBarcode ? before.barcode : (barcode ?? null),
    };
  };
}

/** The codes that the file's rows have taken so far. */
export function createClaims() {
  const firstRows = { sku: new Map<string, number>(), barcode: new Map<string, number>() };
  function claim(field: 'sku' | 'barcode', key: string, row: ImportRow): Refusal[] {
    const first = firstRows[field].get(key);
    if (first === undefined) firstRows[field].set(key, row.number);
    const template =
      field === 'sku' && row.skuIsMadeUp
        ? 'Row {{row}} has the same name, and neither has a SKU. Rename one, or give it a SKU.'
        : 'Row {{row}} has the same code. Each product needs its own.';
    return first === undefined ? [] : [new Refusal('duplicate', template, { row: first }, field)];
  }
  return {
    hasBarcode: (barcode: string | null) => !!barcode && firstRows.barcode.has(barcodeKey(barcode)),
    /** Returns a refusal for each of the row's codes that an earlier one has. */
    add: ({ row, product }: PlannedRow) => [
      ...claim('sku', skuKey(product.sku), row),
      ...(row.barcode && product.barcode && !product.archived
        ? claim('barcode', barcodeKey(product.barcode), row)
        : []),
    ],
  };
}

/** The rows that want a barcode which another product will still have after the import, each with that product. */
export function findTakenBarcodes(planned: PlannedRow[], products: ProductView[]) {
  const holders = activeByBarcode(products);
  const keyOf = (product: { barcode: string | null } | null) => barcodeKey(product?.barcode ?? '');
  const moving = planned.filter(({ before, product }) => keyOf(product) !== keyOf(before));
  const movingIds = new Set(moving.map(({ before }) => before?.id));
  const wanting = new Map(
    moving.filter(({ product }) => !product.archived).map((row) => [keyOf(row.product), row]),
  );

  const taken = new Map<PlannedRow, ProductView>();
  for (const [key, row] of wanting) {
    const holder = holders.get(key)?.find(({ id }) => !movingIds.has(id));
    if (holder) taken.set(row, holder);
  }
  // A refused row's product keeps its barcode, which refuses the row that wanted that one. The loop meets those too.
  for (const [{ before }] of taken) {
    const next = before && !before.archived && wanting.get(keyOf(before));
    if (next && !taken.has(next)) taken.set(next, before);
  }
  return taken;
}
