import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageNodeView } from '@/components/domain/picture/ImageNodeView';
import { IconTile } from '@/components/ui/IconTile';
import { sizes } from '@/constants/tokens';
import type { PaperLogo } from '@/lib/paper/paper';
import type { PictureNode } from '@/lib/richText/types';

export interface LogoTileProps {
  logo: PaperLogo | null;
}

function createLogoNode({ filePath, aspectRatio }: PaperLogo): PictureNode {
  const heightPt = sizes.iconTile;
  return {
    type: 'picture',
    attrs: { filePath, widthPt: heightPt * aspectRatio, heightPt, wrap: 'inline' },
  };
}

/** The school's logo, or a school icon when the paper has none. */
export function LogoTile({ logo }: LogoTileProps): ReactNode {
  const node = useMemo(() => logo && createLogoNode(logo), [logo]);
  if (!node) return <IconTile icon="school" />;
  return (
    <View style={styles.tile}>
      <ImageNodeView node={node} maxWidth={sizes.iconTile} maxHeight={sizes.iconTile} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
