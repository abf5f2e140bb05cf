import { readRate } from '@point-sale/till/tax/set-up';
import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '@/components/shared/Loaded';
import { RateEditor } from '@/components/taxes/RateEditor';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function EditRate() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTillQuery(readRate, id)}>{(rate) => <RateEditor key={rate.id} rate={rate} />}</Loaded>
  );
}
