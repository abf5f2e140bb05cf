import { readGaps, refreshTablets } from '@point-sale/till/reports/late-tablets';
import type { ReportScope } from '@point-sale/till/reports/scope';
import { useEffect, useState } from 'react';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { notifyError } from '@/stores/feedback';

/** Why a report may not be whole, or undefined until that is known. It asks the server again after each sync. */
export function useGaps(scope: ReportScope) {
  const { till } = useShop().operator;
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const { data: gaps, refetch } = useTillQuery(readGaps, scope);
  const offline = useSyncStatus(({ connection }) => connection === 'offline');
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    refreshTablets(till)
      .then(() => refetch())
      .then(() => setAsked(true), notifyError);
  }, [till, lastSyncAt, refetch]);

  // An old answer would flash a warning that the new one takes back.
  return asked || offline ? gaps : undefined;
}
