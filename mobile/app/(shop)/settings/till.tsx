import { storeSettings } from '@point-sale/core/business/schemas';
import { saveStoreSettings } from '@point-sale/till/business/stores';
import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { goBack } from '@/components/shared/Screen';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { typedNumber } from '@/hooks/useZodForm';
import { notify } from '@/stores/feedback';

export default function TillSettings() {
  const { t } = useTranslation();
  const { operator, store, settings, formats } = useShop();
  const rules = storeSettings.shape;
  const schema = storeSettings.omit({ id: true }).extend({
    idleLockMin: typedNumber(formats, 'whole', rules.idleLockMin),
    maxCashierDiscountPct: typedNumber(formats, 'percent', rules.maxCashierDiscountPct),
    cashStep: typedNumber(formats, 'money', rules.cashStep, 0),
  });
  const typed = {
    idleLockMin: formats.editable('whole', settings.idleLockMin),
    maxCashierDiscountPct: formats.editable('percent', settings.maxCashierDiscountPct),
    cashStep: settings.cashStep ? formats.editable('money', settings.cashStep) : '',
  };
  const form = useRecordForm(schema, { record: { ...settings, ...typed } }, async (changed) => {
    await saveStoreSettings(operator, changed);
    notify(t('Settings saved.'));
    goBack('/settings');
  });
  return (
    <FormScreen
      form={form}
      title={t('Till & receipts')}
      subtitle={t('For every tablet in {{name}}.', { name: store.name })}
      back="/settings"
    >
      <TextField
        form={form}
        name="receiptHeader"
        label={t('Receipt header')}
        hint={t('Such as the address and phone number.')}
        multiline
      />
      <TextField form={form} name="receiptFooter" label={t('Receipt footer')} multiline />
      <NumberField
        form={form}
        name="idleLockMin"
        label={t('Idle lock')}
        trailing={t('minutes')}
        hint={t('From 1 to 60.')}
      />
      <NumberField
        form={form}
        name="maxCashierDiscountPct"
        label={t('Cashier discount limit')}
        trailing="%"
        hint={t("More than this needs a manager's PIN.")}
      />
      <NumberField
        form={form}
        name="cashStep"
        label={t('Round cash to')}
        trailing={formats.currency}
        hint={t('The smallest coin that you take. Leave it empty for no rounding.')}
      />
    </FormScreen>
  );
}
