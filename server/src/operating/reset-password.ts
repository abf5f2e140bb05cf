import { randomBytes } from 'node:crypto';
import { hashPassword } from '../accounts/passwords';
import { openDatabase, withEngine, type Storage } from '../database/open';
import { SetupError } from '../setup-error';
import { requireDatabase } from './backup';

/** Returns the new password. It is generated, so that none is left in a shell's history. */
export async function resetPassword(storage: Storage, email: string): Promise<string> {
  requireDatabase(storage);
  const password = randomBytes(12).toString('base64url');
  const passwordHash = await hashPassword(password);
  const account = await withEngine(openDatabase(storage), ({ db }) =>
    db
      .updateTable('accounts')
      .set({ passwordHash })
      .where('email', '=', email.trim().toLowerCase())
      .returning('email')
      .executeTakeFirst(),
  );
  if (!account) throw new SetupError(`No account has the e-mail address ${email}.`);
  return password;
}
