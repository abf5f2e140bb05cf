import { listVendors } from '@point-sale/till/purchasing/vendors';
import { isReversed, type SavedAct } from './acts';
import { addTo, type Subject } from './subject';

const CREDITS = ['payment', 'creditNote'];

function owedFor(act: SavedAct, acts: readonly SavedAct[]): number {
  switch (act.did) {
    case 'receive':
      return isReversed(acts, act.id, { differenceOnly: true }) ? act.total : (act.invoiceTotal ?? act.total);
    case 'return':
      return -act.total;
    case 'enter':
      return CREDITS.includes(act.type) ? -act.amount : act.amount;
    default:
      return 0;
  }
}

/** A vendor is owed its debts less its credits, in all stores, leaving out what was reversed. */
export const balances: Subject = {
  untouched: 0,

  predict(acts) {
    const sums = new Map<string, number>();
    for (const act of acts) {
      if ('vendorId' in act && !isReversed(acts, act.id))
        addTo(sums, `balance of ${act.vendorId}`, owedFor(act, acts));
    }
    return sums;
  },

  read: async (operator) =>
    (await listVendors(operator)).vendors.map(({ id, balance }) => [`balance of ${id}`, balance]),
};
