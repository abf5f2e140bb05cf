import { FilingSetUp } from '@/components/filing/FilingSetUp';
import { ReturnList } from '@/components/filing/ReturnList';
import { useShop } from '@/hooks/useShop';

export default function TaxReturns() {
  const { filingRhythm } = useShop().business;
  return filingRhythm ? <ReturnList rhythm={filingRhythm} /> : <FilingSetUp />;
}
