import { listUnsynced } from '@point-sale/till/syncing/unsynced';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { useSyncStatus } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { ChangeRow, MoreChanges } from './ChangeRow';

const SHOWN = 10;

export function PendingChanges() {
  const { t } = useTranslation();
  const total = useSyncStatus(({ pending }) => pending);
  const { data: changes = [] } = useTillQuery(listUnsynced, 'pending', SHOWN);
  if (changes.length === 0) return null;
  return (
    <Section title={t('Waiting to be sent')}>
      <View>
        {changes.map((change) => (
          <ChangeRow key={change.id} change={change} />
        ))}
        <MoreChanges count={total - SHOWN} />
      </View>
    </Section>
  );
}
