import { productsOfLines } from '@point-sale/core/log/kind';
import { categoriesOfLines, readOffers } from '@point-sale/till/sales/offers';
import { useIsFocused } from 'expo-router';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { useTillQuery } from '@/hooks/useTillQuery';
import { applyOffers, dismissRepricing, useCart } from '@/stores/cart';

/** A line that was just added has today's price, so showing it comes first. */
const CHECK_AFTER = 100;

/** Keeps the cart at today's prices and rates while Checkout is in front, so never under the Payment screen. */
export function Repricing() {
  const [cart, setCart] = useState(() => useCart.getState().cart);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useCart.subscribe((next, last) => {
      clearTimeout(timer);
      if (next.cart.id === last.cart.id) timer = setTimeout(setCart, CHECK_AFTER, next.cart);
      else setCart(next.cart);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);
  const { data, isPlaceholderData, isStale } = useTillQuery(
    readOffers,
    productsOfLines(cart),
    categoriesOfLines(cart),
  );
  const offers = useIsFocused() && !isPlaceholderData && !isStale ? data : undefined;
  // A recalled cart can hold the same products at older prices.
  useEffect(() => offers && applyOffers(offers), [offers, cart.id]);
  return null;
}

/** What happened to the cart's products since they were added. */
export const CartNotices = memo(function CartNotices() {
  const { t } = useTranslation();
  const count = useCart(({ cart, repriced }) => cart.lines.filter(({ key }) => key in repriced).length);
  const archived = useCart(({ cart }) => cart.lines.find((line) => line.archived)?.name);
  if (count > 0) {
    const text = t('The price or tax of {{count}} items changed.', {
      count,
      defaultValue_one: 'The price or tax of 1 item changed.',
    });
    return (
      <Banner tone="warning" text={text}>
        <IconButton icon="check" variant="outline" label={t('Dismiss')} onPress={dismissRepricing} />
      </Banner>
    );
  }
  if (archived === undefined) return null;
  return (
    <Banner
      tone="warning"
      text={t('{{name}} has been archived. Check that it may be sold.', { name: archived })}
    />
  );
});
