import { shareAStore } from '@point-sale/core/access/permissions';
import { pinDigits, type User, type UserPin } from '@point-sale/core/access/schemas';
import { parseOrRefuse } from '@point-sale/core/fields';
import { Refusal } from '@point-sale/core/refusal';
import { MINUTE } from '@point-sale/core/time/days';
import { z } from 'zod';
import { localValue } from '../database/local-values';
import type { Database } from '../database/tables';
import { readRecord, readRecords } from '../log/records';
import type { Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import type { Till } from '../till';

const TRIES = 5;
const LOCKOUT = 5 * MINUTE;

const attemptsOf = (userId: string) =>
  localValue<{ wrong: number; lockedUntil: number }>(`pinAttempts:${userId}`);

// The key is kept apart from the database, so a copied database gives away no PINs.
const hashPin = (till: Till, salt: string, pin: string) =>
  till.device.sha256Hex(`${salt}:${pin}:${till.session.pinKey}`);
const matches = async (till: Till, stored: UserPin, pin: string) =>
  (await hashPin(till, stored.salt, pin)) === stored.hash;

const colleaguesOf = (user: User, users: User[]) =>
  user.active
    ? users.filter((other) => other.id !== user.id && other.active && shareAStore(other, user))
    : [];

async function pinsOf({ db }: Writer, users: User[]) {
  const { userPin: pins } = await readRecords(db, ['userPin']);
  return pins.filter((pin) => users.some(({ id }) => id === pin.id));
}

/** Salted hashes cannot be compared, so a PIN must be typed again to check it against new colleagues'. */
export async function requirePinStillUnique(writer: Writer, before: User, after: User): Promise<void> {
  const known = colleaguesOf(before, writer.users);
  const newcomers = colleaguesOf(after, writer.users).filter((user) => !known.includes(user));
  if ((await pinsOf(writer, [after])).length > 0 && (await pinsOf(writer, newcomers)).length > 0) {
    throw new Refusal('pinNeeded', 'Enter their PIN, old or new, to check that no colleague has it.').at(
      'pin',
    );
  }
}

export async function recordPin(till: Till, writer: Writer, user: User, typed: string): Promise<void> {
  const { pin } = parseOrRefuse(z.object({ pin: pinDigits }), { pin: typed });
  for (const stored of await pinsOf(writer, colleaguesOf(user, writer.users))) {
    if (await matches(till, stored, pin)) {
      throw new Refusal('pinTaken', 'Someone in this store already has that PIN. Choose another.').at('pin');
    }
  }
  const salt = Array.from(till.device.randomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  writer.record('userPin', { id: user.id, salt, hash: await hashPin(till, salt, pin) });
  await attemptsOf(user.id).clear(writer.db);
}

export const setOwnPin = (operator: Operator, pin: string) =>
  write(operator, (writer) => recordPin(operator.till, writer, writer.user, pin));

export const hasPin = async (till: Till, userId: string) =>
  (await readRecord(till.db, 'userPin', userId)) !== null;

/** Milliseconds until the user may try again; 0 if they may now. */
async function lockoutLeft(till: Till, userId: string, db: Database): Promise<number> {
  const attempts = await attemptsOf(userId).read(db);
  const now = till.clock.steady();
  if (!attempts || attempts.lockedUntil <= now + LOCKOUT)
    return Math.max((attempts?.lockedUntil ?? 0) - now, 0);
  // The clock was set back. Start the wait again rather than lock the user out for days.
  await attemptsOf(userId).write(db, { wrong: 0, lockedUntil: now + LOCKOUT });
  return LOCKOUT;
}

const lockedOut = (left: number) =>
  new Refusal('lockedOut', 'Too many wrong PINs. Try again in {{minutes}} min.', {
    minutes: Math.ceil(left / MINUTE),
  });

/** Resolves if the PIN is right. Every wrong one counts toward the lockout, wherever it was typed. */
export async function verifyPin(till: Till, userId: string, pin: string): Promise<void> {
  const refusal = await till.db.transaction().execute(async (db) => {
    const left = await lockoutLeft(till, userId, db);
    if (left > 0) return lockedOut(left);

    const attempts = attemptsOf(userId);
    const [user, stored] = [await readRecord(db, 'user', userId), await readRecord(db, 'userPin', userId)];
    if (user?.active && stored && (await matches(till, stored, pin))) return attempts.clear(db);

    const wrong = ((await attempts.read(db))?.wrong ?? 0) + 1;
    if (wrong < TRIES) {
      await attempts.write(db, { wrong, lockedUntil: 0 });
      return new Refusal('wrongPin', 'Wrong PIN. Tries left: {{left}}.', { left: TRIES - wrong });
    }
    await attempts.write(db, { wrong: 0, lockedUntil: till.clock.steady() + LOCKOUT });
    return lockedOut(LOCKOUT);
  });
  if (refusal) throw refusal;
}
