import type { DOMProps } from 'expo/dom';
import { useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { LoadingView } from '@/components/ui/LoadingView';
import { palette } from '@/constants/tokens';
import { BASE_WEBVIEW_PROPS } from '@/lib/common/webViewProps';
import type { EditorViewHandle } from '@/lib/editor/bridge';
import type { EditorSession } from '@/lib/editor/editorSession';

/** The `dom` prop of an editor's DOM component. */
export const EDITOR_WEBVIEW_PROPS: DOMProps = {
  ...BASE_WEBVIEW_PROPS,
  keyboardDisplayRequiresUserAction: false,
  hideKeyboardAccessoryView: true,
  // The page scrolls its own content; iOS would otherwise also shift it for the keyboard.
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
  style: { flex: 1 },
};

export interface EditorFrameProps {
  session: EditorSession;
  /** The ref of the DOM component in `children`. */
  viewRef: RefObject<EditorViewHandle | null>;
  children: ReactNode;
}

/** Connects `session` to an editor's DOM component and covers that until its page has loaded. */
export function EditorFrame({ session, viewRef, children }: EditorFrameProps): ReactNode {
  const isLoaded = useStore(session.stateStore, (state) => state.loadCount > 0);
  const keyboardInputRef = useRef<TextInput>(null);

  useLayoutEffect(() => {
    session.setConnection({
      runCommands: (commandsJson) => viewRef.current?.runCommands?.(commandsJson),
      showKeyboard() {
        // Android opens no keyboard for a script in a page that has not been tapped yet. A native
        // input opens it, and it stays open when the focus passes to the WebView.
        if (!KeyboardController.isVisible()) keyboardInputRef.current?.focus();
        viewRef.current?.requestFocus?.();
      },
    });
    return () => session.setConnection(null);
  }, [session, viewRef]);

  return (
    <View style={styles.frame}>
      {Platform.OS === 'android' && (
        <TextInput ref={keyboardInputRef} aria-hidden style={styles.keyboardInput} />
      )}
      {children}
      {!isLoaded && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <LoadingView />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  cover: { backgroundColor: palette.background },
  keyboardInput: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
