import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useHostStorage } from '@/platform/host-storage';
import { notifyError } from '@/stores/feedback';

/** Says so where a browser will not keep the till, and what makes it. */
export function StorageNotice() {
  const { t } = useTranslation();
  const { mayErase, needsServerToStart, install } = useHostStorage();

  function remedy() {
    if (install === null) return t('Keep some of its disk free, and let it sync every day.');
    if (install === 'homeScreen') return t('Tap Share, then Add to Home Screen, and sign in there.');
    if (install === 'browserMenu')
      return t('Install Point Sale from its menu, or allow storage when it asks.');
    return t('Install Point Sale to keep it.');
  }

  return (
    <>
      {needsServerToStart && (
        <Banner
          tone="warning"
          text={t(
            "This browser has not stored the app, so the till will not open without the server. Leave private browsing, or install the certificate from the server's setup page.",
          )}
        />
      )}
      {mayErase && (
        <Banner
          tone="warning"
          text={`${t("This browser may delete the till's data, with any sales not yet synced.")} ${remedy()}`}
        >
          {typeof install === 'function' && (
            <Button variant="outline" label={t('Install')} onPress={() => install().catch(notifyError)} />
          )}
        </Banner>
      )}
    </>
  );
}
