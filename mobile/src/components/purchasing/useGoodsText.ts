import { HUNDRED_PERCENT, ONE_UNIT, roundToStep, scale } from '@point-sale/core/money/arithmetic';
import { costOfPack } from '@point-sale/core/purchasing/packs';
import type { Pack } from '@point-sale/core/purchasing/schemas';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';

/** Words for goods that may come in packs. */
export function useGoodsText() {
  const { t } = useTranslation();
  const { cost, quantity, percent } = useShop().formats;
  const roughPercent = (value: number) => percent(roundToStep(value, HUNDRED_PERCENT / 1000));
  return {
    /** "+4.2%". Nothing for a cost that has not moved, or was none. */
    rise: (from: number, to: number) =>
      from > 0 && to !== from
        ? `${to > from ? '+' : ''}${roughPercent(scale(to - from, HUNDRED_PERCENT, from))}`
        : undefined,
    /** "$2.50 each", or "$10.00 per 24". */
    price: ({ packCost, packSize }: Pack) =>
      packSize === ONE_UNIT
        ? t('{{cost}} each', { cost: cost(packCost) })
        : t('{{cost}} per {{size}}', { cost: cost(packCost), size: quantity(packSize) }),
    /** Nothing for a pack of one, whose cost says it already. */
    unitPrice: (pack: Pack) =>
      pack.packSize === ONE_UNIT ? undefined : t('{{cost}} each', { cost: cost(costOfPack(pack)) }),
    costLabel: (packSize = ONE_UNIT) => (packSize === ONE_UNIT ? t('Cost') : t('Cost per pack')),
    progress: (received: number, ordered: number) =>
      t('{{received}} of {{ordered}}', { received: quantity(received), ordered: quantity(ordered) }),
  };
}
