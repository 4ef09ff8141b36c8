import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, space, tones } from '@/constants/tokens';

import { renderScreenBoundary } from './ScreenBoundary';

const TABS = [
  { routeName: 'index', area: 'papers', icon: 'newspaper' },
  { routeName: 'syllabus', area: 'syllabus', icon: 'library' },
  { routeName: 'planner', area: 'planner', icon: 'calendar' },
  { routeName: 'documents', area: 'documents', icon: 'document-text' },
  { routeName: 'tools', area: 'tools', icon: 'apps' },
] as const;

/** Five labels fit a 360 pt screen only up to this scale. */
const MAX_LABEL_FONT_SCALE = 1.2;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, area, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? tones[area].accent : palette.muted;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? tones[area].tint : palette.surface },
              ]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size="lg" color={color} />
            </View>
            <AppText
              size="caption"
              weight="medium"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {t(`tabs.${area}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The five bottom tabs, each in its own accent. */
export function TabNavigator(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: space.sm },
  indicator: { paddingHorizontal: space.lg, paddingVertical: space.xxs, borderRadius: radii.lg },
});
