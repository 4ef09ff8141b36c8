import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, space, type ToneName } from '@/constants/tokens';

import { KeyboardInsetView } from './KeyboardInsetView';
import { ToneProvider } from './theme';

export interface ScreenProps {
  /** Omit it in an overlay, which inherits the tone of the screen that opened it. */
  tone?: ToneName;
  /** A tab's screen leaves the bottom safe area to the tab bar. */
  isTab?: boolean;
  /** A white bar that stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root of every screen: background, tone, safe areas, keyboard inset and tablet width. */
export function Screen({ tone, isTab = false, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

  const screen = (
    <KeyboardInsetView
      bottomInset={bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {/* A margin, because an absolutely positioned child ignores padding. */}
      <View style={[styles.column, styles.content, !footer && { marginBottom: bottomInset }]}>
        {children}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardInsetView>
  );

  return tone ? <ToneProvider tone={tone}>{screen}</ToneProvider> : screen;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  content: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.surface },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
