import type { Change } from '@point-sale/core/sync/changes';
import type { Rows } from '../log/projection';

export interface ExpenseTables {
  /** Without the deleted ones. */
  expenses: {
    id: string;
    storeId: string;
    day: string;
    category: string;
    amount: number;
    tax: number;
    data: string;
  };
}

export function expenseRows(changes: readonly Change[]): Rows[] {
  const latest = changes.at(-1);
  if (latest?.kind !== 'expense' || !latest.storeId || latest.data.archived) return [];
  const { id, day, category, amount, tax } = latest.data;
  const data = JSON.stringify(latest.data);
  return [{ expenses: [{ id, storeId: latest.storeId, day, category, amount, tax, data }] }];
}
