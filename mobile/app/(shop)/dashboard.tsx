import { readDashboard } from '@point-sale/till/reports/dashboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertChips } from '@/components/dashboard/AlertChips';
import { CashierTable } from '@/components/dashboard/CashierTable';
import { Headline } from '@/components/dashboard/Headline';
import { MethodPie } from '@/components/dashboard/MethodPie';
import { TopProducts } from '@/components/dashboard/TopProducts';
import { TrendChart } from '@/components/dashboard/TrendChart';
import { TaxOwed } from '@/components/filing/TaxOwed';
import { BackupWarning } from '@/components/recovery/LastBackup';
import { ScopePicker, useReportScope } from '@/components/reports/ScopePicker';
import { ServerClockWarning } from '@/components/settings/ClockWarning';
import { EmptyState } from '@/components/shared/EmptyState';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { FailedElsewhere } from '@/components/sync/SyncWarnings';
import { TaxQuestion } from '@/components/taxes/TaxQuestion';
import { PinWarnings } from '@/components/users/PinWarnings';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function Dashboard() {
  const { t } = useTranslation();
  const { scope, picker } = useReportScope('Today');
  const query = useTillQuery(readDashboard, scope);
  return (
    <Screen title={t('Dashboard')} width="full" actions={<ScopePicker {...picker} />}>
      <ServerClockWarning />
      <PinWarnings />
      <TaxQuestion />
      <FailedElsewhere />
      <BackupWarning />
      <Loaded query={query}>
        {(figures) => (
          <>
            <Headline figures={figures} range={scope.range} />
            <AlertChips />
            <TaxOwed />
            {figures.trend.points.some(({ revenue }) => revenue !== 0) && (
              <TrendChart trend={figures.trend} />
            )}
            {figures.cashiers.length === 0 ? (
              <EmptyState
                icon="bar-chart-2"
                title={t('No sales in this range')}
                message={t(
                  'Sales from every tablet show here as they are made. Open checkout, or choose other dates.',
                )}
              />
            ) : (
              <View className="gap-8 lg:flex-row">
                <View className="gap-8 lg:flex-1">
                  <MethodPie byMethod={figures.byMethod} />
                  <CashierTable cashiers={figures.cashiers} />
                </View>
                <View className="lg:flex-1">
                  <TopProducts scope={scope} />
                </View>
              </View>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
