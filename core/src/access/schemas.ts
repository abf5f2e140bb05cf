import { z } from 'zod';
import * as field from '../fields';
import { asciiNumerals } from '../money/numerals';
import { roles } from './permissions';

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

/** Someone was locked out by wrong PINs or, with `foundById`, tried to choose this user's PIN and was told it is taken. */
export const pinAlarm = z.object({
  userId: field.id,
  /** Says which of the user's PINs it was. */
  salt: userPin.shape.salt,
  foundById: field.id.nullable(),
  /** Of the tablet. */
  letters: field.shortText,
});
export type PinAlarm = z.infer<typeof pinAlarm>;

/** A tablet was signed out from afar. One that is `lost` also erases its copy of the shop. */
export const tabletSignOut = z.object({ tabletId: field.id, accountId: field.id, lost: z.boolean() });
export type TabletSignOut = z.infer<typeof tabletSignOut>;
