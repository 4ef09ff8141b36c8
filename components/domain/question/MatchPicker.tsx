import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Icon } from '@/components/ui/Icon';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, space } from '@/constants/tokens';
import { formatMatchLetter } from '@/lib/editor/question/answerRows';
import type { Question } from '@/lib/paper/question';

export interface MatchPickerProps {
  question: Question;
  leftId: string;
  /** Called after `onClose`, with `null` for no match. */
  onSelect: (rightId: string | null) => void;
  onClose: () => void;
}

/** Chooses the right item that a left item of a match question goes with. */
export function MatchPicker({ question, leftId, onSelect, onClose }: MatchPickerProps): ReactNode {
  const { t } = useTranslation('editor');
  const { accent } = useTone();
  const number = question.matchLeftItems.findIndex(({ id }) => id === leftId) + 1;
  const selectedId = question.matchKey[leftId];

  function selectItem(rightId: string | null): void {
    onClose();
    onSelect(rightId);
  }

  const footer = (
    <ActionButton
      label={t('match.clear')}
      variant="tinted"
      tone="neutral"
      onPress={() => selectItem(null)}
    />
  );

  return (
    <BottomSheet title={t('match.pickerTitle', { number })} footer={footer} onClose={onClose}>
      <View role="radiogroup">
        {question.matchRightItems.map(({ id, content }, index) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            onPress={() => selectItem(id)}
            style={styles.row}
          >
            <AppText size="large" weight="medium" color={accent}>
              {formatMatchLetter(index)}
            </AppText>
            <View style={styles.content}>
              <RichTextView richText={content} numberOfLines={2} />
            </View>
            {id === selectedId && <Icon name="checkmark" size="lg" color={accent} />}
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
  },
  content: { flex: 1, paddingVertical: space.sm },
});
