import { barcodeKey, foldText, searchWords, skuKey } from '@point-sale/core/catalog/search';
import { groupBy } from '@point-sale/core/collections';
import { vendorCodeKey } from '@point-sale/core/purchasing/listings';
import { sql } from 'kysely';
import { withZerosRestored } from '../../catalog/file/digits';
import { anyOf } from '../../database/bulk';
import type { QueryContext } from '../purchases';
import type { PriceRow } from './rows';

export interface Candidate {
  id: string;
  name: string;
  unitCost: number | null;
}

const keysOf = ({ code = '', barcode = '', sku = '', name = '' }: PriceRow) => ({
  barcodes: barcode ? [barcode, withZerosRestored(barcode)].map(barcodeKey) : [],
  code: vendorCodeKey(code),
  sku: skuKey(sku),
  codeAsSku: skuKey(code),
  name: foldText(name),
});

const wordsOf = (name: string) => searchWords(name).filter((word) => /^\D{3}/.test(word));

/** A vendor's 1001 can be the shop's SKU for something else. */
const mayBeNamed = (candidate: Candidate, name?: string) =>
  !name ||
  foldText(name) === foldText(candidate.name) ||
  wordsOf(name).some((word) => wordsOf(candidate.name).includes(word));

/** Gives the active products that a row can mean: by barcode, or else SKU, the vendor's code or the exact name. */
export async function readMatcher(
  { db, store }: QueryContext,
  vendorIds: readonly string[],
  rows: readonly PriceRow[],
) {
  const keys = rows.map(keysOf);
  const columns = [
    'id',
    sql<string>`products.data ->> 'name'`.as('name'),
    sql<number | null>`(select unitCost from productCosts where productId = products.id)`.as('unitCost'),
  ] as const;
  const byKey = (found: (Candidate & { key: string | null })[]) => groupBy(found, ({ key }) => key);
  // The unary plus keeps SQLite from walking the index of names for a code.
  const holders = async (column: 'barcodeKey' | 'skuKey' | 'sortName', values: string[]) =>
    byKey(
      await db
        .selectFrom('products')
        .select([...columns, sql<string>`${sql.ref(column)}`.as('key')])
        .where('storeId', '=', store.id)
        .where(column === 'sortName' ? sql`archived` : sql`+archived`, '=', 0)
        .where(column, 'in', anyOf(values))
        .execute(),
    );

  const byBarcode = await holders(
    'barcodeKey',
    keys.flatMap(({ barcodes }) => barcodes),
  );
  const bySku = await holders(
    'skuKey',
    keys.flatMap(({ sku, codeAsSku }) => [sku, codeAsSku]),
  );
  const byName = await holders(
    'sortName',
    keys.map(({ name }) => name),
  );
  const byCode = byKey(
    await db
      .selectFrom('listings')
      .crossJoin('products')
      .whereRef('products.id', '=', 'productId')
      .select([...columns, 'codeKey as key'])
      .where((row) => row.and({ 'listings.storeId': store.id, archived: 0 }))
      .where('codeKey', 'in', anyOf(keys.map(({ code }) => code)))
      .where('vendorId', 'in', vendorIds)
      .execute(),
  );

  return (row: PriceRow): Candidate[] => {
    const { barcodes, code, sku, codeAsSku, name } = keysOf(row);
    const ways = [
      ...barcodes.map((barcode) => byBarcode.get(barcode)),
      bySku.get(sku),
      byCode.get(code),
      bySku.get(codeAsSku)?.filter((candidate) => mayBeNamed(candidate, row.name)),
      byName.get(name),
    ];
    return ways.find((found) => found?.length) ?? [];
  };
}
