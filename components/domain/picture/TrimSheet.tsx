import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { StepperRow } from '@/components/ui/StepperRow';
import {
  CROP_EDGES,
  dragRegion,
  FULL_REGION,
  type CropEdge,
  type CropRegion,
} from '@/lib/picture/cropRegion';

const STEP_PERCENT = 5;

export interface TrimSheetProps {
  region: CropRegion;
  onChange: (region: CropRegion) => void;
  onClose: () => void;
}

function getTrimPercent(region: CropRegion, edge: CropEdge): number {
  return Math.round(Math.abs(region[edge] - FULL_REGION[edge]) * 100);
}

function trimEdge(region: CropRegion, edge: CropEdge, percent: number): CropRegion {
  const offset = Math.abs(FULL_REGION[edge] - percent / 100) - region[edge];
  return dragRegion(region, [edge], { x: offset, y: offset });
}

/** Sets the crop region without dragging. */
export function TrimSheet({ region, onChange, onClose }: TrimSheetProps): ReactNode {
  const { t } = useTranslation(['figure', 'common']);

  return (
    <BottomSheet
      title={t('crop.trimTitle')}
      onClose={onClose}
      footer={<ActionButton label={t('common:done')} onPress={onClose} />}
    >
      {CROP_EDGES.map((edge) => (
        <StepperRow
          key={edge}
          label={t(`crop.edges.${edge}`)}
          value={getTrimPercent(region, edge)}
          minimum={0}
          maximum={getTrimPercent(trimEdge(region, edge, 100), edge)}
          step={STEP_PERCENT}
          isInteger
          onChange={(percent) => onChange(trimEdge(region, edge, percent))}
        />
      ))}
    </BottomSheet>
  );
}
