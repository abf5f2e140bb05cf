import { listVendorChoices } from '@point-sale/till/purchasing/vendors';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useField, type Bound } from '@/components/form/Fields';
import { Select } from '@/components/ui/Select';
import { useTillQuery } from '@/hooks/useTillQuery';
import { VendorSheet } from './VendorSheet';

const NEW_VENDOR = '';

/** Chooses a vendor, or adds one without leaving the screen. */
export function VendorField<V extends FieldValues, O>({
  className,
  ...bound
}: Bound<V, O> & { className?: string }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(bound);
  const [adding, setAdding] = useState(false);
  const options = (useTillQuery(listVendorChoices).data ?? [])
    .filter(({ id, archived }) => !archived || id === value)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <Select<string | null>
        label={t('Vendor')}
        options={[{ value: NEW_VENDOR, label: t('New vendor…') }, ...options]}
        onChange={(chosen) => (chosen === NEW_VENDOR ? setAdding(true) : onChange(chosen))}
        {...{ value, error, className }}
      />
      {adding && <VendorSheet onSaved={onChange} onClose={() => setAdding(false)} />}
    </>
  );
}
