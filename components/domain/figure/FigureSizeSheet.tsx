import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StepperRow } from '@/components/ui/StepperRow';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { palette, radii, space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import type { Figure } from '@/lib/figure/figure';
import type { Graphics } from '@/lib/figure/graphics';
import { createLabelMeasurer } from '@/lib/figure/render/labels';
import { calculateFigureSize } from '@/lib/figure/render/printLayout';
import { listWidthChoices, POINTS_PER_CM } from '@/lib/figure/studio/widthChoices';
import type { PrintedSize } from '@/lib/picture/pictureSize';

import { FigureImage } from './FigureImage';

const WIDTH_STEP_CM = 0.5;
/** The padding of the sheet and of the page, and the page's border, on both sides. */
const COLUMN_INSET = 2 * (2 * space.lg + 1);

export interface FigureSizeSheetProps {
  graphics: Graphics;
  figure: Figure;
  columnWidthPt: number;
  /** The width of a figure that is already in the text. */
  currentWidthPt?: number;
  /** If it rejects, the sheet shows a toast and stays open. */
  onSubmit: (size: PrintedSize) => Promise<void>;
  onClose: () => void;
}

/** Shows the figure to scale in its column, and asks for its width. */
export function FigureSizeSheet({
  graphics,
  figure,
  columnWidthPt,
  currentWidthPt,
  onSubmit,
  onClose,
}: FigureSizeSheetProps): ReactNode {
  const { t } = useTranslation('figure');
  const { width: windowWidth } = useWindowDimensions();
  const [choices] = useState(() =>
    listWidthChoices(figure, { columnWidthPt, currentWidthPt }, createLabelMeasurer(graphics)),
  );
  const [widthCm, setWidthCm] = useState(choices.initial);
  const [isWidthValid, setIsWidthValid] = useState(true);
  const size = useMemo(
    () => calculateFigureSize(figure, widthCm * POINTS_PER_CM, createLabelMeasurer(graphics)),
    [figure, widthCm, graphics],
  );
  const scale = Math.min(1, (windowWidth - COLUMN_INSET) / columnWidthPt);
  const submitAction = useAsyncAction(() => onSubmit(size));

  function choosePreset(width: number): void {
    setWidthCm(width);
    setIsWidthValid(true);
  }

  const footer = (
    <ActionButton
      label={t(currentWidthPt === undefined ? 'size.insert' : 'size.update')}
      isDisabled={!isWidthValid}
      isBusy={submitAction.isRunning}
      onPress={submitAction.run}
    />
  );

  return (
    <BottomSheet title={t('size.title')} onClose={onClose} footer={footer}>
      <View accessible role="img" aria-label={t('size.preview')} style={styles.page}>
        <View style={[styles.textLine, { width: columnWidthPt * scale }]} />
        <View style={[styles.textLine, styles.lastTextLine]} />
        <FigureImage graphics={graphics} figure={figure} scale={scale} {...size} />
      </View>
      {choices.presets.length > 1 && (
        <SegmentedControl
          label={t('size.presets')}
          choices={choices.presets.map(({ name, width }) => ({
            value: width,
            label: t(`size.${name}`),
          }))}
          value={widthCm}
          onChange={choosePreset}
        />
      )}
      <StepperRow
        label={t('size.width')}
        value={widthCm}
        minimum={choices.minimum}
        maximum={choices.maximum}
        step={WIDTH_STEP_CM}
        onChange={setWidthCm}
        onValidityChange={setIsWidthValid}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  page: {
    ...cardSurfaceStyle,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radii.sm,
  },
  textLine: { height: space.xs, borderRadius: radii.full, backgroundColor: palette.insetStrong },
  lastTextLine: { width: '60%', alignSelf: 'flex-start' },
});
