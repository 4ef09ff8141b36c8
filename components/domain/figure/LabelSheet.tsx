import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { MAX_LABEL_LENGTH, type Figure, type FigureObject } from '@/lib/figure/figure';
import { normalizeLabel } from '@/lib/figure/labelText';
import { describeObject, suggestLabel } from '@/lib/figure/studio/descriptions';

import { SymbolTextField, type SymbolKey } from './SymbolTextField';

const KEY_ROWS: SymbolKey[][] = [
  [
    ...['°', ' cm', ' m'].map((text) => ({ text, isSuffix: true })),
    ...['√', 'π', 'θ'].map((text) => ({ text })),
  ],
  [
    { text: '′', caption: 'A′', isSuffix: true },
    { text: '₁', caption: 'A₁', isSuffix: true },
    { text: '₂', caption: 'A₂', isSuffix: true },
    { text: '²', caption: 'x²', isSuffix: true },
    { text: 'α' },
    { text: 'β' },
  ],
];

export interface LabelSheetProps {
  figure: Figure;
  /** The object to label. Without it, the label stands alone. */
  object?: FigureObject;
  onSubmit: (label: string) => void;
  onClose: () => void;
}

/** Edits one label. An angle's measured value is offered, since figures are often not to scale. */
export function LabelSheet({ figure, object, onSubmit, onClose }: LabelSheetProps): ReactNode {
  const { t } = useTranslation(['figure', 'common']);
  const [text, setText] = useState(object && 'label' in object ? object.label : '');
  const suggestion = object && suggestLabel(figure, object);
  const submitText = (): void => onSubmit(normalizeLabel(text));

  return (
    <BottomSheet
      title={object ? describeObject(figure, object) : t('label.newTitle')}
      onClose={onClose}
      footer={<ActionButton label={t('common:done')} onPress={submitText} />}
    >
      <SymbolTextField
        label={t('label.field')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        autoCapitalize={object?.kind === 'point' ? 'sentences' : 'none'}
        maxLength={MAX_LABEL_LENGTH}
        keyRows={KEY_ROWS}
        selectTextOnFocus
      >
        {!!suggestion && (
          <ActionButton
            label={t(object.kind === 'angle' ? 'label.useMeasured' : 'label.useSuggestion', {
              label: suggestion,
            })}
            variant="tinted"
            isCompact
            onPress={() => onSubmit(suggestion)}
          />
        )}
      </SymbolTextField>
    </BottomSheet>
  );
}
