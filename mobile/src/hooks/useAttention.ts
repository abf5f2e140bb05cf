import { setAttention, type Attention } from '@point-sale/till/syncing/status';
import type { Till } from '@point-sale/till/till';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { idleFor } from '@/lib/activity';
import { useSession } from '@/stores/session';
import { useShop } from './useShop';

/** Longer than a pause between two scans, or between the digits of a PIN. */
const LEFT_AFTER = 5000;
const LOOK_EVERY = 250;

const attentionAt = {
  waiting: { inUse: 'nobody', left: 'nobody' },
  lock: { inUse: 'selling', left: 'nobody' },
  checkout: { inUse: 'selling', left: 'betweenSales' },
  elsewhere: { inUse: 'browsing', left: 'browsing' },
} satisfies Record<string, Record<'inUse' | 'left', Attention>>;

/** Tells the till who is waiting for the screen, so that a sync or an import gives way to a customer. */
export function useAttentionAt(till: Till, screen: keyof typeof attentionAt | null): void {
  useEffect(() => {
    if (!screen) return;
    const look = () => setAttention(till, attentionAt[screen][idleFor() < LEFT_AFTER ? 'inUse' : 'left']);
    look();
    const timer = setInterval(look, LOOK_EVERY);
    return () => clearInterval(timer);
  }, [till, screen]);
}

/** For the screens behind the lock. */
export function useAttention(): void {
  const locked = useSession((session) => session.locked);
  const screen = usePathname().startsWith('/checkout') ? 'checkout' : 'elsewhere';
  useAttentionAt(useShop().operator.till, locked ? null : screen);
}
