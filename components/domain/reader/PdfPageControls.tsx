import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconAction } from '@/components/ui/IconAction';
import { elevations, palette, radii, space } from '@/constants/tokens';

import { GoToPageSheet } from './GoToPageSheet';

const ZOOM_FACTOR = 1.5;

export interface PdfPageControlsProps {
  pageNumber: number;
  pageCount: number;
  onShowPage: (pageNumber: number) => void;
  onZoom: (factor: number) => void;
}

/** Zoom buttons around the page position, which opens "Go to page". They float over the pages. */
export function PdfPageControls({
  pageNumber,
  pageCount,
  onShowPage,
  onZoom,
}: PdfPageControlsProps): ReactNode {
  const { t } = useTranslation('reader');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.controls}>
      <IconAction icon="remove" label={t('pdf.zoomOut')} onPress={() => onZoom(1 / ZOOM_FACTOR)} />
      <ActionButton
        label={t('pdf.pagePosition', { pageNumber, pageCount })}
        variant="text"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      <IconAction icon="add" label={t('pdf.zoomIn')} onPress={() => onZoom(ZOOM_FACTOR)} />
      {isSheetOpen && (
        <GoToPageSheet
          initialPageNumber={pageNumber}
          pageCount={pageCount}
          onSubmit={onShowPage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    bottom: space.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.full,
    backgroundColor: palette.surface,
    ...elevations.floating,
  },
});
