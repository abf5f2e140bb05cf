import { signOutTabletRequest } from '@point-sale/core/access/api';
import { signOutTablet, type Tablet } from '@point-sale/till/syncing/tablets';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/Form';
import { AccountPassword } from '@/components/settings/AccountPassword';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { notify } from '@/stores/feedback';

const schema = signOutTabletRequest.pick({ password: true });

interface Props {
  tablet: Tablet;
  onClose: () => void;
  onDone: () => void;
}

export function SignOutTabletSheet({ tablet: { id, letters }, onClose, onDone }: Props) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const form = useZodForm(schema, { password: '' }, async ({ password }) => {
    await signOutTablet(operator, id, password);
    onClose();
    onDone();
    notify(t('Tablet {{letters}} is signed out.', { letters }));
  });
  return (
    <FormSheet
      title={t('Sign out tablet {{letters}}', { letters })}
      form={form}
      submitLabel={t('Sign out')}
      onClose={onClose}
    >
      <Text>
        {t(
          'It stops syncing now, and asks for a sign-in when it next reaches the server. Sales that it has not sent stay on it until then.',
        )}
      </Text>
      <AccountPassword form={form} />
    </FormSheet>
  );
}
