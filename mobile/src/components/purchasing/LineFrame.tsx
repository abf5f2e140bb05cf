import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type Tone } from '@/components/ui/Text';

interface LineTextProps {
  name: string;
  facts: string;
  figure?: string;
  /** Beneath the figure. */
  caption?: string;
}

/** A line's name and facts. Where a long amount would squeeze them, it moves to a row of its own. */
export function LineText({ name, facts, figure, caption }: LineTextProps) {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <View className="shrink grow basis-48">
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="subtle">
          {facts}
        </Text>
      </View>
      <View className="ml-auto items-end">
        {!!figure && <Text variant="figure">{figure}</Text>}
        {!!caption && (
          <Text variant="small" tone="subtle">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

export interface LineFrameProps extends LineTextProps {
  /** Something to notice about the line. */
  remark?: { text: string; tone: Tone } | false;
  /** A button, after the fields. */
  action: ReactNode;
  /** The line's fields. */
  children: ReactNode;
}

/** A line that is being filled in. */
export function LineFrame({ remark, action, children, ...text }: LineFrameProps) {
  return (
    <View
      role="group"
      aria-label={text.name}
      className="flex-row flex-wrap gap-x-4 gap-y-2 border-b border-rule px-4 py-3 md:px-6"
    >
      <View className="shrink grow-[999] basis-64">
        <LineText {...text} />
        {remark && (
          <Text variant="small" tone={remark.tone}>
            {remark.text}
          </Text>
        )}
      </View>
      <View className="max-w-full grow flex-row flex-wrap items-start gap-2">
        {children}
        {/* Level with the fields' boxes, whatever error shows beneath them. */}
        <View className="mt-6 md:mt-7">{action}</View>
      </View>
    </View>
  );
}

// Enter, which a keyboard-wedge scanner presses, must not submit the document.
const sized = (className: string) => ({ className, onSubmitEditing: undefined });

/** Props for the fields in a `LineFrame`. */
export const lineFields = {
  count: sized('w-20 grow md:w-24'),
  /** As wide as packs and loose units together, so that lines with and without packs line up. */
  loneCount: sized('w-20 grow md:w-[200px]'),
};
