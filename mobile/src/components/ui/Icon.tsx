import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { sizes, type ColorName } from '../../constants/theme';
import { useTheme } from './useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Icons are decorative: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
