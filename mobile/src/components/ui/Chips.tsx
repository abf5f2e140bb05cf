import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With `role`, the chip is one of a set of choices. Without, it is a button. */
  role?: 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, role, selected = false, icon }: ChipProps) {
  const tone = selected ? 'inverse' : 'foreground';
  return (
    <Touchable
      label={label}
      role={role ?? 'button'}
      aria-checked={role && selected}
      onPress={onPress}
      className={`min-h-12 max-w-full flex-row items-center gap-2 rounded-md border px-4 ${selected ? 'border-primary bg-primary' : 'border-rule'}`}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="tag" tone={tone} numberOfLines={1} className="max-w-[260px] shrink">
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways, instead of wrapping. */
  scroll?: boolean;
}

export function ChipGroup<Value>({ label, options, value, onChange, scroll }: ChipGroupProps<Value>) {
  const chips = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-2 ${scroll ? '' : 'flex-wrap'}`}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
