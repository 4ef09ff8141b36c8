import { memo, type ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { palette } from '@/constants/tokens';
import type { RenderedEquation } from '@/lib/richText/assets';

export interface EquationSvgProps {
  rendering: RenderedEquation;
  fontSize: number;
  maxWidth?: number;
  maxHeight?: number;
  color?: string;
}

/** A rendered equation at `fontSize`, or smaller where that exceeds the given bounds. */
export const EquationSvg = memo(function EquationSvg({
  rendering: { svg, widthEm, heightEm },
  fontSize,
  maxWidth = Infinity,
  maxHeight = Infinity,
  color = palette.text,
}: EquationSvgProps): ReactNode {
  const emSize = Math.min(fontSize, maxWidth / widthEm, maxHeight / heightEm);
  return (
    <SvgXml
      xml={svg}
      override={{ width: widthEm * emSize, height: heightEm * emSize, color, fill: color }}
    />
  );
});
