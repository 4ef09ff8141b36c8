import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTone } from '@/components/ui/theme';
import { palette, radii, sizes, space } from '@/constants/tokens';
import { dragRegion, type CropEdge, type CropRegion, type Size } from '@/lib/picture/cropRegion';

/** The space around the image. Android delivers no touch outside a parent's bounds. */
export const CROP_MARGIN = sizes.touchTarget / 2;

export interface CropHandleProps {
  /** Two edges for a corner, one for a side, and none for the area that moves the whole region. */
  edges: readonly CropEdge[];
  region: CropRegion;
  imageSize: Size;
  onChange: (update: (region: CropRegion) => CropRegion) => void;
}

/** The draggable area of one corner or side of the crop region, or of its interior. */
export function CropHandle({ edges, region, imageSize, onChange }: CropHandleProps): ReactNode {
  const { accent } = useTone();
  const { width, height } = imageSize;
  const name = `crop-${edges.join('-') || 'region'}`;
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId(name)
        .minDistance(0)
        .onChange(({ changeX, changeY }) =>
          onChange((current) =>
            dragRegion(current, edges, { x: changeX / width, y: changeY / height }),
          ),
        ),
    [name, edges, width, height, onChange],
  );

  const xEdge = edges.find((edge) => edge === 'left' || edge === 'right');
  const yEdge = edges.find((edge) => edge === 'top' || edge === 'bottom');
  const frame = {
    left: xEdge ? region[xEdge] * width : region.left * width + CROP_MARGIN,
    top: yEdge ? region[yEdge] * height : region.top * height + CROP_MARGIN,
    width: xEdge ? sizes.touchTarget : (region.right - region.left) * width,
    height: yEdge ? sizes.touchTarget : (region.bottom - region.top) * height,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={name}
        collapsable={false}
        style={[styles.area, frame, edges.length === 0 && styles.outline]}
      >
        {edges.length === 2 && <View style={[styles.corner, { borderColor: accent }]} />}
        {edges.length === 1 && <View style={[styles.grip, xEdge && styles.verticalGrip]} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 1, borderColor: palette.surface },
  corner: {
    width: space.xl,
    height: space.xl,
    borderRadius: radii.full,
    borderWidth: space.xs,
    backgroundColor: palette.surface,
  },
  grip: {
    width: space.xxl,
    height: space.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: palette.control,
    backgroundColor: palette.surface,
  },
  verticalGrip: { width: space.sm, height: space.xxl },
});
