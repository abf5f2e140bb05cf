import { z } from 'zod';
import { email, newPassword } from '../access/api';
import * as field from '../fields';
import { asciiNumerals } from '../money/numerals';
import { pushRequest } from './api';

const ENTER_CODE = 'Enter the 12 digits that the command printed.';

/** What an owner types. */
export const refillForm = z.object({
  code: z
    .string()
    .max(40, ENTER_CODE)
    .overwrite((typed) => asciiNumerals(typed).replace(/\D/g, ''))
    .length(12, ENTER_CODE),
  email,
  password: newPassword,
});
export type RefillForm = z.infer<typeof refillForm>;

/** What a server needs to take a business back. Its records then come in ordinary pushes. */
export const refillRequest = refillForm.extend({
  businessId: field.id,
  currency: field.currencyCode,
  pinKey: field.id,
  /** The changes that make up the owner's user. */
  owner: pushRequest.shape.changes,
});
export type RefillRequest = z.infer<typeof refillRequest>;
