import type { SignInAnswer } from '@point-sale/core/access/api';
import type { Log } from './log/log';
import type { Device } from './ports';

/** Lives only in secure storage. */
export interface Session extends SignInAnswer {
  serverUrl: string;
  email: string;
}

/** One business's log, on one tablet that is signed in. */
export interface Till extends Log {
  device: Device;
  session: Session;
  newId: () => string;
}
