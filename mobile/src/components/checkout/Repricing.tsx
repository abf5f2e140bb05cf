import { readOffers } from '@point-sale/till/sales/open-cart';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { useTillQuery } from '@/hooks/useTillQuery';
import { applyOffers, dismissRepricing, useCart } from '@/stores/cart';

/** Keeps the cart at today's prices and rates while Checkout is in front, so never under the Payment screen. */
export function Repricing() {
  const productIds = useCart(useShallow(({ cart }) => cart.lines.map(({ productId }) => productId)));
  const { data, isPlaceholderData, isStale } = useTillQuery(readOffers, productIds);
  const offers = useIsFocused() && !isPlaceholderData && !isStale ? data : undefined;
  useEffect(() => offers && applyOffers(offers), [offers]);
  return null;
}

export function RepricingNotice() {
  const { t } = useTranslation();
  const count = useCart(
    ({ cart, repriced }) => cart.lines.filter(({ productId }) => productId in repriced).length,
  );
  if (count === 0) return null;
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
