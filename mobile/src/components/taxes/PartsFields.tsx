import * as field from '@point-sale/core/fields';
import { LIMITS } from '@point-sale/core/limits';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { requirePartNames, type TaxPart } from '@point-sale/core/tax/schemas';
import { listTaxes } from '@point-sale/till/tax/taxes';
import { useState } from 'react';
import { useFieldArray, useWatch, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { NumberField, TextField, useField, type Bound } from '@/components/form/Fields';
import { Button, IconButton } from '@/components/ui/Button';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { parsedOrNull, typedNumber } from '@/lib/typed-numbers';
import { removeWithUndo } from '@/stores/feedback';

interface TypedParts {
  parts: { name: string; pct: string }[];
}

const BLANK_PART = { name: '', pct: '' };

export const typedParts = (formats: NumberFormats) =>
  z
    .array(z.object({ name: field.shortText, pct: typedNumber(formats, 'percent', field.percent) }))
    .superRefine(requirePartNames);

type PartsForm<V extends FieldValues, O> = Pick<Bound<V, O>, 'form'>;
// react-hook-form cannot follow paths through a generic form, so it is narrowed to the field that is needed.
const narrowed = <V extends FieldValues & TypedParts, O>({ control, submit }: Bound<V, O>['form']) => ({
  control: control as unknown as Control<TypedParts>,
  submit,
});

/** The parts as typed so far; null while one is not yet a number. */
export function useTypedParts<V extends FieldValues & TypedParts, O>({
  form,
}: PartsForm<V, O>): TaxPart[] | null {
  const { formats } = useShop();
  const typed = useWatch({ control: narrowed(form).control, name: 'parts' });
  const parts = typed.flatMap(({ name, pct }) => {
    const value = parsedOrNull(formats, 'percent', pct);
    return value !== null && field.percent.safeParse(value).success ? { name, pct: value } : [];
  });
  return parts.length === typed.length ? parts : null;
}

interface TaxFieldProps extends Bound<TypedParts, TypedParts> {
  label: string;
  placeholder?: string;
}

/** One of the business's taxes, or the name of a new one. */
function TaxField({ form, name, label, placeholder }: TaxFieldProps) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ form, name });
  const { data: taxes = [] } = useTillQuery(listTaxes);
  const [isNew, setIsNew] = useState(false);
  const known = taxes.map((tax) => ({ value: tax.name, label: tax.name }));
  if (isNew || !known.some((tax) => value === '' || value === tax.value))
    return (
      <TextField {...{ form, name, label, placeholder }} onFocus={() => setIsNew(true)} className="flex-1" />
    );
  return (
    <Select<unknown>
      {...{ label, value, error }}
      options={[...known, { value: null, label: t('Another tax…') }]}
      onChange={(chosen) => {
        setIsNew(chosen === null);
        onChange(chosen ?? '');
      }}
      className="flex-1"
    />
  );
}

export function PartsFields<V extends FieldValues & TypedParts, O>(props: PartsForm<V, O>) {
  const { t } = useTranslation();
  const form = narrowed(props.form);
  const { fields, append, remove, insert } = useFieldArray({ control: form.control, name: 'parts' });
  const typed = useWatch({ control: form.control, name: 'parts' });
  const several = fields.length > 1;
  const removePart = (index: number, part = typed[index] ?? BLANK_PART) =>
    removeWithUndo(t('Removed part {{number}}', { number: index + 1 }), {
      remove: () => remove(index),
      undo: () => insert(index, part),
    });
  return (
    <View className="gap-4">
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} className="flex-row gap-3">
            <TaxField
              form={form}
              name={`parts.${index}.name`}
              label={several ? t('Tax {{number}}', { number }) : t('Tax')}
              placeholder={several ? undefined : t("The rate's name")}
            />
            <NumberField
              form={form}
              name={`parts.${index}.pct`}
              label={several ? t('Percent {{number}}', { number }) : t('Percentage')}
              trailing="%"
              className="flex-1"
            />
            {several && (
              <View className="pt-6 md:pt-7">
                <IconButton
                  icon="trash-2"
                  label={t('Remove part {{number}}', { number })}
                  onPress={() => removePart(index)}
                />
              </View>
            )}
          </View>
        );
      })}
      <Text variant="small" tone="subtle">
        {t('A return adds up each tax, such as VAT or GST, over all of its rates.')}
      </Text>
      {fields.length < LIMITS.partsPerRate && (
        <Button
          variant="outline"
          icon="plus"
          className="self-start"
          label={t('Add a part')}
          onPress={() => append(BLANK_PART)}
        />
      )}
    </View>
  );
}
