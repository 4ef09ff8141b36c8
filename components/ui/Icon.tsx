import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { iconSizes, palette } from '@/constants/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: string;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 'md', color = palette.text }: IconProps): ReactNode {
  return <Ionicons name={name} size={iconSizes[size]} color={color} aria-hidden />;
}
