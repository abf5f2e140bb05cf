import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TickBox } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';

interface TickedProps {
  label: string;
  value: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A `Row` with a tick box before it. */
export function Ticked({ label, value, onToggle, children }: TickedProps) {
  return (
    <View className="flex-row">
      <Touchable
        role="checkbox"
        aria-checked={value}
        label={label}
        onPress={onToggle}
        className="w-12 items-end justify-center border-b border-rule pr-2"
      >
        <TickBox ticked={value} />
      </Touchable>
      <View className="flex-1">{children}</View>
    </View>
  );
}
