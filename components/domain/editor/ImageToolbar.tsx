import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { palette } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';
import type { EditorSession } from '@/lib/editor/editorSession';
import type { ImageNode } from '@/lib/richText/types';

import { MAX_LABEL_FONT_SCALE, ToolbarButton } from './ToolbarButton';
import { ToolbarRow } from './ToolbarRow';

const WIDTH_STEP_PERCENT = 10;

export interface ImageToolbarProps {
  session: EditorSession;
  image: ImageNode;
  maxWidthPt: number;
}

/** The controls of the selected image. A figure's width is set in its own editor. */
export function ImageToolbar({ session, image, maxWidthPt }: ImageToolbarProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const percent = Math.min(100, Math.round((100 * image.attrs.widthPt) / maxWidthPt));

  function stepWidth(step: -1 | 1): void {
    const stepCount = Math.round(percent / WIDTH_STEP_PERCENT) + step;
    const nextPercent = clamp(stepCount * WIDTH_STEP_PERCENT, WIDTH_STEP_PERCENT, 100);
    session.sendCommand({ type: 'resizeImage', widthPt: (maxWidthPt * nextPercent) / 100 });
  }

  const deselectButton = (
    <IconAction
      icon="chevron-back"
      label={t('image.deselect')}
      onPress={() => session.runAction('collapseSelection')}
    />
  );

  return (
    <ToolbarRow leading={deselectButton}>
      {image.type === 'figure' ? (
        <ToolbarButton
          icon="create-outline"
          label={t('common:edit')}
          onPress={() => session.openTool({ name: 'figure', node: image })}
        />
      ) : (
        <>
          <ToolbarButton
            icon="remove-circle-outline"
            label={t('image.smaller')}
            isDisabled={percent <= WIDTH_STEP_PERCENT}
            onPress={() => stepWidth(-1)}
          />
          <View accessible aria-live="polite">
            <AppText
              size="large"
              weight="medium"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {t('image.percent', { percent })}
            </AppText>
            <AppText
              size="caption"
              color={palette.muted}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {t('image.width')}
            </AppText>
          </View>
          <ToolbarButton
            icon="add-circle-outline"
            label={t('image.larger')}
            isDisabled={percent >= 100}
            onPress={() => stepWidth(1)}
          />
        </>
      )}
      <ToolbarButton
        icon="trash-outline"
        label={t('image.remove')}
        onPress={() => session.runAction('deleteSelection')}
      />
    </ToolbarRow>
  );
}
