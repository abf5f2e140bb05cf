import { z } from 'zod';
import * as field from '../fields';
import { isTimeZone } from '../time/days';
import { userPin } from './schemas';

const ENTER_EMAIL = 'Enter an e-mail address.';
export const email = z.string().trim().toLowerCase().max(254, ENTER_EMAIL).pipe(z.email(ENTER_EMAIL));
const typedPassword = z.string().min(1, 'Enter your password.').max(200, 'Use at most 200 characters.');
export const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const registerRequest = z.object({
  businessName: field.name,
  currency: field.currencyCode,
  storeName: field.name,
  email,
  password: newPassword,
  ownerName: field.name.optional(),
  timeZone: z.string().max(64).refine(isTimeZone, 'Choose a time zone.').optional(),
});
export type RegisterRequest = z.infer<typeof registerRequest>;

export const loginRequest = z.object({
  email,
  password: typedPassword,
  /** What this device was called at its last sign-in, so that the server can retire that entry. */
  previousTabletId: field.id.optional(),
});
export type LoginRequest = z.infer<typeof loginRequest>;

export const refreshRequest = z.object({ refreshToken: z.string().min(1).max(200) });

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });

export const signInAnswer = tokens.extend({
  businessId: field.id,
  currency: z.string(),
  /** The user whose account this is. */
  accountId: field.id,
  tabletId: field.id,
  letters: z.string(),
  pinKey: z.string(),
});
export type SignInAnswer = z.infer<typeof signInAnswer>;

/** `password` is the caller's own, asked for again. */
export const changePasswordRequest = z.object({
  newPassword,
  password: typedPassword,
  /** Sign out the tablets that use the account, other than this one. */
  signOutOthers: z.boolean().optional(),
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequest>;
export const setAccountRequest = changePasswordRequest.extend({ userId: field.id, email });
export type SetAccountRequest = z.infer<typeof setAccountRequest>;

/** Here `password` is that user's. */
export const userPassword = z.object({ userId: field.id, password: typedPassword });
export type UserPassword = z.infer<typeof userPassword>;
export const resetPinRequest = userPassword.extend(userPin.omit({ id: true }).shape);
export type ResetPinRequest = z.infer<typeof resetPinRequest>;

export const signOutTabletRequest = z.object({
  tabletId: field.id,
  password: typedPassword,
  /** It also erases all but its unsent changes. */
  lost: z.boolean().optional(),
});
export type SignOutTabletRequest = z.infer<typeof signOutTabletRequest>;
/** PostgreSQL cannot store a NUL. */
const storable = (text: z.ZodString) => text.overwrite((typed) => typed.replaceAll('\0', ''));
export const nameTabletRequest = z.object({ tabletId: field.id, name: storable(field.name) });
export const describeTabletRequest = z.object({
  /** A secret that the device keeps from one sign-in to the next. */
  deviceId: field.id,
  model: storable(field.shortText),
  storeId: field.id.nullable(),
});

export const accountsAnswer = z.object({
  accounts: z.array(z.object({ userId: field.id, email: z.string() })),
});
export const doneAnswer = z.object({ done: z.literal(true) });
