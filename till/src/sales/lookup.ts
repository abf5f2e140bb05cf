import { parseOrRefuse, positiveQuantity } from '@point-sale/core/fields';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { Refusal } from '@point-sale/core/refusal';
import { isPartOfName, splitEntry } from '@point-sale/core/sales/entry';
import { readScaleLabel, type ScaleLabel } from '@point-sale/core/sales/scale-labels';
import { keptProduct } from '../catalog/kept-barcodes';
import { findByCode, listProducts } from '../catalog/product-queries';
import { readWorkplace, requirePermission, type Operator } from '../operations/operator';
import { readStoreRates } from '../tax/rate-book';
import type { RatedProduct } from './offers';

async function findKept(operator: Operator, barcode: string): Promise<RatedProduct | null> {
  const { db } = operator.till;
  const { rateFor } = await readStoreRates(db, await requirePermission(operator, 'viewProducts'));
  const product = keptProduct(db, operator.storeId, barcode);
  return product && { ...product, rate: rateFor(product).rate };
}

/** What Enter in the search box means: the product with that code, or else up to two with that in their name. */
export async function findForSale(operator: Operator, entry: string): Promise<RatedProduct[]> {
  const coded = (await findKept(operator, entry)) ?? (await findByCode(operator, entry));
  if (coded) return [coded];
  const found = await listProducts(operator, { text: entry, limit: 2 });
  return found.some(({ name }) => isPartOfName(entry, name)) ? found : [];
}

export interface Identified {
  /** One of them may be archived, if no product on sale has the code. */
  products: RatedProduct[];
  label: ScaleLabel | null;
}

/** What a scan or a typed entry stands for. A product's own code comes first, even if it reads as a scale's label. */
export async function identify(operator: Operator, entry: string): Promise<Identified> {
  const products = await findForSale(operator, entry);
  if (products.length > 0) return { products, label: null };
  const { settings } = await readWorkplace(operator);
  const label = readScaleLabel(entry, settings.scaleLabels, operator.till.currencyDigits);
  const product =
    (label && (await findByCode(operator, label.barcode))) ??
    (await findByCode(operator, label?.barcode ?? entry, true));
  return { products: product ? [product] : [], label: label?.value ? label : null };
}

/** The same for an entry that may start with a quantity, as `3*milk` does. */
export async function readEntry(operator: Operator, entry: string, formats: NumberFormats) {
  const { qtyText, code } = splitEntry(entry);
  const qty = qtyText ? parseOrRefuse(positiveQuantity, formats.parse('quantity', qtyText)) : undefined;
  const { products, label } = await identify(operator, code);
  if (label && qty) throw new Refusal('labelled', 'The label sets the quantity. Scan each pack.');
  return { code, qty, products, label };
}
