import { groupBy, inBatches } from '@point-sale/core/collections';
import { LIMITS } from '@point-sale/core/limits';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { daysToCover, suggestPacks } from '@point-sale/core/purchasing/reorder';
import { Refusal } from '@point-sale/core/refusal';
import { addDays } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import { severities } from '../alerts/projection';
import { anyOf } from '../database/bulk';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { inTurns } from '../spreadsheet/turns';
import { requireHistory } from '../sync/history';
import { recordOrder } from './orders';
import { productsOfVendor } from './product-vendors';
import { readVendorBook, requireActiveVendor } from './purchases';
import { readDemand, readSupply, type Supply } from './supply';

/** What to order from a vendor now, by name. `orderId` is the order that is being filled. */
export async function suggestOrder(
  operator: Operator,
  vendorId: string | null,
  orderId: string | null = null,
) {
  const { db } = operator.till;
  const context = { ...(await requirePermission(operator, 'purchase')), db };
  const vendor = await requireActiveVendor(db, vendorId);
  await requireHistory(db);
  const theirs = await productsOfVendor(db, operator.storeId, (await readVendorBook(db)).idsOf(vendor.id))
    .leftJoin('stock', 'stock.productId', 'products.id')
    .select(['id', 'reorderLevel', sql<number>`coalesce(qty, 0)`.as('stockQty')])
    .orderBy('sortName')
    .execute();

  const needed: Supply[] = [];
  await inTurns(theirs, async (products) => {
    const demandOf = await readDemand(
      context,
      products.map(({ id }) => id),
    );
    const short = products.filter(
      (product) => suggestPacks({ ...product, ...demandOf(product.id) }, daysToCover(vendor)).reason,
    );
    const supplies = await readSupply(
      operator,
      short.map(({ id }) => id),
      vendor.id,
    );
    needed.push(...supplies.filter(({ terms }) => terms));
  });
  const belongsHere = ({ terms, draftIds }: Supply) =>
    terms?.preferred && draftIds.every((id) => id === orderId);
  return {
    lines: needed.filter(belongsHere),
    /** Needed and sold by this vendor, but preferred from another or on another draft. */
    others: needed.filter((supply) => !belongsHere(supply)),
    knowsProducts: theirs.length > 0,
    expectedOn: vendor.leadDays > 0 ? addDays(context.day, vendor.leadDays) : null,
  };
}

/** For a vendor's very first order: the low and out products that have never had a vendor, on this one's terms. */
export async function suggestWithoutVendor(operator: Operator, vendorId: string | null): Promise<Supply[]> {
  await requireHistory(operator.till.db);
  const low = await operator.till.db
    .selectFrom('stockAlerts')
    .select('productId')
    .where('storeId', '=', operator.storeId)
    .where('severity', '>', severities.ok)
    .where(sql<boolean>`not exists (select 1 from vendorProducts where productId = stockAlerts.productId)`)
    .where(sql<boolean>`not exists (select 1 from awaitedLines where productId = stockAlerts.productId)`)
    .orderBy('sortName')
    .limit(LIMITS.linesPerDocument + 1)
    .execute();
  return readSupply(
    operator,
    low.map(({ productId }) => productId),
    vendorId,
  );
}

const addToDrafts = (operator: Operator, supplies: readonly Supply[]) =>
  write(operator, async (writer) => {
    // Read inside the write, so that a double tap finds the first tap's drafts.
    const drafted = await writer.db
      .selectFrom('awaitedLines')
      .select(['productId', 'orderId'])
      .where('productId', 'in', anyOf(supplies.map(({ productId }) => productId)))
      .where('draft', '=', 1)
      .execute();
    const draftOf = new Map(drafted.map(({ productId, orderId }) => [productId, orderId]));
    const orderIds = new Set(draftOf.values());
    const wanted = supplies.filter(({ productId }) => !draftOf.has(productId));
    for (const [vendorId, all] of groupBy(wanted, ({ vendorId }) => vendorId)) {
      for (const lines of inBatches(all, LIMITS.linesPerDocument))
        orderIds.add(await recordOrder(writer, { vendorId, lines }));
    }
    return [...orderIds];
  });

/**
 * Puts those that are needed on one draft for each preferred vendor, and one with no vendor for the rest. A product
 * that is already on a draft stays there. Returns the ids of the drafts that hold the products.
 */
export async function reorderAll(operator: Operator, productIds: readonly string[]): Promise<string[]> {
  await requireHistory(operator.till.db);
  const supplies = await readSupply(operator, productIds);
  return addToDrafts(
    operator,
    supplies.filter(({ packs }) => packs > 0),
  );
}

/** Returns the id of a draft that holds at least a pack of the product, to open at `/orders/[id]/edit`. */
export async function reorderProduct(operator: Operator, productId: string): Promise<string> {
  await requireHistory(operator.till.db);
  const supplies = await readSupply(operator, [productId]);
  const [orderId] = await addToDrafts(
    operator,
    supplies.map((supply) => ({ ...supply, packs: supply.packs || ONE_UNIT })),
  );
  if (!orderId) throw new Refusal('invalid', 'This store has no such product.');
  return orderId;
}
