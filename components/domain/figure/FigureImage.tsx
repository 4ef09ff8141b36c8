import { useMemo, type ReactNode } from 'react';
import { Image, PixelRatio } from 'react-native';

import { buildDataUrl } from '@/lib/common/buildDataUrl';
import type { Figure } from '@/lib/figure/figure';
import type { Graphics } from '@/lib/figure/graphics';
import { rasterizeFigure } from '@/lib/figure/render/rasterizeFigure';
import type { PrintedSize } from '@/lib/picture/pictureSize';

const MIN_PIXEL_RATIO = 2;

export interface FigureImageProps extends PrintedSize {
  graphics: Graphics;
  figure: Figure;
  /** The length in dp at which one printed point is shown. */
  scale: number;
}

/** An unsaved figure exactly as it would print. */
export function FigureImage({
  graphics,
  figure,
  widthPt,
  heightPt,
  scale,
}: FigureImageProps): ReactNode {
  const uri = useMemo(() => {
    const pixelsPerPoint = scale * Math.max(MIN_PIXEL_RATIO, PixelRatio.get());
    const base64 = rasterizeFigure(graphics, figure, { widthPt, heightPt }, pixelsPerPoint);
    return buildDataUrl('image/png', base64);
  }, [graphics, figure, widthPt, heightPt, scale]);

  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      style={{ width: widthPt * scale, height: heightPt * scale }}
    />
  );
}
