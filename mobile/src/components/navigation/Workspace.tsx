import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountLimit } from '@/components/settings/AccountLimit';
import { EmptyState } from '@/components/shared/EmptyState';
import { Button } from '@/components/ui/Button';
import { permissionForRoute, stackOptions } from '@/constants/screens';
import { useAttention } from '@/hooks/useAttention';
import { useShop } from '@/hooks/useShop';
import { HistoryNotice } from './HistoryNotice';
import { StatusStrip } from './StatusStrip';
import { switchTo, TabBar } from './TabBar';

function RouteGuard({ routeName, children }: { routeName: string; children: ReactNode }) {
  const { t } = useTranslation();
  const accountLimit = useAccountLimit();
  if (useShop().can(permissionForRoute(routeName))) return children;
  return (
    <EmptyState
      icon="slash"
      title={t('Not allowed')}
      message={accountLimit ?? t('Your role does not include this screen. Ask a manager or the owner.')}
    >
      <Button label={t('Go to checkout')} onPress={() => switchTo('/checkout')} />
    </EmptyState>
  );
}

/** It follows every change of screen, so it stands alone and has nothing to draw again. */
function Attention() {
  useAttention();
  return null;
}

/** All that an unlocked till shows. */
export function Workspace() {
  return (
    <>
      <Attention />
      <StatusStrip />
      <HistoryNotice />
      <Stack
        screenOptions={stackOptions}
        screenLayout={({ route, children }) => <RouteGuard routeName={route.name}>{children}</RouteGuard>}
      />
      <TabBar />
    </>
  );
}
