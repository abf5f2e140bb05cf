import { LAST_INSTANT, LATEST_CLOCK } from '../fields';
import { DAY_LENGTH } from './days';

/** A clock that reads outside these years has been reset or mistyped. */
export const PLAUSIBLE = { from: Date.UTC(2025, 0), to: Date.UTC(2090, 0) };
export const isPlausible = (instant: number) => instant >= PLAUSIBLE.from && instant <= PLAUSIBLE.to;

/** The longest that a tablet is believed to have been switched off. A stamp that is further ahead is wild. */
export const LONGEST_GAP = 400 * DAY_LENGTH;

const CENTURY = 36_525 * DAY_LENGTH;

/**
 * The stamp of a change that is made `at` one time and must come after `followed`. Past a wild stamp, it is its own
 * time moved by whole centuries, so that the changes which follow keep their true order among themselves.
 */
export function stampAfter(at: number, followed: number): number {
  const centuries = Math.max(Math.ceil((followed - at - LONGEST_GAP) / CENTURY), 0);
  const moved = at + centuries * CENTURY;
  return Math.min(Math.max(moved > LATEST_CLOCK ? at : moved, followed + 1), LAST_INSTANT);
}
