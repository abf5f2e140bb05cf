import { isInUse } from '@point-sale/core/sales/cart';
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
import { EntryField } from './EntryField';
import { CartNotices } from './Repricing';
import { usePricedCart } from './usePricedCart';
import { useScanning } from './useScanning';

function FilledBar() {
  const { t } = useTranslation();
  const { formats } = useShop();
  const insets = useSafeAreaInsets();
  const { cart, priced, paid: paidSoFar } = usePricedCart();
  const [open, setOpen] = useState(false);
  const inFront = useIsFocused();
  const scan = useScanning();
  const close = () => setOpen(false);
  const items = t('{{count}} items', { count: cart.lines.length, defaultValue_one: '1 item' });
  const total = formats.money(priced.total);
  const paid = cart.tenders.length > 0 && t('{{amount}} paid', { amount: formats.money(paidSoFar) });
  return (
    <View className="absolute inset-x-4 bottom-4">
      {!open && <CartNotices />}
      <Touchable
        label={[t('View cart, {{items}}, {{total}}', { items, total }), paid].filter(Boolean).join(', ')}
        onPress={() => setOpen(true)}
        className="min-h-16 flex-row items-center gap-3 rounded-md bg-primary px-5"
      >
        <Icon name="shopping-cart" tone="inverse" />
        <View className="flex-1">
          <Text variant="label" tone="inverse">
            {items}
          </Text>
          {paid && (
            <Text variant="strong" tone="inverse">
              {paid}
            </Text>
          )}
        </View>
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
            <CartPane action={<IconButton icon="x" label={t('Close')} onPress={close} />}>
              <EntryField label={t('Scan to add')} className="px-4 py-2" onEntry={(entry) => scan(entry)} />
            </CartPane>
          </View>
        </Overlay>
      )}
    </View>
  );
}

/** The cart on a phone: a floating bar that opens it. */
export const CartBar = () => (useCart(({ cart }) => isInUse(cart)) ? <FilledBar /> : null);
