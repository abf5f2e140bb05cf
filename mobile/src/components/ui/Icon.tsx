import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { useColors } from '@/hooks/useTheme';
import type { Tone } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'foreground',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  return <Feather name={name} size={size} color={useColors()[tone]} aria-hidden selectable={false} />;
});
