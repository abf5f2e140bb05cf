import { priceCart } from '@point-sale/core/sales/pricing';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useShop } from '@/hooks/useShop';
import { useCart } from '@/stores/cart';
import { CartPane } from './CartPane';
import { RepricingNotice } from './Repricing';

function FilledBar() {
  const { t } = useTranslation();
  const { formats } = useShop();
  const insets = useSafeAreaInsets();
  const cart = useCart((state) => state.cart);
  const [open, setOpen] = useState(false);
  const inFront = useIsFocused();
  const close = () => setOpen(false);
  const items = t('{{count}} items', { count: cart.lines.length, defaultValue_one: '1 item' });
  const total = formats.money(priceCart(cart).total);
  return (
    <View className="absolute inset-x-4 bottom-4">
      {!open && <RepricingNotice />}
      <Touchable
        label={t('View cart, {{items}}, {{total}}', { items, total })}
        onPress={() => setOpen(true)}
        className="min-h-16 flex-row items-center gap-3 rounded-md bg-primary px-5"
      >
        <Icon name="shopping-cart" tone="inverse" />
        <Text variant="label" tone="inverse" className="flex-1">
          {items}
        </Text>
        <Text variant="figure" tone="inverse">
          {total}
        </Text>
        <Icon name="chevron-up" tone="inverse" />
      </Touchable>
      {open && inFront && (
        <Overlay title={t('Cart')} onClose={close}>
          {/* A browser gives this the focus, so that a scanner's Enter does not press Clear cart. */}
          <View
            tabIndex={-1}
            className="flex-1 bg-background web:outline-none"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <CartPane action={<IconButton icon="x" label={t('Close')} onPress={close} />} />
          </View>
        </Overlay>
      )}
    </View>
  );
}

/** The cart on a phone: a floating bar that opens it. */
export const CartBar = () => (useCart(({ cart }) => cart.lines.length > 0) ? <FilledBar /> : null);
