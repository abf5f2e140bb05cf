import { View } from 'react-native';

/** `value` runs from 0 to 1. */
export function Progress({ label, value }: { label: string; value: number }) {
  const percent = Math.round(value * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 bg-rule"
    >
      <View className="h-2 bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
