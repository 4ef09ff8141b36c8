import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { palette, sizes, space, tones } from '@/constants/tokens';
import type { SubmitIntent } from '@/hooks/question/useQuestionSubmit';
import { formatMarks } from '@/lib/paper/marks';

import { MarksStepper } from './MarksStepper';

export interface MarksBarProps {
  /** The question, part or alternative whose marks are edited. */
  questionId: string;
  /** The name of that part or alternative; empty for a single question. */
  path: string;
  marks: number;
  totalMarks: number;
  isInvalid: boolean;
  canAddNext: boolean;
  onChange: (marks: number) => void;
  onSubmit: (intent: SubmitIntent) => void;
}

/** The form's bottom row: marks and the main action. */
export const MarksBar = memo(function MarksBar({
  questionId,
  path,
  marks,
  totalMarks,
  isInvalid,
  canAddNext,
  onChange,
  onSubmit,
}: MarksBarProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);

  return (
    <View style={styles.bar}>
      {path !== '' && (
        <View style={styles.row}>
          <AppText
            size="caption"
            weight="medium"
            color={tones.papers.accent}
            numberOfLines={1}
            style={styles.path}
          >
            {path}
          </AppText>
          <AppText size="caption" color={palette.muted}>
            {t('marks.questionTotal', { total: formatMarks(totalMarks) })}
          </AppText>
        </View>
      )}
      {path === '' && isInvalid && (
        <AppText role="alert" size="caption" color={tones.danger.accent}>
          {t('errors.invalidMarks')}
        </AppText>
      )}
      <View style={styles.row}>
        <MarksStepper key={questionId} marks={marks} isInvalid={isInvalid} onChange={onChange} />
        <ActionButton
          label={t(canAddNext ? 'saveAndAddNext' : 'common:save')}
          isCompact
          onPress={() => onSubmit(canAddNext ? 'addNext' : 'done')}
          style={styles.submit}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingTop: space.xxs,
    paddingBottom: space.sm,
  },
  row: { flexDirection: 'row', gap: space.sm },
  path: { flex: 1 },
  submit: { flex: 1, minHeight: sizes.field },
});
