import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { space, tones } from '@/constants/tokens';
import { buildSnippet, type SearchHit } from '@/lib/reader/pdfSearch';

export interface SearchHitRowProps {
  hit: SearchHit;
  caption: string;
  accessibilityHint?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A match, highlighted among the words around it. */
export function SearchHitRow({
  hit,
  caption,
  style,
  ...touchableProps
}: SearchHitRowProps): ReactNode {
  const { accent } = useTone();
  const { before, match, after } = buildSnippet(hit);

  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      <AppText size="caption" weight="medium" color={accent}>
        {caption}
      </AppText>
      <AppText numberOfLines={2}>
        {before}
        <AppText weight="medium" style={styles.match}>
          {match}
        </AppText>
        {after}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xxs },
  match: { backgroundColor: tones.warning.tint },
});
