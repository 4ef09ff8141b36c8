import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { formatBracketedLabel } from '@/lib/paper/print/itemLabels';
import type { Question } from '@/lib/paper/question';
import type { NumberStyle } from '@/lib/richText/types';

import { ChoiceRow } from './ChoiceRow';
import { LabeledContent } from './LabeledContent';

export interface AnswerSheetProps {
  question: Question;
  numberStyle: NumberStyle;
  onSelect: (optionIndex: number) => void;
  onClose: () => void;
}

/** Chooses the correct option of an MCQ. */
export function AnswerSheet({
  question,
  numberStyle,
  onSelect,
  onClose,
}: AnswerSheetProps): ReactNode {
  const { t } = useTranslation('questionImport');

  return (
    <BottomSheet title={t('actions.chooseAnswer')} onClose={onClose}>
      <View>
        {question.options.map(({ id, content }, index) => (
          <ChoiceRow
            key={id}
            icon={id === question.correctOptionId ? 'checkmark-circle' : 'ellipse-outline'}
            isChecked={id === question.correctOptionId}
            onPress={() => onSelect(index)}
          >
            <LabeledContent label={formatBracketedLabel(index, numberStyle)} isCentered>
              <RichTextView richText={content} numberOfLines={2} />
            </LabeledContent>
          </ChoiceRow>
        ))}
      </View>
    </BottomSheet>
  );
}
