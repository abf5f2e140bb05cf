import { sumBy } from '@point-sale/core/money/arithmetic';
import { withoutTax, type TaxedLine } from '@point-sale/core/tax/line-tax';
import { summarizeTax } from '@point-sale/core/tax/summary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureLine } from '@/components/ui/Figures';
import { useShop } from '@/hooks/useShop';

export function OrderTotals({ lines, label }: { lines: readonly TaxedLine[]; label?: string }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const taxes = summarizeTax(lines);
  return (
    <View>
      {taxes.length > 0 && <FigureLine label={t('Without tax')} value={money(sumBy(lines, withoutTax))} />}
      {taxes.map(({ rate, tax }) => (
        <FigureLine key={rate.id} label={rate.name} value={money(tax)} />
      ))}
      <FigureLine total label={label ?? t('Total')} value={money(sumBy(lines, ({ total }) => total))} />
    </View>
  );
}
