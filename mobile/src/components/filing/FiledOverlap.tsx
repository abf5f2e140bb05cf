import type { DayRange } from '@point-sale/core/time/days';
import { listReturnsOver } from '@point-sale/till/filing/filed-days';
import { overlapNote } from '@point-sale/till/reports/wording';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatRange } from '@/lib/dates';

export function FiledOverlap({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const { can } = useShop();
  const { data: filed = [] } = useTillQuery(listReturnsOver, range);
  if (filed.length === 0) return null;
  return (
    <Banner text={overlapNote(filed.map(formatRange), t)}>
      {can('manageTaxes') && (
        <Button variant="outline" label={t('Tax returns')} onPress={() => router.push('/tax-returns')} />
      )}
    </Banner>
  );
}
