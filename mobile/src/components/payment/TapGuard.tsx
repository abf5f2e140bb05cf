import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_TIME } from '@/stores/feedback';

/** Charge, Confirm and New sale sit in one place. The second half of a double tap must not reach the next one. */
export function TapGuard({ children }: { children: ReactNode }) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      {children}
      {!ready && <View className="absolute inset-0" collapsable={false} />}
    </View>
  );
}
