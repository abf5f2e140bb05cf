import { ratePct } from '@point-sale/core/tax/line-tax';
import type { AppliedRate, TaxPart } from '@point-sale/core/tax/schemas';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';

export function useRateText() {
  const { t } = useTranslation();
  const { percent } = useShop().formats;
  const parts = (list: TaxPart[]) => list.map(({ name, pct }) => `${name} ${percent(pct)}`).join(' + ');
  return {
    parts,
    /** "VAT 20%", without repeating a percentage that is in the name. */
    name(rate: AppliedRate) {
      const pct = percent(ratePct(rate));
      return rate.name.includes(pct) ? rate.name : `${rate.name} ${pct}`;
    },
    how(rate: AppliedRate) {
      if (rate.kind !== 'standard') return rate.kind === 'zero' ? t('Zero-rated') : t('Exempt');
      const how = rate.inclusive ? t('Included in the price') : t('Added at the till');
      return rate.parts.length > 1 ? `${parts(rate.parts)} · ${how}` : how;
    },
    reach: (count: number) => t('{{count}} products', { count, defaultValue_one: '1 product' }),
  };
}
