import { rebuildCaches } from '../log/rebuild';
import { requirePermission, type Operator } from '../operations/operator';

export async function recomputeTotals(operator: Operator): Promise<void> {
  await requirePermission(operator, 'manageSettings');
  await rebuildCaches(operator.till);
}
