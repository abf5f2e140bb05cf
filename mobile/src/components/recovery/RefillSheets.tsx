import { loginRequest } from '@point-sale/core/access/api';
import { refillForm } from '@point-sale/core/sync/refill';
import { refillServer, signInAgain } from '@point-sale/till/syncing/lost-server';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { accountDefaults, AccountFields } from '@/components/auth/AccountFields';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { signIn } from '@/stores/session';

const unchanged = { serverUrl: z.string() };
const refillSchema = refillForm.extend(unchanged);
const signInSchema = loginRequest.pick({ email: true, password: true }).extend(unchanged);

export function RefillSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, user } = useShop();
  const { accountId, email } = operator.till.session;
  const lacksHistory = useSyncStatus(({ history }) => history !== null);
  const blank = { ...accountDefaults(), code: '', email: accountId === user.id ? email : '' };
  const form = useZodForm(refillSchema, blank, async (typed) => signIn(await refillServer(operator, typed)));
  return (
    <FormSheet title={t('Refill the server')} form={form} submitLabel={t('Refill')} onClose={onClose}>
      {lacksHistory && (
        <Banner
          tone="warning"
          text={t(
            'This tablet may lack some past sales. Refill from another if you can, or they will be missing until one signs in again.',
          )}
        />
      )}
      <TextField form={form} name="code" label={t('Refill code')} inputMode="numeric" />
      <Text variant="small" tone="subtle">
        {t(
          'Sign-ins were lost with the server. Choose a new one for {{name}}, and give managers theirs again under Users.',
          {
            name: user.displayName,
          },
        )}
      </Text>
      <AccountFields form={form} isNew keepServer />
    </FormSheet>
  );
}

export function SignInAgainSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { till } = useShop().operator;
  const blank = { ...accountDefaults(), email: till.session.email };
  const form = useZodForm(signInSchema, blank, async (account) => signIn(await signInAgain(till, account)));
  return (
    <FormSheet title={t('Sign in again')} form={form} submitLabel={t('Sign in')} onClose={onClose}>
      <Text variant="small" tone="subtle">
        {t(
          "If the server has lost this sign-in too, use the owner's, or have the owner give a new one under Users.",
        )}
      </Text>
      <AccountFields form={form} keepServer />
    </FormSheet>
  );
}
