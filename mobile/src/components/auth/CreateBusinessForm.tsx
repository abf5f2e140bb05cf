import { registerRequest } from '@point-sale/core/access/api';
import { name } from '@point-sale/core/fields';
import { currencies } from '@point-sale/core/money/currency';
import { registerBusiness } from '@point-sale/till/access/session';
import { useTranslation } from 'react-i18next';
import { FieldRow, SelectField, TextField } from '@/components/form/Fields';
import { LeaveGuard, Submit } from '@/components/form/Form';
import { useZodForm } from '@/hooks/useZodForm';
import { deviceCurrency, deviceTimeZone } from '@/lib/i18n';
import { savePreferences } from '@/stores/preferences';
import { signIn } from '@/stores/session';
import { accountDefaults, AccountFields, serverUrlField } from './AccountFields';

const schema = registerRequest
  .omit({ timeZone: true })
  .extend({ ownerName: name, serverUrl: serverUrlField });
const currencyOptions = currencies.map(({ code, name: hint }) => ({ value: code, label: code, hint }));

export function CreateBusinessForm() {
  const { t } = useTranslation();
  const blank = {
    ...accountDefaults(),
    email: '',
    businessName: '',
    storeName: '',
    ownerName: '',
    currency: deviceCurrency ?? '',
  };
  const form = useZodForm(schema, blank, async ({ serverUrl, ...request }) => {
    const session = await registerBusiness(serverUrl, { ...request, timeZone: deviceTimeZone });
    await savePreferences({ serverAddress: serverUrl, email: request.email });
    await signIn(session);
  });
  return (
    <>
      <LeaveGuard form={form} />
      <FieldRow>
        <TextField form={form} name="businessName" label={t('Business name')} className="grow basis-52" />
        <TextField form={form} name="storeName" label={t('First store')} className="grow basis-52" />
      </FieldRow>
      <FieldRow>
        <TextField
          form={form}
          name="ownerName"
          label={t('Your name')}
          autoComplete="name"
          className="grow basis-52"
        />
        <SelectField
          form={form}
          name="currency"
          label={t('Currency')}
          hint={t('It cannot be changed later.')}
          options={currencyOptions}
          className="grow basis-52"
        />
      </FieldRow>
      <AccountFields form={form} isNew />
      <Submit form={form} submitLabel={t('Create business')} />
    </>
  );
}
