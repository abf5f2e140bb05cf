import { useTranslation } from 'react-i18next';
import { Gateway } from '@/components/auth/Gateway';
import { SyncState } from '@/components/navigation/SyncState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/errors';
import { useRepair } from '@/stores/repair';
import { useSession, type OpenTill } from '@/stores/session';
import { useRepairReport } from './RepairReport';
import { leaveRepair, runRepair } from './run-repair';

function Repaired({ open }: { open: OpenTill }) {
  const { t } = useTranslation();
  const report = useRepairReport(open);
  return (
    <Gateway
      headline={t('Repaired')}
      tagline={t('The damaged file is kept on this tablet. This report stays under Settings, Sync.')}
      title={t('What the repair found')}
    >
      {report && <Banner {...report} />}
      <SyncState sync={open.sync} />
      <Button large label={t('Continue')} onPress={() => useRepair.setState({ stage: null })} />
    </Gateway>
  );
}

/** Anyone may repair: the damage can be what keeps them from unlocking. */
export function RepairScreen() {
  const { t } = useTranslation();
  const { stage, progress, error } = useRepair();
  const open = useSession((session) => session.open);
  if (stage === 'done' && open) return <Repaired open={open} />;

  return (
    <Gateway
      headline={t('Repair needed')}
      tagline={t('Whatever had synced is safe on the server.')}
      title={t("This tablet's data is damaged")}
    >
      <Text>
        {t(
          'A repair keeps the damaged file, saves all that it can read, and downloads the rest. It then tells you what it could not save.',
        )}
      </Text>
      {!!error && <Banner tone="danger" text={errorText(error)} />}
      {stage === 'running' ? (
        <Progress label={t('Repairing')} value={progress} />
      ) : (
        <Button large label={t('Repair')} onPress={runRepair} />
      )}
      {!!error && <Button variant="outline" label={t('Open the till as it is')} onPress={leaveRepair} />}
    </Gateway>
  );
}
