import type { ChangeOf } from '@point-sale/core/log/changes';
import { fromStoredRow } from '@point-sale/core/log/stored';
import type { SaleStatus } from '@point-sale/core/sales/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/tables';

const PAGE = 100;
const tables = { sale: 'sales', refund: 'refundDays' } as const;

export interface StoreDay {
  storeId: string;
  day: string;
}

/**
 * One store's sales or refunds of one day, oldest first, a page at a time so that a sale can be saved in
 * between. `only` narrows them by the `body` of their change.
 */
export async function* documentsOn<Kind extends keyof typeof tables>(
  db: Database,
  kind: Kind,
  { storeId, day }: StoreDay,
  only: RawBuilder<unknown> = sql`true`,
) {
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
