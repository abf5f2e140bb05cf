import { kinds } from '@point-sale/core/log/kinds';
import type { UnsyncedChange } from '@point-sale/till/syncing/unsynced';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { formatDateTime } from '@/lib/dates';

export function ChangeRow({ change, onPress }: { change: UnsyncedChange; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formats, store } = useShop();
  const { kind, title, amount, at, madeBy, failure, counts, waiting } = change;
  return (
    <Row
      title={[t(kinds[kind].label), title].filter(Boolean).join(' ')}
      subtitle={[formatDateTime(at, store.timeZone), madeBy].filter(Boolean).join(' · ')}
      figure={amount === null ? undefined : formats.money(amount)}
      badges={
        <>
          {waiting && <Badge tone="warning" label={t('Waits for a failed change')} />}
          {!counts && <Badge label={t('Not counted')} />}
          {!!failure && (
            <Text variant="small" tone="danger" className="w-full">
              {t(failure)}
            </Text>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}

export function MoreChanges({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count <= 0) return null;
  return (
    <Text variant="small" tone="subtle" className="p-3">
      {t('And {{count}} more', { count })}
    </Text>
  );
}
