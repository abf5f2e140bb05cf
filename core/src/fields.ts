import { z } from 'zod';
import { LIMITS } from './limits';
import { HUNDRED_PERCENT } from './money/arithmetic';
import { isCurrency } from './money/currency';
import { Refusal } from './refusal';

const TOO_LARGE = 'That number is too large.';
const NOT_NEGATIVE = 'Enter zero or more.';
const ABOVE_ZERO = 'Enter more than zero.';

export const id = z.string().regex(/^[\w:-]{1,80}$/, 'That is not a valid id.');
export const name = z.string().trim().min(1, 'Enter a name.').max(80, 'Use at most 80 characters.');
export const shortText = z.string().trim().max(80, 'Use at most 80 characters.');
export const note = z.string().trim().max(500, 'Use at most 500 characters.');
export const reason = note.min(1, 'Enter a reason.');
export const currencyCode = z.string().refine((code) => isCurrency(code), 'Choose a currency.');
export const day = z.iso.date('Enter a date.');
/** No clock reads later. The instants after it are left for edits of what was stamped then. */
export const LATEST_CLOCK = Date.UTC(9000, 0);
export const LAST_INSTANT = Date.UTC(9999, 0);
export const instant = z.int().min(0).max(LAST_INSTANT);
export const documentNumber = z.string().min(1).max(40);
export const photoHash = z.string().regex(/^[0-9a-f]{64}$/);

export const signedAmount = z.int(TOO_LARGE).min(-LIMITS.amount, TOO_LARGE).max(LIMITS.amount, TOO_LARGE);
export const amount = signedAmount.min(0, NOT_NEGATIVE);
export const positiveAmount = signedAmount.min(1, ABOVE_ZERO);
export const unitCost = z.int(TOO_LARGE).min(0, NOT_NEGATIVE).max(LIMITS.unitCost, TOO_LARGE);
export const signedQuantity = z
  .int(TOO_LARGE)
  .min(-LIMITS.quantity, TOO_LARGE)
  .max(LIMITS.quantity, TOO_LARGE);
export const quantity = signedQuantity.min(0, NOT_NEGATIVE);
export const positiveQuantity = signedQuantity.min(1, ABOVE_ZERO);
export const percent = z
  .int('Use at most 4 decimals.')
  .min(0, NOT_NEGATIVE)
  .max(HUNDRED_PERCENT, 'Enter at most 100%.');

export const atMostOneDocument = <T extends z.ZodType>(lines: z.ZodArray<T>) =>
  lines.max(LIMITS.linesPerDocument, `Use at most ${LIMITS.linesPerDocument} lines.`);

export const documentLines = <T extends z.ZodType>(line: T) =>
  atMostOneDocument(z.array(line).min(1, 'Add at least one line.'));

export function parseOrRefuse<T extends z.ZodType>(schema: T, value: unknown): z.output<T> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal('invalid', issue?.message ?? 'That is not valid.', {}, issue?.path.join('.'));
}
