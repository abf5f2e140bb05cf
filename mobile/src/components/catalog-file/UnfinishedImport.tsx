import { dismissUnfinishedImport, readUnfinishedImport } from '@point-sale/till/catalog/file/unfinished';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

export function UnfinishedImport() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { data: unfinished } = useTillQuery(readUnfinishedImport);
  const dismiss = useAction(() => dismissUnfinishedImport(operator));
  if (!unfinished) return null;
  return (
    <Banner
      tone="warning"
      text={t(
        'The import of {{fileName}} was cut short after {{saved}} of {{total}} products. Import the file again to finish it.',
        { ...unfinished },
      )}
    >
      <Button variant="ghost" label={t('Dismiss')} onPress={dismiss.run} />
    </Banner>
  );
}
