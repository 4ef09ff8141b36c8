import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { IconAction } from '@/components/ui/IconAction';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { palette, sizes, space } from '@/constants/tokens';
import type { PageSize } from '@/lib/page/pageSetup';

import { OmrPageView } from './OmrPageView';

const ZOOMED_SCALE = 2;

export interface OmrPagesOverlayProps {
  pageSvgs: string[];
  pageSize: PageSize;
  onClose: () => void;
}

/** Every page of a sheet on the whole screen, open while mounted. */
export function OmrPagesOverlay({ pageSvgs, pageSize, onClose }: OmrPagesOverlayProps): ReactNode {
  const { t } = useTranslation('tools');
  const { width } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const fittedWidth = Math.min(width, sizes.contentMaxWidth) - 2 * space.sm;

  return (
    <Overlay label={t('omr.previewTitle')} onClose={onClose}>
      <Screen>
        <TopBar title={t('omr.previewTitle')} leaveIcon="close" onLeave={onClose}>
          <IconAction
            icon={isZoomed ? 'remove-circle-outline' : 'add-circle-outline'}
            label={t(isZoomed ? 'omr.zoomOut' : 'omr.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </TopBar>
        <ScrollView style={styles.backdrop}>
          <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.pages}>
            {pageSvgs.map((svg, index) => (
              <OmrPageView
                key={index}
                svg={svg}
                pageSize={pageSize}
                pageNumber={index + 1}
                width={isZoomed ? fittedWidth * ZOOMED_SCALE : fittedWidth}
              />
            ))}
          </ScrollView>
        </ScrollView>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: palette.insetStrong },
  pages: { flexDirection: 'column', gap: space.sm, padding: space.sm },
});
