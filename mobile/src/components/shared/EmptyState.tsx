import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** Its child is the one action that comes next. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}) {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-12">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-muted">
        <Icon name={icon} size={32} tone="subtle" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="subtle" className="mb-2 max-w-[420px] text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
