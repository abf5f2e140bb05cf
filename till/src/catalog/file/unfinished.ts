import type { Operator } from '../../operations/operator';
import { localValue } from '../../database/local-values';
import { topics } from '../../syncing/status';
import type { Till } from '../../till';

export interface ImportProgress {
  fileName: string;
  saved: number;
  total: number;
}

/** Written with each slice and cleared after the last, so one that is still there was cut short. */
export const importProgress = ({ storeId }: Operator) => localValue<ImportProgress>(`import:${storeId}`);

export const tillsImporting = new WeakSet<Till>();

export const readUnfinishedImport = async (operator: Operator) =>
  tillsImporting.has(operator.till) ? null : importProgress(operator).read(operator.till.db);
readUnfinishedImport.reads = topics('catalog');

export async function dismissUnfinishedImport(operator: Operator): Promise<void> {
  await importProgress(operator).clear(operator.till.db);
  operator.till.announce('local', 'catalog');
}
