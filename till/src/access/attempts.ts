import { Refusal } from '@point-sale/core/refusal';
import { MINUTE } from '@point-sale/core/time/days';
import { ignoreFullStorage } from '../database/faults';
import { localValue } from '../database/local-values';
import type { Till } from '../till';

const TRIES = 5;
const LOCKOUT = 5 * MINUTE;

interface Attempts {
  wrong: number;
  /** On the steady clock, which setting the device's does not move. */
  lockedUntil: number;
  /** The salt of the PIN that was guessed at. A new PIN starts afresh. */
  salt?: string;
}

const storedFor = (userId: string) => localValue<Attempts>(`pinAttempts:${userId}`);

/** Also held in memory, or a full disk would allow any number of guesses. */
const held = new WeakMap<Till, Map<string, Attempts>>();

async function attemptsAt(till: Till, userId: string, salt: string): Promise<Attempts> {
  const stored = await storedFor(userId).read(till.db);
  const byUser = held.get(till) ?? new Map<string, Attempts>();
  const known = byUser.get(userId) ?? stored;
  const attempts = known && (known.salt ?? salt) === salt ? known : { wrong: 0, lockedUntil: 0 };
  held.set(till, byUser.set(userId, Object.assign(attempts, { salt })));
  return attempts;
}

const lockedOut = (left: number) =>
  new Refusal('lockedOut', 'Too many wrong PINs. Try again in {{minutes}} min.', {
    minutes: Math.ceil(left / MINUTE),
  });

/** Counts one try at a user's PIN. `refusal` is null if it lets them in. */
export async function countAttempt(till: Till, userId: string, salt: string, isRight: boolean) {
  const attempts = await attemptsAt(till, userId, salt);
  const now = till.clock.steady();
  if (isRight && attempts.wrong === 0 && attempts.lockedUntil <= now) return { refusal: null, locks: false };

  attempts.lockedUntil = Math.min(attempts.lockedUntil, now + LOCKOUT);
  if (attempts.lockedUntil <= now) attempts.wrong = isRight ? 0 : attempts.wrong + 1;
  const locks = attempts.wrong === TRIES;
  if (locks) Object.assign(attempts, { wrong: 0, lockedUntil: now + LOCKOUT });
  const { wrong, lockedUntil } = attempts;
  await till.db
    .transaction()
    .execute((trx) => till.clock.save(trx).then(() => storedFor(userId).write(trx, attempts)))
    .catch(ignoreFullStorage);

  if (lockedUntil > now) return { refusal: lockedOut(lockedUntil - now), locks };
  const left = TRIES - wrong;
  return {
    refusal: isRight ? null : new Refusal('wrongPin', 'Wrong PIN. Tries left: {{left}}.', { left }),
    locks,
  };
}

/** The steady clock stops with the app, so a lockout notes now and then how much of it has been served. */
export function keepLockoutsRunning(till: Till): () => void {
  const EVERY = 15_000;
  const timer = setInterval(() => {
    const all = [...(held.get(till)?.values() ?? [])];
    if (all.some(({ lockedUntil }) => lockedUntil + EVERY > till.clock.steady()))
      till.clock.save(till.db).catch(() => {});
  }, EVERY);
  return () => clearInterval(timer);
}
