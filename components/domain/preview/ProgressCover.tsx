import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingView, type LoadingViewProps } from '@/components/ui/LoadingView';
import { durationsMs, palette } from '@/constants/tokens';

export type ProgressCoverProps = LoadingViewProps;

/** Covers the pages after a short delay, so that a quick change of layout does not flash. */
export function ProgressCover(props: ProgressCoverProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), durationsMs.transition);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <LoadingView {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: palette.background },
});
