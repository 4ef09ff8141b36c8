import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StepperRow } from '@/components/ui/StepperRow';
import {
  CROP_EDGES,
  dragRegion,
  FULL_REGION,
  type CropEdge,
  type CropRegion,
} from '@/lib/picture/cropRegion';

const STEP_PERCENT = 5;

export interface TrimControlsProps {
  region: CropRegion;
  onChange: (region: CropRegion) => void;
}

function getTrimPercent(region: CropRegion, edge: CropEdge): number {
  return Math.round(Math.abs(region[edge] - FULL_REGION[edge]) * 100);
}

function trimEdge(region: CropRegion, edge: CropEdge, percent: number): CropRegion {
  const offset = Math.abs(FULL_REGION[edge] - percent / 100) - region[edge];
  return dragRegion(region, [edge], { x: offset, y: offset });
}

/** Sets the crop region without dragging, one edge at a time. */
export function TrimControls({ region, onChange }: TrimControlsProps): ReactNode {
  const { t } = useTranslation('figure');
  const [edge, setEdge] = useState<CropEdge>('top');

  return (
    <>
      <SegmentedControl
        label={t('crop.edge')}
        choices={CROP_EDGES.map((value) => ({ value, label: t(`crop.edges.${value}`) }))}
        value={edge}
        onChange={setEdge}
      />
      <StepperRow
        key={edge}
        label={t('crop.trimPercent')}
        value={getTrimPercent(region, edge)}
        minimum={0}
        maximum={getTrimPercent(trimEdge(region, edge, 100), edge)}
        step={STEP_PERCENT}
        isInteger
        onChange={(percent) => onChange(trimEdge(region, edge, percent))}
      />
    </>
  );
}
