import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { AppText } from '@/components/ui/AppText';
import { palette, space } from '@/constants/tokens';
import { formatMarks } from '@/lib/paper/marks';
import type { PaperLayout } from '@/lib/paper/paper';
import { formatPartLabel, getLetterStyle } from '@/lib/paper/print/itemLabels';
import { arrangeMatchColumns } from '@/lib/paper/print/matchBlocks';
import { isQuestionGroup, type Question } from '@/lib/paper/question';
import { isRichTextEmpty } from '@/lib/richText/traversal';

import { AnswerKeyNote } from './AnswerKeyNote';
import { LabeledContent } from './LabeledContent';
import { OptionList } from './OptionList';

export interface PrintedQuestionProps {
  question: Question;
  layout: PaperLayout;
  /** The number of part levels around the question. */
  depth?: number;
}

/** A whole question with the labels and order of its print, and its key. */
export function PrintedQuestion({ question, layout, depth = 0 }: PrintedQuestionProps): ReactNode {
  const { t } = useTranslation('printedPaper', { lng: layout.labelLanguage });
  const { stem, options, correctOptionId, parts, alternatives } = question;
  const type = isQuestionGroup(question) ? null : question.type;
  const columns = type === 'match' && arrangeMatchColumns(question);

  return (
    <View style={styles.question}>
      {!isRichTextEmpty(stem) && (
        <View style={styles.row}>
          <View style={styles.column}>
            <RichTextView richText={stem} />
          </View>
          {type && depth > 0 && (
            <AppText
              size="caption"
              color={palette.muted}
              style={styles.marks}
            >{`[${formatMarks(question.marks)}]`}</AppText>
          )}
        </View>
      )}
      {type === 'trueFalse' && (
        <AppText color={palette.muted}>{`(${t('true')} / ${t('false')})`}</AppText>
      )}
      {type === 'mcq' && (
        <OptionList
          options={options}
          numberStyle={layout.optionLabelStyle}
          correctOptionId={correctOptionId}
        />
      )}
      {columns && (
        <View style={styles.row}>
          <View style={styles.column}>
            <OptionList
              options={columns.leftItems}
              numberStyle={getLetterStyle(layout.labelLanguage)}
              isSingleColumn
            />
          </View>
          <View style={styles.column}>
            <OptionList options={columns.rightItems} numberStyle="lowerRoman" isSingleColumn />
          </View>
        </View>
      )}
      {parts.map((part, index) => (
        <LabeledContent key={index} label={formatPartLabel(index, depth, layout.labelLanguage)}>
          <PrintedQuestion question={part} layout={layout} depth={depth + 1} />
        </LabeledContent>
      ))}
      {alternatives.map((alternative, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <AppText size="caption" weight="medium" align="center">
              {t('or')}
            </AppText>
          )}
          <PrintedQuestion question={alternative} layout={layout} depth={depth} />
        </Fragment>
      ))}
      {type && <AnswerKeyNote question={question} language={layout.labelLanguage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1 },
  marks: { paddingTop: space.xxs },
});
