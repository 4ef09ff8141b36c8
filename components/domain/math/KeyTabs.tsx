import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/ui/IconAction';
import { palette, sizes, space } from '@/constants/tokens';
import { useKeyTabOrder } from '@/hooks/math/useKeyTabOrder';
import type { KeyTab } from '@/lib/math/keyboard/keyLayout';

import { KeyboardChip } from './KeyboardChip';

export interface KeyTabsProps {
  selectedTab: KeyTab;
  onSelect: (tab: KeyTab) => void;
}

/** The keyboard's tabs. Basic stays in view while the others scroll. */
export function KeyTabs({ selectedTab, onSelect }: KeyTabsProps): ReactNode {
  const { t } = useTranslation('math');
  const { scrollingTabs, saveRecentTab } = useKeyTabOrder();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ x: 0, width: 0 });
  const [isAtEnd, setIsAtEnd] = useState(false);

  function scrollToNextPage(): void {
    const { x, width } = viewportRef.current;
    scrollViewRef.current?.scrollTo({ x: isAtEnd ? 0 : x + width - sizes.touchTarget / 2 });
  }

  function selectTab(tab: KeyTab): void {
    onSelect(tab);
    saveRecentTab(tab);
  }

  function renderTab(tab: KeyTab): ReactNode {
    return (
      <KeyboardChip
        key={tab}
        role="radio"
        label={t(`tabs.${tab}`)}
        isSelected={tab === selectedTab}
        onPress={() => selectTab(tab)}
      />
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
        onLayout={({ nativeEvent }) => (viewportRef.current.width = nativeEvent.layout.width)}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          viewportRef.current.x = contentOffset.x;
          setIsAtEnd(contentOffset.x + layoutMeasurement.width >= contentSize.width - space.xl);
        }}
        style={styles.scroller}
      >
        {scrollingTabs.map(renderTab)}
      </ScrollView>
      <IconAction
        icon={isAtEnd ? 'chevron-back' : 'chevron-forward'}
        label={t('tabs.more')}
        size="md"
        color={palette.muted}
        onPress={scrollToNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.xs },
  scroller: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: palette.insetStrong },
});
