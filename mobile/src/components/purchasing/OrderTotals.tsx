import { sumBy } from '@point-sale/core/money/arithmetic';
import { withoutTax, type TaxedLine } from '@point-sale/core/tax/line-tax';
import { summarizeTax } from '@point-sale/core/tax/summary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureLine } from '@/components/ui/Figures';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { SIDE_PANE_FROM } from './LinesLayout';

interface OrderTotalsProps {
  lines: readonly TaxedLine[];
  label?: string;
  /** It stays in view, so the taxes show only where they take no room from the lines. */
  pinned?: boolean;
}

export function OrderTotals({ lines, label, pinned }: OrderTotalsProps) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { width, isShort } = useLayout();
  const taxes =
    pinned && (width < SIDE_PANE_FROM || isShort) ? [] : summarizeTax(lines).filter(({ tax }) => tax > 0);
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
