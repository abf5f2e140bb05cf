import type { Product } from '@point-sale/core/catalog/schemas';
import { inBatches } from '@point-sale/core/collections';
import { stockState, type StockState } from '@point-sale/core/stock/state';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { inSlices } from '../log/slices';
import { readStockHistory } from '../stock/movements';
import type { Till } from '../till';
import { severities } from './projection';

/** More crossings than this at once, as after a day offline, become one summary. */
const MOST_SINGLE_NOTICES = 10;

/** Slices are sized for changes, and this many marks take no longer than one change. */
const MARKS_PER_CHANGE = 25;

export interface Crossing {
  product: Product;
  state: StockState;
  stockQty: number;
}

export interface StockNews {
  low: number;
  out: number;
  /** Null when only the counts are worth telling. */
  crossings: Crossing[] | null;
}

type Untold = [productId: string, severity: number, told: number | null];

/** Known products whose state has changed since the tablet last looked, or else the products that are new to it. */
async function readUntold(db: Database, storeId: string, which: 'known' | 'new'): Promise<Untold[]> {
  const { rows } = await sql<{ list: string }>`
    select json_group_array(json_array(productId, severity, told)) as list
    from stockAlerts indexed by untoldAlerts
    where storeId = ${storeId} and told is not severity and ${sql.raw(which === 'new' ? 'told is null' : 'told >= 0')}`.execute(
    db,
  );
  return JSON.parse(rows[0]?.list ?? '[]') as Untold[];
}

const idsOf = (rows: Untold[]) => rows.map(([productId]) => productId);

async function markTold(till: Till, rows: Untold[]) {
  if (rows.length === 0) return;
  // The severity that was read, not the present one: a sale may have come in between.
  await inSlices(till, [...inBatches(rows, MARKS_PER_CHANGE)], async (trx, slice) => {
    await sql`update stockAlerts
      set told = value ->> 1, crossedAt = case when value ->> 1 > told then ${till.clock.now()} else crossedAt end
      from json_each(${JSON.stringify(slice.flat())}) where productId = value ->> 0`.execute(trx);
  });
}

async function readCrossings(db: Database, rows: Untold[]): Promise<Crossing[]> {
  const found = await db
    .selectFrom('products')
    .leftJoin('stock', 'productId', 'id')
    .select(['data', 'qty'])
    .where('id', 'in', anyOf(idsOf(rows)))
    .orderBy('sortName')
    .execute();
  return found.map(({ data, qty }) => {
    const [product, stockQty] = [JSON.parse(data) as Product, qty ?? 0];
    return { product, stockQty, state: stockState(stockQty, product.reorderLevel) };
  });
}

async function newsOf(db: Database, rows: Untold[], mostSingle: number): Promise<StockNews | null> {
  if (rows.length === 0) return null;
  const low = rows.filter(([, severity]) => severity === severities.low).length;
  return {
    low,
    out: rows.length - low,
    crossings: rows.length > mostSingle ? null : await readCrossings(db, rows),
  };
}

/** The products that fell to low or out since the last call. Each crossing is returned once. */
export async function takeCrossings(till: Till, storeId: string): Promise<StockNews | null> {
  const { db } = till;
  const changed = await readUntold(db, storeId, 'known');
  const fallen = changed.filter(([, severity, told]) => severity > (told ?? 0));
  const news = await newsOf(db, fallen, MOST_SINGLE_NOTICES);
  await markTold(till, changed);
  return news;
}

/** From now on, new products that have enough stock can cross. Returns how many new ones are short already. */
export async function meetNewProducts(till: Till, storeId: string): Promise<number> {
  const arrivals = await readUntold(till.db, storeId, 'new');
  const stocked = arrivals.filter(([, severity]) => severity === severities.ok);
  await markTold(till, stocked);
  return arrivals.length - stocked.length;
}

/** The products that were short when they arrived. One that was only just created, and has lost no stock, is no news. */
export async function takeShortArrivals(till: Till, storeId: string): Promise<StockNews | null> {
  const { db } = till;
  const short = (await readUntold(db, storeId, 'new')).filter(([, severity]) => severity > severities.ok);
  const hasLostStock = async (productId: string) =>
    (await readStockHistory(db, productId)).some(({ delta }) => delta < 0);
  const [first, second] = idsOf(short);
  const news = second || (first && (await hasLostStock(first))) ? await newsOf(db, short, 1) : null;
  await markTold(till, short);
  return news;
}
