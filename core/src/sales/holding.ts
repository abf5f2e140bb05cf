import { Refusal } from '../refusal';
import { isInUse, type Cart } from './cart';

const MOST_HELD = 20;

/** Who put a cart aside, and when. */
export interface Hold {
  heldBy: string;
  heldAt: number;
}

export interface HeldCart extends Hold {
  cart: Cart;
}

/** A store's carts on one tablet. */
export interface Carts {
  cart: Cart;
  /** Oldest first. */
  held: HeldCart[];
}

/** Puts the open cart aside, if anything is in it, and opens `next`. */
export function holdCart({ cart, held }: Carts, hold: Hold, next: Cart): Carts {
  if (!isInUse(cart)) return { cart: next, held };
  if (held.length >= MOST_HELD) {
    throw new Refusal('tooManyHeld', 'At most {{most}} carts can be held. Discard one first.', {
      most: MOST_HELD,
    });
  }
  return { cart: next, held: [...held, { ...hold, cart }] };
}

export const withoutHeld = (carts: Carts, id: string): Carts => ({
  cart: carts.cart,
  held: carts.held.filter(({ cart }) => cart.id !== id),
});

/** The open cart is held in its place. */
export function recallCart(carts: Carts, hold: Hold, id: string): Carts {
  const recalled = carts.held.find(({ cart }) => cart.id === id);
  return recalled ? holdCart(withoutHeld(carts, id), hold, recalled.cart) : carts;
}
