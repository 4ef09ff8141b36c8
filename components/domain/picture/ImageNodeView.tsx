import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { palette, radii, sizes, space } from '@/constants/tokens';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { useImageLoader } from '@/hooks/picture/useImageLoader';
import { buildDataUrl } from '@/lib/common/buildDataUrl';
import { PIXELS_PER_POINT } from '@/lib/page/pageSetup';
import { fitSize } from '@/lib/picture/cropRegion';
import { getImageKey } from '@/lib/richText/assets';
import type { ImageNode } from '@/lib/richText/types';

const MIN_CAPTIONED_WIDTH = 104;

export interface ImageNodeViewProps {
  node: ImageNode;
  maxWidth: number;
  maxHeight: number;
}

/** A figure or picture, at most at its printed size, or a placeholder when it is missing. */
export function ImageNodeView({ node, maxWidth, maxHeight }: ImageNodeViewProps): ReactNode {
  const { t } = useTranslation('figure');
  const { fileStore } = useServices();
  const loadImages = useImageLoader();
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const source = useAsyncValue(
    useCallback(async () => {
      const key = getImageKey(node);
      if (node.type === 'picture') {
        return { key, uri: await fileStore.resolveUri(node.attrs.filePath) };
      }
      const asset = (await loadImages([node]))[key];
      const isLoaded = asset?.status === 'loaded';
      return { key, uri: isLoaded ? buildDataUrl(asset.mimeType, asset.base64) : null };
    }, [node, fileStore, loadImages]),
  );

  const { widthPt, heightPt } = node.attrs;
  const size = fitSize(
    { width: widthPt, height: heightPt },
    { width: Math.min(maxWidth, widthPt * PIXELS_PER_POINT), height: maxHeight },
  );
  // A recycled list row still holds the previous node's image.
  const isStale = source.status === 'ready' && source.value.key !== getImageKey(node);
  if (source.status === 'loading' || isStale) return <View style={size} />;

  const uri = source.status === 'ready' ? source.value.uri : null;
  if (uri === null || uri === undecodableUri) {
    const label = t(`image.missing.${node.type}`);
    return (
      <View accessible role="img" aria-label={label} style={[styles.placeholder, size]}>
        <Icon name="image-outline" color={palette.muted} />
        {size.width >= MIN_CAPTIONED_WIDTH && size.height >= sizes.field && (
          <AppText size="caption" color={palette.muted} numberOfLines={1}>
            {label}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={t(`image.${node.type}`)}
      source={{ uri }}
      resizeMode="contain"
      // Android would decode a data URL at its full print resolution.
      resizeMethod="resize"
      onError={() => setUndecodableUri(uri)}
      style={size}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.control,
    backgroundColor: palette.background,
  },
});
