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
import type { OutlineNode } from '@/lib/editor/question/questionOutline';
import { formatLetterLabel, formatRomanLabel } from '@/lib/paper/print/itemLabels';

export interface MatchPickerProps {
  node: OutlineNode;
  leftId: string;
  /** Called after `onClose`, with `null` for no match. */
  onSelect: (rightId: string | null) => void;
  onClose: () => void;
}

/** Chooses the right item that a left item of a match question goes with. */
export function MatchPicker({ node, leftId, onSelect, onClose }: MatchPickerProps): ReactNode {
  const { t } = useTranslation('editor');
  const { accent } = useTone();
  const { question, labelLanguage } = node;
  const leftIndex = question.matchLeftItems.findIndex(({ id }) => id === leftId);
  const label = formatLetterLabel(leftIndex, labelLanguage);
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
    <BottomSheet title={t('match.pickerTitle', { label })} footer={footer} onClose={onClose}>
      <View role="radiogroup">
        {question.matchRightItems.map(({ id, content }, index) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            onPress={() => selectItem(id)}
            style={styles.row}
          >
            <AppText size="large" weight="medium" color={accent} style={styles.label}>
              {formatRomanLabel(index)}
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
  label: { minWidth: space.xxl },
  content: { flex: 1, paddingVertical: space.sm },
});
