import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, space } from '@/constants/tokens';
import { drawOmrPages } from '@/lib/omr/drawOmrSheet';
import type { OmrTemplate } from '@/lib/omr/omrTemplate';
import { PAGE_DIMENSIONS } from '@/lib/page/pageSetup';

import { OmrPagesOverlay } from './OmrPagesOverlay';
import { OmrPageView } from './OmrPageView';

const SHARE_OF_WINDOW_HEIGHT = 0.32;

export interface OmrPreviewProps {
  template: OmrTemplate;
}

/** The first page, redrawn as the form changes. It gives way to the keyboard; a tap enlarges it. */
export function OmrPreview({ template }: OmrPreviewProps): ReactNode {
  const { t } = useTranslation('tools');
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const drawnTemplate = useDeferredValue(template);
  const pageSvgs = useMemo(() => drawOmrPages(drawnTemplate), [drawnTemplate]);
  const { pageSize } = drawnTemplate;
  const { widthPt, heightPt } = PAGE_DIMENSIONS[pageSize];
  // Larger text needs more of the window for the form.
  const pageHeight = (height * SHARE_OF_WINDOW_HEIGHT) / Math.max(1, fontScale);

  if (isKeyboardVisible) return null;
  return (
    <>
      <View style={styles.preview}>
        <OmrPageView
          svg={pageSvgs[0] ?? ''}
          pageSize={pageSize}
          pageNumber={1}
          width={(pageHeight * widthPt) / heightPt}
        />
        <Touchable
          aria-label={t('omr.enlarge')}
          onPress={() => setIsEnlarged(true)}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.badge}>
            <Icon name="expand-outline" />
          </View>
        </Touchable>
      </View>
      {isEnlarged && (
        <OmrPagesOverlay
          pageSvgs={pageSvgs}
          pageSize={pageSize}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radii.lg,
    backgroundColor: palette.insetStrong,
  },
  badge: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    padding: space.sm,
    borderRadius: radii.full,
    backgroundColor: palette.surface,
  },
});
