import type { Product } from '@point-sale/core/catalog/schemas';
import { targetMissing } from '@point-sale/core/log/check-kit';
import { purchaseSubject } from '@point-sale/core/log/subjects';
import { purchaseHistory, type Purchase } from '@point-sale/core/purchasing/history';
import type { Vendor } from '@point-sale/core/purchasing/schemas';
import { Refusal } from '@point-sale/core/refusal';
import { rateOnDay } from '@point-sale/core/tax/lookup';
import type { Day } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { readSubject } from '../log/changes';
import { readRecord, readRecords } from '../log/records';
import type { Workplace } from '../operations/operator';
import { readStoreRates } from '../tax/rate-book';

/** A workplace with the database to read through: inside a write, the writer itself. */
export type QueryContext = Workplace & { db: Database };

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
export async function readLineSources(context: QueryContext, productIds: readonly string[]) {
  const { book } = await readStoreRates(context.db, context);
  const rows = await context.db
    .selectFrom('products')
    .leftJoin('stock', 'stock.productId', 'products.id')
    .select(['id', 'storeId', 'data', 'qty', 'countedAt'])
    .where('id', 'in', anyOf(productIds))
    .execute();
  const products = new Map(rows.map((row) => [row.id, row]));
  return {
    productOf(productId: string) {
      const row = products.get(productId);
      if (row?.storeId !== context.store.id) throw new Refusal('invalid', 'This store has no such product.');
      return {
        name: (JSON.parse(row.data) as Product).name,
        stockQty: row.qty ?? 0,
        countedAt: row.countedAt,
      };
    },
    rateOf(rateId: string | null, day: Day) {
      const rate = rateId === null ? null : rateOnDay(book, rateId, day);
      if (rateId !== null && !rate) throw new Refusal('invalid', 'There is no such tax rate.');
      return rate;
    },
  };
}
