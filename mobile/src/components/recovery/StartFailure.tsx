import { Refusal } from '@point-sale/core/refusal';
import { useTranslation } from 'react-i18next';
import { Failure } from '@/components/shared/Loaded';
import { Button } from '@/components/ui/Button';
import { startApp } from '@/stores/session';
import { runRepair } from './run-repair';

/** A refusal names its own cure. Anything else may be damage that SQLite did not notice. */
export function StartFailure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return (
    <Failure error={error} onRetry={startApp}>
      {!(error instanceof Refusal) && (
        <Button variant="outline" label={t('Repair data')} onPress={runRepair} />
      )}
    </Failure>
  );
}
