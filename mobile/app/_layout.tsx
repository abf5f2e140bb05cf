import '../global.css';
import '@/lib/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Upgrading } from '@/components/lock/Upgrading';
import { RootStack } from '@/components/navigation/RootStack';
import { AppFrame } from '@/components/providers/AppFrame';
import { Updates } from '@/components/providers/Updates';
import { RepairScreen } from '@/components/recovery/RepairScreen';
import { StartFailure } from '@/components/recovery/StartFailure';
import { Failure } from '@/components/shared/Loaded';
import { queryClient } from '@/lib/query-client';
import { useRepair } from '@/stores/repair';
import { useSession } from '@/stores/session';

export const ErrorBoundary = ({ error, retry }: ErrorBoundaryProps) => (
  <AppFrame>
    <Failure error={error} onRetry={retry} />
  </AppFrame>
);

/** Keeps the root from being drawn again when the till opens. */
function OnceStarted({ children }: { children: ReactNode }) {
  return useSession(({ started, startError }) => started || !!startError) && children;
}

export default function RootLayout() {
  const startError = useSession((session) => session.startError);
  const repairing = useRepair(({ stage }) => stage !== null);

  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame>
        {repairing ? <RepairScreen /> : !!startError && <StartFailure error={startError} />}
        <OnceStarted>
          <Updates />
        </OnceStarted>
        {!repairing && <RootStack />}
        <Upgrading />
      </AppFrame>
    </QueryClientProvider>
  );
}
