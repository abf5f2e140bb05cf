import type { CashMovement } from '@point-sale/core/drawer/schemas';
import { Refusal } from '@point-sale/core/refusal';
import { hasChange } from '../log/changes';
import type { Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';

/** For a sale, a refund or a void. Naming its drawer holds where a time would not, as when a clock is put right. */
export const inDrawer = ({ drawer }: Pick<Writer, 'drawer'>) => drawer && { drawerId: drawer.id };

export function recordCash({ drawer, record }: Writer, cash: Omit<CashMovement, 'drawerId'>, id?: string) {
  if (!drawer) throw new Refusal('drawerClosed', 'The drawer is closed. Open it first.');
  return record('cashMovement', { ...cash, drawerId: drawer.id }, { id });
}

export interface CashInput extends Pick<CashMovement, 'amount' | 'reason'> {
  /** Chosen when the form opens, so that a double tap moves the cash once. */
  id: string;
}

/** Cash that is neither a sale nor a cost, such as change from the bank or notes for the safe. */
export const moveCash = (operator: Operator, { id, ...cash }: CashInput) =>
  write(operator, async (writer) =>
    (await hasChange(writer.db, id)) ? id : recordCash(writer, { ...cash, source: null }, id),
  );
