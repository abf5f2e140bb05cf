import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { List } from '@/components/shared/List';
import { Screen, type HeaderProps } from '@/components/shared/Screen';
import { useLayout } from '@/hooks/useLayout';

const SIDE_PANE_FROM = 1100;

export const inMemory = <Item,>(data: readonly Item[]) => ({ data, error: null, refetch() {} });

interface LinesLayoutProps<Line> extends HeaderProps {
  /** Stays above the lines. */
  finder: ReactNode;
  lines: readonly Line[];
  renderLine: (line: Line) => ReactElement;
  empty: ReactNode;
  /** The document's own fields: beside the lines on a wide screen, and above them otherwise. */
  details: ReactNode;
  /** The totals and the buttons, always in view. */
  summary: ReactNode;
}

/** A document being filled in. Only the lines in view are drawn, so 200 are as quick as 5. */
export function LinesLayout<Line extends { id: string }>(props: LinesLayoutProps<Line>) {
  const { finder, lines, renderLine, empty, details, summary, ...header } = props;
  const wide = useLayout().width >= SIDE_PANE_FROM;
  const fields = <View className={`gap-4 p-4 md:px-6 ${wide ? '' : 'border-b border-rule'}`}>{details}</View>;
  return (
    <Screen {...header} width="full" fill>
      <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
        <View className="flex-1">
          <View className="border-b border-rule px-4 py-3 md:px-6">{finder}</View>
          <List
            query={inMemory(lines)}
            renderRow={renderLine}
            empty={empty}
            header={wide ? undefined : fields}
          />
        </View>
        <View className={wide ? 'w-[360px] border-l border-rule' : ''}>
          {wide && <ScrollView keyboardShouldPersistTaps="handled">{fields}</ScrollView>}
          <View className="gap-3 border-t border-rule px-4 py-3 md:px-6">{summary}</View>
        </View>
      </View>
    </Screen>
  );
}
