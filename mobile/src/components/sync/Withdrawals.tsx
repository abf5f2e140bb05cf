import { listWithdrawals } from '@point-sale/till/syncing/failed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDateTime } from '@/lib/dates';

export function Withdrawals() {
  const { t } = useTranslation();
  const { store } = useShop();
  const [limit, setLimit] = useState(10);
  const { data: withdrawals = [] } = useTillQuery(listWithdrawals, limit + 1);
  if (withdrawals.length === 0) return null;
  return (
    <Section title={t('Withdrawn changes')}>
      <View>
        {withdrawals.slice(0, limit).map(({ id, at, summary, reason, withdrawnBy }) => (
          <Row
            key={id}
            title={summary}
            subtitle={[formatDateTime(at, store.timeZone), withdrawnBy].filter(Boolean).join(' · ')}
            badges={
              <Text variant="small" className="w-full">
                {reason}
              </Text>
            }
          />
        ))}
      </View>
      {withdrawals.length > limit && (
        <Button variant="ghost" label={t('Show earlier')} onPress={() => setLimit(2 * limit)} />
      )}
    </Section>
  );
}
