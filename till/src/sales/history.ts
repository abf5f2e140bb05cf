import { notAllowed } from '@point-sale/core/access/authorize';
import { saleHistory, type SaleHistory } from '@point-sale/core/sales/refunds';
import { saleSubject } from '@point-sale/core/sync/subjects';
import { requirePermission, type Operator } from '../access/operator';
import { readSubject } from '../log/changes';

export type SaleSummary = Awaited<ReturnType<typeof listSales>>[number];

/** Newest first. A cashier gets only their own. */
export async function listSales(operator: Operator, { limit = 50 }: { limit?: number } = {}) {
  const { can } = await requirePermission(operator, 'sell');
  return operator.till.db
    .selectFrom('sales')
    .innerJoin('changes', 'changes.id', 'sales.id')
    .selectAll('sales')
    .select('changes.state as syncState')
    .where('sales.storeId', '=', operator.storeId)
    .$if(!can('viewAllSales'), (query) => query.where('cashierId', '=', operator.userId))
    .orderBy('day', 'desc')
    .orderBy('at', 'desc')
    .limit(limit)
    .execute();
}

export async function readSale(operator: Operator, saleId: string): Promise<SaleHistory | null> {
  const { can } = await requirePermission(operator, 'sell');
  const history = saleHistory(await readSubject(operator.till.db, saleSubject(saleId)));
  if (history && history.sale.actorId !== operator.userId && !can('viewAllSales', history.sale.storeId ?? ''))
    throw notAllowed();
  return history;
}
