import type { Cart } from '@point-sale/core/sales/cart';
import { priceCart, type Priced } from '@point-sale/core/sales/pricing';
import { amountPaid } from '@point-sale/core/sales/settlement';
import { useCart } from '@/stores/cart';

const prices = new WeakMap<Cart, Priced>();

function priceOnce(cart: Cart): Priced {
  const priced = prices.get(cart) ?? priceCart(cart);
  prices.set(cart, priced);
  return priced;
}

/** The open cart and its figures, which all the parts that show them share. */
export function usePricedCart() {
  const cart = useCart((state) => state.cart);
  return { cart, priced: priceOnce(cart), paid: amountPaid(cart.tenders) };
}
