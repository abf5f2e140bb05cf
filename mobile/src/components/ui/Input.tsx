import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { noteActivity } from '@/lib/activity';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Where the surroundings already say what the field is. Screen readers still get the label. */
  hideLabel?: boolean;
  className?: string;
}

/** A label above, and an error or a hint beneath. */
export function FieldFrame({
  label,
  hint,
  error,
  hideLabel,
  className = '',
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <View className={`gap-2 ${className}`}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {!!(error ?? hint) && (
        <Text variant="small" tone={error ? 'danger' : 'subtle'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

export const fieldBox = (error?: string) =>
  `min-h-12 flex-row items-center rounded-lg border bg-muted ${error ? 'border-danger' : 'border-outline'}`;

/** A browser would ring only the text, and not the unit or button beside it. */
const FOCUS_RING = 'web:outline-2 web:-outline-offset-1 web:outline-foreground web:focus-within:outline';

export interface InputProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Inside the box: an icon before the text, a unit or a button after it. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/**
 * The text just typed, for one render. An overlay gets its owner's new value a render late, and
 * a tablet's field would meanwhile go back to the old one and lose its cursor.
 */
function useJustTyped() {
  const [text, setText] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it has to end in the very next render
  useLayoutEffect(() => setText(undefined), [text]);
  return [text, setText] as const;
}

export function Input({
  ref,
  label,
  hint,
  error,
  hideLabel,
  className,
  leading,
  trailing,
  value,
  onChangeText,
  ...props
}: InputProps) {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  const [justTyped, setJustTyped] = useJustTyped();
  const { autoFocus } = props;
  useEffect(() => {
    if (!autoFocus) return;
    // In a browser, a sheet that opens over another gets the focus only once that one has let it go.
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [autoFocus]);
  return (
    <FieldFrame {...{ label, hint, error, hideLabel, className }}>
      <View className={`${fieldBox(error)} ${FOCUS_RING}`}>
        {leading && <View className="pointer-events-none absolute left-4">{leading}</View>}
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.subtle}
          selectionColor={colors.outline}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={`w-0 flex-1 py-3 pr-4 font-strong text-base text-foreground web:outline-none ${leading ? 'pl-12' : 'pl-4'} ${props.multiline ? 'min-h-24' : 'min-h-12'}`}
          value={justTyped ?? value}
          onChangeText={(text) => {
            noteActivity();
            if (Platform.OS !== 'web') setJustTyped(text);
            onChangeText?.(text);
          }}
          {...props}
        />
        {typeof trailing === 'string' ? (
          <Text tone="subtle" className="px-3">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </FieldFrame>
  );
}
