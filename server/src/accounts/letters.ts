import { randomInt } from 'node:crypto';
import type { Database } from '../database/tables';

/** Random, so that going back to one copy twice does not give out the same letters twice. */
export const letterLeap = () => randomInt(1000, 17_000);

/**
 * A database that was put back from a copy has forgotten the letters given out since, and looks like any other.
 * So the next sign-in leaps over them: after each start, and when a tablet shows that the log has gone back.
 */
export async function leapOverLetters(db: Database, businessId?: string): Promise<void> {
  const all = db.updateTable('businesses').set({ letterStep: letterLeap() });
  await (businessId ? all.where('id', '=', businessId) : all).execute();
}
