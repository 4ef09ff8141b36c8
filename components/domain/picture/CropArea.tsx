import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { palette, radii } from '@/constants/tokens';
import { fitSize, rotateSize, type CropEdge, type Size } from '@/lib/picture/cropRegion';
import type { TransformedImage } from '@/lib/services/pictureServices';

import { CROP_MARGIN, CropHandle, type CropHandleProps } from './CropHandle';

/** In stacking order, so that a corner wins where handles overlap. */
const HANDLE_EDGES: CropEdge[][] = [
  [],
  ['top'],
  ['bottom'],
  ['left'],
  ['right'],
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

export interface CropAreaProps extends Pick<CropHandleProps, 'region' | 'onChange'> {
  image: TransformedImage;
  quarterTurnCount: number;
}

/** The rotated image, dimmed outside the crop region, with the region's handles. */
export function CropArea({ image, quarterTurnCount, region, onChange }: CropAreaProps): ReactNode {
  const { t } = useTranslation('figure');
  const [areaSize, setAreaSize] = useState<Size>({ width: 0, height: 0 });
  const fittedSize = fitSize(rotateSize(image, quarterTurnCount), {
    width: Math.max(1, areaSize.width - 2 * CROP_MARGIN),
    height: Math.max(1, areaSize.height - 2 * CROP_MARGIN),
  });
  const imageSize = { width: Math.ceil(fittedSize.width), height: Math.ceil(fittedSize.height) };
  const rotationStyle = { transform: [{ rotate: `${quarterTurnCount * 90}deg` }] };
  const maskStyle = {
    borderLeftWidth: region.left * imageSize.width,
    borderTopWidth: region.top * imageSize.height,
    borderRightWidth: (1 - region.right) * imageSize.width,
    borderBottomWidth: (1 - region.bottom) * imageSize.height,
  };

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}>
      <View>
        <View style={[styles.imageFrame, imageSize]}>
          <Image
            accessible
            accessibilityLabel={t('image.picture')}
            source={{ uri: image.uri }}
            style={[styles.image, rotateSize(imageSize, quarterTurnCount), rotationStyle]}
          />
          <View style={[StyleSheet.absoluteFill, styles.mask, maskStyle]} />
        </View>
        {HANDLE_EDGES.map((edges) => (
          <CropHandle
            key={edges.join()}
            edges={edges}
            region={region}
            imageSize={imageSize}
            onChange={onChange}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: palette.text,
  },
  imageFrame: {
    margin: CROP_MARGIN,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: { backgroundColor: palette.surface },
  mask: { borderColor: palette.text, opacity: 0.65 },
});
