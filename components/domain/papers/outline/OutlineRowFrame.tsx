import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraggableRowProps } from '@/components/ui/DragList';
import { Icon } from '@/components/ui/Icon';
import { MenuButton } from '@/components/ui/MenuButton';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Touchable } from '@/components/ui/Touchable';
import { elevations, palette, radii, sizes, space, tones } from '@/constants/tokens';

/** Consecutive rows draw one section's card between them. */
export const cardSegmentStyle = {
  borderLeftWidth: 1,
  borderRightWidth: 1,
  borderColor: palette.border,
  backgroundColor: palette.surface,
} as const;

export interface OutlineRowFrameProps extends DraggableRowProps {
  /** Names the row in the label of its menu button. */
  name: string;
  isCardTop?: boolean;
  /** Shown above the drag handle's icon. */
  marker?: ReactNode;
  warnings: string[];
  onPress: () => void;
  onOpenMenu: () => void;
  children: ReactNode;
}

/** A row of the paper editor: drag handle, tappable content, menu button and warnings. */
export function OutlineRowFrame({
  name,
  isCardTop = false,
  marker,
  warnings,
  isDragging,
  onDragStart,
  onPress,
  onOpenMenu,
  children,
}: OutlineRowFrameProps): ReactNode {
  return (
    <View style={[cardSegmentStyle, isCardTop && styles.cardTop, isDragging && styles.dragging]}>
      {!isCardTop && !isDragging && <View style={styles.separator} />}
      <View style={styles.row}>
        {/* Hidden from screen readers, which move the row through its menu. */}
        <View
          aria-hidden
          testID={`drag-handle:${name}`}
          onStartShouldSetResponder={() => true}
          onResponderGrant={onDragStart}
          style={styles.handle}
        >
          {marker}
          <Icon name="reorder-two-outline" size="lg" color={palette.control} />
        </View>
        <Touchable onPress={onPress} onLongPress={onOpenMenu} style={styles.content}>
          {children}
        </Touchable>
        <View style={styles.menu}>
          <MenuButton name={name} onPress={onOpenMenu} />
        </View>
      </View>
      {warnings.map((warning, index) => (
        <NoticeBanner key={index} message={warning} style={styles.warning} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cardTop: {
    paddingTop: space.xxs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  dragging: { borderRadius: radii.lg, backgroundColor: tones.papers.tint, ...elevations.floating },
  separator: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    height: 1,
    backgroundColor: palette.border,
  },
  row: { flexDirection: 'row' },
  // Not the row's full height, so that a thumb at the left edge can still scroll.
  handle: {
    alignSelf: 'flex-start',
    minWidth: sizes.touchTarget,
    minHeight: sizes.field,
    alignItems: 'center',
    paddingTop: space.md,
    touchAction: 'none',
    userSelect: 'none',
  },
  content: { flex: 1, gap: space.xs, paddingVertical: space.md },
  menu: { paddingTop: space.xxs },
  warning: { marginHorizontal: space.md, marginBottom: space.md },
});
