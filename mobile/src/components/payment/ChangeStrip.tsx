import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** The figure that the cashier acts on next: the change to give, or what is still to pay. */
export function ChangeStrip({ label, value }: { label: string; value: string }) {
  return (
    <View
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-between gap-x-4 border-l-4 border-foreground bg-muted px-4 py-3"
    >
      <Text variant="label" tone="foreground">
        {label}
      </Text>
      <Text variant="total">{value}</Text>
    </View>
  );
}
