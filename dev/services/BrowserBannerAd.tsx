import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette } from '@/constants/tokens';

/** Stands in for a loaded banner of the standard size. */
export function BrowserBannerAd(): ReactNode {
  return (
    <View style={styles.banner}>
      <AppText>Test advertisement</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: 320,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.insetStrong,
  },
});
