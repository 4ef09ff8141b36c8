import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { space } from '@/constants/tokens';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { clamp } from '@/lib/common/numbers';

const CARET_MARGIN = space.xxl;

export interface CaretScrollViewProps {
  isHorizontal?: boolean;
  /** The caret's centre and the visible length, along the scrolling axis. */
  caretOffset: number;
  viewportLength: number;
  children: ReactNode;
}

/** Scrolls on one axis, by as little as keeps the caret in view. */
export function CaretScrollView({
  isHorizontal = false,
  caretOffset,
  viewportLength,
  children,
}: CaretScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const axis = isHorizontal ? 'x' : 'y';

  const scrollToCaret = useStableCallback(() => {
    const offset = clamp(
      scrollOffsetRef.current,
      caretOffset + CARET_MARGIN - viewportLength,
      caretOffset - CARET_MARGIN,
    );
    scrollViewRef.current?.scrollTo({ [axis]: Math.max(offset, 0), animated: false });
  });
  useEffect(() => scrollToCaret(), [scrollToCaret, caretOffset, viewportLength]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal={isHorizontal}
      bounces={false}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset[axis])}
      // The native view learns its new content size after the effect has run.
      onContentSizeChange={scrollToCaret}
    >
      {children}
    </ScrollView>
  );
}
