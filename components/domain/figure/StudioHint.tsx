import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { palette, space, tones } from '@/constants/tokens';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { getHint } from '@/lib/figure/studio/descriptions';

export interface StudioHintProps {
  store: StudioStore;
}

/** What to do next. It keeps to one line, so that the canvas never resizes during a drag. */
export function StudioHint({ store }: StudioHintProps): ReactNode {
  const hint = useStore(store, getHint);
  const isError = useStore(store, (state) => state.toolError !== null);

  return (
    <AppText
      aria-live="polite"
      size="caption"
      weight={isError ? 'medium' : 'regular'}
      color={isError ? tones.warning.accent : palette.muted}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.hint}
    >
      {hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg },
});
