import { changedFields } from '@point-sale/core/log/edits';
import { dequal } from 'dequal';
import { useEffect, useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { followRecord } from '@/lib/follow-record';
import { useZodForm } from './useZodForm';

/**
 * The form of a record that another tablet can edit too. `record` is the record as the form shows it, kept
 * current. Fields that the user has not touched follow it, and `save` is given only those that they changed,
 * or all of them for a record that `isNew`.
 */
export function useRecordForm<Input extends FieldValues, Output extends object>(
  schema: z.ZodType<Output, Input>,
  { record, isNew = false }: { record: NoInfer<Input>; isNew?: boolean },
  save: (changed: Partial<Output>, all: { values: Output; shown: Partial<Output> }) => Promise<unknown>,
) {
  const followed = useRef(record);
  const form = useZodForm(schema, record as DefaultValues<Input>, (values) => {
    const shown: Partial<Output> = (!isNew && schema.safeParse(followed.current).data) || {};
    return save(changedFields(shown, values), { values, shown });
  });

  const { isSubmitting } = form.formState;
  useEffect(() => {
    if (isNew || isSubmitting || dequal(followed.current, record)) return;
    const typed = followRecord(followed.current, form.getValues(), record);
    followed.current = record;
    form.reset(record, { keepErrors: true });
    form.reset(typed, { keepErrors: true, keepDefaultValues: true });
  });
  return form;
}
