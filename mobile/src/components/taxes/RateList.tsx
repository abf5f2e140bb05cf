import { ratePct } from '@point-sale/core/tax/line-tax';
import type { TaxSetUp } from '@point-sale/till/tax/set-up';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useShop } from '@/hooks/useShop';
import { formatDay } from '@/lib/dates';
import { useRateText } from './useRateText';

export function RateList({ rates }: Pick<TaxSetUp, 'rates'>) {
  const { t } = useTranslation();
  const { percent } = useShop().formats;
  const text = useRateText();
  return (
    <Section title={t('Rates')}>
      <View>
        {rates.map((rate) => {
          const [next] = rate.kind === 'standard' ? rate.scheduled : [];
          return (
            <Row
              key={rate.id}
              title={rate.name}
              subtitle={text.how(rate)}
              figure={percent(ratePct(rate))}
              caption={text.reach(rate.productCount)}
              badges={
                <>
                  {rate.isDefault && <Badge label={t('Default')} />}
                  {next && (
                    <Badge
                      tone="warning"
                      label={t('{{pct}} from {{day}}', {
                        pct: percent(ratePct(next)),
                        day: formatDay(next.from),
                      })}
                    />
                  )}
                </>
              }
              onPress={() => router.push(`/settings/taxes/${rate.id}`)}
            />
          );
        })}
      </View>
    </Section>
  );
}
