import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { TopBarChip } from '@/components/ui/TopBarChip';
import { space } from '@/constants/tokens';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { isFigureEmpty } from '@/lib/figure/figure';
import { showSheet } from '@/lib/figure/studio/studioState';

import { ContextBar } from './ContextBar';
import { StudioActionBar } from './StudioActionBar';
import { StudioCanvas } from './StudioCanvas';
import { StudioHintBar } from './StudioHintBar';
import { ToolPalette } from './ToolPalette';

export interface StudioScreenProps {
  store: StudioStore;
  onLeave: () => void;
}

/** The studio's layout: actions above the canvas, and tools within thumb reach below it. */
export function StudioScreen({ store, onLeave }: StudioScreenProps): ReactNode {
  const { t } = useTranslation(['figure', 'common']);
  const isEmpty = useStore(store, (state) => isFigureEmpty(state.figure));

  return (
    <Screen footer={<ToolPalette store={store} />}>
      <TopBar title={t('studio.title')} leaveIcon="close" onLeave={onLeave}>
        <TopBarChip
          label={t('common:save')}
          isSelected
          isDisabled={isEmpty}
          onPress={() => store.dispatch(showSheet, { kind: 'size' })}
        />
      </TopBar>
      <View style={styles.content}>
        <StudioActionBar store={store} />
        <StudioCanvas store={store} />
        <StudioHintBar store={store} />
        <ContextBar store={store} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingBottom: space.sm },
});
