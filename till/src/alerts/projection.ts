import type { StockState } from '@point-sale/core/stock/state';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { touched, type Projection } from '../log/projection';
import { productsMoved } from '../stock/levels';

export const severities = { ok: 0, low: 1, out: 2 } as const satisfies Record<StockState, number>;

declare module '../database/tables' {
  interface Tables {
    /** Each product's stock state, and what this tablet has said of it. A rebuild leaves the latter alone. */
    stockAlerts: {
      productId: string;
      storeId: string;
      sortName: string;
      /** Null for a product that is archived or dropped, which raises no alert. */
      reorderLevel: number | null;
      severity: number;
      /** The severity when the tablet last looked; null for a product that it has not seen before. */
      told: number | null;
      crossedAt: number | null;
    };
  }
}

/** Copies what an alert needs of its product, so that a sale never has to read the product's wide row. */
const noteProducts = (db: Database, ids: string[]) =>
  sql`insert into stockAlerts (productId, storeId, sortName, reorderLevel, severity)
    select touched.value, coalesce(storeId, ''), coalesce(sortName, ''),
      case when archived = 0 then reorderLevel end, ${severities.ok}
    from ${anyOf(ids)} as touched left join products on products.id = touched.value
    where true on conflict do update
    set storeId = excluded.storeId, sortName = excluded.sortName, reorderLevel = excluded.reorderLevel
    where (storeId, sortName, reorderLevel) is not (excluded.storeId, excluded.sortName, excluded.reorderLevel)`.execute(
    db,
  );

const severity = sql`(
  select case when reorderLevel is null then ${severities.ok} when qty <= 0 then ${severities.out}
    when qty <= reorderLevel then ${severities.low} else ${severities.ok} end
  from (select coalesce((select qty from stock where productId = stockAlerts.productId), 0) as qty))`;

export const alertsProjection: Projection = {
  version: 1,
  tables: {},
  rowsOf: () => [],
  async afterWrite(db, changed) {
    const edited = [...new Set(touched(changed, 'products').map(({ id }) => id))];
    const ids = [...edited, ...productsMoved(changed)];
    if (edited.length > 0) await noteProducts(db, edited);
    if (ids.length === 0) return;
    await sql`update stockAlerts set severity = ${severity}
      where productId in ${anyOf(ids)} and severity != ${severity}`.execute(db);
  },
};
