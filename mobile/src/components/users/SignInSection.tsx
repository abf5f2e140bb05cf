import { setAccountRequest } from '@point-sale/core/access/api';
import type { User } from '@point-sale/core/access/schemas';
import { giveSignIn, readSignIn } from '@point-sale/till/access/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { AccountPassword, NewPassword } from '@/components/settings/AccountPassword';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useZodForm } from '@/hooks/useZodForm';
import { errorText } from '@/lib/errors';
import { notify } from '@/stores/feedback';

function SignInSheet({ user, email, onClose }: { user: User; email: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, sync } = useShop();
  const form = useZodForm(
    setAccountRequest,
    { userId: user.id, email, newPassword: '', password: '', signOutOthers: false },
    async (request) => {
      // The server must have the user before it can give them a sign-in.
      await sync.syncNow();
      await giveSignIn(operator, request);
      onClose();
      notify(t('{{name}} can now sign tablets in.', { name: user.displayName }));
    },
  );
  return (
    <FormSheet title={t('Sign-in for {{name}}', { name: user.displayName })} form={form} onClose={onClose}>
      <TextField form={form} name="email" label={t('E-mail')} inputMode="email" autoCapitalize="none" />
      <NewPassword form={form} replaces={email !== ''} />
      <AccountPassword form={form} />
    </FormSheet>
  );
}

export function SignInSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useTillQuery(readSignIn, user.id);
  const [editing, setEditing] = useState(false);
  const close = () => {
    setEditing(false);
    void refetch();
  };
  return (
    <Section title={t('Sign-in')}>
      <Text tone="subtle">
        {error
          ? errorText(error)
          : (data?.email ?? t('With an e-mail and password, they can sign a tablet in to their stores.'))}
      </Text>
      <Button
        variant="outline"
        className="self-start"
        label={data?.email ? t('Replace sign-in') : t('Give a sign-in')}
        onPress={() => setEditing(true)}
      />
      {editing && <SignInSheet user={user} email={data?.email ?? ''} onClose={close} />}
    </Section>
  );
}
