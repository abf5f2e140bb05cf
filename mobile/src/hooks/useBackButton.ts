import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is an `onBack`, it gets Android's Back button in place of the router and of any earlier taker. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const taken = Platform.OS === 'android' && !!onBack;
  const handle = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!taken) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, [taken]);
}
