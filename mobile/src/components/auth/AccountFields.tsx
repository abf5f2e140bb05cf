import { serverAddress } from '@point-sale/till/access/server-address';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField, useField, type Bound } from '@/components/form/Fields';
import { ownServerUrl } from '@/platform/host';
import { usePreferences } from '@/stores/preferences';
import { PasswordField } from './PasswordField';
import { ScanSetupCode } from './ScanSetupCode';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export const serverUrlField = ownServerUrl ? z.string() : serverAddress;

export const accountDefaults = () => {
  const { serverAddress: lastAddress, email } = usePreferences.getState();
  return { serverUrl: ownServerUrl ?? lastAddress, email, password: '' };
};

function ServerField<V extends FieldValues, O>(bound: Bound<V, O>) {
  const { t } = useTranslation();
  const { onChange } = useField(bound);
  return (
    <>
      <ScanSetupCode onAddress={onChange} />
      <TextField
        {...bound}
        label={t('Server address')}
        hint={t('For example shop.example.com or 192.168.1.20:8080')}
        inputMode="url"
      />
    </>
  );
}

interface AccountFieldsProps<V extends FieldValues, O> {
  form: Bound<V, O>['form'];
  isNew?: boolean;
  /** The tablet is signed in already, and stays with its server. */
  keepServer?: boolean;
}

export function AccountFields<V extends ReturnType<typeof accountDefaults>, O>({
  form,
  isNew,
  keepServer,
}: AccountFieldsProps<V, O>) {
  const { t } = useTranslation();
  const field = (name: keyof ReturnType<typeof accountDefaults>) => ({
    form,
    name: name as Path<V>,
    ...verbatim,
  });
  return (
    <>
      {!ownServerUrl && !keepServer && <ServerField {...field('serverUrl')} />}
      <TextField {...field('email')} label={t('E-mail')} inputMode="email" autoComplete="email" />
      <PasswordField {...field('password')} label={t('Password')} isNew={isNew} />
    </>
  );
}
