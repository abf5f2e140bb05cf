import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import theme from '@/constants/theme.json';
import { useStableHandler } from '@/hooks/useStableHandler';
import { useColors } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outline' | 'ghost' | 'danger';
  large?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For its place in a layout, such as `flex-1`. */
  className?: string;
}

/** Most work is done sooner. In a browser, each frame of a spinner would also hold up that work's next statement. */
const SPIN_AFTER = 500;

function useSlow(busy = false) {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!busy) return;
    const timer = setTimeout(setSlow, SPIN_AFTER, true);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [busy]);
  return slow;
}

const ButtonView = memo(function ButtonView({
  label,
  onPress,
  variant = 'primary',
  large,
  icon,
  spinning,
  disabled,
  className = '',
}: Omit<ButtonProps, 'busy'> & { spinning: boolean }) {
  const colors = useColors();
  const ink = {
    primary: colors.inverse,
    outline: colors.foreground,
    ghost: colors.foreground,
    danger: colors.danger,
  }[variant];
  const border = {
    primary: colors.primary,
    outline: colors.outline,
    ghost: 'transparent',
    danger: colors.danger,
  }[variant];
  return (
    <View className={`${disabled ? '' : 'web:active:opacity-60'} ${className}`}>
      <PaperButton
        mode={variant === 'primary' ? 'contained' : 'text'}
        accessibilityLabel={label}
        onPress={onPress}
        icon={icon}
        loading={spinning}
        disabled={disabled}
        textColor={ink}
        uppercase
        style={{ borderRadius: 6, borderWidth: 1, borderColor: disabled ? colors.rule : border }}
        contentStyle={{ minHeight: large ? 62 : 48, paddingHorizontal: variant === 'primary' ? 0 : 6 }}
        labelStyle={{
          fontFamily: theme.fonts.strong,
          fontSize: large ? 17 : 13,
          lineHeight: 22,
          letterSpacing: 1,
        }}
      >
        {label}
      </PaperButton>
    </View>
  );
});

/** Paper's button is slow to draw, so it is drawn again only when its look changes. */
export function Button({ onPress, busy, ...look }: ButtonProps) {
  const press = useStableHandler(() => busy || onPress());
  return <ButtonView {...look} onPress={press} spinning={useSlow(busy)} />;
}

const iconButtonStyles = {
  primary: 'bg-primary',
  outline: 'border border-outline',
  muted: 'bg-muted',
  ghost: '',
};

export function IconButton({
  icon,
  variant = 'muted',
  ...props
}: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & {
  icon: IconName;
  variant?: keyof typeof iconButtonStyles;
}) {
  return (
    <Touchable
      className={`h-12 w-12 items-center justify-center rounded-lg ${iconButtonStyles[variant]}`}
      {...props}
    >
      <Icon name={icon} tone={variant === 'primary' ? 'inverse' : 'foreground'} />
    </Touchable>
  );
}
