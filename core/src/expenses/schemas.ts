import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { appliedRate, TAX_TOO_HIGH } from '../tax/schemas';

/** For each part of a rate: the figure on the receipt, or null where it is worked out from the amount. */
const typedTaxes = z.array(field.amount.nullable()).max(LIMITS.partsPerRate);
export type TypedTaxes = z.infer<typeof typedTaxes>;

/** "Rent" and "rent" are one category. */
export const categoryKey = (category: string) => category.trim().normalize().toLowerCase();

export const expense = z
  .object({
    id: field.id,
    day: field.day,
    category: field.shortText.min(1, 'Enter a category.'),
    amount: field.positiveAmount,
    /** The tax that `amount` includes. */
    tax: field.amount,
    /** At the percentages of the expense's own day. */
    rate: appliedRate.nullable(),
    /** Null from the first release, which kept only `tax`. */
    typedTaxes: typedTaxes.nullable(),
    note: field.note,
    photo: field.photoHash.nullable(),
    archived: z.boolean(),
  })
  .refine(({ amount, tax }) => tax <= amount, {
    path: ['tax'],
    message: TAX_TOO_HIGH,
  });
export type Expense = z.infer<typeof expense>;
