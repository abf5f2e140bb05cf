import type { Database } from '../database/tables';
import type { EventHub } from '../sync/events';

export interface Services {
  db: Database;
  now: () => number;
  events: EventHub;
  /** Changes when the log is restored from a backup. */
  logEpoch: string;
}
