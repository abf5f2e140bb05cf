import type { Log } from './log';
import type { Announcement } from './news';

/** Long enough for a slow tablet to read and draw what its user is waiting for. */
export const SCREEN_FIRST = 250;

/**
 * Subscribes work that nobody is waiting for, such as the push. It shares one thread and one connection with the
 * screens, so it hears of what a user has saved only once they have had time to show it.
 */
export function subscribeInBackground(log: Log, listener: (announcement: Announcement) => void): () => void {
  let isSubscribed = true;
  const unsubscribe = log.subscribe((announcement) => {
    if (announcement.source === 'sync' || log.attention === 'nobody') listener(announcement);
    else setTimeout(() => isSubscribed && listener(announcement), SCREEN_FIRST);
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
