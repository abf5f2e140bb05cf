import type { Product } from '@point-sale/core/catalog/schemas';
import { purchaseHistory, type Purchase } from '@point-sale/core/purchasing/history';
import type { Vendor } from '@point-sale/core/purchasing/schemas';
import { Refusal } from '@point-sale/core/refusal';
import { targetMissing } from '@point-sale/core/sync/check-kit';
import { purchaseSubject } from '@point-sale/core/sync/subjects';
import { rateOnDay } from '@point-sale/core/tax/lookup';
import type { Day } from '@point-sale/core/time/days';
import type { Workplace } from '../access/operator';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { readSubject } from '../log/changes';
import { readRecord, readRecords } from '../log/records';
import { readStoreRates } from '../tax/rate-book';

/** A workplace with the database to read through: inside a write, the writer itself. */
export type Desk = Workplace & { db: Database };

export const readPurchase = async (db: Database, purchaseId: string): Promise<Purchase> =>
  purchaseHistory(await readSubject(db, purchaseSubject(purchaseId)));

export async function requireOrder(db: Database, orderId: string) {
  const { order, ...purchase } = await readPurchase(db, orderId);
  if (!order) throw targetMissing();
  return { ...purchase, order };
}

/** The purchase that a delivery, return or ledger entry belongs to. */
export async function purchaseIdOf(db: Database, documentId: string): Promise<string | null> {
  const row = await db
    .selectFrom('changes')
    .select('subject')
    .where('id', '=', documentId)
    .executeTakeFirst();
  const prefix = purchaseSubject('');
  return row?.subject.startsWith(prefix) ? row.subject.slice(prefix.length) : null;
}

export const readVendors = async (db: Database) => (await readRecords(db, ['vendor'])).vendor;

export async function requireVendor(db: Database, vendorId: string | null): Promise<Vendor> {
  const vendor = vendorId ? await readRecord(db, 'vendor', vendorId) : null;
  if (!vendor) throw new Refusal('invalid', 'Choose a vendor.').at('vendorId');
  return vendor;
}

export async function requireActiveVendor(db: Database, vendorId: string | null): Promise<Vendor> {
  const vendor = await requireVendor(db, vendorId);
  if (vendor.archived)
    throw new Refusal('archived', '{{name}} is archived.', { name: vendor.name }, 'vendorId');
  return vendor;
}

export function requireNotFuture(day: Day, today: Day): void {
  if (day > today) throw new Refusal('futureDay', 'Choose today or an earlier day.').at('day');
}

/** What undoes a document is never dated before it, even by a store whose day is behind. */
export const dayNotBefore = (today: Day, target: { data: { day: Day } }) =>
  today < target.data.day ? target.data.day : today;

/** Looks up what a new line takes from its product and its rate. */
export async function readLineSources(desk: Desk, productIds: readonly string[]) {
  const { book } = await readStoreRates(desk.db, desk);
  const rows = await desk.db
    .selectFrom('products')
    .leftJoin('stock', 'stock.productId', 'products.id')
    .select(['id', 'storeId', 'data', 'qty', 'purchased'])
    .where('id', 'in', anyOf(productIds))
    .execute();
  const products = new Map(rows.map((row) => [row.id, row]));
  return {
    productOf(productId: string) {
      const row = products.get(productId);
      if (row?.storeId !== desk.store.id) throw new Refusal('invalid', 'This store has no such product.');
      const stockQty = row.qty ?? 0;
      return {
        name: (JSON.parse(row.data) as Product).name,
        stockQty,
        base: stockQty - (row.purchased ?? 0),
      };
    },
    rateOf(rateId: string | null, day: Day) {
      const rate = rateId === null ? null : rateOnDay(book, rateId, day);
      if (rateId !== null && !rate) throw new Refusal('invalid', 'There is no such tax rate.');
      return rate;
    },
  };
}
