import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ShopProvider } from '@/components/providers/ShopProvider';
import { Failure } from '@/components/shared/Loaded';
import { BehindLock } from '@/components/ui/Overlay';
import { useAttentionAt } from '@/hooks/useAttention';
import { useIdleLock } from '@/hooks/useIdleLock';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useSession, type OpenTill } from '@/stores/session';
import { FirstSync } from './FirstSync';
import { gateQuery } from './gate';
import { Locked } from './Locked';
import { StoreClosed } from './StoreClosed';
import { TimeQuestion } from './TimeQuestion';

/** Shows its children to whoever unlocked the till. An idle lock only hides them, so that no typing is lost. */
export function TillGate({ open, children }: { open: OpenTill; children: ReactNode }) {
  const { userId, visitedStoreId, locked, askingTime } = useSession();
  const synced = useStore(open.sync.status, ({ lastSyncAt }) => lastSyncAt !== null);
  const {
    data: gate,
    error,
    refetch,
  } = useQuery({
    ...gateQuery(open.till, synced),
    placeholderData: (previous) => previous,
  });
  useIdleLock(typeof gate === 'object' ? gate.idleLockMin : Infinity);
  useScreenAwake();
  // A till that cannot open must not keep the slow pace of the sale before.
  useAttentionAt(open.till, error || typeof gate === 'string' ? 'waiting' : null);

  if (error) return <Failure error={error} onRetry={refetch} />;
  if (gate === undefined) return null;
  if (gate === 'downloading') return <FirstSync sync={open.sync} />;
  if (gate === 'closed') return <StoreClosed open={open} />;
  const storeId = gate.openStoreIds.find((id) => id === visitedStoreId) ?? gate.store.id;
  return (
    <>
      {userId && (
        <ShopProvider key={`${userId}:${storeId}`} open={open} userId={userId} storeId={storeId}>
          <View className={locked ? 'hidden' : 'flex-1'}>
            <BehindLock value={locked}>{children}</BehindLock>
          </View>
          {askingTime && <TimeQuestion />}
        </ShopProvider>
      )}
      {locked && !askingTime && <Locked open={open} gate={gate} />}
    </>
  );
}
