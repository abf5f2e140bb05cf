import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const variants = {
  hero: 'font-heading text-5xl leading-[56px] tracking-tighter md:text-7xl md:leading-[80px]',
  title: 'font-heading text-3xl uppercase leading-9 tracking-tighter md:text-5xl md:leading-[52px]',
  heading: 'font-heading text-xl uppercase tracking-tight md:text-2xl',
  total: 'font-heading text-3xl tracking-tight',
  figure: 'font-heading text-lg',
  strong: 'font-strong text-base',
  body: 'font-body text-base',
  small: 'font-body text-sm',
  label: 'font-strong text-xs uppercase tracking-widest md:text-sm',
  tag: 'font-strong text-xs uppercase tracking-wide',
};

const tones = {
  foreground: 'text-foreground',
  subtle: 'text-subtle',
  inverse: 'text-inverse',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
};

type TextVariant = keyof typeof variants;
export type Tone = keyof typeof tones;

const figures: TextVariant[] = ['hero', 'total', 'figure'];
const tabular = { fontVariant: ['tabular-nums' as const] };

interface StyledTextProps extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  tone?: Tone;
  /** For a figure that would not fit at its variant's size: see `sizeToFit`. */
  size?: number;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = variant === 'label' ? 'subtle' : 'foreground',
  size,
  className = '',
  ...props
}: StyledTextProps) {
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={variant === 'hero' || variant === 'title' ? 1.2 : 2}
      className={`${variants[variant]} ${tones[tone]} ${className}`}
      style={size ? { ...tabular, fontSize: size } : figures.includes(variant) ? tabular : undefined}
      {...props}
    />
  );
});
