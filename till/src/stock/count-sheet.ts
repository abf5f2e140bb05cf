import * as field from '@point-sale/core/fields';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { Refusal } from '@point-sale/core/refusal';
import { stampAfter } from '@point-sale/core/time/clocks';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import { localValue } from '../database/local-values';
import { requirePermission, type Operator } from '../operations/operator';
import { write, writeInSlices, type Writer } from '../operations/write';
import { readUnitCosts } from './costs';
import { afterMovements, COUNT_LINE } from './ordering';

// A count sheet stays on its tablet until it is applied. Each line is a value of its own, so that a scan
// writes as little on a long sheet as on a short one.

export interface CountSheet {
  /** Null for the whole shop. */
  categoryId: string | null;
  startedAt: number;
}

export interface CountLine {
  counted: number;
  /** Its place among the product's movements: when it was counted. */
  stamp: number;
}

export const storedSheet = (storeId: string) => localValue<CountSheet>(`countSheet:${storeId}`);
const storedLine = (productId: string) => localValue<CountLine>(COUNT_LINE + productId);

/** A store's lines as a table, each with its product's columns. */
export const countLines = (storeId: string) => sql`(
  select key, value ->> 'counted' as counted, value ->> 'stamp' as stamp, products.*
  from localValues cross join products on id = substr(key, ${sql.lit(COUNT_LINE.length + 1)})
  where key glob ${sql.lit(`${COUNT_LINE}*`)} and +storeId = ${storeId})`;

async function editSheet<T>(operator: Operator, work: (writer: Writer) => Promise<T>): Promise<T> {
  const outcome = await write(operator, (writer) => {
    writer.require('adjustStock');
    return work(writer);
  });
  operator.till.announce('local', 'countSheet');
  return outcome;
}

/** Does nothing while a count is under way. */
export const startCount = (operator: Operator, categoryId: string | null) =>
  editSheet(operator, async ({ db, store, now }) => {
    const sheet = storedSheet(store.id);
    if (!(await sheet.read(db))) await sheet.write(db, { categoryId, startedAt: now });
  });

async function requireCountable({ db, store }: Writer, productId: string) {
  if (!(await storedSheet(store.id).read(db))) throw new Refusal('noCount', 'Start a count first.');
  const product = await db
    .selectFrom('products')
    .select(sql<0 | 1>`data ->> 'fractional'`.as('fractional'))
    .where('id', '=', productId)
    .where(sql`+storeId`, '=', store.id)
    .executeTakeFirst();
  if (!product) throw new Refusal('forbidden', 'This store has no such product.');
  return product;
}

export interface LineInput {
  productId: string;
  qty: number;
  /** More of it was found. The line keeps its time, so that what has been sold from the first shelf still comes off. */
  adding?: boolean;
}

/** Returns the line as it now stands. */
export const countOnSheet = (operator: Operator, { productId, qty, adding }: LineInput) =>
  editSheet(operator, async (writer): Promise<CountLine> => {
    const { db, now } = writer;
    const { fractional } = await requireCountable(writer, productId);
    if (!fractional && qty % ONE_UNIT !== 0)
      throw new Refusal('wholeUnits', 'This product is counted in whole units.').at('qty');
    const earlier = adding ? await storedLine(productId).read(db) : null;
    const followed = (await afterMovements(db, [productId], now)).get(productId) ?? 0;
    const line = {
      counted: field.parseOrRefuse(field.quantity, (earlier?.counted ?? 0) + qty),
      stamp: earlier?.stamp ?? stampAfter(now, followed),
    };
    await storedLine(productId).write(db, line);
    return line;
  });

/** Takes a line off the sheet or, given it again, puts it back as it was. */
export const setCountLine = (operator: Operator, productId: string, line: CountLine | null) =>
  editSheet(operator, async (writer) => {
    await requireCountable(writer, productId);
    const stored = storedLine(productId);
    await (line ? stored.write(writer.db, line) : stored.clear(writer.db));
  });

export const discardCount = (operator: Operator) =>
  editSheet(operator, async ({ db, store }) => {
    await sql`delete from localValues where key in (select key from ${countLines(store.id)})`.execute(db);
    await storedSheet(store.id).clear(db);
  });

/** Records each line as a count at its own time, and returns how many. One that is cut short keeps the rest on the sheet. */
export async function applyCount(operator: Operator): Promise<number> {
  const { till, storeId } = operator;
  await requirePermission(operator, 'adjustStock');
  const { rows } = await sql<{ id: string }>`select id from ${countLines(storeId)}`.execute(till.db);
  const all = rows.map(({ id }) => id);
  await writeInSlices(operator, all, async ({ db, record }, productIds) => {
    const costs = await readUnitCosts(db, productIds);
    const taken = await db
      .selectFrom('localValues')
      .selectAll()
      .where('key', 'in', anyOf(productIds.map((id) => COUNT_LINE + id)))
      .execute();
    for (const { key, value } of taken) {
      const productId = key.slice(COUNT_LINE.length);
      const { counted, stamp: happenedAt } = JSON.parse(value) as CountLine;
      const unitCost = costs.get(productId) ?? 0;
      record('stockCount', { productId, counted, happenedAt, unitCost, reason: 'count', note: '' });
    }
    await db
      .deleteFrom('localValues')
      .where('key', 'in', anyOf(taken.map(({ key }) => key)))
      .execute();
    till.noteChanged('countSheet');
  });
  await editSheet(operator, async ({ db }) => {
    const left = await sql`select 1 from ${countLines(storeId)} limit 1`.execute(db);
    if (left.rows.length === 0) await storedSheet(storeId).clear(db);
  });
  return all.length;
}
