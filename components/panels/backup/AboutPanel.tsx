import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { TopBar } from '@/components/ui/TopBar';
import { palette, radii, space, tones } from '@/constants/tokens';
import { version } from '@/package.json';

const APP_ICON_SIZE = 72;

const PRIVACY_FACTS = [
  { name: 'collection', icon: 'cloud-offline-outline' },
  { name: 'storage', icon: 'phone-portrait-outline' },
  { name: 'camera', icon: 'camera-outline' },
  { name: 'systemBackup', icon: 'cloud-upload-outline' },
  { name: 'backupFiles', icon: 'lock-open-outline' },
] as const;

/** The app's version, and what happens to the teacher's data. */
export function AboutPanel(): ReactNode {
  const { t } = useTranslation('backup');

  return (
    <Screen tone="tools">
      <TopBar title={t('about.title')} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <Image aria-hidden source={require('@/assets/icon.png')} style={styles.appIcon} />
          <AppText size="title" weight="medium">
            {t('about.appName')}
          </AppText>
          <AppText color={palette.muted} align="center">
            {t('about.tagline')}
          </AppText>
          <AppText size="caption" color={palette.muted}>
            {t('about.version', { version })}
          </AppText>
        </View>
        <SectionCard title={t('about.privacyTitle')}>
          {PRIVACY_FACTS.map(({ name, icon }) => (
            <View key={name} accessible style={styles.fact}>
              <Icon name={icon} size="lg" color={tones.tools.accent} />
              <View style={styles.factTexts}>
                <AppText weight="medium">{t(`about.facts.${name}.title`)}</AppText>
                <AppText color={palette.muted}>{t(`about.facts.${name}.message`)}</AppText>
              </View>
            </View>
          ))}
        </SectionCard>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  identity: { alignItems: 'center', gap: space.xxs, paddingVertical: space.sm },
  appIcon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    marginBottom: space.sm,
    borderRadius: radii.lg,
  },
  fact: { flexDirection: 'row', gap: space.md, paddingVertical: space.sm },
  factTexts: { flex: 1, gap: space.xxs, paddingTop: space.xxs },
});
