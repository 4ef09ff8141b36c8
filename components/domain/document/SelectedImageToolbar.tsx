import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ImageToolbar } from '@/components/domain/editor/ImageToolbar';
import { ToolbarButton } from '@/components/domain/editor/ToolbarButton';
import { ToolbarRow } from '@/components/domain/editor/ToolbarRow';
import { palette } from '@/constants/tokens';
import type { DocumentSession } from '@/lib/document/editing/documentSession';
import type { ImageNode } from '@/lib/richText/types';

const PLACEMENTS = [
  { placement: 'inline', icon: 'format-wrap-inline' },
  { placement: 'center', icon: 'format-wrap-top-bottom' },
  { placement: 'left', icon: 'format-float-left' },
  { placement: 'right', icon: 'format-float-right' },
] as const;

export interface SelectedImageToolbarProps {
  session: DocumentSession;
  image: ImageNode;
}

/** The placement of the selected picture or figure, above its other controls. */
export function SelectedImageToolbar({ session, image }: SelectedImageToolbarProps): ReactNode {
  const { t } = useTranslation('documents');
  const textWidthPt = useStore(session.stateStore, (state) => state.view.textWidthPt);
  const { imagePlacement } = useStore(session.stateStore, (state) => state.context);

  return (
    <>
      <View style={styles.placements}>
        <ToolbarRow>
          {PLACEMENTS.map(({ placement, icon }) => (
            <ToolbarButton
              key={placement}
              icon={{ material: icon }}
              label={t(`imagePlacements.${placement}`)}
              isActive={placement === imagePlacement}
              onPress={() =>
                session.editDocument({ name: 'setImagePlacement', placement, textWidthPt })
              }
            />
          ))}
        </ToolbarRow>
      </View>
      <ImageToolbar session={session.editor} image={image} maxWidthPt={textWidthPt} />
    </>
  );
}

const styles = StyleSheet.create({
  placements: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: palette.border },
});
