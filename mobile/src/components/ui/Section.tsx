import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <View className="gap-3">
      <View className="flex-row items-end justify-between gap-4 border-b border-foreground pb-2">
        <Text variant="label" tone="foreground" role="heading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
