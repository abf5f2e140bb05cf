import { LIMITS } from '../limits';
import type { LoggedChange } from '../log/changes';
import { toStoredText } from '../log/stored';
import { Refusal } from '../refusal';

/** So much JSON text always fits in a request, since a character is at most three bytes of UTF-8. */
export const CHARACTERS_PER_PUSH = LIMITS.bodyBytes / 4;

export function requireSendable(change: LoggedChange): void {
  if (toStoredText(change).length > CHARACTERS_PER_PUSH) {
    throw new Refusal('tooLarge', 'This document is too large to save. Split it in two.');
  }
}
