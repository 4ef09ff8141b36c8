import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { space } from '@/constants/tokens';
import type { Figure } from '@/lib/figure/figure';
import { listParts } from '@/lib/figure/studio/descriptions';

import { StudioChip } from './StudioChip';

export interface PartsSheetProps {
  figure: Figure;
  onSelect: (objectId: number) => void;
  onClose: () => void;
}

/** Selects an object by name, without touching the canvas. */
export function PartsSheet({ figure, onSelect, onClose }: PartsSheetProps): ReactNode {
  const { t } = useTranslation('figure');

  return (
    <BottomSheet title={t('studio.parts')} onClose={onClose}>
      <View style={styles.chips}>
        {listParts(figure).map(({ id, name, tool }) => (
          <StudioChip
            key={id}
            label={name}
            toolIcon={tool === 'graph' ? 'axes' : tool}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
