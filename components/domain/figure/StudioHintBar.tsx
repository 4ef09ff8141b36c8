import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { palette, sizes, space, tones } from '@/constants/tokens';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { isFigureEmpty } from '@/lib/figure/figure';
import { getHint } from '@/lib/figure/studio/descriptions';
import { fitFigure, showSheet } from '@/lib/figure/studio/studioState';

import { MAX_STUDIO_FONT_SCALE } from './StudioChip';

export interface StudioHintBarProps {
  store: StudioStore;
}

/** What to do next, between the canvas's two buttons. Its fixed height keeps the canvas still. */
export function StudioHintBar({ store }: StudioHintBarProps): ReactNode {
  const { t } = useTranslation('figure');
  const hint = useStore(store, getHint);
  const isError = useStore(store, (state) => state.toolError !== null);
  const isEmpty = useStore(store, (state) => isFigureEmpty(state.figure));

  return (
    <View style={styles.bar}>
      <IconAction
        icon="list-outline"
        size="md"
        label={t('studio.parts')}
        isDisabled={isEmpty}
        onPress={() => store.dispatch(showSheet, { kind: 'parts' })}
      />
      <AppText
        aria-live="polite"
        size="caption"
        weight={isError ? 'medium' : 'regular'}
        color={isError ? tones.warning.accent : palette.muted}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_STUDIO_FONT_SCALE}
        style={styles.hint}
      >
        {hint}
      </AppText>
      <IconAction
        icon="scan-outline"
        size="md"
        label={t('studio.fit')}
        isDisabled={isEmpty}
        onPress={() => store.dispatch(fitFigure)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  hint: { flex: 1 },
});
