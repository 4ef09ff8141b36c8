import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { space } from '@/constants/tokens';

export interface DraftNoticeProps {
  onRestore: () => void;
}

/** Offers the drawing that was unsaved when the process was killed. */
export function DraftNotice({ onRestore }: DraftNoticeProps): ReactNode {
  const { t } = useTranslation('figure');

  return (
    <NoticeBanner
      icon="time-outline"
      message={t('studio.draftFound')}
      action={{ label: t('studio.restoreDraft'), onPress: onRestore }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg },
});
