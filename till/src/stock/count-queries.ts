import { costOfQuantity, sumBy } from '@point-sale/core/money/arithmetic';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { sql, type RawBuilder } from 'kysely';
import { listProducts } from '../catalog/product-queries';
import { readManyRows } from '../database/bulk';
import { topics } from '../log/news';
import { shortId } from '../log/short-ids';
import { readRecord } from '../log/records';
import { requirePermission, type Operator } from '../operations/operator';
import { countLines, storedSheet, type CountLine, type CountSheet } from './count-sheet';
import { daysWithMovements } from './levels';
import { COUNT_LINE } from './ordering';

interface Named {
  id: string;
  name: string;
  sku: string;
  unit: string;
}

export interface SheetRow extends Named {
  line: CountLine | null;
}

const named = sql`id, data ->> 'name' as name, data ->> 'sku' as sku, data ->> 'unit' as unit`;
const namedColumns = ['id', 'name', 'sku', 'unit'] as const;
const itsLine = sql`(select value from localValues where key = ${COUNT_LINE} || id)`;

const covers = (storeId: string, { categoryId }: CountSheet) =>
  sql`storeId = ${storeId} and archived = 0 ${categoryId ? sql`and categoryId = ${categoryId}` : sql``}`;

async function openSheet(operator: Operator) {
  await requirePermission(operator, 'adjustStock');
  return storedSheet(operator.storeId).read(operator.till.db);
}

export type CountProgress = Awaited<ReturnType<typeof readCountProgress>>;

/** The count that is under way, if any, and how far it has come. */
export async function readCountProgress(operator: Operator) {
  const { till, storeId } = operator;
  const sheet = await openSheet(operator);
  if (!sheet) return { sheet, counted: 0, left: 0 };
  const { rows } = await sql<{ counted: number; left: number }>`
    select count(*) as counted,
      (select count(*) from products where ${covers(storeId, sheet)})
        - count(*) filter (where ${covers(storeId, sheet)}) as "left"
    from ${countLines(storeId)}`.execute(till.db);
  const category = sheet.categoryId ? await readRecord(till.db, 'category', sheet.categoryId) : null;
  return { sheet: { ...sheet, categoryName: category?.name ?? null }, counted: 0, left: 0, ...rows[0] };
}
readCountProgress.reads = topics('countSheet', 'catalog');

async function readRows({ till }: Operator, products: RawBuilder<unknown>): Promise<SheetRow[]> {
  const { rows } = await sql<Named & { line: string | null }>`
    select ${named}, ${itsLine} as line from ${products}`.execute(till.db);
  return rows.map((row) => ({ ...row, line: JSON.parse(row.line ?? 'null') as CountLine | null }));
}

/** In the order given. */
export async function readSheetRows(operator: Operator, productIds: readonly string[]) {
  await requirePermission(operator, 'adjustStock');
  return readRows(
    operator,
    sql`(select key as place, value as wanted from json_each(${JSON.stringify(productIds)}))
      cross join products on id = wanted where +storeId = ${operator.storeId} order by place`,
  );
}
readSheetRows.reads = topics('countSheet', 'catalog');

export interface SheetFilter {
  /** A search finds any product, since goods turn up on the wrong shelf. */
  text?: string;
  counted?: boolean;
  limit?: number;
}

/** By name: what is still to count or, with `counted`, what has been. It shows no stock, so that the count is honest. */
export async function listSheetRows(operator: Operator, { text, counted, limit = 60 }: SheetFilter) {
  const { storeId } = operator;
  const sheet = await openSheet(operator);
  if (!sheet) return [];
  if (text?.trim()) {
    const found = await listProducts(operator, { text, limit });
    return readSheetRows(
      operator,
      found.map(({ id }) => id),
    );
  }
  const products = counted
    ? countLines(storeId)
    : sql`products where ${covers(storeId, sheet)} and ${itsLine} is null`;
  return readRows(operator, sql`(select * from ${products} order by sortName limit ${limit})`);
}
listSheetRows.reads = topics('countSheet', 'catalog');

/** Each line with the stock at its own time: today's, less what has moved since. Null if a later count replaces it. */
async function readCompared({ till, storeId }: Operator) {
  const compared = sql<Named & { counted: number; expected: number | null; unitCost: number }>`
    with lines as materialized (
        select id, ${shortId(sql.ref('id'))} as product, data, counted, stamp as since from ${countLines(storeId)}),
      days as materialized ${daysWithMovements(sql`(select min(since) / ${sql.lit(DAY_LENGTH)} from lines)`)}
    select ${named}, counted, coalesce(unitCost, 0) as unitCost,
      iif(countedAt > since, null, coalesce(qty, 0) - (
        select coalesce(sum(delta), 0) from days cross join stockMovements
        where epochDay = day and productId = product and stamp > since)) as expected
    from lines left join stock on stock.productId = id left join productCosts on productCosts.productId = id
    where expected is not counted`;
  return readManyRows(till.db, compared, [...namedColumns, 'counted', 'expected', 'unitCost']);
}

export type CountReview = NonNullable<Awaited<ReturnType<typeof reviewCount>>>;

/** What applying the sheet would change, the costliest first. */
export async function reviewCount(operator: Operator) {
  const { till } = operator;
  const { sheet, counted, left } = await readCountProgress(operator);
  if (!sheet) return null;
  const compared = await readCompared(operator);
  const differences = compared
    .flatMap(({ expected, unitCost, ...line }) => {
      if (expected === null) return [];
      const qty = line.counted - expected;
      return { ...line, expected, qty, value: costOfQuantity(unitCost, qty, till.currencyDigits) };
    })
    .sort((a, b) => Math.abs(b.value) - Math.abs(a.value) || Math.abs(b.qty) - Math.abs(a.qty));
  return {
    counted,
    left,
    /** Lines whose product has been counted again since, elsewhere. */
    replaced: compared.length - differences.length,
    differences,
    missing: sumBy(differences, ({ value }) => Math.max(-value, 0)),
    found: sumBy(differences, ({ value }) => Math.max(value, 0)),
  };
}
reviewCount.reads = topics('countSheet', 'catalog', 'stock');

export type UncountedProduct = NonNullable<Awaited<ReturnType<typeof listUncounted>>>[number];

/** What applying the sheet would leave alone, the costliest first. That may be most of a catalog, so only if `wanted`. */
export async function listUncounted(operator: Operator, wanted = true) {
  const { till, storeId } = operator;
  const sheet = await openSheet(operator);
  if (!sheet || !wanted) return null;
  const left = sql<Named & { qty: number; unitCost: number }>`
    select ${named}, coalesce(qty, 0) as qty, coalesce(unitCost, 0) as unitCost
    from products left join stock on stock.productId = id left join productCosts on productCosts.productId = id
    where ${covers(storeId, sheet)} and ${itsLine} is null order by sortName`;
  return (await readManyRows(till.db, left, [...namedColumns, 'qty', 'unitCost']))
    .map(({ unitCost, ...row }) => ({
      ...row,
      value: costOfQuantity(unitCost, Math.max(row.qty, 0), till.currencyDigits),
    }))
    .sort((a, b) => b.value - a.value);
}
listUncounted.reads = reviewCount.reads;
