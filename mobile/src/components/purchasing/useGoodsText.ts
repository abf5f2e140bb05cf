import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { Pack } from '@point-sale/core/purchasing/schemas';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';

/** Words for goods that may come in packs. */
export function useGoodsText() {
  const { t } = useTranslation();
  const { cost, quantity } = useShop().formats;
  return {
    /** "$2.50 each", or "$10.00 per 24". */
    price: ({ packCost, packSize }: Pack) =>
      packSize === ONE_UNIT
        ? t('{{cost}} each', { cost: cost(packCost) })
        : t('{{cost}} per {{size}}', { cost: cost(packCost), size: quantity(packSize) }),
    progress: (received: number, ordered: number) =>
      t('{{received}} of {{ordered}}', { received: quantity(received), ordered: quantity(ordered) }),
  };
}
