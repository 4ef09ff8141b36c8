import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { palette, space } from '@/constants/tokens';

export interface ImportedFileRowProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  name: string;
  detail?: string;
}

/** Names the file that an import sheet is about. */
export function ImportedFileRow({ name, detail, icon, tone }: ImportedFileRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} variant="tinted" />
      <View style={styles.texts}>
        <AppText size="large" weight="medium" numberOfLines={2}>
          {name}
        </AppText>
        {!!detail && <AppText color={palette.muted}>{detail}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
