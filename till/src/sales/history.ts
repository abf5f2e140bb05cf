import { notAllowed } from '@point-sale/core/access/authorize';
import { saleSubject } from '@point-sale/core/log/subjects';
import { saleHistory, type SaleHistory } from '@point-sale/core/sales/refunds';
import type { PaymentMethod } from '@point-sale/core/sales/schemas';
import type { DayRange } from '@point-sale/core/time/days';
import { readSubject } from '../log/changes';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';

export interface SaleFilter {
  range?: DayRange;
  cashierId?: string | null;
  method?: PaymentMethod | null;
  limit?: number;
}

export type SaleSummary = Awaited<ReturnType<typeof listSales>>[number];

/** Newest first. A cashier gets only their own. */
export async function listSales(
  operator: Operator,
  { range, method, limit = 50, ...filter }: SaleFilter = {},
) {
  const { can } = await requirePermission(operator, 'sell');
  const cashierId = can('viewAllSales') ? filter.cashierId : operator.userId;
  let query = operator.till.db
    .selectFrom('sales')
    .selectAll()
    .select((row) =>
      row
        .selectFrom('changes')
        .select('state')
        .whereRef('changes.id', '=', 'sales.id')
        .$asScalar()
        .$notNull()
        .as('syncState'),
    )
    .where('storeId', '=', operator.storeId);
  if (range) query = query.where('day', '>=', range.from).where('day', '<=', range.to);
  if (cashierId) query = query.where('cashierId', '=', cashierId);
  if (method) query = query.where('methods', 'like', `%${method}%`);
  const rows = await query.orderBy('day', 'desc').orderBy('at', 'desc').limit(limit).execute();
  return rows.map((row) => ({ ...row, methods: row.methods.split(',').filter(Boolean) as PaymentMethod[] }));
}
listSales.reads = topics('sales', 'changes');

export async function readSale(operator: Operator, saleId: string): Promise<SaleHistory | null> {
  const { can } = await requirePermission(operator, 'sell');
  const history = saleHistory(await readSubject(operator.till.db, saleSubject(saleId)));
  if (history && history.sale.actorId !== operator.userId && !can('viewAllSales', history.sale.storeId ?? ''))
    throw notAllowed();
  return history;
}
readSale.reads = topics('sales');

export type SaleDetail = NonNullable<Awaited<ReturnType<typeof readSaleDetail>>>;

export async function readSaleDetail(operator: Operator, saleId: string) {
  const history = await readSale(operator, saleId);
  if (!history) return null;
  const { state } = await operator.till.db
    .selectFrom('changes')
    .select('state')
    .where('id', '=', saleId)
    .executeTakeFirstOrThrow();
  return { ...history, syncState: state };
}
readSaleDetail.reads = topics('sales', 'changes');
