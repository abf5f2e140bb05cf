import type { DayRange } from '@point-sale/core/time/days';
import { readDrawerTotals } from '@point-sale/till/reports/takings';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

/** What the drawer should hold. Each method's figure is after refunds. */
export function DrawerTotals(filter: { range: DayRange; cashierId: string | null }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { data: totals } = useTillQuery(readDrawerTotals, filter);
  if (!totals) return null;
  const figures = [
    {
      label: t('{{count}} sales', { count: totals.saleCount, defaultValue_one: '1 sale' }),
      amount: totals.revenue,
    },
    ...totals.byMethod.map(({ method, amount }) => ({ label: t(methodLabels[method]), amount })),
    { label: t('Refunds'), amount: totals.refunded },
    ...(totals.refused > 0 ? [{ label: t('Refused refunds'), amount: totals.refused }] : []),
    { label: t('Discounts'), amount: totals.discounts },
  ];
  return (
    <View role="region" aria-label={t('Totals')} className="border-b border-rule">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
        tabIndex={0}
      >
        {figures.map(({ label, amount }, index) => (
          <View
            key={label}
            className={`grow px-4 py-3 md:px-6 ${index === 0 ? 'bg-muted' : 'border-l border-rule'}`}
          >
            <Text variant="tag" tone="subtle">
              {label}
            </Text>
            <Text variant="figure">{formats.money(amount)}</Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
