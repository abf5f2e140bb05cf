import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import type { DerivedTables } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { readVendorBook } from './purchases';

export interface AwaitingFilter {
  vendorId?: string | null;
  /** The operator's own, unless others are named. */
  storeIds?: readonly string[];
  /** Only those of this day or earlier. */
  through?: string;
  limit?: number;
}

type Shipment = DerivedTables['shipments'];
export type AwaitingPaper = Shipment & { vendorName: string };

async function listAwaiting(operator: Operator, kind: Shipment['kind'], filter: AwaitingFilter) {
  const { vendorId, storeIds = [operator.storeId], through = '9999', limit = -1 } = filter;
  const { can } = await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const { vendorOf, accountOf, idsOf } = await readVendorBook(db);
  // The index holds only what is awaited, where the vendor's key would lead through its whole past.
  const { rows } = await sql<Shipment>`select * from shipments indexed by shipmentsAwaitingPaper
    where awaitsPaper = 1 and kind = ${kind} and day <= ${through}
      and storeId in ${anyOf(storeIds.filter((storeId) => can('purchase', storeId)))}
      and ${vendorId ? sql`vendorId in ${anyOf(idsOf(vendorId))}` : sql`true`}
    order by day desc, stamp desc limit ${limit}`.execute(db);
  return rows.map((row): AwaitingPaper => ({
    ...row,
    vendorId: accountOf(row.vendorId),
    vendorName: vendorOf(row.vendorId)?.name ?? '',
  }));
}

/** Deliveries that await an invoice, newest first. */
export const listAwaitingInvoice = (operator: Operator, filter: AwaitingFilter = {}) =>
  listAwaiting(operator, 'delivery', filter);
listAwaitingInvoice.reads = topics('purchasing');

/** Returns that await a credit note, newest first. */
export const listAwaitingCredit = (operator: Operator, filter: AwaitingFilter = {}) =>
  listAwaiting(operator, 'vendorReturn', filter);
listAwaitingCredit.reads = topics('purchasing');
