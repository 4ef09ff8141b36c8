import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/ui/SegmentedField';
import { StepperRow } from '@/components/ui/StepperRow';
import { countAnswerLines, MAX_ANSWER_LINE_COUNT } from '@/lib/editor/question/questionSettings';
import type { Question } from '@/lib/paper/question';
import { ANSWER_LINE_HEIGHT_PT } from '@/lib/richText/attributes';
import { ANSWER_SPACE_STYLES } from '@/lib/richText/types';

const STYLES = ['none', ...ANSWER_SPACE_STYLES] as const;

export interface AnswerSpaceFieldsProps {
  value: Question['answerSpace'];
  onChange: (value: Question['answerSpace']) => void;
}

/** The style and height of the space in which pupils answer. */
export function AnswerSpaceFields({ value, onChange }: AnswerSpaceFieldsProps): ReactNode {
  const { t } = useTranslation('editor');

  return (
    <>
      <SegmentedField
        label={t('settings.answerSpace')}
        choices={STYLES.map((style) => ({
          value: style,
          label: t(`settings.answerSpaceStyles.${style}`),
        }))}
        value={value.style}
        onChange={(style) => onChange({ ...value, style })}
      />
      {value.style !== 'none' && (
        <StepperRow
          label={t('settings.lineCount')}
          value={countAnswerLines(value)}
          minimum={1}
          maximum={MAX_ANSWER_LINE_COUNT}
          isInteger
          onChange={(lineCount) =>
            onChange({ ...value, heightPt: lineCount * ANSWER_LINE_HEIGHT_PT })
          }
        />
      )}
    </>
  );
}
