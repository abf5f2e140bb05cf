import { groupBy } from '@point-sale/core/collections';
import {
  vendorsOfProduct,
  type DeliveredPack,
  type ProductVendor,
} from '@point-sale/core/purchasing/listings';
import type { Listing } from '@point-sale/core/purchasing/schemas';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database, DerivedTables } from '../database/tables';
import { readVendorBook } from './purchases';

/** Each product's last line from each of its vendors, among those that cost at least `least`. */
async function readLastLines(db: Database, productIds: readonly string[], least: number) {
  if (productIds.length === 0) return [];
  const { rows } = await sql<DerivedTables['deliveredLines']>`
    select last.productId, last.vendorId, at, packSize, packCost, taxIncluded
    from vendorProducts as pair cross join deliveredLines as last
    where pair.productId in ${anyOf(productIds)} and last.productId = pair.productId
      and (last.at, last.deliveryId, last.line) = (
        select at, deliveryId, line from deliveredLines
        where productId = pair.productId and vendorId = pair.vendorId and packCost >= ${least}
        order by at desc, deliveryId desc, line desc limit 1)`.execute(db);
  return rows.map((row): DeliveredPack => ({
    ...row,
    taxIncluded: row.taxIncluded === null ? null : row.taxIncluded === 1,
  }));
}

export interface KnownVendors {
  /** The preferred one first, and archived ones last. */
  vendors: ProductVendor[];
  /** As they are stored, those of merged vendors and removed ones too. */
  listings: Listing[];
  delivered: DeliveredPack[];
}

/** Gives what is known of each product's vendors. */
export async function readProductVendors(db: Database, productIds: readonly string[]) {
  const book = await readVendorBook(db);
  const stored = await db
    .selectFrom('listings')
    .select('data')
    .where('productId', 'in', anyOf(productIds))
    .execute();
  const last = await readLastLines(db, productIds, 0);
  const lastCameFree = last.flatMap(({ productId, packCost }) => (packCost === 0 ? productId : []));
  const ofProduct = ({ productId }: { productId: string }) => productId;
  const listingsOf = groupBy(
    stored.map(({ data }) => JSON.parse(data) as Listing),
    ofProduct,
  );
  const deliveredOf = groupBy([...last, ...(await readLastLines(db, lastCameFree, 1))], ofProduct);

  return (productId: string): KnownVendors => {
    const known = { listings: listingsOf.get(productId) ?? [], delivered: deliveredOf.get(productId) ?? [] };
    return { ...known, vendors: vendorsOfProduct(productId, known, book) };
  };
}

/** The store's active products that a vendor has delivered or listed under any of its ids, though some may be removed since. */
export const productsOfVendor = (db: Database, storeId: string, vendorIds: readonly string[]) =>
  db
    .selectFrom('products')
    .where('id', 'in', (query) =>
      query
        .selectFrom('vendorProducts')
        .select('productId')
        .where('vendorId', 'in', vendorIds)
        .where('vendorProducts.storeId', '=', storeId),
    )
    .where('archived', '=', 0);
