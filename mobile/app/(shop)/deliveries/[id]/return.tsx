import { viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { useLocalSearchParams } from 'expo-router';
import { PurchaseScreen } from '@/components/purchasing/PurchaseScreen';
import { ReturnForm } from '@/components/purchasing/ReturnForm';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function ReturnScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: purchase, error, refetch } = useTillQuery(viewPurchase, id);
  const delivery = purchase && (purchase.deliveries.find((made) => made.id === id) ?? null);
  return (
    <PurchaseScreen query={{ data: delivery, error, refetch }}>
      {(found) => <ReturnForm key={found.id} delivery={found} />}
    </PurchaseScreen>
  );
}
