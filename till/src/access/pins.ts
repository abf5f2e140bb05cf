import { colleaguesOf } from '@point-sale/core/access/names';
import { pinDigits, type User, type UserPin } from '@point-sale/core/access/schemas';
import { parseOrRefuse } from '@point-sale/core/fields';
import { Refusal } from '@point-sale/core/refusal';
import { z } from 'zod';
import { readRecord, readRecords } from '../log/records';
import type { Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import type { Till } from '../till';
import { countAttempt } from './attempts';
import { raisePinAlarm } from './pin-alarms';

type Staff = Pick<Writer, 'db' | 'users'>;

class PinTaken extends Refusal {
  constructor(readonly pin: UserPin) {
    super('pinTaken', 'Someone in this store already has that PIN. Choose another.', {}, 'pin');
  }
}

// The key is kept apart from the database, so a copied database gives away no PINs.
const hashPin = (till: Till, salt: string, pin: string) =>
  till.device.sha256Hex(`${salt}:${pin}:${till.session.pinKey}`);
const matches = async (till: Till, stored: UserPin, pin: string) =>
  (await hashPin(till, stored.salt, pin)) === stored.hash;

async function pinsOf({ db }: Staff, users: User[]) {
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

export async function choosePin(till: Till, staff: Staff, user: User, typed: string): Promise<UserPin> {
  const { pin } = parseOrRefuse(z.object({ pin: pinDigits }), { pin: typed });
  for (const stored of await pinsOf(staff, colleaguesOf(user, staff.users))) {
    if (await matches(till, stored, pin)) throw new PinTaken(stored);
  }
  const salt = Array.from(till.device.randomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { id: user.id, salt, hash: await hashPin(till, salt, pin) };
}

/** "That PIN is taken" gives away a colleague's, so the owners are told. They can set any PIN themselves. */
export async function reportingTakenPin<T>(till: Till, byUserId: string, choosing: Promise<T>): Promise<T> {
  try {
    return await choosing;
  } catch (error) {
    if (error instanceof PinTaken && (await readRecord(till.db, 'user', byUserId))?.role !== 'owner')
      await raisePinAlarm(till, { userId: error.pin.id, salt: error.pin.salt, foundById: byUserId });
    throw error;
  }
}

export async function recordPin(till: Till, writer: Writer, user: User, typed: string): Promise<void> {
  writer.record('userPin', await choosePin(till, writer, user, typed));
}

export function setOwnPin(operator: Operator, pin: string): Promise<void> {
  const { till, userId } = operator;
  return reportingTakenPin(
    till,
    userId,
    write(operator, (writer) => recordPin(till, writer, writer.user, pin)),
  );
}

export const hasPin = async (till: Till, userId: string) =>
  (await readRecord(till.db, 'userPin', userId)) !== null;

export const listUsersWithPin = async (till: Till) =>
  (await readRecords(till.db, ['userPin'])).userPin.map(({ id }) => id);

/** Resolves if the PIN is right. Every wrong one counts toward the lockout, wherever it was typed. */
export async function verifyPin(till: Till, userId: string, pin: string): Promise<void> {
  const [user, stored] = [
    await readRecord(till.db, 'user', userId),
    await readRecord(till.db, 'userPin', userId),
  ];
  const isRight = Boolean(user?.active && stored && (await matches(till, stored, pin)));
  const { refusal, locks } = await countAttempt(till, userId, stored?.salt ?? '', isRight);
  if (locks && stored) await raisePinAlarm(till, { userId, salt: stored.salt, foundById: null });
  if (refusal) throw refusal;
}
