import { Stack } from 'expo-router';
import { memo } from 'react';
import { stackOptions } from '@/constants/screens';
import { useSession } from '@/stores/session';

/** It is set up while the database opens, for the screens that a saved session promises. Until then they are blank. */
export const RootStack = memo(function RootStack() {
  const signedIn = useSession(({ started, open, resuming }) => (started ? open !== null : resuming || null));
  if (signedIn === null) return null;
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(shop)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
});
