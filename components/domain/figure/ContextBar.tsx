import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChipScroller } from '@/components/ui/ChipScroller';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { AXES_ID, findObject } from '@/lib/figure/figure';
import type { Tool } from '@/lib/figure/studio/drawingTools';
import { chooseTool, showSheet } from '@/lib/figure/studio/studioState';
import { canClosePolygon, finishShape } from '@/lib/figure/studio/touchHandling';

import { ObjectActions } from './ObjectActions';
import { StudioChip } from './StudioChip';

const SECONDARY_TOOLS: Tool[] = ['perpendicular', 'tangent', 'sector', 'arc', 'ray', 'arrow'];

export interface ContextBarProps {
  store: StudioStore;
}

/** The actions of the selection or of an unfinished polygon, or else the less common tools. */
export function ContextBar({ store }: ContextBarProps): ReactNode {
  const { t } = useTranslation('figure');
  const activeTool = useStore(store, (state) => state.tool);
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
      {SECONDARY_TOOLS.map((tool) => (
        <StudioChip
          key={tool}
          role="radio"
          toolIcon={tool}
          label={t(`tools.${tool}`)}
          isOn={tool === activeTool}
          onPress={() => store.dispatch(chooseTool, tool)}
        />
      ))}
    </ChipScroller>
  );
}
