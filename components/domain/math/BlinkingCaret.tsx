import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTone } from '@/components/ui/theme';

const BLINK_INTERVAL_MS = 530;
const CARET_WIDTH = 2;

export interface BlinkingCaretProps {
  frame: { left: number; top: number; height: number };
}

/** The insertion point. Give it a new `key` when it moves, so that it starts out visible. */
export function BlinkingCaret({ frame }: BlinkingCaretProps): ReactNode {
  const { accent } = useTone();
  const [isDimmed, setIsDimmed] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => setIsDimmed((current) => !current), BLINK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={[frame, styles.caret, { backgroundColor: accent }, isDimmed && styles.dimmed]} />
  );
}

const styles = StyleSheet.create({
  caret: {
    position: 'absolute',
    width: CARET_WIDTH,
    marginLeft: -CARET_WIDTH / 2,
    borderRadius: CARET_WIDTH / 2,
    pointerEvents: 'none',
  },
  dimmed: { opacity: 0.25 },
});
