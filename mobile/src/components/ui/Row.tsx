import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  /** Shown whole, however long. */
  note?: string;
  /** At the right, with `caption` beneath it. */
  figure?: string;
  figureTone?: Tone;
  caption?: string;
  leading?: ReactNode;
  badges?: ReactNode;
  /** A control of its own, beside the pressable part. */
  trailing?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
}

const noBox = { display: 'contents' } as const;

/** A ruled list row. */
export function Row({
  title,
  subtitle,
  note,
  figure,
  figureTone,
  caption,
  leading,
  badges,
  trailing,
  selected,
  onPress,
}: RowProps) {
  const badgesId = useId();
  const [tone, quiet] = selected ? (['inverse', 'inverse'] as const) : (['foreground', 'subtle'] as const);
  const layout = 'min-h-16 flex-1 flex-row items-center gap-3 px-3 py-3';
  const content = (
    <>
      {leading}
      {/* A long figure drops below the title, and does not squeeze it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-36 gap-1">
          <Text variant="strong" tone={tone} numberOfLines={2}>
            {title}
          </Text>
          {!!(subtitle || badges) && (
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              {!!subtitle && (
                <Text variant="small" tone={quiet} numberOfLines={2} className="shrink">
                  {subtitle}
                </Text>
              )}
              {!!badges && (
                <View id={badgesId} style={noBox}>
                  {badges}
                </View>
              )}
            </View>
          )}
          {!!note && (
            <Text variant="small" tone={tone}>
              {note}
            </Text>
          )}
        </View>
        <View className="ml-auto items-end">
          {!!figure && (
            <Text variant="figure" tone={selected ? tone : figureTone}>
              {figure}
            </Text>
          )}
          {!!caption && (
            <Text variant="small" tone={quiet}>
              {caption}
            </Text>
          )}
        </View>
      </View>
      {onPress && !figure && !trailing && <Icon name={selected ? 'check' : 'chevron-right'} tone={quiet} />}
    </>
  );
  return (
    <View className={`flex-row items-center border-b border-rule ${selected ? 'bg-primary' : ''}`}>
      {onPress ? (
        <Touchable
          label={[title, subtitle, note, figure, caption].filter(Boolean).join(', ')}
          describedBy={badges ? badgesId : undefined}
          onPress={onPress}
          className={layout}
        >
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
