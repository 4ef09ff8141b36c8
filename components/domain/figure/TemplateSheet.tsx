import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/tokens';
import type { Figure } from '@/lib/figure/figure';
import type { Graphics } from '@/lib/figure/graphics';
import { addTemplate, TEMPLATE_NAMES, type TemplateName } from '@/lib/figure/templates';

import { FigureImage } from './FigureImage';

const THUMBNAIL = { widthPt: 76, heightPt: 58, scale: 1.2 };
const THUMBNAIL_RANGE = { xMin: -2, xMax: 2, yMin: -2, yMax: 2 };
const MAX_CAPTION_SCALE = 1.15;

export interface TemplateSheetProps {
  graphics: Graphics;
  onSubmit: (name: TemplateName) => void;
  onClose: () => void;
}

/** A thumbnail has no space for measurements, nor for the ticks of the full axes. */
function createThumbnailFigure(name: TemplateName): Figure {
  const { objects, axes } = addTemplate(name);
  return {
    objects: objects.map((object) =>
      object.kind === 'angle' || object.kind === 'line' ? { ...object, label: '' } : object,
    ),
    axes: axes && { ...axes, ...THUMBNAIL_RANGE, showsNumbers: axes.isNumberLine },
  };
}

/** A grid of ready figures. */
export function TemplateSheet({ graphics, onSubmit, onClose }: TemplateSheetProps): ReactNode {
  const { t } = useTranslation('figure');
  const [templates] = useState(() =>
    TEMPLATE_NAMES.map((name) => ({ name, figure: createThumbnailFigure(name) })),
  );

  return (
    <BottomSheet title={t('studio.templates')} onClose={onClose}>
      <View style={styles.grid}>
        {templates.map(({ name, figure }) => (
          <Touchable key={name} onPress={() => onSubmit(name)} style={styles.tile}>
            <FigureImage graphics={graphics} figure={figure} {...THUMBNAIL} />
            <View style={styles.caption}>
              <AppText
                size="caption"
                weight="medium"
                align="center"
                maxFontSizeMultiplier={MAX_CAPTION_SCALE}
              >
                {t(`templates.${name}`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    ...cardSurfaceStyle,
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  caption: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xs },
});
