import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTone } from '@/components/ui/theme';
import { palette, radii, sizes, space } from '@/constants/tokens';
import type { ImageFrame } from '@/lib/document/editing/documentBridge';
import { locateCorner, resizeFrame, type Corner } from '@/lib/document/imageResize';

export interface ResizeHandleProps {
  name: string;
  corner: Corner;
  frame: ImageFrame;
  maxWidthPt: number;
  /** Shared by the four handles. `null` unless one of them is being dragged. */
  draggedFrame: SharedValue<ImageFrame | null>;
  onResize: (widthPt: number) => void;
}

/** One corner handle of the selected image. Its drag runs on the UI thread. */
export function ResizeHandle({
  name,
  corner,
  frame,
  maxWidthPt,
  draggedFrame,
  onResize,
}: ResizeHandleProps): ReactNode {
  const { accent } = useTone();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(name)
        .minDistance(1)
        .onUpdate(({ translationX: x, translationY: y }) => {
          draggedFrame.set(resizeFrame(frame, corner, { x, y }, maxWidthPt));
        })
        .onEnd(({ translationX: x, translationY: y }, isComplete) => {
          if (isComplete)
            scheduleOnRN(onResize, resizeFrame(frame, corner, { x, y }, maxWidthPt).widthPt);
        })
        .onFinalize(() => {
          draggedFrame.set(null);
        }),
    [name, corner, frame, maxWidthPt, draggedFrame, onResize],
  );
  const positionStyle = useAnimatedStyle(() => locateCorner(draggedFrame.get() ?? frame, corner));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View testID={name} style={[styles.target, positionStyle]}>
        <View style={[styles.knob, { borderColor: accent }]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: space.lg,
    height: space.lg,
    borderRadius: radii.full,
    borderWidth: 2,
    backgroundColor: palette.surface,
  },
});
