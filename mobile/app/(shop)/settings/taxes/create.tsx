import { readUsualRate } from '@point-sale/till/tax/question';
import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '@/components/shared/Loaded';
import { NewRate } from '@/components/taxes/NewRate';
import { taxShapes } from '@/constants/tax-shapes';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function CreateRate() {
  const { shape = '' } = useLocalSearchParams<{ shape?: string }>();
  return (
    <Loaded query={useTillQuery(readUsualRate)}>
      {(usual) => <NewRate shape={taxShapes[shape]} usual={usual} />}
    </Loaded>
  );
}
