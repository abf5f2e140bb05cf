import type { Cart } from '@point-sale/core/sales/cart';
import { priceCart } from '@point-sale/core/sales/pricing';
import { saleHistory } from '@point-sale/core/sales/refunds';
import type { Workplace } from '../operations/operator';
import { letterheadOf } from './letterhead';

type Place = Pick<Workplace, 'business' | 'store' | 'settings' | 'user' | 'day'>;

/** Roughly the sale that a cart will make, for laying out its receipt ahead of time. It is never shown or stored. */
export function draftSale(place: Place, cart: Cart) {
  const priced = priceCart(cart);
  const data = {
    ...priced,
    payments: [{ method: 'cash' as const, amount: priced.total, tendered: null }],
    rounding: 0,
    lines: priced.lines.map((line) => ({ ...line, unitCost: 0, cost: 0 })),
    cashStep: 1,
    number: '',
    day: place.day,
    letterhead: letterheadOf(place),
    exemption: cart.exemption,
    discountLimit: 0,
  };
  const made = { storeId: place.store.id, tabletId: '', actorId: place.user.id, approverId: null };
  return saleHistory([
    { id: cart.id, kind: 'sale', ...made, at: cart.startedAt, stamp: cart.startedAt, data },
  ]);
}
