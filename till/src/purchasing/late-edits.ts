import { byId } from '@point-sale/core/collections';
import type { OrderLine } from '@point-sale/core/purchasing/schemas';
import type { Operator } from '../operations/operator';
import { write } from '../operations/write';
import { requireOrder } from './purchases';

/** Clears the flag of a draft that was edited after another tablet sent it. `apply` amends the order to match the edits. */
export const reviewLateEdits = (operator: Operator, orderId: string, { apply }: { apply: boolean }) =>
  write(operator, async ({ db, edit }) => {
    const { order, lines, flaggedEdits } = await requireOrder(db, orderId);
    const reviewedEditIds = [...order.data.reviewedEditIds, ...flaggedEdits.map(({ change }) => change.id)];
    edit('order', order.data, { reviewedEditIds });
    if (!apply) return;

    const current = new Map<string, OrderLine>(byId(lines.filter(({ removed }) => !removed)));
    for (const { change, edited } of flaggedEdits) {
      const line = current.get(edited.id) ?? { ...edited, removed: true };
      current.set(line.id, edit('orderLine', line, { ...change.data, amended: true }));
    }
  });
