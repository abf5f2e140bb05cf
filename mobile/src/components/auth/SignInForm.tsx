import { loginRequest } from '@point-sale/core/access/api';
import { logIn } from '@point-sale/till/access/session';
import { useTranslation } from 'react-i18next';
import { Submit } from '@/components/form/Form';
import { useZodForm } from '@/hooks/useZodForm';
import { device } from '@/platform/device';
import { savePreferences } from '@/stores/preferences';
import { signIn } from '@/stores/session';
import { accountDefaults, AccountFields, serverUrlField } from './AccountFields';

const schema = loginRequest.pick({ email: true, password: true }).extend({ serverUrl: serverUrlField });

export function SignInForm() {
  const { t } = useTranslation();
  const form = useZodForm(schema, accountDefaults(), async ({ serverUrl, ...account }) => {
    const session = await logIn(device, serverUrl, account);
    await savePreferences({ serverAddress: serverUrl, email: account.email });
    await signIn(session);
  });
  return (
    <>
      <AccountFields form={form} />
      <Submit form={form} submitLabel={t('Sign in')} />
    </>
  );
}
