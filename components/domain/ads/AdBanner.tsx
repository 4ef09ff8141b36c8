import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/constants/tokens';
import { useBannerAd } from '@/hooks/ads/useBannerAd';

/** The last child of a list screen. It takes no space until an ad has loaded. */
export function AdBanner(): ReactNode {
  const { t } = useTranslation('tools');
  const ad = useBannerAd();

  if (!ad) return null;
  return (
    <View role="complementary" aria-label={t('advertisement')} style={styles.banner}>
      <ad.View />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.inset,
  },
});
