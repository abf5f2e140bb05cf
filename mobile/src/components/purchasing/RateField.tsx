import type { AppliedRate } from '@point-sale/core/tax/schemas';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, type Bound } from '@/components/form/Fields';

/** A line's purchase tax. A shop with no rates is not asked. */
export function RateField<V extends FieldValues, O>({
  rates,
  ...bound
}: Bound<V, O> & { rates: readonly AppliedRate[] }) {
  const { t } = useTranslation();
  if (rates.length === 0) return null;
  const options = rates.map(({ id, name, inclusive }) => ({
    value: id,
    label: name,
    hint: inclusive ? t('Included in the cost') : t('Added to the cost'),
  }));
  const none = { value: null, label: t('None'), hint: t('Enter the cost as paid') };
  return <SelectField {...bound} label={t('Tax')} options={[none, ...options]} className="w-40 grow" />;
}
