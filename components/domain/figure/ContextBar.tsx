import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChipScroller } from '@/components/ui/ChipScroller';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { AXES_ID, findObject } from '@/lib/figure/figure';
import { chooseTool, restoreDraft, showSheet } from '@/lib/figure/studio/studioState';
import { canClosePolygon, finishShape } from '@/lib/figure/studio/touchHandling';

import { DraftNotice } from './DraftNotice';
import { ObjectActions } from './ObjectActions';
import { SecondaryToolChips } from './SecondaryToolChips';
import { StudioChip } from './StudioChip';

export interface ContextBarProps {
  store: StudioStore;
}

/** The actions of the selection or of an unfinished polygon, or else the less common tools. */
export function ContextBar({ store }: ContextBarProps): ReactNode {
  const { t } = useTranslation('figure');
  const activeTool = useStore(store, (state) => state.tool);
  const hasDraft = useStore(store, (state) => state.offeredDraft !== null);
  const isPolygonClosable = useStore(store, canClosePolygon);
  const selectedObject = useStore(store, (state) => findObject(state.figure, state.selectedId));
  const selectedAxes = useStore(store, (state) =>
    state.selectedId === AXES_ID ? state.figure.axes : null,
  );

  if (selectedObject) {
    return <ObjectActions key={selectedObject.id} store={store} object={selectedObject} />;
  }
  if (selectedAxes) {
    return (
      <ChipScroller key="axes">
        <StudioChip
          icon="locate-outline"
          label={t('selection.plotPoint')}
          onPress={() => store.dispatch(showSheet, { kind: 'plot' })}
        />
        {!selectedAxes.isNumberLine && (
          <StudioChip
            icon="analytics-outline"
            label={t('selection.addGraph')}
            onPress={() => store.dispatch(showSheet, { kind: 'graph', objectId: null })}
          />
        )}
        <StudioChip
          label={t('selection.editAxes')}
          onPress={() => store.dispatch(showSheet, { kind: 'axes' })}
        />
      </ChipScroller>
    );
  }
  if (hasDraft) return <DraftNotice onRestore={() => store.dispatch(restoreDraft)} />;
  if (isPolygonClosable) {
    return (
      <ChipScroller key="polygon">
        <StudioChip
          icon="checkmark"
          label={t('studio.finishPolygon')}
          isOn
          onPress={() => store.dispatch(finishShape)}
        />
        <StudioChip
          label={t('studio.cancelShape')}
          onPress={() => store.dispatch(chooseTool, activeTool)}
        />
      </ChipScroller>
    );
  }
  return (
    <ChipScroller key="tools">
      <SecondaryToolChips store={store} />
    </ChipScroller>
  );
}
