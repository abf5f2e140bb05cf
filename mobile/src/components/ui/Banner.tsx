import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';

const icons = {
  subtle: 'info',
  danger: 'alert-circle',
  warning: 'alert-triangle',
  success: 'check-circle',
} as const;

/** A message that stays on the page, with an optional action as its child. */
export function Banner({
  text,
  tone = 'subtle',
  children,
}: {
  text: string;
  tone?: StatusTone;
  children?: ReactNode;
}) {
  return (
    <View className="flex-row flex-wrap items-center gap-3 border border-rule bg-muted p-4">
      <Icon name={icons[tone]} tone={tone} />
      <Text variant="small" role={tone === 'danger' ? 'alert' : undefined} className="min-w-[180px] flex-1">
        {text}
      </Text>
      {children}
    </View>
  );
}
