import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/Icon';
import { iconSizes } from '@/constants/tokens';

/** A radical sign over an x, in the stroke weight of Ionicons. */
const EQUATION_PATH = 'M1.5 13.5l2.5-1.5 3.5 8.5 4.5-16h10.5M14 11l6.5 8M20.5 11l-6.5 8';

/** Ionicons has no text formatting or table icons, so those come from the Material set. */
export type MaterialIconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface ToolbarIconProps {
  icon: IconName | 'equation' | { material: MaterialIconName };
  color: string;
}

/** The decorative icon of a toolbar button. */
export function ToolbarIcon({ icon, color }: ToolbarIconProps): ReactNode {
  if (typeof icon === 'object')
    return (
      <MaterialCommunityIcons name={icon.material} size={iconSizes.lg} color={color} aria-hidden />
    );
  if (icon !== 'equation') return <Icon name={icon} size="lg" color={color} />;
  return (
    <Svg width={iconSizes.lg} height={iconSizes.lg} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={EQUATION_PATH}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
