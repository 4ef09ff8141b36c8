import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { sizes } from '@/constants/tokens';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { getObjects } from '@/lib/figure/figure';
import { describeObject } from '@/lib/figure/studio/descriptions';
import { convertToCanvas } from '@/lib/figure/studio/viewport';

export interface PointMarkersProps {
  store: StudioStore;
}

/** Invisible views that let a screen reader find each labelled point on the canvas. */
export function PointMarkers({ store }: PointMarkersProps): ReactNode {
  const figure = useStore(store, (state) => state.figure);
  const viewport = useStore(store, (state) => state.viewport);

  return getObjects(figure, 'point')
    .filter(({ label }) => label !== '')
    .map((point) => {
      const { x, y } = convertToCanvas(viewport, point.coords);
      return (
        <View
          key={point.id}
          accessible
          role="img"
          aria-label={describeObject(figure, point)}
          style={[styles.marker, { left: x, top: y }]}
        />
      );
    });
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    pointerEvents: 'none',
  },
});
