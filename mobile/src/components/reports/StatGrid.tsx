import { useWindowDimensions, View } from 'react-native';
import { Stat } from '@/components/ui/Figures';
import { sizeToFit } from '@/components/ui/fit';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';

const [USUAL_SIZE, LEAST_SIZE] = [30, 20];
const LEAST_TILE = 160;
const [GAP, PADDING] = [12, 34];

/** Four equal tiles across the screen. Long figures are set smaller, and then given fewer tiles to a line. */
export function StatGrid({ stats }: { stats: { label: string; value: string; onPress?: () => void }[] }) {
  const { width, gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const tileAt = (perLine: number) => (width - 2 * gutter + GAP) / perLine - GAP;
  const sizeAt = (perLine: number) =>
    Math.min(
      ...stats.map(
        ({ value }) => sizeToFit(value, (tileAt(perLine) - PADDING) / fontScale, USUAL_SIZE) ?? USUAL_SIZE,
      ),
    );
  const perLine = [4, 2].find((count) => tileAt(count) >= LEAST_TILE && sizeAt(count) >= LEAST_SIZE) ?? 1;
  const size = sizeAt(perLine);
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {stats.map(({ onPress, ...stat }) => (
        <View key={stat.label} className="p-1.5" style={{ width: `${100 / perLine}%` }}>
          {onPress ? (
            <Touchable label={`${stat.label}: ${stat.value}`} onPress={onPress} className="grow">
              <Stat {...stat} size={size} />
            </Touchable>
          ) : (
            <Stat {...stat} size={size} />
          )}
        </View>
      ))}
    </View>
  );
}
