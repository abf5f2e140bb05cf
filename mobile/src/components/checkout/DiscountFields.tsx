import * as field from '@point-sale/core/fields';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { Refusal } from '@point-sale/core/refusal';
import type { Discount } from '@point-sale/core/sales/schemas';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipsField, FieldRow, half, useField, type Bound } from '@/components/form/Fields';
import { useShop } from '@/hooks/useShop';
import { typedNumber } from '@/lib/typed-numbers';
import { TillNumberField } from './TillNumberField';

/** Blank or zero is no discount. */
export const typedDiscount = (formats: NumberFormats) =>
  z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('percent'), value: typedNumber(formats, 'percent', field.percent, 0) }),
      z.object({ kind: z.literal('money'), value: typedNumber(formats, 'money', field.amount, 0) }),
    ])
    .transform(({ kind, value }): Discount | null => {
      if (value === 0) return null;
      return kind === 'percent' ? { percent: value } : { amount: value };
    });

/** Pricing would cut a larger amount down to the `whole`, and so give the goods away for a slip of the finger. */
export function requireWithin(discount: Discount | null, whole: number, formats: NumberFormats): void {
  if (discount && 'amount' in discount && discount.amount > whole)
    throw new Refusal(
      'tooLarge',
      'Enter at most {{most}}.',
      { most: formats.money(whole) },
      'discount.value',
    );
}

export function discountText(discount: Discount | null, formats: NumberFormats) {
  if (discount && 'amount' in discount)
    return { kind: 'money' as const, value: formats.editable('money', discount.amount) };
  return { kind: 'percent' as const, value: discount ? formats.editable('percent', discount.percent) : '' };
}

/** For a form whose `discount` is a `typedDiscount`. */
export function DiscountFields<V extends FieldValues, O>({
  form,
  autoFocus,
}: Pick<Bound<V, O>, 'form'> & { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const kindName = 'discount.kind' as Path<V>;
  const kind = useField({ form, name: kindName }).value;
  return (
    <FieldRow>
      <TillNumberField
        form={form}
        name={'discount.value' as Path<V>}
        label={t('Discount')}
        placeholder={t('None')}
        trailing={kind === 'percent' ? '%' : formats.currency}
        autoFocus={autoFocus}
        className={half}
      />
      <ChipsField
        form={form}
        name={kindName}
        label={t('Given as')}
        options={[
          { value: 'percent', label: t('Percent') },
          { value: 'money', label: t('Amount') },
        ]}
      />
    </FieldRow>
  );
}
