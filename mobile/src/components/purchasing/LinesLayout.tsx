import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { List } from '@/components/shared/List';
import { inMemory } from '@/components/shared/Loaded';
import { Footer, Screen, type HeaderProps } from '@/components/shared/Screen';
import { useLayout } from '@/hooks/useLayout';
import { useIsTable } from './LineTable';

export const SIDE_PANE_FROM = 1000;

interface LinesLayoutProps<Line> extends HeaderProps {
  /** Stays above the lines. */
  finder: ReactNode;
  /** Shown where the lines are a table. */
  heading?: ReactElement;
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
  const { finder, heading, lines, renderLine, empty, details, summary, ...header } = props;
  const { width, isShort, isFlat } = useLayout();
  const wide = width >= SIDE_PANE_FROM || isFlat;
  const isTable = useIsTable() && !!heading;
  const above = (
    <>
      {!wide && <View className="gap-4 border-b border-rule p-4 md:px-6">{details}</View>}
      {isTable && lines.length > 0 && heading}
    </>
  );
  const staysInView = wide || (isTable && !isShort);
  return (
    <Screen {...header} width="full" fill compact={isTable}>
      <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
        <View className="flex-1">
          <View className="border-b border-rule px-4 py-2 md:px-6">{finder}</View>
          {staysInView && above}
          <List
            query={inMemory(lines)}
            renderRow={renderLine}
            empty={empty}
            header={staysInView ? undefined : above}
          />
        </View>
        {wide ? (
          <View className={`border-l border-rule ${isFlat ? 'w-[320px]' : 'w-[280px] xl:w-[340px]'}`}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
              {details}
            </ScrollView>
            <View className="gap-3 border-t border-rule px-4 py-3">{summary}</View>
          </View>
        ) : (
          <Footer width="full">{summary}</Footer>
        )}
      </View>
    </Screen>
  );
}
