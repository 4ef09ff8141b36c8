import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';

export interface EditorFooterProps {
  children: ReactNode;
}

/** Fills a `Screen`'s footer to its edges, since the keyboard leaves no height for padding. */
export function EditorFooter({ children }: EditorFooterProps): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: -space.lg, marginVertical: -space.md },
});
