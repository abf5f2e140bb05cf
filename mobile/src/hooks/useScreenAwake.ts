import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { onReturnToApp } from '@/platform/host';

const TAG = 'till';
/** A device that is saving power may refuse, and the till works all the same. */
const ignoreRefusal = () => {};

/** Keeps the screen on between customers. */
export function useScreenAwake(): void {
  useEffect(() => {
    const keepAwake = () => void activateKeepAwakeAsync(TAG).catch(ignoreRefusal);
    keepAwake();
    // A browser forgets the request whenever its page is hidden.
    const unsubscribe = onReturnToApp(keepAwake);
    return () => {
      unsubscribe();
      deactivateKeepAwake(TAG).catch(ignoreRefusal);
    };
  }, []);
}
