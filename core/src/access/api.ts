import { z } from 'zod';
import * as field from '../fields';
import { currencyCode } from '../money/currency';
import { isTimeZone } from '../time/days';

const ENTER_EMAIL = 'Enter an e-mail address.';
export const email = z.string().trim().toLowerCase().max(254, ENTER_EMAIL).pipe(z.email(ENTER_EMAIL));
const typedPassword = z.string().min(1, 'Enter your password.').max(200, 'Use at most 200 characters.');
export const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const registerRequest = z.object({
  businessName: field.name,
  currency: currencyCode,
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

/** `password` is always the caller's own, asked for again. */
export const setAccountRequest = z.object({ userId: field.id, email, newPassword, password: typedPassword });
export type SetAccountRequest = z.infer<typeof setAccountRequest>;
export const changePasswordRequest = z.object({ newPassword, password: typedPassword });
export const signOutTabletRequest = z.object({ tabletId: field.id, password: typedPassword });

export const accountsAnswer = z.object({
  accounts: z.array(z.object({ userId: field.id, email: z.string() })),
});
export const doneAnswer = z.object({ done: z.literal(true) });
