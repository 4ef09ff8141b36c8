import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptionedIcon } from '@/components/ui/CaptionedIcon';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { palette, space, tones } from '@/constants/tokens';

import { renderScreenBoundary } from './ScreenBoundary';

const TABS = [
  { routeName: 'index', area: 'papers', icon: 'newspaper' },
  { routeName: 'syllabus', area: 'syllabus', icon: 'library' },
  { routeName: 'planner', area: 'planner', icon: 'calendar' },
  { routeName: 'documents', area: 'documents', icon: 'document-text' },
  { routeName: 'tools', area: 'tools', icon: 'apps' },
] as const;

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
            <CaptionedIcon
              caption={t(`tabs.${area}`)}
              color={color}
              tint={isSelected ? tones[area].tint : undefined}
              isCompact
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size="lg" color={color} />
            </CaptionedIcon>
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
});
