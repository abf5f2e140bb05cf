import { approveFailed, retryFailed } from '@point-sale/till/syncing/failed';
import { listUnsynced } from '@point-sale/till/syncing/unsynced';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { confirm } from '@/stores/feedback';
import { ChangeRow, MoreChanges } from './ChangeRow';
import { FailedChangeSheet } from './FailedChangeSheet';

const SHOWN = 50;

function ResendAll({ approvableIds }: { approvableIds: string[] }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const count = approvableIds.length;
  const retry = useAction(() => retryFailed(operator));
  const approve = useAction(async () => {
    const question = {
      title: t('Approve {{count}} changes?', { count }),
      message: t('They are sent again under your authority, and still name who made them.'),
      confirmLabel: t('Approve'),
    };
    if (await confirm(question)) await approveFailed(operator, approvableIds);
  });
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button variant="outline" label={t('Retry all')} busy={retry.busy} onPress={retry.run} />
      {count > 1 && (
        <Button variant="outline" label={t('Approve {{count}} changes', { count })} onPress={approve.run} />
      )}
    </View>
  );
}

export function FailedChanges() {
  const { t } = useTranslation();
  const total = useSyncStatus(({ failed }) => failed);
  const query = useTillQuery(listUnsynced, 'failed', SHOWN);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = query.data?.find(({ id }) => id === openId);
  return (
    <Section title={t('Failed changes')}>
      <Loaded query={query}>
        {(changes) => (
          <>
            <Text variant="small" tone="subtle">
              {changes.length === 0
                ? t('None. A change that the server refuses is kept and listed here.')
                : t('The server refused these. Open one to retry, approve or withdraw it.')}
            </Text>
            <View>
              {changes.map((change) => (
                <ChangeRow key={change.id} change={change} onPress={() => setOpenId(change.id)} />
              ))}
              <MoreChanges count={total - SHOWN} />
            </View>
            {changes.length > 1 && (
              <ResendAll
                approvableIds={changes
                  .filter(({ counts, mayResolve }) => counts && mayResolve)
                  .map(({ id }) => id)}
              />
            )}
          </>
        )}
      </Loaded>
      {open && <FailedChangeSheet change={open} onClose={() => setOpenId(null)} />}
    </Section>
  );
}
