import { View } from 'react-native';
import { Text, type Tone } from './Text';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A line of a summary: its name at the left, its figure at the right. */
export function FigureLine({ label, value, tone, total }: FigureProps & { total?: boolean }) {
  return (
    <View className="flex-row items-baseline justify-between gap-4">
      <Text variant={total ? 'label' : 'small'} tone={total ? 'foreground' : 'subtle'} className="shrink">
        {label}
      </Text>
      <Text variant={total ? 'total' : 'figure'} tone={tone}>
        {value}
      </Text>
    </View>
  );
}

/** A labelled figure in a bordered tile. Put several in a `flex-row flex-wrap gap-3` view. */
export function Stat({ label, value, tone }: FigureProps) {
  return (
    <View className="min-w-[140px] grow gap-1 border border-rule p-4">
      <Text variant="label">{label}</Text>
      <Text variant="total" tone={tone}>
        {value}
      </Text>
    </View>
  );
}
