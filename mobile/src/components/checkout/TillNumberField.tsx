import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NumberField, useField } from '@/components/form/Fields';
import { useScanGuard } from '@/components/scanner/useScanGuard';
import { useScanning } from './useScanning';

/** A number field in one of Checkout's sheets. A scan goes to the cart, and never into the number. */
export function TillNumberField<V extends FieldValues, O>(props: ComponentProps<typeof NumberField<V, O>>) {
  const { value, onChange } = useField(props);
  const scan = useScanning();
  const guard = useScanGuard({
    value,
    onChangeText: onChange,
    onSubmit: props.form.submit,
    onScan: (code) => scan(code, { announce: true }),
  });
  return <NumberField {...props} {...guard} />;
}
