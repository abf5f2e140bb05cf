import type { Projection } from '../log/projection';
import { expenseTables } from './tables';

export const expensesProjection: Projection = {
  version: 2,
  tables: expenseTables,
  rowsOf(changes) {
    const latest = changes.at(-1);
    if (latest?.kind !== 'expense' || !latest.storeId || latest.data.archived) return [];
    const { id, day, category, amount, tax } = latest.data;
    const data = JSON.stringify(latest.data);
    return [{ expenses: [{ id, storeId: latest.storeId, day, category, amount, tax, data }] }];
  },
};
