import { movedThrough, takenInto } from '@point-sale/till/drawer/contents';
import { listDrawers } from '@point-sale/till/drawer/drawers';
import { voidOf } from './acts';
import { addTo, type Figure, type Subject } from './subject';

const ALL = 1000;

/** A drawer holds its float, and the cash that was taken, handed back or moved while it was open. */
export const drawers: Subject = {
  untouched: 0,

  predict(acts) {
    const sums = new Map<string, number>();
    for (const act of acts) {
      if (act.did === 'open drawer') addTo(sums, `cash in ${act.id}`, act.float);
      if (act.did === 'move cash') addTo(sums, `cash in ${act.drawerId}`, act.amount);
      if (act.did === 'close drawer' && !sums.has(`count of ${act.drawerId}`))
        sums.set(`count of ${act.drawerId}`, act.counted);
      if (act.did !== 'sell' && act.did !== 'refund') continue;
      const voided = voidOf(acts, act.id);
      for (const { amount } of act.paid.payments.filter(({ method }) => method === 'cash')) {
        addTo(sums, `cash in ${act.drawerId}`, act.did === 'sell' ? amount : -amount);
        if (voided?.did === 'void') addTo(sums, `cash in ${voided.drawerId}`, -amount);
      }
    }
    return sums;
  },

  async read(operator) {
    const figures: Figure[] = [];
    for (const { id, opening, closing } of await listDrawers(operator, ALL)) {
      const { cash } = await takenInto(operator, id);
      const moved = (await movedThrough(operator, id)).reduce((sum, { amount }) => sum + amount, 0);
      figures.push(
        [`cash in ${id}`, opening.float + cash + moved],
        [`count of ${id}`, closing?.counted ?? 0],
      );
    }
    return figures;
  },
};
