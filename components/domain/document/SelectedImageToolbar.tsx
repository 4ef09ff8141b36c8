import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ImageToolbar } from '@/components/domain/editor/ImageToolbar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { space } from '@/constants/tokens';
import type { DocumentSession } from '@/lib/document/editing/documentSession';
import { IMAGE_WRAPS, type ImageNode } from '@/lib/richText/types';

export interface SelectedImageToolbarProps {
  session: DocumentSession;
  image: ImageNode;
}

/** The wrap of the selected picture or figure, above its other controls. */
export function SelectedImageToolbar({ session, image }: SelectedImageToolbarProps): ReactNode {
  const { t } = useTranslation('documents');
  const textWidthPt = useStore(session.stateStore, (state) => state.view.textWidthPt);

  return (
    <>
      <View style={styles.wraps}>
        <SegmentedControl
          label={t('image.wrap')}
          choices={IMAGE_WRAPS.map((value) => ({ value, label: t(`image.wraps.${value}`) }))}
          value={image.attrs.wrap}
          onChange={(wrap) => session.editDocument({ name: 'setImageWrap', wrap, textWidthPt })}
        />
      </View>
      <ImageToolbar session={session.editor} image={image} maxWidthPt={textWidthPt} />
    </>
  );
}

const styles = StyleSheet.create({
  wraps: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
