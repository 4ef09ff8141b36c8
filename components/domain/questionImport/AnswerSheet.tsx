import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import type { Question } from '@/lib/paper/question';

import { RichTextChoice } from './RichTextChoice';

export interface AnswerSheetProps {
  question: Question;
  onSelect: (optionIndex: number) => void;
  onClose: () => void;
}

/** Chooses the correct option of an MCQ. */
export function AnswerSheet({ question, onSelect, onClose }: AnswerSheetProps): ReactNode {
  const { t } = useTranslation('questionImport');

  return (
    <BottomSheet title={t('actions.chooseAnswer')} onClose={onClose}>
      <View>
        {question.options.map(({ id, content }, index) => (
          <RichTextChoice
            key={id}
            richText={content}

            icon={id === question.correctOptionId ? 'checkmark-circle' : 'ellipse-outline'}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
