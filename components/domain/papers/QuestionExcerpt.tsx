import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { AppText } from '@/components/ui/AppText';
import { palette, serifFontFamilies, space } from '@/constants/tokens';
import type { LabelLanguage } from '@/lib/paper/paper';
import { formatPartLabel } from '@/lib/paper/print/itemLabels';
import { isQuestionGroup, type Question } from '@/lib/paper/question';
import { isRichTextEmpty } from '@/lib/richText/traversal';

const STEM_LINE_COUNT = 3;
const PART_LINE_COUNT = 2;

export interface QuestionExcerptProps {
  question: Question;
  labelLanguage?: LabelLanguage;
  /** The number of parts that enclose `question`. */
  partDepth?: number;
}

/** The first lines of a question and of each of its parts and alternatives. */
export function QuestionExcerpt({
  question,
  labelLanguage,
  partDepth = 0,
}: QuestionExcerptProps): ReactNode {
  const { t } = useTranslation('papers');
  const hasStem = !isRichTextEmpty(question.stem);

  if (!hasStem && !isQuestionGroup(question)) {
    return (
      <AppText size="large" color={palette.muted} style={styles.placeholder}>
        {t('question.noText')}
      </AppText>
    );
  }

  return (
    <View style={styles.excerpt}>
      {hasStem && (
        <RichTextView
          richText={question.stem}
          numberOfLines={partDepth === 0 ? STEM_LINE_COUNT : PART_LINE_COUNT}
        />
      )}
      {question.alternatives.map((alternative, index) => (
        <Fragment key={alternative.id}>
          {index > 0 && (
            <View style={styles.divider}>
              <AppText size="caption" weight="medium" color={palette.muted}>
                {t('question.or')}
              </AppText>
              <View style={styles.dividerLine} />
            </View>
          )}
          <QuestionExcerpt
            question={alternative}
            labelLanguage={labelLanguage}
            partDepth={partDepth}
          />
        </Fragment>
      ))}
      {question.parts.map((part, index) => (
        <View key={part.id} style={styles.part}>
          <AppText size="large" color={palette.muted} style={styles.partLabel}>
            {formatPartLabel(index, partDepth, labelLanguage)}
          </AppText>
          <View style={styles.partContent}>
            <QuestionExcerpt
              question={part}
              labelLanguage={labelLanguage}
              partDepth={partDepth + 1}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { gap: space.xxs },
  placeholder: { fontFamily: serifFontFamilies.italic },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dividerLine: { width: space.xxl, height: 1, backgroundColor: palette.insetStrong },
  part: { flexDirection: 'row', gap: space.xs },
  partLabel: { minWidth: space.xl, fontFamily: serifFontFamilies.regular },
  partContent: { flex: 1 },
});
