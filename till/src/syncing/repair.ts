import { formatDocumentNumber, parseDocumentNumber } from '@point-sale/core/business/numbering';
import { localValue } from '../database/local-values';
import { topics } from '../log/news';
import { rebuildCaches } from '../log/rebuild';
import { readRecords } from '../log/records';
import { requirePermission, type Operator } from '../operations/operator';
import type { Till } from '../till';

export async function recomputeTotals(operator: Operator): Promise<void> {
  await requirePermission(operator, 'manageSettings');
  await rebuildCaches(operator.till);
}

/** What the last repair of a damaged database found. It stays until a manager has read it. */
export const repairReport = localValue<{
  unsentSaved: number;
  /** Null if the damage hid that too. */
  unsentLost: number | null;
  latestNumbers: string[];
}>('repairReport');

/** The receipts of one store and day, up to `latest`, that this tablet does not hold. */
async function missingUpTo({ db }: Till, latest: string): Promise<string[]> {
  const series = parseDocumentNumber(latest);
  const store = (await readRecords(db, ['store'])).store.find(({ code }) => code === series?.head);
  if (!series || !store) return [];
  const sales = await db
    .selectFrom('sales')
    .select('number')
    .where((row) => row.and({ storeId: store.id, day: series.day }))
    .execute();
  const held = new Set(sales.map(({ number }) => number));
  return Array.from({ length: series.sequence }, (_, index) =>
    formatDocumentNumber({ ...series, prefix: '', storeCode: store.code, sequence: index + 1 }),
  ).filter((number) => !held.has(number));
}

export async function readRepairReport({ till }: Pick<Operator, 'till'>) {
  const report = await repairReport.read(till.db);
  if (!report) return null;
  const missing = await Promise.all(report.latestNumbers.map((latest) => missingUpTo(till, latest)));
  return { unsentSaved: report.unsentSaved, unsentLost: report.unsentLost, missingReceipts: missing.flat() };
}
readRepairReport.reads = topics('changes');

export async function dismissRepairReport(operator: Operator): Promise<void> {
  await requirePermission(operator, 'manageSettings');
  await repairReport.clear(operator.till.db);
  operator.till.announce('local', 'changes');
}
