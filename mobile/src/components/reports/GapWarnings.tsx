import { readGaps, refreshTablets } from '@point-sale/till/reports/late-tablets';
import type { ReportScope } from '@point-sale/till/reports/scope';
import { gapWarnings } from '@point-sale/till/reports/wording';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { notifyError } from '@/stores/feedback';

/** Says why a report may not be whole. It asks the server again after each sync. */
export function GapWarnings({ scope }: { scope: ReportScope }) {
  const { t } = useTranslation();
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
  const warnings = gaps && (asked || offline) ? gapWarnings(gaps, t) : [];
  return warnings.length > 0 && <Banner tone="warning" text={warnings.join('\n')} />;
}
