import { DEFAULT_UNIT } from '@point-sale/core/catalog/schemas';
import { quantityLabel } from '@point-sale/till/receipts/wording';
import { useWording } from '@/hooks/useWording';

export function useStockText() {
  const wording = useWording();
  /** "1.5 kg", or just "3" for goods that are counted. */
  const withUnit = (qty: number, unit: string) => quantityLabel({ qty, unit }, wording);
  return {
    withUnit,
    /** For a row, where a bare number would say nothing: "1.5 kg", or "3 in stock". */
    held(qty: number, unit: string) {
      const quantity = withUnit(qty, unit);
      return unit === DEFAULT_UNIT ? wording.t('{{quantity}} in stock', { quantity }) : quantity;
    },
    change: (delta: number) => `${delta > 0 ? '+' : ''}${wording.formats.quantity(delta)}`,
  };
}
