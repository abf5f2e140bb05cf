import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { List } from '@/components/shared/List';
import { Screen, type HeaderProps } from '@/components/shared/Screen';
import { Text, type Tone } from '@/components/ui/Text';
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

interface LineFrameProps {
  name: string;
  facts: string;
  /** Something to notice about the line. */
  remark?: { text: string; tone: Tone } | false;
  figure?: string;
  /** The line's fields. */
  children: ReactNode;
}

export function LineFrame({ name, facts, remark, figure, children }: LineFrameProps) {
  return (
    <View
      role="group"
      aria-label={name}
      className="flex-row flex-wrap gap-x-4 gap-y-2 border-b border-rule px-4 py-3 md:px-6"
    >
      <View className="shrink grow-[999] basis-60">
        <View className="flex-row items-baseline justify-between gap-3">
          <Text variant="strong" numberOfLines={2} className="shrink">
            {name}
          </Text>
          {!!figure && <Text variant="figure">{figure}</Text>}
        </View>
        <Text variant="small" tone="subtle">
          {facts}
        </Text>
        {remark && (
          <Text variant="small" tone={remark.tone}>
            {remark.text}
          </Text>
        )}
      </View>
      <View className="max-w-full grow flex-row flex-wrap items-start gap-2">{children}</View>
    </View>
  );
}

/** For a field in a `LineFrame`. Enter, which a keyboard-wedge scanner presses, must not submit the document. */
export const lineField = { className: 'w-20 grow md:w-24', onSubmitEditing: undefined };
