import { productsOfLines } from '@point-sale/core/log/kind';
import { categoriesOfLines, readOffers } from '@point-sale/till/sales/offers';
import { useIsFocused } from 'expo-router';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { useTillQuery } from '@/hooks/useTillQuery';
import { afterPaint } from '@/lib/after-paint';
import { applyOffers, dismissRepricing, useCart } from '@/stores/cart';

/** Keeps the cart at today's prices and rates while Checkout is in front, so never under the Payment screen. */
export function Repricing() {
  const [cart, setCart] = useState(() => useCart.getState().cart);
  // A new line is shown first.
  useEffect(() => useCart.subscribe(() => afterPaint(() => setCart(useCart.getState().cart))), []);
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
