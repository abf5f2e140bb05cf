import { setAttention } from '@point-sale/till/syncing/status';
import type { Till } from '@point-sale/till/till';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { idleFor } from '@/lib/activity';
import { useSession } from '@/stores/session';
import { useShop } from './useShop';

// These tell the till who is waiting for the screen, so that a sync or an import gives way to a customer.

/** Longer than a pause between the digits of a PIN. */
const LOCK_LEFT_AFTER = 5000;
const LOOK_EVERY = 250;

export function useAttention(): void {
  const { till } = useShop().operator;
  const locked = useSession((session) => session.locked);
  const selling = usePathname().startsWith('/checkout');

  useEffect(() => {
    if (!locked) setAttention(till, selling ? 'selling' : 'browsing');
  }, [till, locked, selling]);
}

/** Whoever is at the lock screen is about to sell. */
export function useAttentionAtLock(till: Till): void {
  useEffect(() => {
    const look = () => setAttention(till, idleFor() < LOCK_LEFT_AFTER ? 'selling' : 'nobody');
    look();
    const timer = setInterval(look, LOOK_EVERY);
    return () => clearInterval(timer);
  }, [till]);
}
