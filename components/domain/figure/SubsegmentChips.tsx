import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { StudioStore } from '@/hooks/figure/studioStore';
import { createPointLookup, type ObjectOf } from '@/lib/figure/figure';
import { selectSubsegment } from '@/lib/figure/studio/studioCommands';
import { listSubsegments } from '@/lib/figure/studio/subsegments';

import { StudioChip } from './StudioChip';

export interface SubsegmentChipsProps {
  store: StudioStore;
  line: ObjectOf<'line'>;
}

/** For a line that points divide, one chip per subsegment that selects it. */
export function SubsegmentChips({ store, line }: SubsegmentChipsProps): ReactNode {
  const { t } = useTranslation('figure');
  const figure = useStore(store, (state) => state.figure);
  const getPoint = createPointLookup(figure);

  return listSubsegments(figure, line).map((endpointIds, index) => {
    const labels = endpointIds.map((pointId) => getPoint(pointId).label);
    return (
      <StudioChip
        key={endpointIds.join()}
        label={
          labels.includes('')
            ? t('selection.unnamedSubsegment', { number: index + 1 })
            : t('selection.subsegment', { name: labels.join('') })
        }
        onPress={() => store.dispatch(selectSubsegment, endpointIds)}
      />
    );
  });
}
