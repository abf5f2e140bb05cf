import { searchWords } from '@point-sale/core/catalog/search';
import { byId } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { vendorCodeKey } from '@point-sale/core/purchasing/listings';
import { sql } from 'kysely';
import { readProducts } from '../catalog/product-queries';
import { anyOf } from '../database/bulk';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { productsOfVendor, readProductVendors } from './product-vendors';
import { readVendorBook } from './purchases';

/** A product's vendors, and what is on order from them. */
export async function readProductPurchases(operator: Operator, productId: string) {
  await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const { vendorOf } = await readVendorBook(db);
  const own = (await readProducts(operator, [productId])).map(({ id }) => id);
  const awaited = await db
    .selectFrom('awaitedLines')
    .crossJoin('purchases')
    .whereRef('purchases.id', '=', 'orderId')
    .select(['orderId', 'lineId', 'units', 'number', 'vendorId', 'expectedOn'])
    .where((row) => row.and({ productId, draft: 0, storeId: operator.storeId }))
    .execute();
  return {
    vendors: (await readProductVendors(db, own))(productId).vendors,
    onOrder: sumBy(awaited, ({ units }) => units),
    awaited: awaited.map((row) => ({ ...row, vendorName: vendorOf(row.vendorId)?.name ?? null })),
  };
}
readProductPurchases.reads = topics('catalog', 'purchasing');

/** A product's unreversed deliveries, newest first, at their invoices' figures. */
export async function listCostHistory(
  operator: Operator,
  { productId, vendorId, limit = 10 }: { productId: string; vendorId?: string | null; limit?: number },
) {
  await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const { vendorOf, idsOf } = await readVendorBook(db);
  const rows = await db
    .selectFrom('deliveredLines')
    .crossJoin('purchases')
    .whereRef('purchases.id', '=', 'purchaseId')
    .selectAll('deliveredLines')
    .where((row) => row.and({ productId, storeId: operator.storeId }))
    .$if(!!vendorId, (query) => query.where('deliveredLines.vendorId', 'in', idsOf(vendorId ?? '')))
    .orderBy('at', 'desc')
    .orderBy('deliveryId', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, vendorName: vendorOf(row.vendorId)?.name ?? null }));
}
listCostHistory.reads = topics('purchasing');

/** What a vendor sells this store, by name. `text` matches a product or the vendor's code for it. */
export async function listVendorProducts(
  operator: Operator,
  { vendorId, text = '', limit = 50 }: { vendorId: string; text?: string; limit?: number },
) {
  await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const { accountOf, idsOf } = await readVendorBook(db);
  const matches = sql<boolean>`(
    not exists (select 1 from ${anyOf(searchWords(text))} where not instr(searchText, ' ' || value))
    or exists (select 1 from listings where productId = products.id
      and vendorId in ${anyOf(idsOf(vendorId))} and instr(codeKey, ${vendorCodeKey(text)}) = 1))`;
  const candidates = productsOfVendor(db, operator.storeId, idsOf(vendorId))
    .select(['id', sql<string>`data ->> 'name'`.as('name')])
    .where(matches)
    .orderBy('sortName')
    .orderBy('id')
    .limit(limit);

  // Only a product's terms tell whether it was removed, so a page can come up short.
  const listed = [];
  for (let offset = 0; listed.length < limit; offset += limit) {
    const page = await candidates.offset(offset).execute();
    const knownOf = await readProductVendors(db, [...byId(page).keys()]);
    for (const { id, name } of page) {
      const terms = knownOf(id).vendors.find((other) => other.vendorId === accountOf(vendorId));
      if (terms) listed.push({ ...terms, name });
    }
    if (page.length < limit) break;
  }
  return listed.slice(0, limit);
}
listVendorProducts.reads = topics('catalog', 'purchasing');

/** The active products that a vendor knows by this code. With no vendor, those that any does. */
export async function findByVendorCode(operator: Operator, code: string, vendorId: string | null) {
  await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const { idsOf } = await readVendorBook(db);
  const rows = await db
    .selectFrom('listings')
    .select('productId')
    .where((row) => row.and({ storeId: operator.storeId, codeKey: vendorCodeKey(code) }))
    .$if(vendorId !== null, (query) => query.where('vendorId', 'in', idsOf(vendorId ?? '')))
    .execute();
  const products = await readProducts(
    operator,
    rows.map(({ productId }) => productId),
  );
  return products.filter(({ archived }) => !archived);
}
