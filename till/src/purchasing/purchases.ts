import type { Product } from '@point-sale/core/catalog/schemas';
import { together } from '@point-sale/core/log/by-subject';
import { targetMissing } from '@point-sale/core/log/check-kit';
import { purchaseIdIn, purchaseSubject } from '@point-sale/core/log/subjects';
import { findDocument } from '@point-sale/core/purchasing/documents';
import { purchaseHistory, type Purchase } from '@point-sale/core/purchasing/history';
import type { Vendor, VendorTax } from '@point-sale/core/purchasing/schemas';
import { vendorBookOf } from '@point-sale/core/purchasing/vendor-book';
import { Refusal } from '@point-sale/core/refusal';
import type { Day } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { readSubject, readSubjects } from '../log/changes';
import { readRecords } from '../log/records';
import type { Workplace } from '../operations/operator';
import { readLineRates } from './line-rates';

/** A workplace with the database to read through: inside a write, the writer itself. */
export type QueryContext = Workplace & { db: Database };

export const readPurchase = async (db: Database, purchaseId: string): Promise<Purchase> =>
  purchaseHistory(await readSubject(db, purchaseSubject(purchaseId)));

export async function requireOrder(db: Database, orderId: string) {
  const { order, ...purchase } = await readPurchase(db, orderId);
  if (!order) throw targetMissing();
  return { ...purchase, order };
}

/** The purchase that a delivery, invoice, return or ledger entry belongs to. */
export async function purchaseIdOf(db: Database, documentId: string): Promise<string | null> {
  const row = await db
    .selectFrom('changes')
    .select('subject')
    .where('id', '=', documentId)
    .executeTakeFirst();
  return purchaseIdIn(row?.subject ?? '');
}

export async function requireDocument(db: Database, documentId: string) {
  const purchaseId = await purchaseIdOf(db, documentId);
  const document = purchaseId && findDocument(await readPurchase(db, purchaseId), documentId);
  if (!document) throw targetMissing();
  return document;
}

/** The changes of each purchase that these documents belong to. */
export async function readPurchasesAround(db: Database, documentIds: readonly string[]) {
  if (documentIds.length === 0) return [];
  const rows = await db
    .selectFrom('changes')
    .select('subject')
    .where('id', 'in', anyOf(documentIds))
    .execute();
  const purchases = await readSubjects(
    db,
    rows.map(({ subject }) => subject),
  );
  return [...purchases.values()];
}

export const readChangesAround = async (db: Database, documentIds: readonly string[]) =>
  together(await readPurchasesAround(db, documentIds));

export const readVendorBook = async (db: Database) =>
  vendorBookOf((await readRecords(db, ['vendor'])).vendor);

/** Without those that were merged into another. `readVendorBook` finds a document's vendor. */
export const readVendors = async (db: Database) => (await readVendorBook(db)).vendors;

export async function requireVendor(db: Database, vendorId: string | null): Promise<Vendor> {
  const vendor = (await readVendorBook(db)).vendorOf(vendorId);
  if (!vendor) throw new Refusal('invalid', 'Choose a vendor.').at('vendorId');
  return vendor;
}

export async function requireOneAccount(db: Database, vendorIds: readonly string[]): Promise<void> {
  if (new Set(vendorIds).size > 1 && new Set(vendorIds.map((await readVendorBook(db)).accountOf)).size > 1)
    throw new Refusal('invalid', 'That document belongs to another vendor.');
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
  const { rateOf, startingRate } = await readLineRates(context);
  const rows = await context.db
    .selectFrom('products')
    .leftJoin('stock', 'stock.productId', 'products.id')
    .select(['id', 'storeId', 'data', 'qty', 'countedAt'])
    .where('id', 'in', anyOf(productIds))
    .execute();
  const products = new Map(rows.map((row) => [row.id, row]));
  function productOf(productId: string) {
    const row = products.get(productId);
    if (row?.storeId !== context.store.id) throw new Refusal('invalid', 'This store has no such product.');
    const { name, taxRateId, categoryId } = JSON.parse(row.data) as Product;
    return { name, taxRateId, categoryId, stockQty: row.qty ?? 0, countedAt: row.countedAt };
  }
  return {
    productOf,
    rateOf,
    startingRate: (productId: string, tax: VendorTax, day: Day) =>
      startingRate(productOf(productId), tax, day),
  };
}
