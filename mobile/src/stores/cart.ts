import {
  addToCart,
  emptyCart,
  repriceCart,
  type Cart,
  type CartItem,
  type Offer,
} from '@point-sale/core/sales/cart';
import type { Carts } from '@point-sale/core/sales/holding';
import type { Operator } from '@point-sale/till/operations/operator';
import { newCart, saveCart, saveCarts } from '@point-sale/till/sales/open-cart';
import { create } from 'zustand';
import { i18n } from '@/lib/i18n';
import { notify } from './feedback';

interface CartState extends Carts {
  /** Whose carts these are. Null until they have been read from the database. */
  operator: Operator | null;
  /** Of the line that was added to last. */
  latestKey: string | null;
  /** The earlier unit price of each line that was repriced, until the cashier has seen it. */
  repriced: Record<string, number>;
}

const untouched = { latestKey: null, repriced: {} };

export const useCart = create<CartState>(() => ({
  operator: null,
  cart: emptyCart('', 0),
  held: [],
  ...untouched,
}));

export const openCarts = (operator: Operator, carts: Carts) =>
  useCart.setState({ operator, ...carts, ...untouched });

let saving = Promise.resolve();

/** The screen never waits for the disk. Of several quick changes to one cart, only the last is written. */
function change(state: Pick<CartState, 'cart'> & Partial<CartState>): void {
  const { operator } = useCart.getState();
  if (!operator) return;
  const { cart, held } = state;
  useCart.setState(cart.lines.length > 0 && !held ? state : { ...state, ...untouched });
  const isOutdated = () => useCart.getState().operator === operator && useCart.getState().cart !== cart;
  saving = saving
    .then(async () => {
      if (held) await saveCarts(operator, { cart, held });
      else if (!isOutdated()) await saveCart(operator, cart);
    })
    .catch(() => notify(i18n.t('The cart could not be stored. It stays here until the app closes.')));
}

export const editCart = (edit: (cart: Cart) => Cart) => change({ cart: edit(useCart.getState().cart) });

export const editCarts = (edit: (carts: Carts) => Carts) => change(edit(useCart.getState()));

export function addItem(item: CartItem, qty?: number): void {
  const before = useCart.getState().cart;
  const cart = addToCart(before, item, qty);
  change({ cart, latestKey: cart.lines.find((line, index) => line !== before.lines[index])?.key });
}

export function applyOffers(offers: readonly Offer[]): void {
  const state = useCart.getState();
  const { cart, before } = repriceCart(state.cart, offers);
  if (cart === state.cart) return;
  const earlier = Object.fromEntries(before.map(({ key, unitPrice }) => [key, unitPrice]));
  change({ cart, repriced: { ...earlier, ...state.repriced } });
}

export const dismissRepricing = () => useCart.setState({ repriced: {} });

/** After a sale, which took the stored cart with it. */
export function startNextCart(soldId: string): void {
  const { operator, cart } = useCart.getState();
  if (operator && cart.id === soldId) useCart.setState({ cart: newCart(operator), ...untouched });
}
