import type { Day } from '@point-sale/core/time/days';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';
import { listAwaitingInvoice } from '../purchasing/awaiting';
import { listToCheck } from '../purchasing/to-check';
import { listReportStores } from '../reports/scope';

const KINDS_WITH_TAX = ['invoice', 'delivery', 'creditNote', 'charge'];

/** The purchases of every store, up to a day, whose tax may be wrong. */
export async function countDoubtfulPurchases(operator: Operator, through: Day) {
  const stores = await listReportStores(operator);
  const duplicates = (await listToCheck(operator)).filter(
    (item) =>
      item.kind !== 'vendor' &&
      item.kind !== 'order' &&
      KINDS_WITH_TAX.includes(item.kind) &&
      [item.original, item.duplicate].some(({ data }) => data.day <= through),
  );
  const awaiting = await listAwaitingInvoice(operator, { storeIds: stores.map(({ id }) => id), through });
  const awaitingInvoice = stores
    .map(({ id, name }) => ({ id, name, count: awaiting.filter(({ storeId }) => storeId === id).length }))
    .filter(({ count }) => count > 0);
  return { awaitingInvoice, duplicates: duplicates.length };
}
countDoubtfulPurchases.reads = topics('purchasing');
