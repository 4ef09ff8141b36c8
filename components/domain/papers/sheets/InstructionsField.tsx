import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RichTextEditor } from '@/components/domain/editor/RichTextEditor';
import { RichTextView } from '@/components/domain/richText/RichTextView';
import { AppText } from '@/components/ui/AppText';
import { FieldButton } from '@/components/ui/FieldButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { palette } from '@/constants/tokens';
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
      <FieldButton
        accessibilityHint={t('details.editInstructions')}
        onPress={() => setIsEditorOpen(true)}
      >
        {isRichTextEmpty(value) ? (
          <AppText size="large" color={palette.muted}>
            {t('details.addInstructions')}
          </AppText>
        ) : (
          <RichTextView richText={value} />
        )}
      </FieldButton>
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
