import { userPassword } from '@point-sale/core/access/api';
import type { User } from '@point-sale/core/access/schemas';
import { checkPassword } from '@point-sale/till/access/pin-reset';
import type { Till } from '@point-sale/till/till';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/auth/PasswordField';
import { Submit } from '@/components/form/Form';
import { Text } from '@/components/ui/Text';
import { useZodForm } from '@/hooks/useZodForm';
import { startPinReset } from '@/stores/session';

/** Leads to choosing a PIN for one user, by that user's own password. */
export function ForgotPin({ till, user }: { till: Till; user: User }) {
  const { t } = useTranslation();
  const name = user.displayName;
  const form = useZodForm(userPassword, { userId: user.id, password: '' }, async (proof) => {
    await checkPassword(till, proof);
    startPinReset(proof);
  });

  if (user.role === 'cashier')
    return <Text>{t('Ask a manager to set a new PIN for {{name}}, in Users & roles.', { name })}</Text>;
  return (
    <>
      <PasswordField
        form={form}
        name="password"
        label={t('Password')}
        hint={t('The one that {{name}} signs in with. This needs a connection.', { name })}
        autoFocus
      />
      <Submit form={form} submitLabel={t('Continue')} />
    </>
  );
}
