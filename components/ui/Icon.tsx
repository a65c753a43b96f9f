import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/constants/palette';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control that contains it carries the accessible name. */
export function Icon({ name, size = 22, color = 'action' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
