import { localValue } from '../database/local-values';
import type { Database } from '../database/tables';
import type { Till } from '../till';

/** Where this tablet is in the server's log. Only a pull moves it, with the changes that it brought. */
export interface PullProgress {
  cursor: string;
  /** The stores that the account receives; null for all. */
  storeIds: string[] | null;
  /** Of the stretch of log that is being pulled, how much is still to come. */
  remaining: number;
  total: number;
  /** The same for the history that a pull from the start has put off. */
  history: number;
  historyTotal: number;
  /** The tablet may never have had some past sales, so stock and totals can be wrong. */
  lacksHistory: boolean;
  /** When a pull last reached the end of the log, history apart. */
  syncedAt: number | null;
  /** The server made the pull start over, and the tablet has not finished acting on that. */
  recovering: boolean;
}

const stored = localValue<PullProgress>('pullProgress');
const start: PullProgress = {
  cursor: '',
  storeIds: null,
  remaining: 0,
  total: 0,
  history: 0,
  historyTotal: 0,
  lacksHistory: false,
  syncedAt: null,
  recovering: false,
};

export const readPullProgress = async (db: Database): Promise<PullProgress> => ({
  ...start,
  ...(await stored.read(db)),
});
export const writePullProgress = stored.write;

/**
 * The last cursor that the server gave, in a push's answer or a pull's. It is saved with every change that becomes
 * synced, and sent with the next call, so that the server can tell whether it still has them all.
 */
const lastCursor = localValue<string>('lastCursor');

export const readLastCursor = async (db: Database) =>
  (await lastCursor.read(db)) ?? (await readPullProgress(db)).cursor;
export const writeLastCursor = lastCursor.write;

/** Makes the next sync pull everything again, and offer whatever the server lacks. */
export async function startSyncOver(db: Database, syncedAt: number | null): Promise<void> {
  await writePullProgress(db, { ...start, syncedAt, lacksHistory: true, recovering: true });
  await writeLastCursor(db, 'unknown');
}

/** Until then the tablet holds only the oldest part of what selling needs, and should not open. */
export const hasFinishedFirstSync = async (till: Till) => (await readPullProgress(till.db)).syncedAt !== null;
