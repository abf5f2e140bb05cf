import type { LoggedChange } from './changes';
import { CHANGE_FORMAT, upgradeChange } from './upgrade';

// A change has one stored form: in a tablet's log, on the wire and in the server's log. So a push and a
// pull pass its text on as it is, and only these functions know how it is spelled.

export const toStored = (change: LoggedChange) => ({ v: CHANGE_FORMAT, ...change });

export const toStoredText = (change: LoggedChange) => JSON.stringify(toStored(change));

/** For a change that was checked when it was stored. One from outside goes through `parseChange`. */
export const fromStored = (stored: object) => upgradeChange(stored) as unknown as LoggedChange;

export const fromStoredRow = ({ body }: { body: string }) => fromStored(JSON.parse(body) as object);

/** False for a row that version 0.1 wrote. */
export const namesItsFormat = ({ body }: { body: string }) => 'v' in (JSON.parse(body) as object);
