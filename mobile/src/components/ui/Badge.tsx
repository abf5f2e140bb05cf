import { View } from 'react-native';
import { Text } from './Text';

const borders = {
  subtle: 'border-outline',
  danger: 'border-danger',
  warning: 'border-warning',
  success: 'border-success',
};

export type StatusTone = keyof typeof borders;

export function Badge({ label, tone = 'subtle' }: { label: string; tone?: StatusTone }) {
  return (
    <View className={`rounded border bg-background px-1.5 py-0.5 ${borders[tone]}`}>
      <Text variant="tag" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
