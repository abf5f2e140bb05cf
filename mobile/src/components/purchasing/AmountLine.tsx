import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** A quiet line of a document. A long `value` moves beneath its label. */
export function AmountLine({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-row flex-wrap gap-x-4">
      <Text variant="small" tone="subtle" className="shrink grow basis-48">
        {label}
      </Text>
      <Text variant="small" className="ml-auto shrink text-right">
        {value}
      </Text>
    </View>
  );
}
