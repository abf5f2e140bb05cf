import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { RefillSheet, SignInAgainSheet } from './RefillSheets';

function useRefillCommand() {
  const { serverUrl } = useShop().operator.till.session;
  return ['point-sale refill', ...(/point-sale-\w+\.local/.exec(serverUrl) ?? [])].join(' ');
}

/** The two ways back, once the server answers that it has no record of this tablet. */
export function ForgottenByServer() {
  const { t } = useTranslation();
  const { user } = useShop();
  const command = useRefillCommand();
  const [sheet, setSheet] = useState<'refill' | 'signIn' | null>(null);
  const close = () => setSheet(null);
  const isForgotten = useSyncStatus(({ connection }) => connection === 'unknownTablet');
  if (!isForgotten && !sheet) return null;

  return (
    <Section title={t('Reconnect')}>
      <Banner
        tone="warning"
        text={t(
          'The server has no record of this tablet. Keep selling, and do not sign out: everything is saved here.',
        )}
      />
      <Text variant="small">
        {t(
          'If the server was restored from a backup, or refilled from another tablet, sign in again. This tablet then adds what it holds.',
        )}
      </Text>
      <Button className="self-start" label={t('Sign in again')} onPress={() => setSheet('signIn')} />
      <Text variant="small">
        {t(
          'If the server is new and there is no backup, run “{{command}}” on it. An owner then types its code here.',
          { command },
        )}
      </Text>
      {user.role === 'owner' && (
        <Button
          variant="outline"
          className="self-start"
          label={t('Refill the server')}
          onPress={() => setSheet('refill')}
        />
      )}
      {sheet === 'refill' && <RefillSheet onClose={close} />}
      {sheet === 'signIn' && <SignInAgainSheet onClose={close} />}
    </Section>
  );
}

export function IfServerIsLost() {
  const { t } = useTranslation();
  const command = useRefillCommand();
  if (useSyncStatus(({ connection }) => connection !== 'offline')) return null;
  return (
    <Section title={t('If the server is lost for good')}>
      <Text variant="small" tone="subtle">
        {t(
          'Do not sign out. Install Point Sale on another computer, and run “point-sale restore FILE” there. With no backup, run “{{command}}” and follow its steps: the tablets fill it again.',
          { command },
        )}
      </Text>
    </Section>
  );
}
