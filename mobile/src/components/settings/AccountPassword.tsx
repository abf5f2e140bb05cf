import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type Bound } from '@/components/form/Fields';
import { useShop } from '@/hooks/useShop';

const secret = { secureTextEntry: true, autoCapitalize: 'none' } as const;

/** A tablet stays signed in for months, so what affects accounts asks for its password again. */
export function AccountPassword<V extends FieldValues & { password: string }, O>({
  form,
}: Pick<Bound<V, O>, 'form'>) {
  const { t } = useTranslation();
  const { email } = useShop().operator.till.session;
  return (
    <TextField
      form={form}
      name={'password' as Path<V>}
      label={t('Password')}
      hint={t('The password of {{email}}.', { email })}
      autoComplete="current-password"
      {...secret}
    />
  );
}

export function NewPassword<V extends FieldValues & { newPassword: string }, O>({
  form,
}: Pick<Bound<V, O>, 'form'>) {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name={'newPassword' as Path<V>}
      label={t('New password')}
      hint={t('At least 8 characters.')}
      autoComplete="new-password"
      {...secret}
    />
  );
}
