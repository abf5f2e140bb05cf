import { expectedCash } from '@point-sale/core/drawer/cash';
import { targetMissing } from '@point-sale/core/log/check-kit';
import { Refusal } from '@point-sale/core/refusal';
import type { Operator } from '../operations/operator';
import { write } from '../operations/write';
import { requireHistoryOf } from '../sync/history';
import { takenInto } from './contents';
import { readCashOnCarts, readDrawer } from './drawers';

/** Every sale stores its drawer's id, so that is only the random end of a usual one. */
const ID_LENGTH = 12;

export async function openDrawer(operator: Operator, float: number): Promise<string> {
  const { tabletId, letters } = operator.till.session;
  const unfinished = await readCashOnCarts(operator);
  return write(operator, ({ settings, drawer, day, newId, record }) => {
    if (!settings.usesDrawer) throw new Refusal('noDrawer', 'This store has turned the cash drawer off.');
    if (drawer) throw new Refusal('drawerOpen', 'The drawer is open already.');
    const id = newId().slice(-ID_LENGTH);
    return record('drawerOpening', { id, tabletId, letters, day, float, unfinished }, { id });
  });
}

export interface ClosingInput {
  drawerId: string;
  counted: number;
  note?: string;
}

/** A manager can also close the drawer of a tablet that has broken or was signed out, by what it had synced. */
export async function closeDrawer(operator: Operator, { drawerId, counted, note = '' }: ClosingInput) {
  const drawer = await readDrawer(operator, drawerId);
  if (!drawer) throw targetMissing();
  await requireHistoryOf(operator.till.db, operator.till, drawer.opening);
  const contents = {
    takings: await takenInto(operator, drawerId),
    movements: drawer.movements,
    unfinished: drawer.isHere ? await readCashOnCarts(operator) : 0,
  };
  const expected = expectedCash(drawer.opening, contents);
  await write(operator, ({ record }) =>
    record('drawerClosing', { ...contents, drawerId, counted, expected, note }),
  );
}
