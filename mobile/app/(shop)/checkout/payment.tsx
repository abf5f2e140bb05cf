import type { SaleHistory } from '@point-sale/core/sales/refunds';
import { changeGiven } from '@point-sale/core/sales/settlement';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { WithCart } from '@/components/checkout/WithCart';
import { Payment } from '@/components/payment/Payment';
import { ReadyReceipt } from '@/components/receipt/ReadyReceipt';
import { useUrgentState } from '@/hooks/useUrgentState';
import { useWording } from '@/hooks/useWording';
import { afterPaint } from '@/lib/after-paint';
import { notify } from '@/stores/feedback';

/** Payment, and then its receipt. They share a route so that the receipt does not wait for the navigator. */
export default function PaymentScreen() {
  const { t, formats } = useWording();
  const navigation = useNavigation<{
    isFocused: () => boolean;
    setParams: (params: { sold: string }) => void;
  }>();
  const params = useLocalSearchParams<{ sold?: string }>();
  const [justSold, setJustSold] = useUrgentState<{ saleId: string; known?: SaleHistory | null } | null>(null);
  const sold = justSold ?? (params.sold ? { saleId: params.sold } : null);

  /** Back or a scan has left Payment during the save, and the cashier still owes the change. */
  function tellOfSale(saleId: string, known: SaleHistory | null) {
    const change = formats.money(changeGiven(known?.sale.data.payments ?? []));
    notify(t('Sale saved. Change: {{change}}', { change }), {
      label: t('Receipt'),
      onPress: () => router.push(`/checkout/payment?sold=${saleId}`),
    });
  }

  function showReceipt(saleId: string, known: SaleHistory | null) {
    if (!navigation.isFocused()) return tellOfSale(saleId, known);
    setJustSold({ saleId, known });
    afterPaint(() => {
      // So that a reload shows it again. From here on it is read as any other sale is.
      if (navigation.isFocused()) navigation.setParams({ sold: saleId });
      setJustSold({ saleId });
    });
  }
  return (
    <WithCart>
      {!sold && <Payment onSold={showReceipt} />}
      <ReadyReceipt {...sold} />
    </WithCart>
  );
}
