import { countAlerts, listAlerts, reorderAlerts } from '@point-sale/till/alerts/alerts';
import { reorderProduct } from '@point-sale/till/purchasing/reorder';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { alertCounts } from '@/components/alerts/alert-counts';
import { AlertRow } from '@/components/alerts/AlertRow';
import { NotificationAccess } from '@/components/alerts/NotificationAccess';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Screen } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { usePagedQuery, useTillQuery } from '@/hooks/useTillQuery';
import { notify } from '@/stores/feedback';

export default function Alerts() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { gutter } = useLayout();
  const alerts = usePagedQuery(listAlerts, {});
  const { data: { low, out } = { low: 0, out: 0 } } = useTillQuery(countAlerts);
  const any = low + out > 0;
  const reorder = useAction(async (id: string) =>
    router.push(`/orders/${await reorderProduct(operator, id)}/edit`),
  );
  const reorderAll = useAction(async () => {
    if ((await reorderAlerts(operator)).length > 0) router.push('/orders?status=draft');
    else notify(t('Enough of each is on order already.'));
  });

  return (
    <Screen
      fill
      width="list"
      back="/menu"
      title={t('Alerts')}
      subtitle={any ? alertCounts({ low, out }) : undefined}
      actions={any && <Button label={t('Reorder all')} busy={reorderAll.busy} onPress={reorderAll.run} />}
    >
      <List
        query={alerts}
        header={<NotificationAccess />}
        contentContainerStyle={{ paddingBottom: gutter }}
        renderRow={(alert) => (
          <View className="px-4 md:px-6">
            <AlertRow alert={alert} onReorder={() => reorder.run(alert.id)} />
          </View>
        )}
        empty={
          <EmptyState
            icon="bell"
            title={t('Nothing is running low')}
            message={t('A product appears here when its stock falls to its reorder level.')}
          />
        }
      />
    </Screen>
  );
}
