import { listAllProducts } from '../forms';
import { isReversed, voidOf, type Goods, type SavedAct } from './acts';
import { addTo, type Subject } from './subject';

type Movement = Goods & { at: number; isCount: boolean };

function endOfDay({ day, timeZone }: { day: string; timeZone: string }) {
  const zone = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(new Date(day));
  return Date.parse(`${day}T23:59:59.999${zone.split('GMT')[1] || 'Z'}`);
}

function movementsOf(act: SavedAct, acts: readonly SavedAct[]): Movement[] {
  const move = (goods: Goods[], sign: number, timeFor = act.timeFor) =>
    goods.map(({ productId, qty }) => ({
      productId,
      qty: sign * qty,
      at: timeFor(productId),
      isCount: act.did === 'count',
    }));
  switch (act.did) {
    case 'count':
      return move([act], 1, (productId) => act.countedAt ?? act.timeFor(productId));
    case 'adjust':
      return move([act], 1);
    case 'sell': {
      const voided = voidOf(acts, act.id);
      return [...move(act.goods, -1), ...(voided ? move(act.goods, 1, voided.timeFor) : [])];
    }
    case 'refund':
      return act.writtenOff ? [] : move(act.goods, 1);
    case 'receive': {
      const { backDated } = act;
      return move(act.goods, 1, backDated ? () => endOfDay(backDated) : act.timeFor);
    }
    case 'return':
      return move(act.goods, -1);
    default:
      return [];
  }
}

const inOrder = (a: Movement, b: Movement) => a.at - b.at || Number(a.isCount) - Number(b.isCount);

/** Stock is the last figure counted, and whatever happened after that. */
export const stock: Subject = {
  untouched: 0,

  predict(acts) {
    const movements = acts.filter(({ id }) => !isReversed(acts, id)).flatMap((act) => movementsOf(act, acts));
    const levels = new Map<string, number>();
    for (const { productId, qty, isCount } of movements.sort(inOrder)) {
      if (isCount) levels.set(`stock of ${productId}`, qty);
      else addTo(levels, `stock of ${productId}`, qty);
    }
    return levels;
  },

  read: async (operator) =>
    (await listAllProducts(operator)).map(({ id, stockQty }) => [`stock of ${id}`, stockQty]),
};
