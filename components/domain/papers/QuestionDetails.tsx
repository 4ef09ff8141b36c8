import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { palette, space } from '@/constants/tokens';
import { joinDetails } from '@/lib/common/joinDetails';
import type { Question } from '@/lib/paper/question';
import { isQuestionComplete } from '@/lib/paper/questionValidation';
import { describeQuestion } from '@/lib/paper/screenLabels';

export interface QuestionDetailsProps {
  question: Question;
  /** Follows the marks. */
  extraDetail?: string;
  /** Further tags. */
  children?: ReactNode;
}

/** The line under a question in a list: its type and marks, and whether it is incomplete. */
export function QuestionDetails({
  question,
  extraDetail = '',
  children,
}: QuestionDetailsProps): ReactNode {
  const { t } = useTranslation('papers');
  return (
    <View style={styles.details}>
      <AppText size="caption" color={palette.muted} style={styles.text}>
        {joinDetails([describeQuestion(question), extraDetail])}
      </AppText>
      {!isQuestionComplete(question) && <Tag tone="warning" label={t('question.incomplete')} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  text: { flexShrink: 1 },
});
