import { addToCart, emptyCart, repriceCart, type Cart, type CartItem } from '@point-sale/core/sales/cart';
import type { Operator } from '@point-sale/till/operations/operator';
import { saveCart } from '@point-sale/till/sales/open-cart';
import { create } from 'zustand';
import { i18n } from '@/lib/i18n';
import { notify } from './feedback';

interface CartState {
  /** Whose cart this is. Null until one has been read from the database. */
  operator: Operator | null;
  cart: Cart;
  /** The line that was added to last. */
  latestId: string | null;
  /** The earlier unit price of each line that was repriced, until the cashier has seen it. */
  repriced: Record<string, number>;
}

const untouched = { latestId: null, repriced: {} };

export const useCart = create<CartState>(() => ({ operator: null, cart: emptyCart(''), ...untouched }));

export const openCart = (operator: Operator, cart: Cart) =>
  useCart.setState({ operator, cart, ...untouched });

let saving = Promise.resolve();

/** The screen never waits for the disk. Of several quick changes, only the last is written. */
function change(state: Pick<CartState, 'cart'> & Partial<CartState>): void {
  const { operator } = useCart.getState();
  if (!operator) return;
  useCart.setState(state.cart.lines.length > 0 ? state : { ...state, ...untouched });
  const isOutdated = () => useCart.getState().operator === operator && useCart.getState().cart !== state.cart;
  saving = saving
    .then(() => (isOutdated() ? undefined : saveCart(operator, state.cart)))
    .catch(() => notify(i18n.t('The cart could not be stored. It stays here until the app closes.')));
}

export const editCart = (edit: (cart: Cart) => Cart) => change({ cart: edit(useCart.getState().cart) });

export const addItem = (item: CartItem, qty?: number) =>
  change({ cart: addToCart(useCart.getState().cart, item, qty), latestId: item.productId });

export function applyOffers(offers: readonly CartItem[]): void {
  const state = useCart.getState();
  const { cart, before } = repriceCart(state.cart, offers);
  if (before.length === 0) return;
  const earlier = Object.fromEntries(before.map(({ productId, unitPrice }) => [productId, unitPrice]));
  change({ cart, repriced: { ...earlier, ...state.repriced } });
}

export const dismissRepricing = () => useCart.setState({ repriced: {} });

/** After a sale, which took the stored cart with it. */
export function startNextCart(soldId: string): void {
  const { operator, cart } = useCart.getState();
  if (operator && cart.id === soldId) openCart(operator, emptyCart(operator.till.newId()));
}
