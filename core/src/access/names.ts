import { foldText } from '../catalog/search';
import { shareAStore } from './permissions';
import type { User } from './schemas';

/** The other active users who can be on one lock screen with this one. */
export const colleaguesOf = (user: User, users: readonly User[]) =>
  user.active
    ? users.filter((other) => other.id !== user.id && other.active && shareAStore(other, user))
    : [];

export const namesakesOf = (user: User, users: readonly User[]) =>
  colleaguesOf(user, users).filter(({ displayName }) => foldText(displayName) === foldText(user.displayName));

/** Two tablets can each add a "Sam" offline. The later one is then shown as "Sam (2)". */
export function distinctName(user: User, users: readonly User[]): string {
  const earlier = namesakesOf(user, users).filter(({ id }) => id < user.id).length;
  return earlier > 0 ? `${user.displayName} (${earlier + 1})` : user.displayName;
}
