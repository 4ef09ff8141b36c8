import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/ui/IconAction';
import { useTone } from '@/components/ui/theme';
import { radii, space } from '@/constants/tokens';
import type { Vector } from '@/lib/figure/vector';

import { StudioChip } from './StudioChip';

const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', vector: { x: -1, y: 0 } },
  { name: 'up', icon: 'arrow-up', vector: { x: 0, y: -1 } },
  { name: 'down', icon: 'arrow-down', vector: { x: 0, y: 1 } },
  { name: 'right', icon: 'arrow-forward', vector: { x: 1, y: 0 } },
] as const;

export interface NudgePadProps {
  onNudge: (direction: Vector) => void;
  onClose: () => void;
}

/** Moves the selection in steps, without dragging. */
export function NudgePad({ onNudge, onClose }: NudgePadProps): ReactNode {
  const { t } = useTranslation(['figure', 'common']);
  const { accent, tint } = useTone();

  return (
    <View style={styles.pad}>
      {DIRECTIONS.map(({ name, icon, vector }) => (
        <View key={name} style={[styles.key, { backgroundColor: tint }]}>
          <IconAction
            icon={icon}
            size="md"
            color={accent}
            label={t(`selection.directions.${name}`)}
            onPress={() => onNudge(vector)}
          />
        </View>
      ))}
      <StudioChip label={t('common:done')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  key: { borderRadius: radii.md },
});
