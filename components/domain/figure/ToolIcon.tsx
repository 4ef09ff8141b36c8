import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { iconSizes } from '@/constants/tokens';
import type { Tool } from '@/lib/figure/studio/drawingTools';

export type ToolIconName = Tool | 'axes';

/** Strokes on a 24-unit square. */
const ICON_PATHS: Record<ToolIconName, string> = {
  select: 'M20 4 4 11l7.5 1.5L13 20z',
  point: 'M9.6 12a2.4 2.4 0 1 0 4.8 0 2.4 2.4 0 1 0-4.8 0m1.6 0a.8.8 0 1 0 1.6 0 .8.8 0 1 0-1.6 0',
  segment: 'M5 19 19 5M3.2 17.2l3.6 3.6M17.2 3.2l3.6 3.6',
  line: 'M4 20 20 4M4 14.5V20h5.5M14.5 4H20v5.5',
  circle: 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0',
  ellipse: 'M2 12a10 4.5 0 1 0 20 0 10 4.5 0 1 0-20 0',
  triangle: 'M12 4l9 16H3z',
  polygon: 'M12 3l9.5 7-3.6 11H6.1L2.5 10z',
  angle: 'M15 4 3 20h18M8.4 12.8A9 9 0 0 1 12 20',
  label:
    'M1.5 19 7 5l5.5 14M3.5 14h7M22 19v-6c0-3.5-5-3.5-6-1m6 2.5c-8-1-7.5 4.5-4 4.5 2 0 4-1.2 4-3',
  axes: 'M8 22V2M5 5l3-3 3 3M2 16h20M19 13l3 3-3 3',
  perpendicular: 'M2 20h20M11 20V3M11 14h6v6',
  tangent: 'M4.5 13.5a7.5 7.5 0 1 0 15 0 7.5 7.5 0 1 0-15 0M1 6h22',
  sector: 'M4 20V4a16 16 0 0 1 16 16z',
  arc: 'M4 20A16 16 0 0 1 20 4',
  ray: 'M5 19 20 4M14.5 4H20v5.5M3.8 19a1.2 1.2 0 1 0 2.4 0 1.2 1.2 0 1 0-2.4 0',
  arrow: 'M3 12h18M15.5 6.5 21 12l-5.5 5.5',
};

export interface ToolIconProps {
  name: ToolIconName;
  color: string;
  size?: keyof typeof iconSizes;
}

/** The drawing of one studio tool. */
export function ToolIcon({ name, color, size = 'lg' }: ToolIconProps): ReactNode {
  return (
    <Svg width={iconSizes[size]} height={iconSizes[size]} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
