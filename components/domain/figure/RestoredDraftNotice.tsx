import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { space } from '@/constants/tokens';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { fitFigure, undoEdit } from '@/lib/figure/studio/studioState';

export interface RestoredDraftNoticeProps {
  store: StudioStore;
}

/** Says that the studio opened with a recovered draft, and offers to undo that. */
export function RestoredDraftNotice({ store }: RestoredDraftNoticeProps): ReactNode {
  const { t } = useTranslation(['figure', 'common']);
  const discardDraft = (): void => store.dispatch((state) => fitFigure(undoEdit(state)));

  return (
    <NoticeBanner
      tone="success"
      icon="checkmark-circle"
      message={t('studio.draftRestored')}
      action={{ label: t('common:discard'), onPress: discardDraft }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg },
});
