import { ratePct } from '@point-sale/core/tax/line-tax';
import type { AppliedRate, TaxPart } from '@point-sale/core/tax/schemas';
import { partLabel } from '@point-sale/till/receipts/wording';
import { useTranslation } from 'react-i18next';
import { useWording } from '@/hooks/useWording';

export function useRateText() {
  const { t } = useTranslation();
  const wording = useWording();
  const parts = (list: TaxPart[]) => list.map((part) => partLabel(part, wording)).join(' + ');
  return {
    parts,
    /** "VAT 20%", without repeating a percentage that is in the name. */
    name: (rate: AppliedRate) => partLabel({ name: rate.name, pct: ratePct(rate) }, wording),
    how(rate: AppliedRate) {
      if (rate.kind !== 'standard') return rate.kind === 'zero' ? t('Zero-rated') : t('Exempt');
      const how = rate.inclusive ? t('Included in the price') : t('Added at the till');
      return rate.parts.length > 1 ? `${parts(rate.parts)} · ${how}` : how;
    },
    reach: (count: number) => t('{{count}} products', { count, defaultValue_one: '1 product' }),
  };
}
