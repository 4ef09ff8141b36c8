import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { space } from '@/constants/tokens';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { useStudioGesture } from '@/hooks/figure/useStudioGesture';
import { isFigureEmpty } from '@/lib/figure/figure';
import { resizeCanvas, showSheet } from '@/lib/figure/studio/studioState';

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
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurfaceStyle, flex: 1, marginHorizontal: space.lg, overflow: 'hidden' },
});
