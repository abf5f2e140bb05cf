import type { NumberFormats, NumberKind } from '@point-sale/core/money/formats';
import { z } from 'zod';
import { errorText } from './errors';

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
