import { compareText, groupBy } from '@point-sale/core/collections';
import { pagesSubject } from '@point-sale/core/filing/history';
import { fromRuns, toRuns } from '@point-sale/core/filing/number-runs';
import type { FiledSalesDay, ReturnContents } from '@point-sale/core/filing/schemas';
import { ofKind } from '@point-sale/core/log/changes';
import { subtractDocuments } from '@point-sale/core/reports/tax-documents';
import type { Database } from '../database/tables';
import { readSubjects } from '../log/changes';
import { readReceiptNumbers, readSalesDays, type StoreDay } from '../reports/documents-by-day';
import type { Covered } from '../reports/scope';
import { readPaidDocuments } from '../reports/tax-paid-documents';
import type { NextReturn } from './next-return';

/** What some returns hold between them, in their order. */
export async function readFiledContents(db: Database, returns: { id: string }[]): Promise<ReturnContents> {
  const subjects = returns.map(({ id }) => pagesSubject(id));
  const changes = await readSubjects(db, subjects);
  const pages = subjects.flatMap((subject) => ofKind(changes.get(subject) ?? [], 'filedPage'));
  return {
    salesDays: pages.flatMap(({ data }) => data.salesDays),
    ownDocuments: pages.flatMap(({ data }) => data.ownDocuments),
    adjustingDocuments: pages.flatMap(({ data }) => data.adjustingDocuments),
  };
}

const keyOf = ({ storeId, day }: StoreDay) => `${day} ${storeId}`;

function numbersFiled(versions: readonly FiledSalesDay[]): Set<string> {
  const numbers = new Set<string>();
  for (const { added, removed } of versions) {
    for (const number of fromRuns(added)) numbers.add(number);
    for (const number of fromRuns(removed)) numbers.delete(number);
  }
  return numbers;
}

/** The receipts that are not among those `filed`, and the filed ones that no longer count. It reads only days that changed. */
async function readUnfiledSales(db: Database, covered: Covered, filed: readonly FiledSalesDay[]) {
  const before = groupBy(filed, keyOf);
  const emptied = filed.map(({ storeId, day }) => ({ storeId, day, events: 0 }));
  const days = new Map([...emptied, ...(await readSalesDays(db, covered))].map((day) => [keyOf(day), day]));

  const unfiled: FiledSalesDay[] = [];
  for (const [key, day] of [...days].sort(([a], [b]) => compareText(a, b))) {
    const versions = before.get(key) ?? [];
    if (day.events === versions.at(-1)?.events) continue;
    const [then, now] = [numbersFiled(versions), new Set(await readReceiptNumbers(db, day))];
    unfiled.push({
      ...day,
      added: toRuns([...now].filter((number) => !then.has(number))),
      removed: toRuns([...then].filter((number) => !now.has(number))),
    });
  }
  return unfiled;
}

/** The documents behind the next return's adjustments. */
export async function readLateContents(
  db: Database,
  { filed, filedDays }: NextReturn,
): Promise<ReturnContents> {
  const { salesDays, ownDocuments, adjustingDocuments } = await readFiledContents(db, filed);
  const now = await readPaidDocuments(db, filedDays);
  return {
    salesDays: await readUnfiledSales(db, filedDays, salesDays),
    ownDocuments: [],
    adjustingDocuments: subtractDocuments(now, [...ownDocuments, ...adjustingDocuments]),
  };
}

/** All that the next return would hold. */
export async function readNextContents(db: Database, next: NextReturn): Promise<ReturnContents> {
  const late = await readLateContents(db, next);
  return {
    ...late,
    salesDays: [...late.salesDays, ...(await readUnfiledSales(db, next.own, []))],
    ownDocuments: await readPaidDocuments(db, next.own),
  };
}
