import { useMemo, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayPicker, type DayPickerProps } from '@/components/shared/DayPicker';
import { ChipGroup } from '@/components/ui/Chips';
import { FieldFrame, Input, type InputProps } from '@/components/ui/Input';
import { Select, type SelectProps } from '@/components/ui/Select';
import { Toggle, type ToggleProps } from '@/components/ui/Toggle';

export interface Bound<Values extends FieldValues, Output> {
  form: { control: Control<Values, unknown, Output>; submit: () => void };
  name: Path<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

export function useField<Values extends FieldValues, Output>({ form, name }: Bound<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const message = fieldState.error?.message;
  return { ...field, error: message && t(message) };
}

type FieldState<V extends FieldValues, O> = Pick<
  ReturnType<typeof useField<V, O>>,
  'ref' | 'value' | 'onChange' | 'onBlur' | 'error'
>;

/** A form tells all its fields of each submit. This draws one again only if its own value or error has changed. */
export function Field<V extends FieldValues, O>({
  children,
  ...bound
}: Bound<V, O> & { children: (field: FieldState<V, O>) => ReactNode }) {
  const { ref, value, onChange, onBlur, error } = useField(bound);
  return useMemo(
    () => children({ ref, value, onChange, onBlur, error }),
    [children, ref, value, onChange, onBlur, error],
  );
}

interface TextFieldProps extends Unbound<InputProps> {
  /** Called at each keystroke, just before the form takes the text. */
  onTyping?: (text: string) => void;
}

export function TextField<V extends FieldValues, O>({
  form,
  name,
  onTyping,
  ...props
}: Bound<V, O> & TextFieldProps) {
  return (
    <Field form={form} name={name}>
      {({ onChange, ...field }) => (
        <Input
          {...field}
          onSubmitEditing={props.multiline ? undefined : form.submit}
          onChangeText={(text) => {
            onTyping?.(text);
            onChange(text);
          }}
          {...props}
        />
      )}
    </Field>
  );
}

/** Pair it with `typedNumber` in the schema. A decimal keypad has no minus sign, so say when one is needed. */
export function NumberField<V extends FieldValues, O>({
  signed,
  ...props
}: Bound<V, O> & TextFieldProps & { signed?: boolean }) {
  return (
    <TextField
      keyboardType={signed ? 'numbers-and-punctuation' : 'decimal-pad'}
      selectTextOnFocus
      {...props}
    />
  );
}

export function SelectField<V extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<V, O> & Unbound<SelectProps<unknown>>) {
  return (
    <Field form={form} name={name}>
      {({ value, onChange, error }) => <Select<unknown> {...{ value, onChange, error }} {...props} />}
    </Field>
  );
}

/** For a few short options, all in view. */
export function ChipsField<V extends FieldValues, O>({
  form,
  name,
  options,
  ...frame
}: Bound<V, O> & Unbound<SelectProps<unknown>>) {
  return (
    <Field form={form} name={name}>
      {({ value, onChange, error }) => (
        <FieldFrame error={error} {...frame}>
          <ChipGroup<unknown> label={frame.label} {...{ options, value, onChange }} />
        </FieldFrame>
      )}
    </Field>
  );
}

export function ToggleField<V extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<V, O> & Unbound<ToggleProps>) {
  return (
    <Field form={form} name={name}>
      {({ value, onChange }) => <Toggle {...{ value, onChange }} {...props} />}
    </Field>
  );
}

export function DayField<V extends FieldValues, O>({
  form,
  name,
  optional,
  whenUnset = null,
  ...props
}: Bound<V, O> & Unbound<DayPickerProps> & { optional?: boolean; whenUnset?: string | null }) {
  return (
    <Field form={form} name={name}>
      {({ value, onChange, error }) => (
        <DayPicker
          {...{ onChange, error }}
          value={value ?? whenUnset}
          onClear={optional ? () => onChange(null) : undefined}
          {...props}
        />
      )}
    </Field>
  );
}

export const half = 'grow basis-40';
/** A whole line on a phone, where half of one would hide the last digits of a code or an amount. */
export const wideHalf = 'grow basis-60';

/** Fields side by side where there is room. Give each a width as its class, such as `half`. */
export const FieldRow = ({ children }: { children: ReactNode }) => (
  <View className="flex-row flex-wrap gap-4">{children}</View>
);
