import { byId } from '@point-sale/core/collections';
import { sql } from 'kysely';
import { readProducts, type ProductView } from '../catalog/product-queries';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { readReorderSuggestions, reorderAll, type ReorderSuggestion } from '../purchasing/reorder';
import { severities } from './projection';

export interface Alert extends ProductView {
  /** When this tablet saw it cross; null for a product that was already short when it arrived. */
  crossedAt: number | null;
  suggestion: ReorderSuggestion;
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
  const ids = rows.map(({ productId }) => productId);
  const products = byId(await readProducts(operator, ids));
  const suggestions = new Map(
    (await readReorderSuggestions(operator, ids)).map((each) => [each.productId, each]),
  );
  return rows.flatMap(({ productId, crossedAt }) => {
    const [product, suggestion] = [products.get(productId), suggestions.get(productId)];
    return product && suggestion ? [{ ...product, crossedAt, suggestion }] : [];
  });
}
listAlerts.reads = topics('catalog', 'stock', 'purchasing');

/** Puts every low and out product on its vendor's draft order, and returns the drafts' ids. */
export async function reorderAlerts(operator: Operator): Promise<string[]> {
  const rows = await mostUrgentFirst(operator).execute();
  return reorderAll(
    operator,
    rows.map(({ productId }) => productId),
  );
}
