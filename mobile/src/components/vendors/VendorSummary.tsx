import type { VendorAccount } from '@point-sale/till/purchasing/vendors';
import { ageingNames, termsName } from '@point-sale/till/purchasing/wording';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';

function AgeingStrip({ ageing }: Pick<VendorAccount, 'ageing'>) {
  const { t } = useTranslation();
  const { formats } = useShop();
  return (
    <View className="flex-row flex-wrap border-l border-t border-rule">
      {ageingNames(t).map((label, bucket) => {
        const amount = ageing[bucket] ?? 0;
        return (
          <View key={label} className="min-w-28 grow border-b border-r border-rule p-3">
            <Text variant="tag" tone="subtle">
              {label}
            </Text>
            <Text variant="figure" tone={amount === 0 ? 'subtle' : bucket > 0 ? 'danger' : 'foreground'}>
              {formats.amount(amount)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** Who the vendor is, what the shop owes and how late that is. */
export function VendorSummary({ vendor }: { vendor: VendorAccount }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { name, contactName, phone, email, notes, termsDays, archived, balance } = vendor;
  return (
    <>
      <View className="flex-row flex-wrap items-start justify-between gap-4">
        <View className="shrink grow basis-60 gap-1">
          <Text variant="heading">{name}</Text>
          <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
            {[termsName(termsDays, t), contactName, phone, email].filter(Boolean).map((detail, index) => (
              <Text key={index} variant="small" tone="subtle" selectable className="max-w-full">
                {detail}
              </Text>
            ))}
            {archived && <Badge label={t('Archived')} />}
          </View>
          {!!notes && <Text variant="small">{notes}</Text>}
        </View>
        <View>
          <Text variant="label">{balance < 0 ? t('In credit') : t('Balance')}</Text>
          <Text variant="total" tone={balance < 0 ? 'success' : 'foreground'}>
            {money(Math.abs(balance))}
          </Text>
        </View>
      </View>
      {balance > 0 && <AgeingStrip ageing={vendor.ageing} />}
    </>
  );
}
