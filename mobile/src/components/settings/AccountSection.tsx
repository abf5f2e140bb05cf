import { changePasswordRequest } from '@point-sale/core/access/api';
import { changePassword } from '@point-sale/till/access/accounts';
import { countUnsynced } from '@point-sale/till/syncing/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { confirm, notify } from '@/stores/feedback';
import { signOutByHand } from '@/stores/session';
import { AccountPassword, NewPassword } from './AccountPassword';

function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const form = useZodForm(
    changePasswordRequest,
    { password: '', newPassword: '', signOutOthers: false },
    async (request) => {
      await changePassword(operator, request);
      onClose();
      notify(t('Password changed.'));
    },
  );
  return (
    <FormSheet title={t('Change password')} form={form} onClose={onClose}>
      <AccountPassword form={form} />
      <NewPassword form={form} replaces />
    </FormSheet>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const { till } = useShop().operator;
  const isCutOff = useSyncStatus(
    ({ connection }) => connection === 'offline' || connection === 'unknownTablet',
  );
  const [changingPassword, setChangingPassword] = useState(false);

  const leave = useAction(async () => {
    const { pending, failed } = await countUnsynced(till.db);
    const count = pending + failed;
    const message =
      count > 0
        ? t(
            '{{count}} changes have not reached the server. They stay on this tablet, and are sent after the next sign-in.',
            {
              count,
              defaultValue_one:
                '1 change has not reached the server. It stays on this tablet, and is sent after the next sign-in.',
            },
          )
        : t('Nobody can sell here until an owner or a manager signs in again.');
    const refillWarning = t('If the server is lost, stay signed in: only a signed-in tablet can refill it.');
    if (
      !(await confirm({
        title: t('Sign this tablet out?'),
        message: isCutOff ? `${message} ${refillWarning}` : message,
        confirmLabel: t('Sign out'),
        danger: true,
      }))
    )
      return;
    await signOutByHand();
  });

  return (
    <Section title={t('Account')}>
      <Text tone="subtle">
        {t('This is tablet {{letters}}, signed in as {{email}}.', {
          letters: till.session.letters,
          email: till.session.email,
        })}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <Button variant="outline" label={t('Change password')} onPress={() => setChangingPassword(true)} />
        <Button variant="danger" label={t('Sign out')} busy={leave.busy} onPress={leave.run} />
      </View>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Section>
  );
}
