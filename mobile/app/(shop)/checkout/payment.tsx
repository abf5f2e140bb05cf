import { WithCart } from '@/components/checkout/WithCart';
import { Payment } from '@/components/payment/Payment';

export default function PaymentScreen() {
  return (
    <WithCart>
      <Payment />
    </WithCart>
  );
}
