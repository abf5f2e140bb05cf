import { setAttention } from '@point-sale/till/syncing/status';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/stores/session';
import { useShop } from './useShop';

/** Tells the till who is waiting for the screen, so that a sync or an import gives way to a customer. */
export function useAttention(): void {
  const { till } = useShop().operator;
  const locked = useSession((session) => session.locked);
  const selling = usePathname().startsWith('/checkout');

  useEffect(() => {
    setAttention(till, locked ? 'nobody' : selling ? 'selling' : 'browsing');
    return () => setAttention(till, 'nobody');
  }, [till, locked, selling]);
}
