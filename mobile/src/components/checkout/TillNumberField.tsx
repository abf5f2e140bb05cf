import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { NumberField } from '@/components/form/Fields';
import { GuardedNumberField } from '@/components/scanner/GuardedNumberField';
import { useScanning } from './useScanning';

/** A number field in one of Checkout's sheets. A scan goes to the cart, and never into the number. */
export function TillNumberField<V extends FieldValues, O>(props: ComponentProps<typeof NumberField<V, O>>) {
  const scan = useScanning();
  return <GuardedNumberField {...props} onScan={(code) => scan(code, { announce: true })} />;
}
