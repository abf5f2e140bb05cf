import type { Cart } from '@point-sale/core/sales/cart';
import type { Tender } from '@point-sale/core/sales/settlement';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Totals } from '@/components/checkout/Totals';
import { IconButton } from '@/components/ui/Button';
import { FigureLine } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { methodLabels } from '@/constants/payment-labels';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { editCart } from '@/stores/cart';
import { removeWithUndo } from '@/stores/feedback';
import type { PaymentState } from './usePayment';

function TakenPayment({ cartId, tender }: { cartId: string; tender: Tender }) {
  const { t } = useTranslation();
  const { formats, users } = useShop();
  const [method, amount] = [t(methodLabels[tender.method]), formats.money(tender.amount)];
  const name = users.find(({ id }) => id === tender.takenBy)?.displayName;
  const editTenders = (edit: (tenders: Tender[]) => Tender[]) =>
    editCart((cart) =>
      cart.id === cartId && cart.lines.length > 0 ? { ...cart, tenders: edit(cart.tenders) } : cart,
    );
  const handBack = () =>
    removeWithUndo(t('Hand back {{amount}} ({{method}}).', { amount, method }), {
      remove: () => editTenders((tenders) => tenders.filter((other) => other !== tender)),
      undo: () => editTenders((tenders) => [...tenders, tender]),
    });
  return (
    <Row
      title={method}
      subtitle={name ? t('Taken by {{name}}', { name }) : t('Paid')}
      figure={amount}
      trailing={
        <IconButton
          icon="x"
          variant="ghost"
          label={t('Hand back {{method}} payment', { method })}
          onPress={handBack}
        />
      }
    />
  );
}

/** How the amount due comes about: the total, its rounding and what has been taken. */
export function PaymentDetails({
  cart,
  payment: { priced, left, due, outcome },
}: {
  cart: Cart;
  payment: PaymentState;
}) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { isTablet } = useLayout();
  const rounding = left ? due - left : (outcome?.rounding ?? 0);
  if (!isTablet && cart.tenders.length === 0 && rounding === 0) return null;
  return (
    <View className="gap-3 border-t border-rule">
      <View>
        {cart.tenders.map((tender, index) => (
          <TakenPayment key={index} cartId={cart.id} tender={tender} />
        ))}
      </View>
      <View className="gap-1">
        {isTablet && <Totals priced={priced} exemption={cart.exemption} />}
        <FigureLine label={t('Total')} value={formats.money(priced.total)} />
        {rounding !== 0 && <FigureLine label={t('Cash rounding')} value={formats.money(rounding)} />}
      </View>
    </View>
  );
}
