import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { palette, space } from '@/constants/tokens';

export interface EmptyCanvasPromptProps {
  onChooseTemplate: () => void;
}

/** Covers an empty canvas until a tool is chosen. */
export function EmptyCanvasPrompt({ onChooseTemplate }: EmptyCanvasPromptProps): ReactNode {
  const { t } = useTranslation('figure');
  const isTextEnlarged = useWindowDimensions().fontScale > 1;

  return (
    <View style={[StyleSheet.absoluteFill, styles.prompt]}>
      {!isTextEnlarged && <Illustration />}
      <AppText color={palette.muted} align="center">
        {t('studio.emptyMessage')}
      </AppText>
      <ActionButton
        label={t('studio.emptyAction')}
        variant="tinted"
        isCompact
        onPress={onChooseTemplate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xxl,
    backgroundColor: palette.surface,
  },
});
