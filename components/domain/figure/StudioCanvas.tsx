import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { IconAction } from '@/components/ui/IconAction';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { palette, radii, space } from '@/constants/tokens';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { useStudioGesture } from '@/hooks/figure/useStudioGesture';
import { isFigureEmpty } from '@/lib/figure/figure';
import { fitFigure, resizeCanvas, showSheet } from '@/lib/figure/studio/studioState';

import { EmptyCanvasPrompt } from './EmptyCanvasPrompt';
import { PointMarkers } from './PointMarkers';
import { StudioDrawing } from './StudioDrawing';

export interface StudioCanvasProps {
  store: StudioStore;
}

/** The card on which the figure is drawn and touched. */
export function StudioCanvas({ store }: StudioCanvasProps): ReactNode {
  const { t } = useTranslation('figure');
  const gesture = useStudioGesture(store);
  const isEmpty = useStore(store, (state) => isFigureEmpty(state.figure));
  const isSelecting = useStore(store, (state) => state.tool === 'select');

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    store.dispatch(resizeCanvas, { width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.card}>
      <GestureDetector gesture={gesture}>
        <View
          role="group"
          aria-label={t('studio.canvas')}
          collapsable={false}
          onLayout={handleLayout}
          style={StyleSheet.absoluteFill}
        >
          <StudioDrawing store={store} />
          <PointMarkers store={store} />
        </View>
      </GestureDetector>
      {isEmpty && isSelecting && (
        <EmptyCanvasPrompt
          onChooseTemplate={() => store.dispatch(showSheet, { kind: 'templates' })}
        />
      )}
      {!isEmpty && (
        <View style={styles.actions}>
          <IconAction
            icon="list-outline"
            size="md"
            color={palette.muted}
            label={t('studio.parts')}
            onPress={() => store.dispatch(showSheet, { kind: 'parts' })}
          />
          <IconAction
            icon="scan-outline"
            size="md"
            color={palette.muted}
            label={t('studio.fit')}
            onPress={() => store.dispatch(fitFigure)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurfaceStyle, flex: 1, marginHorizontal: space.lg, overflow: 'hidden' },
  // On Android, a gesture passes through a covering view that has no background.
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    borderBottomLeftRadius: radii.lg,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});
