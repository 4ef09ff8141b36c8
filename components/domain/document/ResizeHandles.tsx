import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useTone } from '@/components/ui/theme';
import type { ImageFrame } from '@/lib/document/editing/documentBridge';
import type { Corner } from '@/lib/document/imageResize';

import { ResizeHandle, type ResizeHandleProps } from './ResizeHandle';

const CORNERS: Record<string, Corner> = {
  topLeft: { x: -1, y: -1 },
  topRight: { x: 1, y: -1 },
  bottomLeft: { x: -1, y: 1 },
  bottomRight: { x: 1, y: 1 },
};
const OUTLINE_OPACITY = 0.6;

export type ResizeHandlesProps = Pick<ResizeHandleProps, 'frame' | 'maxWidthPt' | 'onResize'>;

/** The four corner handles of the selected image, and the outline of its new size during a drag. */
export function ResizeHandles(props: ResizeHandlesProps): ReactNode {
  const { frame } = props;
  const { accent, tint } = useTone();
  const draggedFrame = useSharedValue<ImageFrame | null>(null);
  const outlineStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = draggedFrame.get() ?? frame;
    return { left, top, width, height, opacity: draggedFrame.get() ? OUTLINE_OPACITY : 0 };
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View
        style={[styles.outline, { borderColor: accent, backgroundColor: tint }, outlineStyle]}
      />
      {Object.entries(CORNERS).map(([name, corner]) => (
        <ResizeHandle
          key={name}
          {...props}
          name={`resize-${name}`}
          corner={corner}
          draggedFrame={draggedFrame}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  outline: { position: 'absolute', borderWidth: 2, pointerEvents: 'none' },
});
