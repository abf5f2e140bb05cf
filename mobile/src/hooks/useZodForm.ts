import { zodResolver } from '@hookform/resolvers/zod';
import type { NumberFormats, NumberKind } from '@point-sale/core/money/formats';
import { Refusal } from '@point-sale/core/refusal';
import { get, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { z } from 'zod';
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

/** A number field's schema: text until it is submitted, then a scaled integer held to `rule`. Blank is `whenBlank`, if given. */
export function typedNumber<Blank extends number | null = never>(
  formats: NumberFormats,
  kind: NumberKind,
  rule: z.ZodType<number, number>,
  whenBlank?: Blank,
) {
  return z.string().transform((text, context): number | Blank => {
    if (whenBlank !== undefined && text.trim() === '') return whenBlank;
    try {
      return rule.parse(formats.parse(kind, text));
    } catch (error) {
      context.addIssue(error instanceof z.ZodError ? (error.issues[0]?.message ?? '') : errorText(error));
      return z.NEVER;
    }
  });
}

/** For a live preview of a field that may be half typed. */
export function parsedOrNull(formats: NumberFormats, kind: NumberKind, text: string): number | null {
  try {
    return formats.parse(kind, text);
  } catch {
    return null;
  }
}
