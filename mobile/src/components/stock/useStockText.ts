import { quantityLabel } from '@point-sale/till/receipts/wording';
import { useWording } from '@/hooks/useWording';

export function useStockText() {
  const wording = useWording();
  return {
    /** "1.5 kg", or just "3" for goods that are counted. */
    withUnit: (qty: number, unit: string) => quantityLabel({ qty, unit }, wording),
    change: (delta: number) => `${delta > 0 ? '+' : ''}${wording.formats.quantity(delta)}`,
  };
}
