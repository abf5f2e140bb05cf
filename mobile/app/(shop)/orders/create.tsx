import { useLocalSearchParams } from 'expo-router';
import { OrderEditor } from '@/components/purchasing/OrderEditor';

export default function CreateOrderScreen() {
  const { vendorId } = useLocalSearchParams<{ vendorId?: string }>();
  return <OrderEditor purchase={null} vendorId={vendorId ?? null} />;
}
