import { reclaimsTax } from '@point-sale/core/business/schemas';
import type { Day } from '@point-sale/core/time/days';
import { listReturnsOver } from '@point-sale/till/filing/filed-days';
import type { ComponentProps } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DayField } from '@/components/form/Fields';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

/** The day of a document that can hold tax. Given a filed day, it says where that tax will go. */
export function TaxDayField<V extends FieldValues, O>(props: ComponentProps<typeof DayField<V, O>>) {
  const { t } = useTranslation();
  const { business, day: today } = useShop();
  const day = (useWatch({ control: props.form.control, name: props.name }) as Day | null) ?? today;
  const { data: filed = [] } = useTillQuery(listReturnsOver, { from: day, to: day });
  const note = t('This day is already filed. Its tax goes on the next return, as an adjustment.');
  return <DayField {...props} hint={filed.length > 0 && reclaimsTax(business) ? note : props.hint} />;
}
