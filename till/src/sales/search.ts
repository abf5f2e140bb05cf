import { barcodeKey } from '@point-sale/core/catalog/barcodes';
import { isPartOfName, mayBeBarcode } from '@point-sale/core/sales/entry';
import { sql, type RawBuilder } from 'kysely';
import { findByCode, listProducts } from '../catalog/product-queries';
import type { Operator } from '../operations/operator';

/** A search that names more is too vague to find one receipt by. */
const MOST_PRODUCTS = 100;

export interface ReceiptSearch {
  text: string;
  /** The text as money, if it reads as that. */
  amount: number | null;
}

/** A receipt's whole number, as its printed code holds it. */
const WHOLE_NUMBER = /^(?:RF-)?[A-Z\d]+-(\d{4})(\d\d)(\d\d)-[A-Z]+\d{4,}$/;

/** A receipt with this total, or with this number: all of it, a part with a hyphen, or its end as in `A12` or `12`. */
export function byNumberOrAmount({ text, amount }: ReceiptSearch): RawBuilder<unknown> | null {
  const typed = text.toUpperCase();
  const whole = WHOLE_NUMBER.exec(typed);
  if (whole) return sql`day = ${whole.slice(1).join('-')} and number = ${typed}`;
  const [, letters, sequence] = /^([A-Z]{0,3})(\d{1,5})$/.exec(typed) ?? [];
  const ways = [
    ...(amount === null ? [] : [sql`total = ${amount}`]),
    ...(sequence
      ? [sql`number glob ${`*${letters ? `-${letters}` : '[A-Z]'}${sequence.padStart(4, '0')}`}`]
      : []),
    ...(/^\w*-[\w-]*$/.test(typed) ? [sql`instr(number, ${typed})`] : []),
  ];
  return ways.length > 0 ? sql.join(ways, sql` or `) : null;
}

/** The products, archived ones too, that have this code or this in their name. */
export async function productsNamed(operator: Operator, { text }: ReceiptSearch): Promise<string[]> {
  if (WHOLE_NUMBER.test(text.toUpperCase())) return [];
  const ids: string[] = [];
  for (const archived of [false, true]) {
    const coded = await findByCode(operator, text, archived);
    const named = await listProducts(operator, { text, archived, limit: MOST_PRODUCTS });
    ids.push(...(coded ? [coded] : named.filter(({ name }) => isPartOfName(text, name))).map(({ id }) => id));
  }
  return ids;
}

/** The forms in which this barcode was sold with no product. */
export async function unknownCodesNamed({ till, storeId }: Operator, { text }: ReceiptSearch) {
  if (!mayBeBarcode(text) || WHOLE_NUMBER.test(text.toUpperCase())) return [];
  const key = barcodeKey(text);
  const sold = await till.db
    .selectFrom('unknownCodes')
    .select('code')
    .distinct()
    .where('storeId', '=', storeId)
    .execute();
  return sold.map(({ code }) => code).filter((code) => barcodeKey(code) === key);
}
