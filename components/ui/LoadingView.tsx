import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { palette, space } from '@/constants/tokens';

import { AppText } from './AppText';
import { ProgressMeter } from './ProgressMeter';
import { useTone } from './theme';

export interface LoadingViewProps {
  message?: string;
  /** From 0 to 1. Shows a bar in place of the spinner. */
  progress?: number;
}

/** Fills its parent while content loads. */
export function LoadingView({ message, progress }: LoadingViewProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTone();
  const label = message ?? t('loading');

  return (
    <View style={styles.view}>
      {progress === undefined ? (
        <ActivityIndicator size="large" color={accent} aria-label={label} />
      ) : (
        <ProgressMeter label={label} fraction={progress} style={styles.meter} />
      )}
      {!!message && (
        <AppText color={palette.muted} align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  meter: { width: '60%' },
});
