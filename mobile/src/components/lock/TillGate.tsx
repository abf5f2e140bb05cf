import { hasPin } from '@point-sale/till/access/pins';
import { listStaff } from '@point-sale/till/access/users';
import { currentStore, readStoreSettings } from '@point-sale/till/business/stores';
import { hasFinishedFirstSync } from '@point-sale/till/syncing/status';
import type { Till } from '@point-sale/till/till';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ShopProvider } from '@/components/providers/ShopProvider';
import { Failure } from '@/components/shared/Loaded';
import { BehindLock } from '@/components/ui/Overlay';
import { useBackButton } from '@/hooks/useBackButton';
import { useIdleLock } from '@/hooks/useIdleLock';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { dismissFeedback } from '@/stores/feedback';
import { useSession, type OpenTill } from '@/stores/session';
import { FirstSync } from './FirstSync';
import { PinLock } from './PinLock';
import { PinSetup } from './PinSetup';

async function readGate(till: Till) {
  const store = (await hasFinishedFirstSync(till)) && (await currentStore(till));
  if (!store) return null;
  const { idleLockMin } = await readStoreSettings(till, store.id);
  const staff = await listStaff(till, store.id);
  return { store, staff, idleLockMin, accountHasPin: await hasPin(till, till.session.accountId) };
}

function Locked({ open, gate }: { open: OpenTill; gate: NonNullable<Awaited<ReturnType<typeof readGate>>> }) {
  const { till } = open;
  const { passwordProven, resettingPin } = useSession();
  useEffect(dismissFeedback, []);
  // The router would go back through the screens that the lock hides.
  useBackButton(() => {});

  if (passwordProven && (resettingPin || !gate.accountHasPin)) {
    return <PinSetup operator={{ till, userId: till.session.accountId, storeId: gate.store.id }} />;
  }
  return <PinLock open={open} store={gate.store} staff={gate.staff} />;
}

/** Shows its children to whoever unlocked the till. An idle lock only hides them, so that no typing is lost. */
export function TillGate({ open, children }: { open: OpenTill; children: ReactNode }) {
  const { userId, locked } = useSession();
  const synced = useStore(open.sync.status, ({ lastSyncAt }) => lastSyncAt !== null);
  const {
    data: gate,
    error,
    refetch,
  } = useQuery({
    queryKey: ['gate', synced],
    queryFn: () => readGate(open.till),
    placeholderData: (previous) => previous,
  });
  useIdleLock(gate?.idleLockMin ?? Infinity);
  useScreenAwake();

  if (error) return <Failure error={error} onRetry={refetch} />;
  if (gate === undefined) return null;
  if (gate === null) return <FirstSync sync={open.sync} />;
  return (
    <>
      {userId && (
        <View className={locked ? 'hidden' : 'flex-1'}>
          <ShopProvider
            key={`${userId}:${gate.store.id}`}
            open={open}
            userId={userId}
            storeId={gate.store.id}
          >
            <BehindLock value={locked}>{children}</BehindLock>
          </ShopProvider>
        </View>
      )}
      {locked && <Locked open={open} gate={gate} />}
    </>
  );
}
