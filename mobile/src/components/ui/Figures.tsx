import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { useWidth } from '@/hooks/useWidth';
import { sizeToFit } from './fit';
import { Text, type Tone } from './Text';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A line of a summary: its name at the left, its figure at the right. */
export function FigureLine({ label, value, tone, total }: FigureProps & { total?: boolean }) {
  return (
    <View className={`flex-row items-baseline gap-x-4 ${total ? 'flex-wrap' : ''}`}>
      <Text variant={total ? 'label' : 'small'} tone={total ? 'foreground' : 'subtle'} className="shrink">
        {label}
      </Text>
      <Text variant={total ? 'total' : 'figure'} tone={tone} className="ml-auto">
        {value}
      </Text>
    </View>
  );
}

/** A screen's one huge amount, set smaller where it would break across lines. It takes its parent's width. */
export function Hero({ value }: Pick<FigureProps, 'value'>) {
  const { isTablet } = useLayout();
  const { width, onLayout } = useWidth();
  return (
    <View onLayout={onLayout}>
      <Text variant="hero" size={sizeToFit(value, width || Infinity, isTablet ? 72 : 48)}>
        {value}
      </Text>
    </View>
  );
}

/** A labelled figure in a bordered tile. Put several in a `flex-row flex-wrap gap-3` view. */
export function Stat({ label, value, tone, size }: FigureProps & { size?: number }) {
  return (
    <View className="min-w-[140px] grow gap-1 border border-rule p-4">
      <Text variant="label">{label}</Text>
      <Text variant="total" tone={tone} size={size}>
        {value}
      </Text>
    </View>
  );
}
