import type { ChangeOf } from '@point-sale/core/log/changes';
import { fromStoredRow } from '@point-sale/core/log/stored';
import type { SaleStatus } from '@point-sale/core/sales/schemas';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { within, type Covered } from './scope';

const PAGE = 100;
const tables = { sale: 'sales', refund: 'refunds' } as const;

export interface StoreDay {
  storeId: string;
  day: string;
}

/** Each store's days that had any, with how many sales, voids and refunds. A voided sale counts as two. */
export const readSalesDays = (db: Database, covered: Covered) =>
  db
    .selectFrom('dayTakings')
    .select(['storeId', 'day', sql<number>`sum(saleCount + 2 * voidCount + refundCount)`.as('events')])
    .where(within(covered))
    .groupBy(['day', 'storeId'])
    .orderBy('day')
    .orderBy('storeId')
    .execute();

/** One store's sales or refunds of one day, oldest first, a page at a time so that a sale can be saved in between. */
export async function* documentsOn<Kind extends keyof typeof tables>(
  db: Database,
  kind: Kind,
  { storeId, day }: StoreDay,
  { onlyExempt = false } = {},
) {
  const only = onlyExempt ? sql`listed.id in (select id from exemptReceipts)` : sql`true`;
  const status = kind === 'sale' ? sql`listed.status` : sql`'completed'`;
  for (let after = { at: -1, id: '' }; ;) {
    const { rows } = await sql<{ body: string; status: SaleStatus }>`
      select body, ${status} as status from ${sql.table(tables[kind])} as listed cross join changes using (id)
      where listed.storeId = ${storeId} and day = ${day} and (at, listed.id) > (${after.at}, ${after.id}) and ${only}
      order by at, listed.id limit ${PAGE}`.execute(db);
    const page = rows.map(({ body, status }) => ({
      change: fromStoredRow({ body }) as ChangeOf<Kind>,
      status,
    }));
    const last = page.at(-1);
    if (!last) return;
    yield page;
    if (page.length < PAGE) return;
    after = last.change;
  }
}

/** Of a day's sales and refunds, without the voided ones. */
export async function readReceiptNumbers(db: Database, { storeId, day }: StoreDay): Promise<string[]> {
  const sales = await db
    .selectFrom('sales')
    .select('number')
    .where((row) => row.and({ storeId, day }))
    .where('status', '!=', 'voided')
    .execute();
  const numbers = sales.map(({ number }) => number);
  for await (const page of documentsOn(db, 'refund', { storeId, day }))
    numbers.push(...page.map(({ change }) => change.data.number));
  return numbers;
}
