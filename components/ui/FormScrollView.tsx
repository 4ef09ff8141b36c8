import { useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { space } from '@/constants/tokens';

/** Keeps a field's label, above it, and its error, below it, in view. */
const FIELD_MARGIN = space.xl;

export interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'alwaysBounceVertical' | 'children'
> {
  ref?: Ref<ScrollView | null>;
}

/**
 * The padded, scrolling body of a screen or sheet. When the keyboard shrinks it, it keeps the
 * focused input in view, which the iOS scroll view does not do.
 */
export function FormScrollView({
  ref,
  contentContainerStyle,
  ...scrollViewProps
}: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<FocusEvent['target']>(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top + height + FIELD_MARGIN - viewportHeight, top - FIELD_MARGIN);
      if (offset > scrollOffsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      }
    });
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onFocus={({ target }) => (focusedInputRef.current = target)}
      onBlur={() => (focusedInputRef.current = null)}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      onLayout={scrollToFocusedInput}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
