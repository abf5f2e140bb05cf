import { dismissRepairReport, readRepairReport } from '@point-sale/till/syncing/repair';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import type { OpenTill } from '@/stores/session';

const RECEIPTS_NAMED = 20;

/** The last repair's report, as a banner's props. It also shows before anyone has unlocked. */
export function useRepairReport({ till, sync }: Pick<OpenTill, 'till' | 'sync'>) {
  const { t } = useTranslation();
  const downloaded = useStore(
    sync.status,
    ({ recovering, lastSyncAt }) => !recovering && lastSyncAt !== null,
  );
  const { data: report } = useQuery({
    queryKey: ['repairReport', downloaded],
    queryFn: () => readRepairReport({ till }),
    meta: { reads: readRepairReport.reads },
    placeholderData: keepPreviousData,
  });
  if (!report) return null;

  const { unsentSaved, unsentLost } = report;
  const missing = downloaded ? report.missingReceipts : [];
  const hasLoss = unsentLost !== 0 || missing.length > 0;
  const lines = [
    t('Unsent changes saved: {{unsentSaved}}.', { unsentSaved }),
    unsentLost === null && t('The damage hides whether there were more.'),
    unsentLost && t('Unsent changes that could not be read: {{unsentLost}}.', { unsentLost }),
    missing.length > 0 &&
      t('Receipts that are missing ({{total}}): {{numbers}}', {
        total: missing.length,
        numbers: missing.slice(0, RECEIPTS_NAMED).join(', ') + (missing.length > RECEIPTS_NAMED ? '…' : '.'),
      }),
    hasLoss
      ? t('Check what was done here since the last sync, and enter again what is gone.')
      : t('Nothing was lost.'),
    !downloaded && t('The rest is downloaded as soon as the server answers.'),
  ];
  return { tone: hasLoss ? 'warning' : 'success', text: lines.filter(Boolean).join('\n') } as const;
}

export function RepairReport() {
  const { t } = useTranslation();
  const { operator, sync } = useShop();
  const report = useRepairReport({ till: operator.till, sync });
  const dismiss = useAction(() => dismissRepairReport(operator));
  return (
    report && (
      <Banner tone={report.tone} text={`${t("This tablet's data was repaired.")}\n${report.text}`}>
        <Button variant="outline" label={t('Dismiss')} onPress={dismiss.run} />
      </Banner>
    )
  );
}
