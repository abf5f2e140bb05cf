import { sql } from 'kysely';
import type { ProductView } from '../catalog/product-queries';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { reorderAll } from '../purchasing/reorder';
import { readSupply, type Supply } from '../purchasing/supply';
import { severities } from './projection';

export interface Alert extends ProductView {
  /** When this tablet saw it cross; null for a product that was already short when it arrived. */
  crossedAt: number | null;
  suggestion: Supply;
}

const alertsOf = ({ till, storeId }: Operator) =>
  till.db.selectFrom('stockAlerts').where('storeId', '=', storeId).where('severity', '>', severities.ok);

const mostUrgentFirst = (operator: Operator) =>
  alertsOf(operator).select(['productId', 'crossedAt']).orderBy('severity', 'desc').orderBy('sortName');

export async function countAlerts(operator: Operator): Promise<{ low: number; out: number }> {
  await requirePermission(operator, 'viewProducts');
  const count = (severity: number) => sql<number>`count(*) filter (where severity = ${severity})`;
  return alertsOf(operator)
    .select([count(severities.low).as('low'), count(severities.out).as('out')])
    .executeTakeFirstOrThrow();
}
countAlerts.reads = topics('catalog', 'stock');

export async function listAlerts(
  operator: Operator,
  { limit = 60 }: { limit?: number } = {},
): Promise<Alert[]> {
  await requirePermission(operator, 'purchase');
  const rows = await mostUrgentFirst(operator).limit(limit).execute();
  const crossedAt = new Map(rows.map((row) => [row.productId, row.crossedAt]));
  return (await readSupply(operator, [...crossedAt.keys()])).map((suggestion) => ({
    ...suggestion.product,
    crossedAt: crossedAt.get(suggestion.productId) ?? null,
    suggestion,
  }));
}
listAlerts.reads = topics('catalog', 'stock', 'purchasing');

/** Puts each low and out product that no order covers on its vendor's draft order, and returns the drafts' ids. */
export async function reorderAlerts(operator: Operator): Promise<string[]> {
  const rows = await mostUrgentFirst(operator).execute();
  return reorderAll(
    operator,
    rows.map(({ productId }) => productId),
  );
}
