import { addTakings, takingsFigures } from '@point-sale/core/reports/takings';
import { sql } from 'kysely';
import type { Operator } from '../operations/operator';
import { sumOf } from '../reports/scope';
import { readRefusedPayouts } from '../sales/refused-payouts';

/** With the refunds and voids that the server refused, since their money left the drawer all the same. */
export async function takenInto(operator: Operator, drawerId: string) {
  const counting = await operator.till.db
    .selectFrom('dayTakings')
    .select(takingsFigures.map(sumOf))
    .where((row) => row.and({ storeId: operator.storeId, drawerId }))
    .execute();
  const refused = (await readRefusedPayouts(operator)).filter((payout) => payout.drawerId === drawerId);
  return addTakings([...counting, ...refused]);
}

/** Cash follows its document, so that a mistyped expense or payment is corrected in one place. */
const standingAmount = sql<number>`case sourceKind
  when 'expense' then -coalesce((select amount from expenses where id = sourceId), 0)
  when 'vendorEntry' then amount * exists (select 1 from vendorLedger where id = sourceId and state = 'standing')
  else amount end`;

/** Oldest first. */
export const movedThrough = ({ till, storeId }: Operator, drawerId: string) =>
  till.db
    .selectFrom('cashMovements')
    .select(['id', 'at', 'userId', 'reason', 'sourceKind', standingAmount.as('amount')])
    .where((row) => row.and({ storeId, drawerId }))
    .orderBy('at')
    .execute();
