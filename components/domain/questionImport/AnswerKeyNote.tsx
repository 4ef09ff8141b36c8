import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { AppText } from '@/components/ui/AppText';
import { radii, space, tones } from '@/constants/tokens';
import { joinDetails } from '@/lib/common/joinDetails';
import type { LabelLanguage } from '@/lib/paper/paper';
import { formatLetterLabel, formatRomanLabel } from '@/lib/paper/print/itemLabels';
import { arrangeMatchColumns } from '@/lib/paper/print/matchBlocks';
import type { Question } from '@/lib/paper/question';

export interface AnswerKeyNoteProps {
  question: Question;
  language: LabelLanguage;
}

function formatMatchKey(question: Question, language: LabelLanguage): string {
  const { leftItems, rightItems } = arrangeMatchColumns(question);
  return leftItems
    .flatMap((left, leftIndex) => {
      const rightIndex = rightItems.findIndex(({ id }) => id === question.matchKey[left.id]);
      return rightIndex < 0
        ? []
        : `${formatLetterLabel(leftIndex, language)}–${formatRomanLabel(rightIndex)}`;
    })
    .join(', ');
}

/** What goes to the answer key, and not on the pupils' paper. */
export function AnswerKeyNote({ question, language }: AnswerKeyNoteProps): ReactNode {
  const { t } = useTranslation(['questionImport', 'printedPaper']);
  const { type, answerKey, trueFalseKey } = question;
  const shortKey = joinDetails([
    trueFalseKey !== null && t(`printedPaper:${trueFalseKey}`),
    type === 'match' && formatMatchKey(question, language),
  ]);
  if (!answerKey && !shortKey) return null;

  return (
    <View style={styles.note}>
      <AppText size="caption" weight="medium" color={tones.success.accent}>
        {joinDetails([t('review.answer'), shortKey])}
      </AppText>
      {answerKey && <RichTextView richText={answerKey} size="body" />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    marginVertical: space.xxs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
    backgroundColor: tones.success.tint,
  },
});
