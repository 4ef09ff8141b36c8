import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { palette, sizes, space, tones } from '@/constants/tokens';
import type { OutlineNode } from '@/lib/editor/question/questionOutline';
import { formatMarks } from '@/lib/paper/marks';

import { MarksStepper } from './MarksStepper';

export interface MarksBarProps {
  /** The question, part or alternative whose marks are edited. */
  node: OutlineNode;
  totalMarks: number;
  isInvalid: boolean;
  onChange: (marks: number) => void;
  submitLabel: string;
  onSubmit: () => void;
}

/** The form's bottom row: marks and the main action. */
export function MarksBar({
  node,
  totalMarks,
  isInvalid,
  onChange,
  submitLabel,
  onSubmit,
}: MarksBarProps): ReactNode {
  const { t } = useTranslation('editor');
  const { question, path } = node;

  return (
    <View style={styles.bar}>
      {path !== '' && (
        <AppText size="caption" color={palette.muted} numberOfLines={1}>
          {t('marks.forPart', { name: path, total: formatMarks(totalMarks) })}
        </AppText>
      )}
      {path === '' && isInvalid && (
        <AppText role="alert" size="caption" color={tones.danger.accent}>
          {t('errors.invalidMarks')}
        </AppText>
      )}
      <View style={styles.row}>
        <MarksStepper
          key={question.id}
          initialMarks={question.marks}
          isInvalid={isInvalid}
          onChange={onChange}
        />
        <ActionButton label={submitLabel} isCompact onPress={onSubmit} style={styles.submit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingTop: space.xxs,
    paddingBottom: space.sm,
  },
  row: { flexDirection: 'row', gap: space.sm },
  submit: { flex: 1, minHeight: sizes.field },
});
