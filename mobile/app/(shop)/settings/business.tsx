import { business as businessSchema } from '@point-sale/core/business/schemas';
import { saveBusiness } from '@point-sale/till/business/business';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { goBack } from '@/components/shared/Screen';
import { FieldFrame } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { notify } from '@/stores/feedback';

const schema = businessSchema.pick({ name: true, taxNumber: true });

export default function BusinessSettings() {
  const { t } = useTranslation();
  const { operator, business } = useShop();
  const form = useRecordForm(schema, { record: business }, async (changed) => {
    await saveBusiness(operator, changed);
    notify(t('Settings saved.'));
    goBack('/settings');
  });
  return (
    <FormScreen form={form} title={t('Business')} back="/settings">
      <TextField form={form} name="name" label={t('Business name')} />
      <TextField
        form={form}
        name="taxNumber"
        label={t('Tax number')}
        hint={t('Your VAT, GST or sales tax number. Receipts show it.')}
      />
      <FieldFrame label={t('Currency')} hint={t('It cannot be changed.')}>
        <Text variant="strong">{business.currency}</Text>
      </FieldFrame>
    </FormScreen>
  );
}
