import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@point-sale/core/refusal';
import { get, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { errorText } from '@/lib/errors';
import { useOneAtATime } from './useAction';

export type ZodForm<Input extends FieldValues, Output> = ReturnType<typeof useZodForm<Input, Output>>;

const isOneInput = (value: unknown) => value === null || typeof value === 'string';

const unfinishedFields = new WeakMap<object, Promise<boolean>>();

/** Makes a form's Save wait for a field whose value is still being made. If that fails, nothing is saved. */
export function beforeSave(control: object, work: Promise<void>): Promise<void> {
  unfinishedFields.set(
    control,
    work.then(() => true).catch(() => false),
  );
  return work.finally(() => unfinishedFields.delete(control));
}

/** A form whose refusals, from its schema or from the till, appear beside their field and lose nothing typed. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  save: (values: Output) => Promise<unknown> | void,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  function showError(error: unknown) {
    const field = error instanceof Refusal ? error.field : undefined;
    const isOnForm = field && isOneInput(get(form.getValues(), field));
    form.setError(
      isOnForm ? (field as Path<Input>) : 'root',
      { message: errorText(error) },
      { shouldFocus: true },
    );
  }
  const submit = form.handleSubmit((values) => (async () => save(values))().catch(showError));
  const run = useOneAtATime(async () => {
    const unfinished = unfinishedFields.get(form.control);
    if (!unfinished || (await unfinished)) await submit();
  });
  return { ...form, submit: () => void run().catch(showError) };
}
