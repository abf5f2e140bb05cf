import { useLocalSearchParams } from 'expo-router';
import { Receive } from '@/components/purchasing/Receive';

export default function ReceiveOrderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Receive orderId={id} />;
}
