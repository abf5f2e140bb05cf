import { byId } from '@point-sale/core/collections';
import { ofKind } from '@point-sale/core/log/changes';
import { fromStoredRow } from '@point-sale/core/log/stored';
import { moneyOfSale, takingsOfRefund } from '@point-sale/core/reports/takings';
import type { DayRange } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import type { Operator } from '../operations/operator';
import { changesIn } from '../sync/outbox';

interface PayoutFilter {
  range?: DayRange;
  /** The sale's. */
  cashierId?: string | null;
}

/**
 * This tablet's refunds and voids that lost to another tablet's, each with its sale. They are in no report, but their
 * money has left the drawer. A manager ends that by withdrawing them.
 */
async function readRefused({ till: { db }, storeId }: Operator, { range, cashierId }: PayoutFilter = {}) {
  // One that is being sent again is pending, and still does not count.
  const uncounted = (state: 'pending' | 'failed') =>
    changesIn(db, state)
      .select('body')
      .where('kind', 'in', ['refund', 'saleVoid'])
      .where((row) => row.and({ counts: 0, storeId }));
  const rows = await uncounted('failed').unionAll(uncounted('pending')).execute();
  const changes = rows.map(fromStoredRow);
  const refused = [...ofKind(changes, 'refund'), ...ofKind(changes, 'saleVoid')].filter(
    ({ data: { day } }) => !range || (day >= range.from && day <= range.to),
  );
  if (refused.length === 0) return [];
  const saleRows = await db
    .selectFrom('changes')
    .select('body')
    .where('id', 'in', anyOf(refused.map(({ data }) => data.saleId)))
    .execute();
  const sales = byId(ofKind(saleRows.map(fromStoredRow), 'sale'));
  return refused.flatMap((change) => {
    const sale = sales.get(change.data.saleId);
    return sale && (!cashierId || sale.actorId === cashierId) ? { change, sale } : [];
  });
}

export const readRefusedRefunds = async (operator: Operator, filter?: PayoutFilter) =>
  (await readRefused(operator, filter)).flatMap(({ change, sale }) =>
    change.kind === 'refund' ? { ...change, cashierId: sale.actorId } : [],
  );

/** What each took out of its drawer. */
export const readRefusedPayouts = async (operator: Operator, filter?: PayoutFilter) =>
  (await readRefused(operator, filter)).map(({ change, sale }) => ({
    ...(change.kind === 'refund' ? takingsOfRefund(change.data) : moneyOfSale(sale.data, -1)),
    drawerId: change.data.drawerId,
  }));
