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
  /** When a pull last reached the end of the log. */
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
  syncedAt: null,
  recovering: false,
};

export const readPullProgress = async (db: Database) => (await stored.read(db)) ?? start;
export const writePullProgress = stored.write;

/** Until then the tablet holds only the oldest part of the shop's records, and should not open for selling. */
export const hasFinishedFirstSync = async (till: Till) => (await readPullProgress(till.db)).syncedAt !== null;
