import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWidth } from '@/hooks/useWidth';
import { layOutFigures, type FigureLayout } from './figure-layout';

export interface FigureRow {
  key: string;
  title: string;
  subtitle?: string;
  /** One for each column; a null is left blank. */
  figures: (string | null)[];
  /** A part is a detail of the row above it. */
  look?: 'part' | 'total';
  onPress?: () => void;
}

const spoken = ({ title, subtitle, figures }: FigureRow, columns: string[]) =>
  [title, subtitle, ...figures.map((figure, index) => figure && `${columns[index]} ${figure}`)]
    .filter(Boolean)
    .join(', ');

interface LineProps {
  row: FigureRow;
  columns: string[];
  layout: FigureLayout;
}

function Figures({ row, columns, layout }: LineProps) {
  const variant = row.look === 'part' ? 'body' : 'figure';
  if ('widths' in layout) {
    return row.figures.map((figure, index) => (
      <View key={index} style={{ width: layout.widths[index] }} className="items-end">
        <Text variant={variant}>{figure}</Text>
      </View>
    ));
  }
  const cell = layout.perLine === 1 ? 'flex-row items-baseline justify-between' : 'justify-end';
  return row.figures.map(
    (figure, index) =>
      figure !== null && (
        <View key={index} style={{ width: `${Math.floor(100 / layout.perLine)}%` }} className={cell}>
          <Text variant="small" tone="subtle">
            {columns[index]}
          </Text>
          <Text variant={variant}>{figure}</Text>
        </View>
      ),
  );
}

function Line(props: LineProps) {
  const { row, columns, layout } = props;
  const inColumns = 'widths' in layout;
  const { title, subtitle, look, onPress } = row;
  const height = look === 'part' ? 'min-h-12 py-2 pl-4' : 'min-h-14 py-3';
  const box = `border-b border-rule ${height} ${inColumns ? 'flex-row items-center gap-3' : 'gap-2'}`;
  const content = (
    <>
      <View className={`flex-row items-center gap-1 ${inColumns ? 'flex-1' : ''}`}>
        <View className="shrink">
          <Text
            variant={look === 'total' ? 'label' : look === 'part' ? 'body' : 'strong'}
            tone="foreground"
            numberOfLines={3}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="subtle">
              {subtitle}
            </Text>
          )}
        </View>
        {onPress && <Icon name="chevron-right" size={16} tone="subtle" />}
      </View>
      <View className={`flex-row ${inColumns ? 'items-center gap-3' : 'flex-wrap gap-y-1'}`}>
        <Figures {...props} />
      </View>
    </>
  );
  const label = spoken(row, columns);
  return onPress ? (
    <Touchable label={label} onPress={onPress} className={box}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} className={box}>
      {content}
    </View>
  );
}

/** Named rows of figures, in columns as wide as their longest figure. */
export function FigureTable({ columns, rows }: { columns: string[]; rows: FigureRow[] }) {
  const { width, onLayout } = useWidth();
  const { fontScale } = useWindowDimensions();
  const lengths = columns.map((_, index) =>
    Math.max(...rows.map(({ figures }) => figures[index]?.length ?? 0)),
  );
  const layout = layOutFigures(lengths, width, fontScale);
  return (
    <View onLayout={onLayout}>
      {'widths' in layout && (
        <View aria-hidden className="flex-row items-end justify-end gap-3 border-b border-rule pb-2">
          {columns.map((label, index) => (
            <View key={label} style={{ width: layout.widths[index] }}>
              <Text variant="tag" tone="subtle" className="text-right">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      {width > 0 && rows.map((row) => <Line key={row.key} {...{ row, columns, layout }} />)}
    </View>
  );
}
