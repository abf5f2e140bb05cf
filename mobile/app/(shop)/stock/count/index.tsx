import { readCountProgress } from '@point-sale/till/stock/count-queries';
import { Counting } from '@/components/count/Counting';
import { StartCount } from '@/components/count/StartCount';
import { Loaded } from '@/components/shared/Loaded';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function CountStock() {
  return (
    <Loaded query={useTillQuery(readCountProgress)}>
      {(progress) => (progress.sheet ? <Counting progress={progress} /> : <StartCount />)}
    </Loaded>
  );
}
