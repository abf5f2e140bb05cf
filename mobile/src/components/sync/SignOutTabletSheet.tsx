import { signOutTabletRequest } from '@point-sale/core/access/api';
import { signOutTablet, type Tablet } from '@point-sale/till/syncing/tablets';
import { useTranslation } from 'react-i18next';
import { ToggleField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { AccountPassword } from '@/components/settings/AccountPassword';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { notify } from '@/stores/feedback';

const schema = signOutTabletRequest.pick({ password: true, lost: true });

export function SignOutTabletSheet({
  tablet: { id, letters },
  onClose,
}: {
  tablet: Tablet;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const form = useZodForm(schema, { password: '', lost: false }, async (request) => {
    await signOutTablet(operator, { ...request, tabletId: id });
    onClose();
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
          'It locks now or, if it is offline, when it next reaches the server. Sales that it has not sent stay on it, and wait for a new sign-in.',
        )}
      </Text>
      <ToggleField
        form={form}
        name="lost"
        label={t('It is lost or stolen')}
        hint={t('It also erases its copy of the shop, apart from those sales.')}
      />
      <AccountPassword form={form} />
    </FormSheet>
  );
}
