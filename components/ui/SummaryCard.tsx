import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '@/constants/tokens';

import { AppText } from './AppText';
import { useTone } from './theme';

export interface SummaryCardProps {
  title: string;
  caption: string;
  /** A small line above the title. */
  overline?: string;
  /** A graphic beside the text. */
  children: ReactNode;
}

/** The accent-coloured card that sums up a screen. */
export function SummaryCard({ title, caption, overline, children }: SummaryCardProps): ReactNode {
  const { accent, tint } = useTone();

  return (
    <View style={[styles.card, { backgroundColor: accent }]}>
      <View style={styles.texts}>
        {!!overline && (
          <AppText size="caption" color={tint}>
            {overline}
          </AppText>
        )}
        <AppText size="title" weight="medium" color={palette.onAccent}>
          {title}
        </AppText>
        <AppText color={tint}>{caption}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.xl,
  },
  texts: { flex: 1, paddingLeft: space.xs },
});
