import type { SaleHistory } from '@point-sale/core/sales/refunds';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { WithCart } from '@/components/checkout/WithCart';
import { Payment } from '@/components/payment/Payment';
import { ReadyReceipt } from '@/components/receipt/ReadyReceipt';
import { useUrgentState } from '@/hooks/useUrgentState';
import { afterPaint } from '@/lib/after-paint';

/** Payment, and then its receipt. They share a route so that the receipt does not wait for the navigator. */
export default function PaymentScreen() {
  const navigation = useNavigation<{
    isFocused: () => boolean;
    setParams: (params: { sold: string }) => void;
  }>();
  const params = useLocalSearchParams<{ sold?: string }>();
  const [justSold, setJustSold] = useUrgentState<{ saleId: string; known?: SaleHistory | null } | null>(null);
  const sold = justSold ?? (params.sold ? { saleId: params.sold } : null);

  function showReceipt(saleId: string, known: SaleHistory | null) {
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
