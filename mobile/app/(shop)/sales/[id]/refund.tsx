import { readSale } from '@point-sale/till/sales/history';
import { useLocalSearchParams } from 'expo-router';
import { RefundForm } from '@/components/sales/RefundForm';
import { Loaded } from '@/components/shared/Loaded';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function RefundScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTillQuery(readSale, id)}>
      {(history) => <RefundForm key={history.sale.id} history={history} />}
    </Loaded>
  );
}
