import { FilingSetUp } from '@/components/filing/FilingSetUp';
import { NextReturn } from '@/components/filing/NextReturn';
import { useShop } from '@/hooks/useShop';

export default function NextTaxReturn() {
  return useShop().business.filingRhythm ? <NextReturn /> : <FilingSetUp />;
}
