import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { idleFor, noteActivity } from '@/lib/activity';
import { onOtherInput } from '@/platform/host';
import { takeUpdates } from '@/platform/host-updates';
import { useCart } from '@/stores/cart';
import { useRepair } from '@/stores/repair';
import { useSession } from '@/stores/session';
import { hasUnsaved } from '@/stores/unsaved';

/** A restart locks the till, so it waits for a gap in the queue. */
const QUIET = 15_000;
/** Where a till waits for the next customer, with nothing on show that a restart would take away. */
const RESTING_SCREENS = ['/checkout', '/dashboard', '/menu'];

/** Takes a new version of the app between sales, never during one. */
export function Updates() {
  const pathname = usePathname();
  const isBetweenSales = useEffectEvent(() => {
    const { started, open, userId } = useSession.getState();
    const nobodyIsAtTill = !started || (open !== null && userId === null);
    // In a browser, a first load shows Welcome under whatever address was opened.
    const isAtWelcome =
      open === null && useRepair.getState().stage === null && pathname !== '/create-business';
    const isBusy = useCart.getState().cart.lines.length > 0 || hasUnsaved() || idleFor() < QUIET;
    return !isBusy && (nobodyIsAtTill || isAtWelcome || RESTING_SCREENS.includes(pathname));
  });
  useEffect(() => onOtherInput(noteActivity), []);
  useEffect(() => takeUpdates(() => isBetweenSales()), []);
  return null;
}
