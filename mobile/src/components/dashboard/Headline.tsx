import type { DayRange } from '@point-sale/core/time/days';
import type { Dashboard } from '@point-sale/till/reports/dashboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { switchTo } from '@/components/navigation/TabBar';
import { HeroFigure } from '@/components/reports/HeroFigure';
import { StatGrid } from '@/components/reports/StatGrid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useShop } from '@/hooks/useShop';
import { formatRange } from '@/lib/dates';

export function Headline({ figures, range }: { figures: Dashboard; range: DayRange }) {
  const { t } = useTranslation();
  const { money, percent } = useShop().formats;
  const { revenue, grossProfit, margin, saleCount, averageTicket } = figures;
  return (
    <>
      <View className="gap-5 md:flex-row md:items-center md:gap-6">
        <View className="md:flex-1">
          <HeroFigure label={t('Revenue')} value={money(revenue)} caption={formatRange(range)} />
        </View>
        <Touchable
          label={t('Open checkout')}
          onPress={() => switchTo('/checkout')}
          className="flex-row items-center justify-between gap-4 bg-primary p-5 md:w-2/5 md:max-w-[420px] md:p-8"
        >
          <Text variant="heading" tone="inverse" role={undefined} className="shrink">
            {t('Open checkout')}
          </Text>
          <Icon name="arrow-right" size={28} tone="inverse" />
        </Touchable>
      </View>
      <StatGrid
        stats={[
          { label: t('Gross profit'), value: money(grossProfit) },
          { label: t('Margin'), value: margin === null ? '—' : percent(margin) },
          { label: t('Sales'), value: String(saleCount) },
          { label: t('Average ticket'), value: averageTicket === null ? '—' : money(averageTicket) },
        ]}
      />
    </>
  );
}
