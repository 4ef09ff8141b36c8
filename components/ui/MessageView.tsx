import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { palette, space } from '@/constants/tokens';

import { AppText } from './AppText';

const MESSAGE_MAX_WIDTH = 320;
/** In a shorter viewport, as above the keyboard, the illustration would push the text out of view. */
const MIN_ILLUSTRATED_HEIGHT = 360;

export interface MessageViewProps {
  /** Usually an `Illustration`. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** The centred content of an empty, no-results or error state. */
export function MessageView({
  illustration,
  title,
  message,
  children,
}: MessageViewProps): ReactNode {
  const [isCompact, setIsCompact] = useState(false);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        setIsCompact(nativeEvent.layout.height < MIN_ILLUSTRATED_HEIGHT)
      }
      contentContainerStyle={styles.content}
    >
      {!isCompact && illustration}
      <AppText role="heading" size="title" weight="medium" align="center">
        {title}
      </AppText>
      <AppText color={palette.muted} align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  message: { maxWidth: MESSAGE_MAX_WIDTH },
  actions: { gap: space.sm, marginTop: space.md },
});
