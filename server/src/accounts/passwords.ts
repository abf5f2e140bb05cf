import { hash, verify } from '@node-rs/argon2';
import { LIMITS } from '@point-sale/core/limits';
import { MINUTE } from '@point-sale/core/time/days';
import { HttpError } from '../http/errors';
import { takingTurns } from '../turns';

interface Attempt {
  address: string;
  email: string;
  password: string;
  /** Undefined if no account has that e-mail address. */
  passwordHash: string | undefined;
}

export type PasswordGuard = (attempt: Attempt) => Promise<boolean>;

const WINDOW = LIMITS.wrongPasswordMinutes * MINUTE;

/** Each argon2id hash takes 19 MB and one of the four threads that files and compression also need. */
const inTurn = takingTurns(2);

export const hashPassword = (password: string) => inTurn(() => hash(password));

/** An unknown account costs one hash too, so the time taken does not tell who has one. */
const matches = (password: string, passwordHash: string | undefined) =>
  passwordHash ? inTurn(() => verify(passwordHash, password)) : hashPassword(password).then(() => false);

export const tooManyAttempts = (wait: number) =>
  new HttpError(429, `Too many attempts. Try again in ${Math.ceil(wait / MINUTE)} min.`, {
    'retry-after': Math.ceil(wait / 1000),
  });

/** Checks passwords, and counts the wrong ones by address too, so that a stranger cannot lock an owner out. */
export function createPasswordGuard(now: () => number): PasswordGuard {
  // In order of expiry, since each entry is added once and lasts the same time.
  const wrong = new Map<string, { count: number; until: number }>();

  function refuseIfSpent(key: string) {
    for (const [oldest, { until }] of wrong) {
      if (until > now()) break;
      wrong.delete(oldest);
    }
    const tries = wrong.get(key);
    if (tries && tries.count >= LIMITS.wrongPasswords) throw tooManyAttempts(tries.until - now());
  }

  return async ({ address, email, password, passwordHash }) => {
    const key = `${address} ${email}`;
    refuseIfSpent(key);
    const right = await matches(password, passwordHash);
    // Again, or guesses sent all at once would all be answered.
    refuseIfSpent(key);
    const { count, until } = wrong.get(key) ?? { count: 0, until: now() + WINDOW };
    if (!right) wrong.set(key, { count: count + 1, until });
    return right;
  };
}
