import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space } from '@/constants/tokens';
import { KEY_TABS, type KeyTab } from '@/lib/math/keyboard/keyLayout';

import { MAX_KEY_FONT_SCALE } from './KeyFaceView';

export interface KeyTabsProps {
  selectedTab: KeyTab;
  onSelect: (tab: KeyTab) => void;
}

/** The keyboard's tabs. Basic stays in view while the others scroll. */
export function KeyTabs({ selectedTab, onSelect }: KeyTabsProps): ReactNode {
  const { t } = useTranslation('math');
  const { accent } = useTone();

  const isNarrow = useWindowDimensions().width < sizes.contentMaxWidth;
  const scrollViewRef = useRef<ScrollView>(null);
  const [isAtEnd, setIsAtEnd] = useState(false);

  function scrollToOtherEnd(): void {
    if (isAtEnd) scrollViewRef.current?.scrollTo({ x: 0 });
    else scrollViewRef.current?.scrollToEnd();
  }

  function renderTab(tab: KeyTab): ReactNode {
    const isSelected = tab === selectedTab;
    return (
      <Touchable
        key={tab}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(tab)}
        style={styles.target}
      >
        <View style={[styles.pill, isSelected && { backgroundColor: accent }]}>
          <AppText
            size="caption"
            weight="medium"
            color={isSelected ? palette.onAccent : palette.text}
            maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
          >
            {t(`tabs.${tab}`)}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('tabs.label')} style={styles.row}>
      {renderTab('basic')}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          setIsAtEnd(contentOffset.x + layoutMeasurement.width >= contentSize.width - space.sm)
        }
      >
        {KEY_TABS.filter((tab) => tab !== 'basic').map(renderTab)}
      </ScrollView>
      {isNarrow && (
        <IconAction
          icon={isAtEnd ? 'chevron-back' : 'chevron-forward'}
          label={t('tabs.more')}
          size="md"
          color={palette.muted}
          onPress={scrollToOtherEnd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.xs },
  target: { height: sizes.touchTarget, paddingHorizontal: space.xxs, paddingVertical: space.xs },
  pill: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radii.full,
    backgroundColor: palette.surface,
  },
});
