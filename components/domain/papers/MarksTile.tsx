import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii, sizes, space, tones } from '@/constants/tokens';
import { formatMarks } from '@/lib/paper/marks';

export interface MarksTileProps {
  marks: number;
}

/** The tinted square that leads a paper's card with its total. */
export function MarksTile({ marks }: MarksTileProps): ReactNode {
  const { t } = useTranslation('papers');
  return (
    <View style={styles.tile}>
      <AppText size="title" weight="medium" color={tones.papers.accent}>
        {formatMarks(marks)}
      </AppText>
      <AppText size="caption" color={tones.papers.accent} style={styles.unit}>
        {t('list.marksUnit', { count: Math.ceil(marks) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.iconTile + space.xs,
    minHeight: sizes.iconTile + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radii.md,
    backgroundColor: tones.papers.tint,
  },
  unit: { marginTop: -space.xs },
});
