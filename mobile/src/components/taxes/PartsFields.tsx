import * as field from '@point-sale/core/fields';
import { LIMITS } from '@point-sale/core/limits';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { requirePartNames, type TaxPart } from '@point-sale/core/tax/schemas';
import { useFieldArray, useWatch, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { NumberField, TextField, type Bound } from '@/components/form/Fields';
import { Button, IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { parsedOrNull, typedNumber } from '@/hooks/useZodForm';

export interface TypedParts {
  parts: { name: string; pct: string }[];
}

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

export function PartsFields<V extends FieldValues & TypedParts, O>(props: PartsForm<V, O>) {
  const { t } = useTranslation();
  const form = narrowed(props.form);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'parts' });
  const several = fields.length > 1;
  return (
    <View className="gap-4">
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} className="flex-row gap-3">
            {several && (
              <TextField
                form={form}
                name={`parts.${index}.name`}
                label={t('Part {{number}}', { number })}
                className="flex-1"
              />
            )}
            <NumberField
              form={form}
              name={`parts.${index}.pct`}
              label={several ? t('Percent {{number}}', { number }) : t('Percentage')}
              trailing="%"
              className="flex-1"
            />
            {several ? (
              <View className="pt-6 md:pt-7">
                <IconButton
                  icon="trash-2"
                  label={t('Remove part {{number}}', { number })}
                  onPress={() => remove(index)}
                />
              </View>
            ) : (
              <TextField
                form={form}
                name="parts.0.name"
                label={t('Reported as')}
                placeholder={t("The rate's name")}
                className="flex-1"
              />
            )}
          </View>
        );
      })}
      <Text variant="small" tone="subtle">
        {t('The tax report adds up each tax, such as VAT or GST, over all the rates that name it.')}
      </Text>
      {fields.length < LIMITS.partsPerRate && (
        <Button
          variant="outline"
          icon="plus"
          className="self-start"
          label={t('Add a part')}
          onPress={() => append({ name: '', pct: '' })}
        />
      )}
    </View>
  );
}
