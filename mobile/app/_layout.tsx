import '../global.css';
import '@/lib/i18n';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { Upgrading } from '@/components/lock/Upgrading';
import { AppFrame } from '@/components/providers/AppFrame';
import { Updates } from '@/components/providers/Updates';
import { RepairScreen } from '@/components/recovery/RepairScreen';
import { StartFailure } from '@/components/recovery/StartFailure';
import { Failure } from '@/components/shared/Loaded';
import { stackOptions } from '@/constants/screens';
import { queryClient } from '@/lib/query-client';
import { useRepair } from '@/stores/repair';
import { useSession } from '@/stores/session';

const fonts = { PlusJakartaSans_500Medium, PlusJakartaSans_700Bold, SpaceGrotesk_700Bold, ...Feather.font };

export const ErrorBoundary = ({ error, retry }: ErrorBoundaryProps) => (
  <AppFrame>
    <Failure error={error} onRetry={retry} />
  </AppFrame>
);

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(fonts);
  const { started, startError, open } = useSession();
  const repairing = useRepair(({ stage }) => stage !== null);

  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame>
        {repairing ? <RepairScreen /> : !!startError && <StartFailure error={startError} />}
        {(started || !!startError) && <Updates />}
        {/* The navigator is set up while the database opens. Until then its screens are blank. */}
        {(started || !startError) && !repairing && (fontsLoaded || fontError) && (
          <Stack screenOptions={stackOptions}>
            <Stack.Protected guard={!started || open !== null}>
              <Stack.Screen name="(shop)" />
            </Stack.Protected>
            <Stack.Protected guard={open === null}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        )}
        <Upgrading />
      </AppFrame>
    </QueryClientProvider>
  );
}
