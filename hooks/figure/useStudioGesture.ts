import { useEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { useServices } from '@/hooks/app/useServices';
import {
  cancelDrag,
  endDrag,
  handleTap,
  moveDrag,
  panCanvas,
  recordTouchDown,
  startDrag,
  zoomCanvas,
} from '@/lib/figure/studio/touchHandling';

import type { StudioStore } from './studioStore';

const DRAG_THRESHOLD_DP = 8;
/** A slow, careful press places a point just as a quick tap does. */
const MAX_TAP_DURATION_MS = 10_000;

/**
 * The callbacks use the store, so they run on the JavaScript thread. The worklets plugin still
 * copies the variables that they capture, so they can share no `let` variable.
 */
function createStudioGesture({ dispatch }: StudioStore): ComposedGesture {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId('studio-drag')
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD_DP)
    .onBegin(({ x, y }) => dispatch(recordTouchDown, { x, y }))
    .onStart(({ x, y }) => dispatch(startDrag, { x, y }))
    .onUpdate(({ x, y }) => dispatch(moveDrag, { x, y }))
    .onEnd((_event, isCompleted) => dispatch(isCompleted ? endDrag : cancelDrag));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('studio-tap')
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted) dispatch(handleTap, { x, y });
    });
  const twoFingerPan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .minDistance(0)
    .averageTouches(true)
    .onStart(() => dispatch(panCanvas, { x: 0, y: 0 }))
    .onChange(({ changeX, changeY }) => dispatch(panCanvas, { x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      dispatch(zoomCanvas, scaleChange, { x: focalX, y: focalY }),
    );

  return Gesture.Race(Gesture.Simultaneous(drag, twoFingerPan, pinch), tap);
}

/** Returns the canvas's gesture, and plays a haptic whenever a drag snaps to something new. */
export function useStudioGesture(store: StudioStore): ComposedGesture {
  const { playHaptic } = useServices();

  useEffect(
    () =>
      store.subscribe(({ snapTarget }, previousState) => {
        const isNewKind = snapTarget?.kind !== previousState.snapTarget?.kind;
        if (snapTarget && snapTarget.kind !== 'free' && isNewKind) playHaptic('tap');
      }),
    [store, playHaptic],
  );

  return useMemo(() => createStudioGesture(store), [store]);
}
