import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';

/** A list beside its detail on a tablet. A phone shows only the list, whose rows should open a route instead. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const { isTablet } = useLayout();
  return (
    <View className="flex-1 flex-row">
      <View className={isTablet ? 'w-2/5 max-w-[460px] border-r border-rule' : 'flex-1'}>{list}</View>
      {isTablet && <View className="flex-1">{detail}</View>}
    </View>
  );
}
