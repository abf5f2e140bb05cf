import { byId } from '@point-sale/core/collections';
import { ofKind } from '@point-sale/core/log/changes';
import { fromStoredRow } from '@point-sale/core/log/stored';
import type { DayRange } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import type { Operator } from '../operations/operator';
import { changesIn } from '../sync/outbox';

/**
 * This tablet's refunds that lost to another tablet's refund or void, each with its sale's cashier. They are in no
 * report, but their money has left the drawer. A manager ends that by withdrawing them.
 */
export async function readRefusedRefunds(
  { till: { db }, storeId }: Operator,
  { range, cashierId }: { range?: DayRange; cashierId?: string | null } = {},
) {
  // One that is being sent again is pending, and still does not count.
  const uncounted = (state: 'pending' | 'failed') =>
    changesIn(db, state)
      .select('body')
      .where((row) => row.and({ kind: 'refund', counts: 0, storeId }));
  const rows = await uncounted('failed').unionAll(uncounted('pending')).execute();
  const refunds = ofKind(rows.map(fromStoredRow), 'refund').filter(
    ({ data: { day } }) => !range || (day >= range.from && day <= range.to),
  );
  if (refunds.length === 0) return [];
  const saleRows = await db
    .selectFrom('changes')
    .select('body')
    .where('id', 'in', anyOf(refunds.map(({ data }) => data.saleId)))
    .execute();
  const sales = byId(saleRows.map(fromStoredRow));
  return refunds
    .map((refund) => ({ ...refund, cashierId: sales.get(refund.data.saleId)?.actorId ?? refund.actorId }))
    .filter((refund) => !cashierId || refund.cashierId === cashierId);
}
