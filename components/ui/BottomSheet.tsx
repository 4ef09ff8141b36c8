import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, sizes, space } from '@/constants/tokens';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconAction } from './IconAction';
import { KeyboardInsetView } from './KeyboardInsetView';
import { Overlay } from './Overlay';
import { useSheetMotion } from './useSheetMotion';

export interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Actions that stay visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/** A titled sheet at the bottom of the screen, open while mounted. */
export function BottomSheet({ title, onClose, children, footer }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dragGesture, offsetStyle } = useSheetMotion(onClose);

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardInsetView
        bottomInset={insets.bottom}
        style={[styles.container, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, offsetStyle]}>
          <View style={styles.handle} />
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <AppText
                role="heading"
                size="title"
                weight="medium"
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconAction icon="close" color={palette.muted} label={t('close')} onPress={onClose} />
            </View>
          </GestureDetector>
          <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardInsetView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: palette.surface,
  },
  handle: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: space.xxl,
    height: space.xs,
    borderRadius: radii.full,
    backgroundColor: palette.insetStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.lg,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
