import { productsOfLines } from '@point-sale/core/log/kind';
import { categoriesOfLines, readOffers } from '@point-sale/till/sales/offers';
import { useEffect, useRef } from 'react';
import { inTurn } from '@/components/checkout/in-turn';
import { useShop } from '@/hooks/useShop';
import { applyOffers, useCart } from '@/stores/cart';

/**
 * Payment keeps the prices that it opened with, but a sale must bear its own day's rates. They are looked up again
 * at midnight, and by the function that this returns.
 */
export function useTodaysRates(onChanged: () => void) {
  const { operator, day } = useShop();
  const lookUp = () =>
    inTurn(async () => {
      const { cart } = useCart.getState();
      const offers = await readOffers(operator, productsOfLines(cart), categoriesOfLines(cart));
      if (useCart.getState().cart !== cart) return;
      applyOffers(offers.map(({ productId, categoryId, rate }) => ({ productId, categoryId, rate })));
      if (useCart.getState().cart !== cart) onChanged();
    });
  const shownOn = useRef(day);
  useEffect(() => {
    if (shownOn.current !== day) lookUp();
    shownOn.current = day;
  });
  return lookUp;
}
