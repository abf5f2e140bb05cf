import { Pressable, type PressableProps } from 'react-native';

/** The base of every custom control. `label` is what a screen reader says. */
export function Touchable({ label, className = '', ...props }: PressableProps & { label: string }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
