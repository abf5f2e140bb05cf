import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Gateway } from '@/components/auth/Gateway';
import { SyncState } from '@/components/navigation/SyncState';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { lock, signOutByHand, type OpenTill } from '@/stores/session';

export function StoreClosed({ open: { till, sync } }: { open: OpenTill }) {
  const { t } = useTranslation();
  const { run, busy } = useAction(signOutByHand);
  useEffect(lock, []);
  return (
    <Gateway
      headline={t('Closed')}
      tagline={t('Its records are kept, and its last sales are still sent.')}
      title={t('This store was deactivated')}
    >
      <Text>
        {t(
          'The till opens again once an owner reactivates it, or gives {{email}} another store. To use another account, sign out.',
          { email: till.session.email },
        )}
      </Text>
      <SyncState sync={sync} />
      <Button variant="outline" label={t('Sign out')} busy={busy} onPress={run} />
    </Gateway>
  );
}
