import { useTranslation } from 'react-i18next';
import { DuplicateCodes } from '@/components/products/DuplicateCodes';
import { ForgottenByServer, IfServerIsLost } from '@/components/recovery/LostServer';
import { RepairReport } from '@/components/recovery/RepairReport';
import { Screen } from '@/components/shared/Screen';
import { FailedChanges } from '@/components/sync/FailedChanges';
import { PendingChanges } from '@/components/sync/PendingChanges';
import { Repair } from '@/components/sync/Repair';
import { SyncNowButton, SyncOverview } from '@/components/sync/SyncOverview';
import { Withdrawals } from '@/components/sync/Withdrawals';
import { useShop } from '@/hooks/useShop';

export default function Sync() {
  const { t } = useTranslation();
  const { letters, serverUrl } = useShop().operator.till.session;
  return (
    <Screen
      title={t('Sync')}
      subtitle={t('Tablet {{letters}} · {{serverUrl}}', { letters, serverUrl })}
      back="/settings"
      width="list"
      actions={<SyncNowButton />}
    >
      <ForgottenByServer />
      <RepairReport />
      <SyncOverview />
      <FailedChanges />
      <DuplicateCodes />
      <PendingChanges />
      <Withdrawals />
      <IfServerIsLost />
      <Repair />
    </Screen>
  );
}
