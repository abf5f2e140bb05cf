import { viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { useLocalSearchParams } from 'expo-router';
import { OrderEditor } from '@/components/purchasing/OrderEditor';
import { PurchaseScreen } from '@/components/purchasing/PurchaseScreen';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function EditOrderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PurchaseScreen query={useTillQuery(viewPurchase, id)}>
      {(purchase) => <OrderEditor key={purchase.id} purchase={purchase} vendorId={purchase.vendorId} />}
    </PurchaseScreen>
  );
}
