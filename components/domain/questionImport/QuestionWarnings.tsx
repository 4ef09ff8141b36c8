import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoticeBanner, type NoticeBannerProps } from '@/components/ui/NoticeBanner';
import { space } from '@/constants/tokens';
import type { EntryActions } from '@/hooks/questionImport/useReview';
import { listDoubtfulLabels, type QuestionEntry } from '@/lib/questionImport/entries/entry';
import type { EntryWarning } from '@/lib/questionImport/warnings';

const ANSWER_WARNINGS: EntryWarning[] = ['unclearAnswer', 'emphasizedOption'];

export interface QuestionWarningsProps {
  entry: QuestionEntry;
  /** Omitted while the teacher is selecting. */
  actions?: EntryActions;
}

/** The reasons to check a question, with the correction that they call for. */
export function QuestionWarnings({ entry, actions }: QuestionWarningsProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { question, warnings, source } = entry;
  if (warnings.length === 0) return null;

  function chooseAction({ openSheet, switchList }: EntryActions): NoticeBannerProps['action'] {
    const hasOptions = question.options.length > 0;
    if (hasOptions && warnings.some((warning) => ANSWER_WARNINGS.includes(warning)))
      return { label: t('actions.choose'), onPress: () => openSheet({ name: 'answer', entry }) };
    if (warnings.includes('optionsOrParts') && (hasOptions || question.parts.length > 0))
      return {
        label: t(hasOptions ? 'actions.toParts' : 'actions.toOptions'),
        onPress: () => switchList(entry),
      };
    return undefined;
  }

  const number = source.number?.value;
  const labels = listDoubtfulLabels(source).join(', ');
  return (
    <NoticeBanner
      message={warnings.map((warning) => t(`warnings.${warning}`, { number, labels })).join(' ')}
      action={actions && chooseAction(actions)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: space.sm },
});
