import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';

/** The width of one character of the hero type. */
const HERO_CHARACTER = { phone: 28, tablet: 42 };

/** A report's one huge figure, set smaller where it would not fit on a line. */
export function HeroFigure({ label, value, caption }: { label: string; value: string; caption: string }) {
  const { width, gutter, isTablet } = useLayout();
  const fits = value.length * HERO_CHARACTER[isTablet ? 'tablet' : 'phone'] <= width - 2 * gutter;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}, ${caption}`} className="max-w-full">
      <Text variant="label">{label}</Text>
      <Text variant={fits ? 'hero' : 'total'}>{value}</Text>
      <Text variant="small" tone="subtle">
        {caption}
      </Text>
    </View>
  );
}
