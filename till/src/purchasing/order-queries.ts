import { notAllowed } from '@point-sale/core/access/authorize';
import { foldText } from '@point-sale/core/catalog/search';
import { sum, sumBy } from '@point-sale/core/money/arithmetic';
import { isOpen, type Purchase } from '@point-sale/core/purchasing/history';
import { priceOrderLine } from '@point-sale/core/purchasing/pricing';
import type { OrderStatus } from '@point-sale/core/purchasing/schemas';
import type { Day } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { purchaseIdOf, readPurchase, readVendorBook } from './purchases';

export interface OrderFilter {
  status?: OrderStatus | 'late' | 'flagged' | null;
  vendorId?: string | null;
  /** Matches numbers, invoice numbers, the vendor, the note and the products. */
  text?: string;
  limit?: number;
}

const isLate = (status: OrderStatus, expectedOn: Day | null, today: Day) =>
  isOpen(status) && expectedOn !== null && expectedOn < today;

function statusCondition(status: NonNullable<OrderFilter['status']>, today: Day) {
  if (status === 'flagged') return sql<boolean>`flagged = 1`;
  if (status === 'late')
    return sql<boolean>`status in ('ordered', 'partially_received') and expectedOn < ${today}`;
  return sql<boolean>`status = ${status}`;
}

export type OrderSummary = Awaited<ReturnType<typeof listOrders>>[number];

/** The store's orders, and its deliveries that had none, newest first. */
export async function listOrders(
  operator: Operator,
  { status, vendorId, text = '', limit = 50 }: OrderFilter,
) {
  const { day } = await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const { vendors, vendorOf, idsOf } = await readVendorBook(db);
  let query = db.selectFrom('purchases').where('storeId', '=', operator.storeId);
  if (status) query = query.where(statusCondition(status, day));
  if (vendorId) query = query.where('vendorId', 'in', idsOf(vendorId));
  for (const word of foldText(text).split(/\s+/).filter(Boolean)) {
    const named = vendors.filter(({ name }) => foldText(name).includes(word)).flatMap(({ id }) => idsOf(id));
    query = query.where(sql<boolean>`(vendorId in ${anyOf(named)} or instr(searchText, ${word}))`);
  }
  const rows = await query
    .select([
      'id',
      'vendorId',
      'number',
      'day',
      'status',
      'expectedOn',
      'total',
      'orderedUnits',
      'receivedUnits',
    ])
    .select(['hasOrder', 'closedShort', 'flagged'])
    .orderBy('day', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    ...row,
    vendorName: vendorOf(row.vendorId)?.name ?? null,
    hasOrder: row.hasOrder === 1,
    closedShort: row.closedShort === 1,
    flagged: row.flagged === 1,
    late: isLate(row.status, row.expectedOn, day),
  }));
}
listOrders.reads = topics('purchasing');

async function findPurchase(
  db: Database,
  id: string,
): Promise<{ purchaseId: string; purchase: Purchase; storeId: string } | null> {
  const purchase = await readPurchase(db, id);
  const storeId = (purchase.order ?? purchase.deliveries[0] ?? purchase.entries[0])?.storeId;
  if (storeId) return { purchaseId: id, purchase, storeId };
  const around = await purchaseIdOf(db, id);
  return around && around !== id ? findPurchase(db, around) : null;
}

export type PurchaseView = NonNullable<Awaited<ReturnType<typeof viewPurchase>>>;

/** An order with all that followed it. `id` is the order's, or that of any delivery, return or entry in it. */
export async function viewPurchase(operator: Operator, id: string) {
  const { can, day } = await requirePermission(operator, 'purchase');
  const { db, currencyDigits } = operator.till;
  const found = await findPurchase(db, id);
  if (!found) return null;
  const { purchaseId, purchase, storeId } = found;
  if (!can('purchase', storeId)) throw notAllowed();

  const lines = purchase.lines.map((line) => ({ ...line, ...priceOrderLine(line, currencyDigits) }));
  return {
    ...purchase,
    id: purchaseId,
    storeId,
    vendor: (await readVendorBook(db)).vendorOf(purchase.vendorId) ?? null,
    lines,
    taxTotal: sumBy(lines, ({ taxes }) => sum(taxes)),
    total: sumBy(lines, ({ total }) => total),
    late: isLate(purchase.status, purchase.order?.data.expectedOn ?? null, day),
  };
}
viewPurchase.reads = topics('purchasing');
