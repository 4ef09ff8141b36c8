import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { IconAction } from '@/components/ui/IconAction';
import { space } from '@/constants/tokens';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { deleteSelection } from '@/lib/figure/studio/studioCommands';
import { redoEdit, showSheet, toggleSnapping, undoEdit } from '@/lib/figure/studio/studioState';

import { StudioChip } from './StudioChip';

/** On a narrower screen, or with enlarged text, the labels need the space that the icons take. */
const MIN_WIDTH_WITH_ICONS = 360;

export interface StudioActionBarProps {
  store: StudioStore;
}

/** Templates, snapping, undo, redo and delete. */
export function StudioActionBar({ store }: StudioActionBarProps): ReactNode {
  const { t } = useTranslation(['figure', 'common']);
  const isSnapEnabled = useStore(store, (state) => state.isSnapEnabled);
  const canUndo = useStore(store, (state) => state.undoStack.length + state.inputs.length > 0);
  const canRedo = useStore(store, (state) => state.redoStack.length > 0);
  const hasSelection = useStore(store, (state) => state.selectedId !== null);
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  const snapIcon = isSnapEnabled ? 'magnet' : 'magnet-outline';

  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <StudioChip
          icon={showsIcons ? 'shapes-outline' : undefined}
          label={t('studio.templates')}
          onPress={() => store.dispatch(showSheet, { kind: 'templates' })}
        />
        <StudioChip
          role="checkbox"
          icon={showsIcons ? snapIcon : undefined}
          label={t('studio.snap')}
          isOn={isSnapEnabled}
          onPress={() => store.dispatch(toggleSnapping)}
        />
      </View>
      <IconAction
        icon="arrow-undo-outline"
        label={t('common:undo')}
        isDisabled={!canUndo}
        onPress={() => store.dispatch(undoEdit)}
      />
      <IconAction
        icon="arrow-redo-outline"
        label={t('common:redo')}
        isDisabled={!canRedo}
        onPress={() => store.dispatch(redoEdit)}
      />
      <IconAction
        icon="trash-outline"
        label={t('common:delete')}
        isDisabled={!hasSelection}
        onPress={() => store.dispatch(deleteSelection)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.sm,
  },
  chips: { flex: 1, flexDirection: 'row', gap: space.sm },
});
