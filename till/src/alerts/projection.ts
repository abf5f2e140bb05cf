import type { StockState } from '@point-sale/core/stock/state';
import { sql } from 'kysely';
import type { Projection } from '../log/projection';

export const severities = { ok: 0, low: 1, out: 2 } as const satisfies Record<StockState, number>;

export interface AlertsTables {
  /** Each product's stock state, and what this tablet has said of it. A rebuild leaves the latter alone. */
  stockAlerts: {
    productId: string;
    storeId: string;
    sortName: string;
    severity: number;
    /** The severity when the tablet last looked; null for a product that it has not seen before. */
    told: number | null;
    crossedAt: number | null;
  };
}

export const alertsProjection: Projection = {
  tables: {},
  rowsOf: () => [],
  async afterWrite(db, { products = [], stock = [] }) {
    const ids = new Set([...products.map(({ id }) => id), ...stock.map(({ productId }) => productId)]);
    if (ids.size === 0) return;
    const { ok, low, out } = severities;
    // A product that is archived, dropped or yet to arrive raises no alert.
    await sql`insert into stockAlerts (productId, storeId, sortName, severity)
      select touched.value, coalesce(storeId, ''), coalesce(sortName, ''),
        case when archived is not 0 then ${ok} when coalesce(qty, 0) <= 0 then ${out}
          when qty <= reorderLevel then ${low} else ${ok} end
      from json_each(${JSON.stringify([...ids])}) as touched
      left join products on products.id = touched.value
      left join stock on stock.productId = touched.value
      where true on conflict do update
      set storeId = excluded.storeId, sortName = excluded.sortName, severity = excluded.severity
      where (storeId, sortName, severity) != (excluded.storeId, excluded.sortName, excluded.severity)`.execute(
      db,
    );
  },
};
