import { asciiNumerals } from '../money/numerals';

// A keyboard-wedge scanner types into whichever field has the focus. Its pace tells it from a hand.

/** Nobody turns from the keys to the scanner sooner. */
const PAUSE = 300;
/** For each key, on average, since a busy tablet hands keys over unevenly. */
const SCANNER_PACE = 50;
const SHORTEST_SCAN = 3;

/** The keys that a field has had since the last pause. */
export interface KeyRun {
  /** The field's text before them, and now. */
  before: string;
  text: string;
  keys: number;
  startedAt: number;
  lastAt: number;
}

export const noKeys: KeyRun = { before: '', text: '', keys: 0, startedAt: 0, lastAt: -Infinity };

export function withKey(run: KeyRun, text: string, now: number): KeyRun {
  if (now - run.lastAt < PAUSE && text.startsWith(run.text))
    return { ...run, text, keys: run.keys + 1, lastAt: now };
  // A field reports nothing when "1" is typed over the selected "1" that it opened with.
  const before = run.keys === 0 && text.length <= 2 ? '' : text.slice(0, -1);
  return { before, text, keys: 1, startedAt: now, lastAt: text ? now : -Infinity };
}

/** What a run that ends `now` typed, if it came at a scanner's pace. */
export const burstOf = ({ before, text, keys, startedAt }: KeyRun, now: number) =>
  keys >= SHORTEST_SCAN && now - startedAt < keys * SCANNER_PACE ? text.slice(before.length).trim() : null;

/** A practised hand can type 20, 5000 or 12.50 as fast as a slow scanner. */
const isEverydayNumber = (text: string) =>
  /^(\d{1,3}0*|\d{1,6}000+|\d*[.,]\d{0,3})$/.test(asciiNumerals(text));

/** Whether text in a number field is a scan even if no product has that code. */
export const isSurelyScan = (text: string, { inBurst }: { inBurst: boolean }) =>
  !isEverydayNumber(text) && (inBurst || /^\p{Nd}{8,}$/u.test(text));
