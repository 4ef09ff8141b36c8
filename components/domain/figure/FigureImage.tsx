import { useCallback, type ReactNode } from 'react';
import { Image, PixelRatio, View } from 'react-native';

import { useAsyncValue } from '@/hooks/app/useAsyncValue';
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
  const base64 = useAsyncValue(
    useCallback(() => {
      const pixelsPerPoint = scale * Math.max(MIN_PIXEL_RATIO, PixelRatio.get());
      return rasterizeFigure(graphics, figure, { widthPt, heightPt }, pixelsPerPoint);
    }, [graphics, figure, widthPt, heightPt, scale]),
  );
  const size = { width: widthPt * scale, height: heightPt * scale };

  if (base64.status !== 'ready') return <View style={size} />;
  const uri = buildDataUrl('image/png', base64.value);
  return <Image aria-hidden source={{ uri }} fadeDuration={0} style={size} />;
}
