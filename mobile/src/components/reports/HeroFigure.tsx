import { View } from 'react-native';
import { Hero } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';

/** A report's one huge figure, between its name and its dates. */
export function HeroFigure({ label, value, caption }: { label: string; value: string; caption: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}, ${caption}`}>
      <Text variant="label">{label}</Text>
      <Hero value={value} />
      <Text variant="small" tone="subtle">
        {caption}
      </Text>
    </View>
  );
}
