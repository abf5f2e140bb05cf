import { readSale } from '@point-sale/till/sales/history';
import { useLocalSearchParams } from 'expo-router';
import { WithCart } from '@/components/checkout/WithCart';
import { SaleDone } from '@/components/receipt/SaleDone';
import { Loaded } from '@/components/shared/Loaded';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function SaleDoneScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithCart>
      <Loaded query={useTillQuery(readSale, id)}>{(history) => <SaleDone history={history} />}</Loaded>
    </WithCart>
  );
}
