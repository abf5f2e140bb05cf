import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export const TickBox = ({ ticked }: { ticked: boolean }) => (
  <View
    className={`h-6 w-6 items-center justify-center rounded border ${ticked ? 'border-primary bg-primary' : 'border-outline'}`}
  >
    {ticked && <Icon name="check" size={16} tone="inverse" />}
  </View>
);

export function Toggle({ label, hint, value, onChange }: ToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      label={label}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <TickBox ticked={value} />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {!!hint && (
          <Text variant="small" tone="subtle">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
