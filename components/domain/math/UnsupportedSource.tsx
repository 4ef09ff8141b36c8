import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { space } from '@/constants/tokens';
import { findExceededLimit, LATEX_LIMITS } from '@/lib/math/latexLimits';

export interface UnsupportedSourceProps {
  latex: string;
  onEdit?: () => void;
}

/** LaTeX that cannot be drawn, as raw text under the reason. */
export function UnsupportedSource({ latex, onEdit }: UnsupportedSourceProps): ReactNode {
  const { t } = useTranslation(['math', 'common']);

  return (
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
      <NoticeBanner
        message={t(`notices.${findExceededLimit(latex) ?? 'unsupported'}`, LATEX_LIMITS)}
        action={onEdit && { label: t('common:edit'), onPress: onEdit }}
      />
      <AppText size="large" align="center" numberOfLines={12} style={styles.source}>
        {latex}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, padding: space.sm },
  source: { marginVertical: 'auto', paddingHorizontal: space.sm },
});
