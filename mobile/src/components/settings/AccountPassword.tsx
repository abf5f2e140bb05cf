import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/auth/PasswordField';
import { ToggleField, type Bound } from '@/components/form/Fields';
import { useShop } from '@/hooks/useShop';

/** A tablet stays signed in for months, so what affects accounts asks for its password again. */
export function AccountPassword<V extends FieldValues & { password: string }, O>({
  form,
}: Pick<Bound<V, O>, 'form'>) {
  const { t } = useTranslation();
  const { email } = useShop().operator.till.session;
  return (
    <PasswordField
      form={form}
      name={'password' as Path<V>}
      label={t('Password')}
      hint={t('The password of {{email}}.', { email })}
    />
  );
}

export function NewPassword<V extends FieldValues & { newPassword: string; signOutOthers?: boolean }, O>({
  form,
  replaces,
}: Pick<Bound<V, O>, 'form'> & { replaces: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <PasswordField form={form} name={'newPassword' as Path<V>} label={t('New password')} isNew />
      {replaces && (
        <ToggleField
          form={form}
          name={'signOutOthers' as Path<V>}
          label={t("Sign this account's other tablets out")}
          hint={t('Do so if someone else knew the old password. They cannot sell until they sign in again.')}
        />
      )}
    </>
  );
}
