import { useLocalSearchParams } from 'expo-router';
import { NewRate } from '@/components/taxes/NewRate';
import { taxShapes } from '@/constants/tax-shapes';

export default function CreateRate() {
  const { shape = '' } = useLocalSearchParams<{ shape?: string }>();
  return <NewRate shape={taxShapes[shape]} />;
}
