import type { Product } from '@point-sale/core/catalog/schemas';
import { barcodeKey, searchWords, skuKey } from '@point-sale/core/catalog/search';
import { vendorCodeKey } from '@point-sale/core/purchasing/listings';
import { stockState, type StockState } from '@point-sale/core/stock/state';
import type { RateSource } from '@point-sale/core/tax/lookup';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { sql } from 'kysely';
import { severities } from '../alerts/projection';
import { anyOf, readManyRows } from '../database/bulk';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { readStoreRates } from '../tax/rate-book';

export interface ProductView extends Product {
  stockQty: number;
  stockState: StockState;
  /** Null for a user who may not see costs. */
  unitCost: number | null;
  categoryName: string | null;
  rate: AppliedRate | null;
  rateSource: RateSource | null;
}

export interface ProductFilter {
  text?: string;
  categoryId?: string | null;
  stock?: Exclude<StockState, 'ok'> | null;
  archived?: boolean;
  limit?: number;
}

const LAST_CHARACTER = '\u{10FFFF}';
/** Each word is a condition, and SQLite takes only so many. */
const MOST_WORDS = 40;
/** A shorter start of a vendor's code would match products by chance. */
const SHORTEST_CODE_START = 3;
const stockQty = sql<number>`coalesce(stock.qty, 0)`;

const selectProducts = (db: Database) =>
  db
    .selectFrom('products')
    .leftJoin('stock', 'stock.productId', 'products.id')
    .leftJoin('productCosts', 'productCosts.productId', 'products.id')
    .select(['data', stockQty.as('stockQty'), 'unitCost']);
type ProductQuery = ReturnType<typeof selectProducts>;

async function readViews(
  operator: Operator,
  narrow: (query: ProductQuery) => ProductQuery,
): Promise<ProductView[]> {
  const { db } = operator.till;
  const workplace = await requirePermission(operator, 'viewProducts');
  const { categories, rateFor } = await readStoreRates(db, workplace);
  const seesCosts = workplace.can('viewCosts');
  const rows = await readManyRows(db, narrow(selectProducts(db)), ['data', 'stockQty', 'unitCost']);
  return rows.map((row) => {
    const product = JSON.parse(row.data) as Product;
    return {
      ...product,
      ...rateFor(product),
      stockQty: row.stockQty,
      stockState: stockState(row.stockQty, product.reorderLevel),
      unitCost: seesCosts ? (row.unitCost ?? 0) : null,
      categoryName: categories.get(product.categoryId ?? '')?.name ?? null,
    };
  });
}

/** The products with a word or an ending that starts so, in order of that. The limit makes SQLite keep the order. */
const holdersOfStart = (storeId: string, start: string) => sql`(
  select word as term, productId from productWords
  where storeId = ${storeId} and word >= ${start} and word < ${start + LAST_CHARACTER}
  union all
  select ending, productId from wordEndings cross join productWords using (word)
  where storeId = ${storeId} and ending >= ${start} and ending < ${start + LAST_CHARACTER}
  order by term limit -1)`;

/** The ids that a filter finds. Each cross join keeps an index in front, so the search stops at `limit`. */
function matchingIds(storeId: string, filter: ProductFilter) {
  const { text = '', categoryId, stock, archived = false, limit = 60 } = filter;
  const words = searchWords(text).slice(0, MOST_WORDS);
  const [longest] = words.sort((a, b) => b.length - a.length);
  const conditions = sql.join(
    [
      sql`archived = ${Number(archived)}`,
      ...(categoryId ? [sql`categoryId = ${categoryId}`] : []),
      ...(stock ? [sql`severity = ${severities[stock]}`] : []),
    ],
    sql` and `,
  );
  if (longest) {
    const alerts = sql.raw(stock ? 'cross join stockAlerts on stockAlerts.productId = products.id' : '');
    const hasWords = words.map((word) => sql`and instr(searchText, ${` ${word}`})`);
    const code = vendorCodeKey(text);
    const lastCode = code.length < SHORTEST_CODE_START ? code : code + LAST_CHARACTER;
    return sql<string>`(select distinct id from (
      select id from (
        select distinct products.id from ${holdersOfStart(storeId, longest)} as holders
        cross join products on products.id = holders.productId ${alerts}
        where ${conditions} ${sql.join(hasWords, sql` `)} limit ${limit})
      union all
      select products.id from listings cross join products on products.id = listings.productId ${alerts}
      where listings.storeId = ${storeId} and codeKey >= ${code} and codeKey <= ${lastCode} and ${conditions}
    ) limit ${limit})`;
  }
  return stock
    ? sql<string>`(
      select id from stockAlerts cross join products on id = productId
      where stockAlerts.storeId = ${storeId} and ${conditions} order by stockAlerts.sortName limit ${limit})`
    : sql<string>`(
      select id from products where storeId = ${storeId} and ${conditions} order by sortName limit ${limit})`;
}

/**
 * A search finds its matches in the index's order. They are put in order of name this many at a time, so that it
 * need not find them all, and a longer list still starts as the shorter one did.
 */
const SORTED_TOGETHER = 200;

export async function listProducts(operator: Operator, filter: ProductFilter = {}): Promise<ProductView[]> {
  const { text = '', limit = 60 } = filter;
  const reach = text ? Math.ceil(limit / SORTED_TOGETHER) * SORTED_TOGETHER : limit;
  const found = sql`(
    select id as foundId, (row_number() over () - 1) / ${sql.lit(SORTED_TOGETHER)} as batch
    from ${matchingIds(operator.storeId, { ...filter, limit: reach })})`;
  // Stock, cost and the product itself are read only for the page.
  const page = sql<{ foundId: string; batch: number }>`(
    select foundId, batch from ${found} cross join products on id = foundId
    order by batch, sortName, foundId limit ${limit})`;
  const products = await readViews(
    operator,
    (query) =>
      query
        .innerJoin(page.as('page'), 'foundId', 'products.id')
        .orderBy(sql`batch, sortName, foundId`) as ProductQuery,
  );
  const code = barcodeKey(text);
  return products.length > 0 || code === text.trim()
    ? products
    : listProducts(operator, { ...filter, text: code });
}
listProducts.reads = topics('catalog', 'stock');

/** Of every product that a filter finds, however many. With no filter, none. */
export async function listProductIds({ till, storeId }: Operator, filter: ProductFilter | null) {
  if (!filter) return [];
  const found = matchingIds(storeId, { ...filter, limit: Number.MAX_SAFE_INTEGER });
  const { rows } = await sql<{ id: string }>`select * from ${found}`.execute(till.db);
  return rows.map(({ id }) => id);
}
listProductIds.reads = topics('catalog', 'stock');

/** The unary plus stops SQLite from walking the store's whole index instead of looking up the ids. */
export const readProducts = (operator: Operator, ids: readonly string[]) =>
  readViews(operator, (query) =>
    query.where('id', 'in', anyOf(ids)).where(sql`+storeId`, '=', operator.storeId),
  );

export const readProduct = async (operator: Operator, id: string) =>
  (await readProducts(operator, [id]))[0] ?? null;
readProduct.reads = topics('catalog', 'stock');

/** What a scanner or a typed code names: a barcode first, or else a SKU. */
export async function findByCode(
  operator: Operator,
  code: string,
  archived = false,
): Promise<ProductView | null> {
  for (const [column, key] of [
    ['barcodeKey', barcodeKey(code)],
    ['skuKey', skuKey(code)],
  ] as const) {
    const matches = await readViews(operator, (query) =>
      query.where('storeId', '=', operator.storeId).where(column, '=', key),
    );
    const match = matches.find((product) => product.archived === archived);
    if (match) return match;
  }
  return null;
}
