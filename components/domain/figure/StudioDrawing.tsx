import { Canvas, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useTone } from '@/components/ui/theme';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { recordGrid, recordStudio } from '@/lib/figure/studio/drawStudio';

export interface StudioDrawingProps {
  store: StudioStore;
}

/** The Skia surface. It is the only component that renders on every step of a drag. */
export function StudioDrawing({ store }: StudioDrawingProps): ReactNode {
  const { accent } = useTone();
  const { graphics } = store;
  const state = useStore(store);
  const { viewport, canvasSize } = state;
  const grid = useMemo(
    () => recordGrid(graphics.skia, viewport, canvasSize),
    [graphics, viewport, canvasSize],
  );
  const drawing = useMemo(() => recordStudio(graphics, state, accent), [graphics, state, accent]);

  return (
    <Canvas style={styles.surface}>
      <Picture picture={grid} />
      <Picture picture={drawing} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
