import { countAlerts } from '@point-sale/till/alerts/alerts';
import { readBillTotals } from '@point-sale/till/purchasing/bills';
import { listToCheck } from '@point-sale/till/purchasing/to-check';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

/** What is low or out in the till's own store, and what is due to vendors, whatever the dashboard covers. */
export function AlertChips() {
  const { t } = useTranslation();
  const { low = 0, out = 0 } = useTillQuery(countAlerts).data ?? {};
  const { money } = useShop().formats;
  const { overdue = 0, thisWeek = 0 } = useTillQuery(readBillTotals).data ?? {};
  const toCheck = useTillQuery(listToCheck).data?.length ?? 0;
  const chips = (
    [
      { count: out, dot: 'bg-danger', href: '/alerts', label: t('Out of stock · {{out}}', { out }) },
      { count: low, dot: 'bg-warning', href: '/alerts', label: t('Low stock · {{low}}', { low }) },
      {
        count: overdue,
        dot: 'bg-danger',
        href: '/bills',
        label: t('Bills overdue · {{amount}}', { amount: money(overdue) }),
      },
      {
        count: thisWeek,
        dot: 'bg-warning',
        href: '/bills',
        label: t('Due this week · {{amount}}', { amount: money(thisWeek) }),
      },
      {
        count: toCheck,
        dot: 'bg-warning',
        href: '/to-check',
        label: t('To check · {{toCheck}}', { toCheck }),
      },
    ] as const
  ).filter(({ count }) => count > 0);
  return (
    chips.length > 0 && (
      <View className="flex-row flex-wrap gap-2">
        {chips.map(({ dot, label, href }) => (
          <Touchable
            key={label}
            label={label}
            onPress={() => router.push(href)}
            className="min-h-12 flex-row items-center gap-2 rounded-md border border-rule px-4"
          >
            <View className={`h-2 w-2 rounded-full ${dot}`} />
            <Text variant="tag">{label}</Text>
          </Touchable>
        ))}
      </View>
    )
  );
}
