import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { clamp } from '@/lib/common/numbers';
import type { SlidePicture } from '@/lib/reader/slide';

/** A picture that takes half of its slide's width fills the card; a logo stays small. */
const WIDTH_SCALE = 2;
const MIN_WIDTH_RATIO = 0.2;

export interface SlidePictureViewProps {
  picture: SlidePicture;
}

/** A picture of a slide. */
export function SlidePictureView({ picture }: SlidePictureViewProps): ReactNode {
  const { t } = useTranslation('reader');
  const dataUri = useAsyncValue(picture.readDataUri);
  const widthPercent = 100 * clamp(picture.widthRatio * WIDTH_SCALE, MIN_WIDTH_RATIO, 1);

  if (dataUri.status === 'error') return <NoticeBanner message={t('slides.damagedPicture')} />;
  return (
    <View style={[styles.frame, { width: `${widthPercent}%`, aspectRatio: picture.aspectRatio }]}>
      {dataUri.status === 'ready' && (
        <Image
          alt={picture.description || t('slides.picture')}
          source={{ uri: dataUri.value }}
          resizeMode="contain"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
});
