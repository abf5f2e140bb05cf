import { storeSettings } from '@point-sale/core/business/schemas';
import { saveStoreSettings } from '@point-sale/till/business/stores';
import { useWatch } from 'react-hook-form';
import { ChipsField, NumberField, TextField, ToggleField } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { roundingExample } from '@/components/settings/rounding-example';
import { goBack } from '@/components/shared/Screen';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { useWording } from '@/hooks/useWording';
import { parsedOrNull, typedNumber } from '@/lib/typed-numbers';
import { confirm, notify } from '@/stores/feedback';

export default function TillSettings() {
  const wording = useWording();
  const { t } = wording;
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
  const confirmStep = (step: number) =>
    confirm({
      title: t('Round cash to {{step}}?', { step: formats.money(step) }),
      message: roundingExample(step, wording),
      confirmLabel: t('Round to {{step}}', { step: formats.money(step) }),
    });
  const form = useRecordForm(schema, { record: { ...settings, ...typed } }, async (changed) => {
    const { cashStep = 0 } = changed;
    // "10" is easily typed for ten cents.
    if (cashStep >= 10 ** formats.digits && !(await confirmStep(cashStep))) return;
    await saveStoreSettings(operator, changed);
    notify(t('Settings saved.'));
    goBack('/settings');
  });
  const step = parsedOrNull(formats, 'money', useWatch({ control: form.control, name: 'cashStep' })) ?? 0;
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
        hint={
          step > 0
            ? roundingExample(step, wording)
            : t('The smallest coin that you take. Leave it empty for no rounding.')
        }
      />
      <ChipsField
        form={form}
        name="scaleLabels"
        label={t('Scale labels hold')}
        hint={t('For barcodes that start with 2. Give each product its label’s barcode for nothing weighed.')}
        options={[
          { value: 'off', label: t('No scale') },
          { value: 'weight', label: t('Weight') },
          { value: 'price', label: t('Price') },
          ...(formats.digits > 0 ? [{ value: 'wholePrice', label: t('Price, no decimals') }] : []),
        ]}
      />
      <ToggleField
        form={form}
        name="sellsUnknownCodes"
        label={t('Sell unknown barcodes')}
        hint={t('The cashier types a price and picks a category. Managers get a list of the codes.')}
      />
      <ToggleField
        form={form}
        name="usesDrawer"
        label={t('Count the cash drawer')}
        hint={t('Each tablet opens with a float, and closes with a count that shows over or short.')}
      />
    </FormScreen>
  );
}
