import type { Cart } from '@point-sale/core/sales/cart';
import { amountPaid } from '@point-sale/core/sales/settlement';
import { View } from 'react-native';
import { Hero } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';

export function AmountDue({ cart: { tenders }, due }: { cart: Cart; due: number }) {
  const { t, formats } = useWording();
  return (
    <View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text variant="label">{tenders.length > 0 ? t('Left to pay') : t('To pay')}</Text>
        {tenders.length > 0 && (
          <Text variant="label" tone="success">
            {t('{{amount}} paid', { amount: formats.money(amountPaid(tenders)) })}
          </Text>
        )}
      </View>
      <Hero value={formats.money(due)} />
    </View>
  );
}
