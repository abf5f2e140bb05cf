import { MINUTE } from '@point-sale/core/time/days';
import { useEffect } from 'react';
import { idleFor, noteActivity } from '@/lib/activity';
import { onOtherInput, onReturnToApp } from '@/platform/host';
import { lockForIdleness } from '@/stores/session';

export function useIdleLock(minutes: number): void {
  useEffect(() => {
    // Timers stop while a tablet sleeps, so the time since the last input is what counts.
    const check = () => idleFor() >= minutes * MINUTE && lockForIdleness();
    const timer = setInterval(check, 1000);
    const subscriptions = [onReturnToApp(check), onOtherInput(noteActivity)];
    return () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [minutes]);
}
