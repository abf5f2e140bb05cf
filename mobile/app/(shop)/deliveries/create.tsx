import { Receive } from '@/components/purchasing/Receive';

export default function CreateDeliveryScreen() {
  return <Receive orderId={null} />;
}
