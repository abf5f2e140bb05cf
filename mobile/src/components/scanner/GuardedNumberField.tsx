import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NumberField, useField } from '@/components/form/Fields';
import { useScanGuard } from './useScanGuard';

/** A number field near a scanner. A scan goes to `onScan`, and never into the number. */
export function GuardedNumberField<V extends FieldValues, O>({
  onScan,
  ...props
}: ComponentProps<typeof NumberField<V, O>> & { onScan: (code: string) => void }) {
  const { value, onChange } = useField(props);
  const guard = useScanGuard({ value, onChangeText: onChange, onSubmit: props.form.submit, onScan });
  return <NumberField {...props} {...guard} />;
}
