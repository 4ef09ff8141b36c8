import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { StudioStore } from '@/hooks/figure/studioStore';
import type { Tool } from '@/lib/figure/studio/drawingTools';
import { chooseTool } from '@/lib/figure/studio/studioState';

import { StudioChip } from './StudioChip';

const SECONDARY_TOOLS: Tool[] = [
  'tangent',
  'perpendicular',
  'sector',
  'arc',
  'ellipse',
  'ray',
  'arrow',
];

export interface SecondaryToolChipsProps {
  store: StudioStore;
}

/** The less common tools, for a row of chips. */
export function SecondaryToolChips({ store }: SecondaryToolChipsProps): ReactNode {
  const { t } = useTranslation('figure');
  const activeTool = useStore(store, (state) => state.tool);

  return SECONDARY_TOOLS.map((tool) => (
    <StudioChip
      key={tool}
      role="radio"
      toolIcon={tool}
      label={t(`tools.${tool}`)}
      isOn={tool === activeTool}
      onPress={() => store.dispatch(chooseTool, tool)}
    />
  ));
}
