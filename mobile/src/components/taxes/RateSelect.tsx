import { listRates } from '@point-sale/till/tax/rates';
import { explainRate } from '@point-sale/till/tax/set-up';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useField, type Bound } from '@/components/form/Fields';
import { Select, type SelectProps } from '@/components/ui/Select';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useRateText } from './useRateText';

interface RateSelectProps extends Omit<SelectProps<string | null>, 'options' | 'value'> {
  /** Undefined while nothing is chosen, not even "none". */
  value?: string | null;
  /** What choosing no rate means. Without it, a rate must be chosen. */
  noneLabel?: string;
  except?: string;
}

export function RateSelect({ value, noneLabel, except, ...props }: RateSelectProps) {
  const { t } = useTranslation();
  const text = useRateText();
  const { data: rates = [] } = useTillQuery(listRates);
  // An archived rate is shown as the one that replaced it, or else as archived.
  const { data: resolved } = useTillQuery(explainRate, { taxRateId: value ?? null, categoryId: null });
  const shown = !value || rates.some(({ id }) => id === value) ? value : (resolved?.rate?.id ?? value);
  const options = rates
    .filter(({ id }) => id !== except)
    .map((rate) => ({ value: rate.id, label: text.name(rate), hint: text.how(rate) }));
  if (resolved?.isArchived && resolved.rate && resolved.rate.id === shown) {
    const { rate } = resolved;
    options.push({
      value: rate.id,
      label: t('{{name}} (archived)', { name: text.name(rate) }),
      hint: text.how(rate),
    });
  }
  return (
    <Select<string | null | undefined>
      {...props}
      onChange={(chosen = null) => props.onChange(chosen)}
      value={shown}
      options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
    />
  );
}

export function RateField<V extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<V, O> & Omit<RateSelectProps, 'value' | 'onChange'>) {
  const { value, onChange, error } = useField({ form, name });
  return <RateSelect {...{ value, onChange, error }} {...props} />;
}
