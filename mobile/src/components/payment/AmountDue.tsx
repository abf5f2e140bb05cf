import type { Cart } from '@point-sale/core/sales/cart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Totals } from '@/components/checkout/Totals';
import { IconButton } from '@/components/ui/Button';
import { FigureLine, Hero } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { methodLabels } from '@/constants/payment-labels';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { editCart } from '@/stores/cart';
import type { PaymentState } from './usePayment';

const removeTender = (index: number) =>
  editCart((cart) => ({ ...cart, tenders: cart.tenders.filter((_, other) => other !== index) }));

export function AmountDue({ cart, payment: { priced, left, due } }: { cart: Cart; payment: PaymentState }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { isTablet } = useLayout();
  const isSplit = cart.tenders.length > 0;
  const rounding = left > 0 ? due - left : 0;
  return (
    <View className="gap-4">
      <View>
        <Text variant="label">{isSplit ? t('Left to pay') : t('To pay')}</Text>
        <Hero value={formats.money(due)} />
      </View>
      {(isTablet || isSplit || rounding !== 0) && (
        <View className="gap-1 border-t border-rule pt-4">
          {isTablet && <Totals priced={priced} exemption={cart.exemption} />}
          <FigureLine label={t('Total')} value={formats.money(priced.total)} />
          {rounding !== 0 && <FigureLine label={t('Cash rounding')} value={formats.money(rounding)} />}
          {cart.tenders.map(({ method, amount }, index) => (
            <Row
              key={index}
              title={t(methodLabels[method])}
              subtitle={t('Paid')}
              figure={formats.money(amount)}
              trailing={
                <IconButton
                  icon="x"
                  variant="ghost"
                  label={t('Remove {{method}} payment', { method: t(methodLabels[method]) })}
                  onPress={() => removeTender(index)}
                />
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}
