import { Platform, Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends PressableProps {
  /** What a screen reader says. */
  label: string;
  /** The ids of children, such as badges, that say more than `label`. */
  describedBy?: string;
}

/** A browser reads a description after the label. A tablet has none, but reads out all of an unlabelled control. */
function speech(label: string, describedBy?: string) {
  if (describedBy && Platform.OS !== 'web') return {};
  return { 'aria-label': label, 'aria-describedby': describedBy };
}

/** The base of every custom control. */
export function Touchable({ label, describedBy, className = '', ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...speech(label, describedBy)}
      className={`active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
