import type { StoreSettings } from '../business/schemas';
import { withCheckDigit } from '../catalog/barcodes';
import { ONE_UNIT, scale } from '../money/arithmetic';
import type { CartItem } from './cart';

export interface ScaleLabel {
  /** The product's own barcode: this label's, for nothing weighed. */
  barcode: string;
  holds: 'weight' | 'price';
  /** A quantity or an amount. */
  value: number;
}

/** An EAN-13 or UPC-A that starts with 2, and ends with five digits of weight or price and a check digit. */
export function readScaleLabel(
  code: string,
  setting: StoreSettings['scaleLabels'],
  currencyDigits: number,
): ScaleLabel | null {
  const [, item = '', digits = ''] = /^(?:\]E0)?(2\d{6}|0?2\d{5})(\d{5})\d$/.exec(code) ?? [];
  if (setting === 'off' || !item || !code.endsWith(withCheckDigit(item + digits))) return null;
  const barcode = withCheckDigit(`${item}00000`);
  if (setting === 'weight') return { barcode, holds: 'weight', value: Number(digits) };
  // A UPC-A gives the first of the five to a check digit of the price.
  const price = Number(/^2\d{6}$/.test(item) ? digits : digits.slice(1));
  return { barcode, holds: 'price', value: setting === 'wholePrice' ? price * 10 ** currencyDigits : price };
}

/** The pack that a label is on. A price is charged as printed, and its quantity is worked out from it. */
export function labelledPack(product: CartItem, { holds, value }: ScaleLabel): [item: CartItem, qty: number] {
  const pack = { ...product, labelled: true };
  if (holds === 'weight') return [pack, value];
  if (!product.fractional || product.unitPrice === 0)
    return [{ ...pack, ownPrice: true, unitPrice: value }, ONE_UNIT];
  return [
    { ...pack, ownPrice: true, labelPrice: value },
    Math.max(scale(value, ONE_UNIT, product.unitPrice), 1),
  ];
}
