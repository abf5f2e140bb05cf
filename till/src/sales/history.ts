import { notAllowed } from '@point-sale/core/access/authorize';
import { byId, compareText } from '@point-sale/core/collections';
import { productsOfLines } from '@point-sale/core/log/kind';
import { saleSubject } from '@point-sale/core/log/subjects';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { saleHistory, type SaleHistory } from '@point-sale/core/sales/refunds';
import type { PaymentMethod } from '@point-sale/core/sales/schemas';
import type { DayRange } from '@point-sale/core/time/days';
import { sql, type RawBuilder } from 'kysely';
import { readProducts } from '../catalog/product-queries';
import { anyOf } from '../database/bulk';
import type { DerivedTables, SyncState } from '../database/tables';
import { readSubject } from '../log/changes';
import { topics } from '../log/news';
import { anyShortId, changeIdAt } from '../log/short-ids';
import { requirePermission, type Operator } from '../operations/operator';
import { daysWithMovements } from '../stock/levels';
import { listedRefund } from './projection';
import { readRefusedRefunds } from './refused-payouts';
import { byNumberOrAmount, productsNamed, unknownCodesNamed, type ReceiptSearch } from './search';

export interface SaleFilter {
  range?: DayRange;
  cashierId?: string | null;
  method?: PaymentMethod | null;
  search?: ReceiptSearch;
  limit?: number;
}

/** A cashier gets only their own. */
async function narrow(operator: Operator, { limit = 50, ...filter }: SaleFilter) {
  const { can } = await requirePermission(operator, 'sell');
  const cashierId = can('viewAllSales') ? filter.cashierId : operator.userId;
  return {
    ...filter,
    limit,
    cashierId,
    productIds: filter.search ? await productsNamed(operator, filter.search) : [],
    unknownCodes: filter.search ? await unknownCodesNamed(operator, filter.search) : [],
  };
}

const newestFirst = (a: { day: string; at: number }, b: typeof a) => compareText(b.day, a.day) || b.at - a.at;

const withMethods = <Row extends { methods: string }>({ methods, ...row }: Row) => ({
  ...row,
  methods: methods.split(',').filter(Boolean) as PaymentMethod[],
});

/** A store's day is within one of the day in UTC. */
const daysAroundMovement = sql.join(
  [-1, 0, 1].map((days) => sql`date((stamp - ahead) / 1000, 'unixepoch', ${`${days} days`})`),
);

async function listRows<Table extends 'sales' | 'refunds'>(
  { till, storeId }: Operator,
  table: Table,
  { range, cashierId, method, search, productIds, unknownCodes, limit }: Awaited<ReturnType<typeof narrow>>,
) {
  const listed = sql`${sql.table(table)} as listed`;
  const conditions = sql.join(
    [
      sql`storeId = ${storeId}`,
      ...(range ? [sql`day between ${range.from} and ${range.to}`] : []),
      ...(cashierId ? [sql`cashierId = ${cashierId}`] : []),
      ...(method ? [sql`instr(methods, ${method})`] : []),
    ],
    sql` and `,
  );
  const matching = search ? byNumberOrAmount(search) : sql`true`;
  const queries: RawBuilder<unknown>[] = [];
  if (matching) {
    queries.push(
      sql`select * from ${listed} where ${conditions} and (${matching}) order by day desc, at desc`,
    );
  }
  if (productIds.length > 0) {
    // Stock movements already lead from a product to its receipts, so that no sale stores another index.
    queries.push(sql`
      select distinct listed.* from stockMovements cross join ${listed}
      where epochDay in ${daysWithMovements(0)} and productId in ${anyShortId(productIds)}
        and reason = ${table === 'sales' ? 'sale' : 'refund'} and ${conditions} and day in (${daysAroundMovement})
        and at = stamp - ahead and ${sql.ref(table === 'sales' ? 'id' : 'saleId')} = ${changeIdAt(sql.ref('refId'))}
      order by epochDay desc, stamp desc`);
  }
  if (unknownCodes.length > 0 && table === 'sales') {
    queries.push(sql`
      select * from ${listed} where ${conditions} and (day, at, id) in (
        select day, at, saleId from unknownCodes where code in ${anyOf(unknownCodes)})
      order by day desc, at desc`);
  }
  const found: (DerivedTables[Table] & { syncState: SyncState })[] = [];
  for (const query of queries) {
    // A sale is synced only once its refunds and its void are. The states sort from failed to synced.
    const { rows } = await sql<(typeof found)[number]>`
      select *, (select min(state) from changes where id = page.id or targetId = page.id) as syncState
      from (${query} limit ${limit}) as page`.execute(till.db);
    found.push(...rows);
  }
  return [...byId(found).values()].sort(newestFirst).slice(0, limit);
}

/** Newest first. */
export const listSales = async (operator: Operator, filter: SaleFilter = {}) =>
  (await listRows(operator, 'sales', await narrow(operator, filter))).map(withMethods);
listSales.reads = topics('sales', 'changes', 'catalog');

export type SaleSummary = Awaited<ReturnType<typeof listSales>>[number];

/** Sales and refunds, newest first. Unless it is a search, refunds that the server refused are among them. */
export async function listReceipts(operator: Operator, filter: SaleFilter = {}) {
  const narrowed = await narrow(operator, filter);
  const refused = (filter.search ? [] : await readRefusedRefunds(operator, narrowed))
    .map((refund) => ({ ...listedRefund(refund, refund.cashierId), syncState: 'failed' as SyncState }))
    .filter(({ methods }) => methods.includes(filter.method ?? ''));
  const sales = await listRows(operator, 'sales', narrowed);
  const refunds = [...(await listRows(operator, 'refunds', narrowed)), ...refused];
  return [...refunds.map(withMethods), ...sales.map(withMethods)].sort(newestFirst).slice(0, narrowed.limit);
}
listReceipts.reads = topics('sales', 'changes', 'catalog');

export type ReceiptSummary = Awaited<ReturnType<typeof listReceipts>>[number];

export async function readSale(operator: Operator, saleId: string): Promise<SaleHistory | null> {
  const { can } = await requirePermission(operator, 'sell');
  const history = saleHistory(await readSubject(operator.till.db, saleSubject(saleId)));
  if (history && history.sale.actorId !== operator.userId && !can('viewAllSales', history.sale.storeId ?? ''))
    throw notAllowed();
  return history;
}
readSale.reads = topics('sales');

export type SaleDetail = NonNullable<Awaited<ReturnType<typeof readSaleDetail>>>;

export async function readSaleDetail(operator: Operator, saleId: string) {
  const history = await readSale(operator, saleId);
  if (!history) return null;
  const rows = await operator.till.db
    .selectFrom('changes')
    .select(['id', 'state'])
    .where((row) => row.or({ id: saleId, targetId: saleId }))
    .orderBy('state')
    .execute();
  const refused = await readRefusedRefunds({ ...operator, storeId: history.sale.storeId ?? '' });
  return {
    ...history,
    refusedRefunds: refused.filter(({ data }) => data.saleId === saleId),
    /** Of the sale and of each refund, by id. */
    syncStates: Object.fromEntries(rows.map(({ id, state }) => [id, state])),
    /** Of whichever of them is furthest behind. */
    syncState: rows[0]?.state ?? 'synced',
  };
}
readSaleDetail.reads = topics('sales', 'changes');

/** A sale, and for each of its lines whether a fraction of a unit can come back. */
export async function readSaleToRefund(operator: Operator, saleId: string) {
  const history = await readSale(operator, saleId);
  if (!history) return null;
  const products = byId(await readProducts(operator, productsOfLines(history.sale.data)));
  const fractional = history.sale.data.lines.map(
    ({ productId, qty }, line) =>
      !!products.get(productId ?? '')?.fractional ||
      (qty - (history.refundedQty[line] ?? 0)) % ONE_UNIT !== 0,
  );
  return { history, fractional };
}
readSaleToRefund.reads = topics('sales', 'catalog');
