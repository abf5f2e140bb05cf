import { listToCheck } from '@point-sale/till/purchasing/to-check';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useTillQuery } from '@/hooks/useTillQuery';

export function ToCheckBanner({ vendorId }: { vendorId?: string }) {
  const { t } = useTranslation();
  const count = useTillQuery(listToCheck, vendorId).data?.length ?? 0;
  if (count === 0) return null;
  const text = t('{{count}} things may have been entered twice.', {
    count,
    defaultValue_one: 'Something may have been entered twice.',
  });
  return (
    <Banner tone="warning" text={text}>
      <Button variant="outline" label={t('To check')} onPress={() => router.push('/to-check')} />
    </Banner>
  );
}
