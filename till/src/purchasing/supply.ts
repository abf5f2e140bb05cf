import { byId, groupBy } from '@point-sale/core/collections';
import { ONE_UNIT, sumBy } from '@point-sale/core/money/arithmetic';
import type { Pack } from '@point-sale/core/purchasing/schemas';
import { currentRate } from '@point-sale/core/tax/lookup';
import { sql } from 'kysely';
import { readProducts, type ProductView } from '../catalog/product-queries';
import { anyOf } from '../database/bulk';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { readStoreRates } from '../tax/rate-book';
import { readVendors } from './purchases';

/** A product as the buyer sees it. The pack, cost and rate are its last delivery's, to propose on a new line. */
export interface Supply extends Pack {
  product: ProductView;
  rateId: string | null;
  /** Of the last delivery; null if there has been none, or its vendor is archived. */
  vendorId: string | null;
  vendorName: string | null;
  everDelivered: boolean;
  /** Units still to come on sent orders. */
  onOrder: number;
  /** A draft that already lists the product. */
  draftId: string | null;
}

/** In the order of `productIds`. */
export async function readSupply(operator: Operator, productIds: readonly string[]): Promise<Supply[]> {
  const workplace = await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const { book } = await readStoreRates(db, workplace);
  const vendors = byId((await readVendors(db)).filter(({ archived }) => !archived));
  const products = byId(await readProducts(operator, productIds));
  const awaited = groupBy(
    await db.selectFrom('awaitedLines').selectAll().where('productId', 'in', anyOf(productIds)).execute(),
    ({ productId }) => productId,
  );
  const lastLines = await db
    .selectFrom('deliveredLines')
    .select(['productId', 'vendorId', 'packSize', 'packCost', 'rateId'])
    .where(
      sql<boolean>`(productId, at) in (
        select value, (select max(at) from deliveredLines where productId = value)
        from json_each(${JSON.stringify(productIds)}))`,
    )
    .orderBy('deliveryId')
    .orderBy('line', 'desc')
    .execute();
  const lastOf = new Map(lastLines.map((line) => [line.productId, line]));

  return [...new Set(productIds)].flatMap((productId) => {
    const product = products.get(productId);
    if (!product) return [];
    const last = lastOf.get(productId);
    const vendor = vendors.get(last?.vendorId ?? '');
    const lines = awaited.get(productId) ?? [];
    return {
      product,
      packSize: last?.packSize ?? ONE_UNIT,
      packCost: last?.packCost ?? product.unitCost ?? 0,
      rateId: currentRate(book, last?.rateId ?? '')?.id ?? null,
      vendorId: vendor?.id ?? null,
      vendorName: vendor?.name ?? null,
      everDelivered: last !== undefined,
      onOrder: sumBy(lines, ({ draft, units }) => (draft ? 0 : units)),
      draftId: lines.find(({ draft }) => draft)?.orderId ?? null,
    };
  });
}
readSupply.reads = topics('catalog', 'stock', 'purchasing');

/** What is on order for a product, and its unreversed deliveries, newest first. */
export async function readProductPurchases(operator: Operator, productId: string, limit = 10) {
  await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const vendors = byId(await readVendors(db));
  const named = <Row extends { vendorId: string | null }>(row: Row) => ({
    ...row,
    vendorName: vendors.get(row.vendorId ?? '')?.name ?? null,
  });
  const awaited = await db
    .selectFrom('awaitedLines')
    .crossJoin('purchases')
    .whereRef('purchases.id', '=', 'orderId')
    .select(['orderId', 'lineId', 'units', 'number', 'vendorId', 'expectedOn'])
    .where((row) => row.and({ productId, draft: 0, storeId: operator.storeId }))
    .execute();
  const delivered = await db
    .selectFrom('deliveredLines')
    .crossJoin('purchases')
    .whereRef('purchases.id', '=', 'purchaseId')
    .selectAll('deliveredLines')
    .where((row) => row.and({ productId, storeId: operator.storeId }))
    .orderBy('at', 'desc')
    .limit(limit)
    .execute();
  return {
    onOrder: sumBy(awaited, ({ units }) => units),
    awaited: awaited.map(named),
    delivered: delivered.map(named),
  };
}
readProductPurchases.reads = topics('purchasing');
