import { MINUTE } from '@point-sale/core/time/days';
import { localValue } from '../database/local-values';
import type { Database } from '../database/tables';

// A push that timed out can still be accepted after its repeat was refused, and then no answer says so.
// So for a while after a refusal, the tablet pulls its own changes too.

/** Well past the life of the access token that such a push carries. */
const LATEST_ARRIVAL = 60 * MINUTE;

/** `until` is on the server's clock, and null until a pull has read that. */
const watch = localValue<{ until: number | null }>('latePushes');

export const watchForLatePushes = (trx: Database) => watch.write(trx, { until: null });

export const expectsLatePushes = async (db: Database) => (await watch.read(db)) !== null;

/** Call it when a pull reaches the end of the log. */
export async function ageLatePushes(trx: Database, serverTime: number): Promise<void> {
  const watching = await watch.read(trx);
  if (watching?.until === null) await watch.write(trx, { until: serverTime + LATEST_ARRIVAL });
  else if (watching && serverTime > watching.until) await watch.clear(trx);
}
