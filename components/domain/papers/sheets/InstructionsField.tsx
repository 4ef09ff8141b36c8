import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichTextEditor } from '@/components/domain/editor/RichTextEditor';
import { RichTextView } from '@/components/domain/richText/RichTextView';
import { AppText } from '@/components/ui/AppText';
import { fieldBoxStyle, FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { palette, space } from '@/constants/tokens';
import { isRichTextEmpty } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

export interface InstructionsFieldProps {
  value: RichText;
  maxImageWidthPt: number;
  onChange: (value: RichText) => void;
}

/** Shows the paper's general instructions and opens their editor. */
export function InstructionsField({
  value,
  maxImageWidthPt,
  onChange,
}: InstructionsFieldProps): ReactNode {
  const { t } = useTranslation('papers');
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  return (
    <FieldFrame label={t('details.instructions')}>
      <Touchable
        aria-label={t('details.editInstructions')}
        onPress={() => setIsEditorOpen(true)}
        style={styles.box}
      >
        <View style={styles.content}>
          {isRichTextEmpty(value) ? (
            <AppText size="large" color={palette.muted}>
              {t('details.addInstructions')}
            </AppText>
          ) : (
            <RichTextView richText={value} />
          )}
        </View>
        <Icon name="chevron-forward" color={palette.muted} />
      </Touchable>
      {isEditorOpen && (
        <RichTextEditor
          title={t('details.instructions')}
          initialValue={value}
          maxImageWidthPt={maxImageWidthPt}
          onChange={onChange}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    ...fieldBoxStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  content: { flex: 1 },
});
