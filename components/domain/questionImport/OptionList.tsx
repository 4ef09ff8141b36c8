import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { Icon } from '@/components/ui/Icon';
import { palette, radii, space, tones } from '@/constants/tokens';
import { formatBracketedLabel } from '@/lib/paper/print/itemLabels';
import type { QuestionOption } from '@/lib/paper/question';
import { getPlainText } from '@/lib/richText/traversal';
import type { NumberStyle, RichText } from '@/lib/richText/types';

import { LabeledContent } from './LabeledContent';

/** Options up to this long share a row, two by two. */
const MAX_PAIRED_LENGTH = 10;
const EXCERPT_TEXT_PROPS = { numberOfLines: 1, size: 'body', color: palette.muted } as const;

export interface OptionListProps {
  options: QuestionOption[];
  numberStyle: NumberStyle;
  correctOptionId?: string | null;
  isSingleColumn?: boolean;
  /** Shows only the first line of each option, in smaller type. */
  isExcerpt?: boolean;
}

function isShortOption(content: RichText): boolean {
  return getPlainText(content).replace(/\\[a-z]+|[${}^_]/gi, '').length <= MAX_PAIRED_LENGTH;
}

/** The options of an MCQ, with the correct one marked, or one column of a match question. */
export function OptionList({
  options,
  numberStyle,
  correctOptionId,
  isSingleColumn = false,
  isExcerpt = false,
}: OptionListProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const isPaired = !isSingleColumn && options.every(({ content }) => isShortOption(content));
  const textProps = isExcerpt ? EXCERPT_TEXT_PROPS : undefined;

  return (
    <View style={styles.list}>
      {options.map(({ id, content }, index) => (
        <View
          key={index}
          style={[
            styles.option,
            isPaired && styles.paired,
            id === correctOptionId && styles.correct,
          ]}
        >
          <LabeledContent
            label={formatBracketedLabel(index, numberStyle)}
            size={textProps?.size}
            isCentered={isExcerpt || isShortOption(content)}
            style={styles.content}
          >
            <RichTextView {...textProps} richText={content} />
          </LabeledContent>
          {id === correctOptionId && (
            <View accessible role="img" aria-label={t('review.correct')}>
              <Icon name="checkmark" size="sm" color={tones.success.accent} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.xxs,
    marginHorizontal: -space.xs,
  },
  option: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radii.sm,
  },
  paired: { width: '49%' },
  correct: { backgroundColor: tones.success.tint },
  content: { flex: 1 },
});
