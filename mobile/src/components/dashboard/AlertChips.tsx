import { countAlerts } from '@point-sale/till/alerts/alerts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTillQuery } from '@/hooks/useTillQuery';

/** What is low or out in the till's own store, whatever the dashboard covers. */
export function AlertChips() {
  const { t } = useTranslation();
  const { low = 0, out = 0 } = useTillQuery(countAlerts).data ?? {};
  const chips = [
    { count: out, dot: 'bg-danger', label: t('Out of stock · {{out}}', { out }) },
    { count: low, dot: 'bg-warning', label: t('Low stock · {{low}}', { low }) },
  ].filter(({ count }) => count > 0);
  return (
    chips.length > 0 && (
      <View className="flex-row flex-wrap gap-2">
        {chips.map(({ dot, label }) => (
          <Touchable
            key={dot}
            label={label}
            onPress={() => router.push('/alerts')}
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
