import { useEffect, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs, space } from '@/constants/tokens';
import { useStableCallback } from '@/hooks/app/useStableCallback';

const ENTRY_OFFSET = 2 * space.xxl;
const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;
const TIMING_CONFIG = { duration: durationsMs.transition };

interface SheetMotion {
  dragGesture: PanGesture;
  offsetStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet up as it opens, and calls `onClose` when it is dragged or flung down. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const closeSheet = useStableCallback(onClose);
  const offset = useSharedValue<number>(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, TIMING_CONFIG)), [offset]);

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(space.sm)
        .onUpdate(({ translationY }) => {
          offset.set(Math.max(0, translationY));
        })
        .onEnd(({ translationY, velocityY }, isComplete) => {
          const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
          if (isComplete && isDismissed) scheduleOnRN(closeSheet);
          // `onClose` may keep the sheet open, to ask about unsaved changes.
          offset.set(withTiming(0, TIMING_CONFIG));
        }),
    [offset, closeSheet],
  );
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, offsetStyle };
}
