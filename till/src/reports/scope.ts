import { notAllowed } from '@point-sale/core/access/authorize';
import * as field from '@point-sale/core/fields';
import { Refusal } from '@point-sale/core/refusal';
import type { DayRange } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import { listStores } from '../business/stores';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';

/** What a report covers. A null `storeId` is every store whose reports the operator may see. */
export interface ReportScope {
  storeId: string | null;
  range: DayRange;
}

/** A scope that has been checked, with its stores looked up. */
export interface Covered {
  storeIds: string[];
  range: DayRange;
}

export function requireRange({ from, to }: DayRange): void {
  for (const day of [from, to]) field.parseOrRefuse(field.day, day);
  if (from > to) throw new Refusal('invalid', 'The range ends before it starts.');
}

async function reportableStores(operator: Operator) {
  const workplace = await requirePermission(operator, 'viewReports');
  const stores = (await listStores(operator.till)).filter(({ id }) => workplace.can('viewReports', id));
  return { workplace, stores };
}

/** Closed stores too, since their sales still belong in a return. */
export const listReportStores = async (operator: Operator) => (await reportableStores(operator)).stores;
listReportStores.reads = topics();

export type OpenScope = Awaited<ReturnType<typeof openScope>>;

export async function openScope(operator: Operator, { storeId, range }: ReportScope) {
  const { workplace, stores: allowed } = await reportableStores(operator);
  const stores = allowed.filter(({ id }) => storeId === null || id === storeId);
  if (stores.length === 0) throw notAllowed();
  requireRange(range);
  return { workplace, stores, storeIds: stores.map(({ id }) => id), range };
}

/** A condition for any table that has `storeId` and `day`. */
export const within = ({ storeIds, range }: Covered) =>
  sql<boolean>`storeId in (${sql.join(storeIds)}) and day between ${range.from} and ${range.to}`;

export const sumOf = <Name extends string>(column: Name) =>
  sql<number>`coalesce(sum(${sql.ref(column)}), 0)`.as(column);
