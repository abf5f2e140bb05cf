import type { UserPassword } from '@point-sale/core/access/api';
import { notAllowed } from '@point-sale/core/access/authorize';
import { readRecords } from '../log/records';
import type { Till } from '../till';
import { postWithPassword } from './accounts';
import { choosePin, reportingTakenPin } from './pins';

// A user's password sets their own PIN, on any tablet of the business. The tablet keeps its account.

export const checkPassword = (till: Till, proof: UserPassword) =>
  postWithPassword(till, '/auth/check-password', proof);

/** The new PIN arrives with the next sync. */
export async function resetPin(till: Till, proof: UserPassword, pin: string): Promise<void> {
  const { user: users } = await readRecords(till.db, ['user']);
  const user = users.find(({ id }) => id === proof.userId);
  if (!user) throw notAllowed();
  const { hash, salt } = await reportingTakenPin(
    till,
    user.id,
    choosePin(till, { db: till.db, users }, user, pin),
  );
  const request = { ...proof, hash, salt };
  await postWithPassword(till, '/auth/pin', request);
}
