import type { SyncStatus } from '@point-sale/till/syncing/status';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useSyncStatus } from '@/hooks/useShop';
import { errorText } from '@/lib/errors';

/** Translation keys. */
const troubles: Partial<Record<SyncStatus['connection'], string>> = {
  offline: 'The server cannot be reached. Keep selling: changes are saved here, and sent when it is back.',
  appOutdated:
    'This app is older than the server. Keep selling: your changes are still sent. Update the app to receive those of other tablets.',
  serverOutdated:
    'The server is older than this app. Keep selling: changes are saved here, and sent once the server is updated.',
  serverFull:
    "The server's disk is full. Keep selling: changes are saved here, and sent once some space is freed on that computer.",
  tabletFull:
    "This tablet's storage is full, so it cannot save a sale. Free some space. Its changes are still sent, but count as pending until then.",
};

export function FailedElsewhere() {
  const { t } = useTranslation();
  const failed = useSyncStatus((status) => status.failedElsewhere);
  const text = t(
    'Other tablets hold failed changes ({{failed}}), which no figure here counts. Deal with them there, under Settings, Sync.',
    { failed },
  );
  return failed > 0 && <Banner tone="warning" text={text} />;
}

/** Each reason why the strip does not say "Synced", with what to do about it. */
export function SyncWarnings() {
  const { t } = useTranslation();
  const { connection, error, unrestored, photoError, lowOnSpace } = useSyncStatus((status) => status);
  const trouble = troubles[connection];
  const warnings = [
    trouble && t(trouble),
    lowOnSpace &&
      connection !== 'tabletFull' &&
      t("This tablet's storage is almost full. Free some space: when it runs out, no sale can be saved."),
    unrestored > 0 &&
      t(
        "The server has lost records that this tablet's account may not send ({{unrestored}}). Sync an owner's tablet, or have an owner sign in here.",
        { unrestored },
      ),
    connection === 'online' &&
      photoError !== null &&
      t('Photos are not getting through, and will be tried again. Cause: {{cause}}', {
        cause: errorText(photoError),
      }),
  ];
  return (
    <>
      {connection === 'error' && (
        <Banner
          tone="danger"
          text={t(
            'The last sync did not finish. Nothing is lost, and it will be tried again. Cause: {{cause}}',
            { cause: errorText(error) },
          )}
        />
      )}
      {warnings.map((text) => !!text && <Banner key={text} tone="warning" text={text} />)}
      <FailedElsewhere />
    </>
  );
}
