import { store as storeSchema, type Store } from '@point-sale/core/business/schemas';
import { saveStore } from '@point-sale/till/business/stores';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, TextField, ToggleField } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { goBack } from '@/components/shared/Screen';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { notify } from '@/stores/feedback';
import { timeZoneOptions } from './time-zones';

const schema = storeSchema.pick({ name: true, code: true, timeZone: true, active: true });

export function StoreEditor({ store }: { store?: Store }) {
  const { t } = useTranslation();
  const { operator, store: current } = useShop();
  const start = store ?? { name: '', code: '', timeZone: current.timeZone, active: true };
  const form = useRecordForm(schema, { record: start, isNew: !store }, async (changed, { values }) => {
    await saveStore(operator, { ...changed, id: store?.id });
    notify(t('{{name}} saved.', { name: values.name }));
    goBack('/stores');
  });
  const zones = useMemo(() => timeZoneOptions(start.timeZone), [start.timeZone]);

  return (
    <FormScreen form={form} title={store ? t('Edit store') : t('New store')} back="/stores">
      <TextField form={form} name="name" label={t('Name')} />
      <TextField
        form={form}
        name="code"
        label={t('Code')}
        hint={t('It starts every receipt and order number.')}
        autoCapitalize="characters"
      />
      <SelectField
        form={form}
        name="timeZone"
        label={t('Time zone')}
        options={zones}
        hint={t("The store's day ends at midnight here.")}
      />
      {store && (
        <ToggleField
          form={form}
          name="active"
          label={t('Active')}
          hint={t(
            'Tablets leave an inactive store, and so do cashiers who have another. Its records are kept.',
          )}
        />
      )}
    </FormScreen>
  );
}
