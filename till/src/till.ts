import type { SignInAnswer } from '@point-sale/core/access/api';
import type { Database } from './database/tables';
import type { Log } from './log/log';
import type { Device } from './ports';

/** Lives only in secure storage. */
export interface Session extends SignInAnswer {
  serverUrl: string;
  email: string;
}

export interface ClockStatus {
  /**
   * `ahead` and `behind`: the device's clock is wrong, and the till corrects for it. `doubted`: it has jumped, and
   * nobody has told the till the time since. `server`: the server's clock has jumped.
   */
  clockWarning: 'ahead' | 'behind' | 'doubted' | 'server' | null;
  /** How far ahead the server's clock is, while the till does not believe it. */
  serverClockError: number;
}

export interface Clock {
  /** The device's time, corrected by its last known difference from the server's. */
  now: () => number;
  /** For waits. It never goes back, and moves only by time that has certainly passed. */
  steady: () => number;
  status: () => ClockStatus;
  /** Takes the server's time from a call made at `askedAt`. True if the till's time moved by more than a little. */
  hear: (serverTime: number, askedAt: number) => boolean;
  /** What a user may `answer` while the clock is doubted. */
  possibleTimes: () => { from: number; to: number };
  answer: (time: number) => void;
  believeServer: () => void;
  /** So that the next start can tell whether the device's clock has jumped. */
  save: (trx: Database) => Promise<void>;
}

/** One business's log, on one tablet that is signed in. */
export interface Till extends Log {
  device: Device;
  clock: Clock;
  session: Session;
  newId: () => string;
}
