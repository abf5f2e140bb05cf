import { readSaleToRefund } from '@point-sale/till/sales/history';
import { useLocalSearchParams } from 'expo-router';
import { RefundForm } from '@/components/sales/RefundForm';
import { Loaded } from '@/components/shared/Loaded';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function RefundScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTillQuery(readSaleToRefund, id)}>
      {(sold) => <RefundForm key={sold.history.sale.id} {...sold} />}
    </Loaded>
  );
}
