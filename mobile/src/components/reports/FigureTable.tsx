import { sum } from '@point-sale/core/money/arithmetic';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWidth } from './useWidth';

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

const TITLE_WIDTH = 150;
const DIGIT_WIDTH = 11;
const LEAST_COLUMN = 80;
const GAP = 12;

const spoken = ({ title, subtitle, figures }: FigureRow, columns: string[]) =>
  [title, subtitle, ...figures.map((figure, index) => figure && `${columns[index]} ${figure}`)]
    .filter(Boolean)
    .join(', ');

interface LineProps {
  row: FigureRow;
  columns: string[];
  /** Null where there is no room for columns, and each figure goes under the title with its own label. */
  widths: number[] | null;
}

function Figures({ row, columns, widths }: LineProps) {
  const variant = row.look === 'part' ? 'body' : 'figure';
  return row.figures.map((figure, index) =>
    widths ? (
      <View key={index} style={{ width: widths[index] }} className="items-end">
        <Text variant={variant}>{figure}</Text>
      </View>
    ) : (
      figure !== null && (
        <View key={index} className={`justify-end ${columns.length === 4 ? 'grow' : 'min-w-[30%]'}`}>
          <Text variant="small" tone="subtle">
            {columns[index]}
          </Text>
          <Text variant={variant}>{figure}</Text>
        </View>
      )
    ),
  );
}

function Line(props: LineProps) {
  const { row, columns, widths } = props;
  const { title, subtitle, look, onPress } = row;
  const height = look === 'part' ? 'min-h-12 py-2 pl-4' : 'min-h-14 py-3';
  const layout = `border-b border-rule ${height} ${widths ? 'flex-row items-center gap-3' : 'gap-2'}`;
  const content = (
    <>
      <View className={`flex-row items-center gap-1 ${widths ? 'flex-1' : ''}`}>
        <View className="shrink">
          <Text variant={look === 'total' ? 'label' : look === 'part' ? 'body' : 'strong'} tone="foreground">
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
      <View className={`flex-row gap-x-3 ${widths ? 'items-center' : 'flex-wrap gap-y-2'}`}>
        <Figures {...props} />
      </View>
    </>
  );
  const label = spoken(row, columns);
  return onPress ? (
    <Touchable label={label} onPress={onPress} className={layout}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} className={layout}>
      {content}
    </View>
  );
}

/** Named rows of figures, in columns as wide as their longest figure. */
export function FigureTable({ columns, rows }: { columns: string[]; rows: FigureRow[] }) {
  const { width, onLayout } = useWidth();
  const { fontScale } = useWindowDimensions();
  const needed = columns.map((_, index) => {
    const longest = Math.max(...rows.map(({ figures }) => figures[index]?.length ?? 0));
    return fontScale * Math.max(LEAST_COLUMN, DIGIT_WIDTH * longest);
  });
  const spare = width - TITLE_WIDTH - sum(needed) - GAP * columns.length;
  const widths = spare < 0 ? null : needed.map((least) => least + Math.min(40, spare / (columns.length + 2)));
  return (
    <View onLayout={onLayout}>
      {widths && (
        <View aria-hidden className="flex-row items-end justify-end gap-3 border-b border-rule pb-2">
          {columns.map((label, index) => (
            <View key={label} style={{ width: widths[index] }}>
              <Text variant="tag" tone="subtle" className="text-right">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      {width > 0 && rows.map((row) => <Line key={row.key} {...{ row, columns, widths }} />)}
    </View>
  );
}
