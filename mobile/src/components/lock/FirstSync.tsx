import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Gateway } from '@/components/auth/Gateway';
import { SyncState } from '@/components/navigation/SyncState';
import { Button } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { noteActivity } from '@/lib/activity';
import { signOutByHand, type OpenTill } from '@/stores/session';

export function FirstSync({ sync }: Pick<OpenTill, 'sync'>) {
  const { t } = useTranslation();
  const progress = useStore(sync.status, (status) => status.progress);
  // Whoever has waited for this is about to unlock, and the rest of the download must give way to them.
  useEffect(() => noteActivity, []);
  return (
    <Gateway
      headline={t('Almost there')}
      tagline={t('This tablet keeps its own copy of the shop, so that it can sell offline.')}
      title={t('Downloading your shop')}
    >
      <Progress label={t('Downloading your shop')} value={progress} />
      <SyncState sync={sync} />
      <Button variant="outline" label={t('Sign out')} onPress={() => void signOutByHand()} />
    </Gateway>
  );
}
