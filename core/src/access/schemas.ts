import { z } from 'zod';
import * as field from '../fields';
import { asciiNumerals } from '../money/numerals';

export const roles = ['owner', 'manager', 'cashier'] as const;
export type Role = (typeof roles)[number];

export const user = z
  .object({
    id: field.id,
    displayName: field.name,
    role: z.enum(roles),
    /** An owner works in every store, whatever this holds. */
    storeIds: z.array(field.id).max(500),
    active: z.boolean(),
  })
  .refine(({ role, storeIds }) => role === 'owner' || storeIds.length > 0, {
    path: ['storeIds'],
    message: 'Choose at least one store.',
  });
export type User = z.infer<typeof user>;

/** Its id is the user's. */
export const userPin = z.object({ id: field.id, hash: z.hex().length(64), salt: z.hex().length(32) });
export type UserPin = z.infer<typeof userPin>;

export const pinDigits = z
  .string()
  .overwrite(asciiNumerals)
  .regex(/^\d{4,6}$/, 'Use 4 to 6 digits.');
