import { z } from 'zod';
import * as field from '../fields';
import { appliedRate } from '../tax/schemas';

export const expense = z
  .object({
    id: field.id,
    day: field.day,
    category: field.shortText.min(1, 'Enter a category.'),
    amount: field.positiveAmount,
    /** The tax that `amount` includes. */
    tax: field.amount,
    /** Names the tax, and says how it divides between parts. */
    rate: appliedRate.nullable(),
    note: field.note,
    photo: field.photoHash.nullable(),
    archived: z.boolean(),
  })
  .refine(({ amount, tax }) => tax <= amount, {
    path: ['tax'],
    message: 'The tax cannot be more than the amount.',
  });
export type Expense = z.infer<typeof expense>;
