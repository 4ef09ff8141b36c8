import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { palette, space, tones } from '@/constants/tokens';
import type { EquationEditorModel } from '@/hooks/math/useEquationEditor';
import { LATEX_LIMITS } from '@/lib/math/latexLimits';

import { EquationPreview } from './EquationPreview';
import { UnsupportedSource } from './UnsupportedSource';

export interface PreviewCardProps {
  editor: EquationEditorModel;
  isKeyboardShown: boolean;
  onEditSource: () => void;
}

/** The editor's work area: the live preview or the unsupported source, and a line of guidance. */
export function PreviewCard({
  editor,
  isKeyboardShown,
  onEditSource,
}: PreviewCardProps): ReactNode {
  const { t } = useTranslation('math');
  const { draft, notice } = editor.state;

  function renderPreview(): ReactNode {
    if (!editor.layout || !draft.expression) {
      const onEdit = isKeyboardShown ? onEditSource : undefined;
      return <UnsupportedSource latex={draft.latex} onEdit={onEdit} />;
    }
    return (
      <EquationPreview
        latex={draft.latex}
        layout={editor.layout}
        caret={isKeyboardShown ? draft.expression.caret : null}
        isSlotFlagged={notice === 'emptySlot'}
        onSelectCaret={(caret) => editor.dispatch({ type: 'setCaret', caret })}
      />
    );
  }

  return (
    <View style={styles.card}>
      <AsyncContent source={editor.engine}>{renderPreview}</AsyncContent>
      {notice && (
        <AppText
          role="alert"
          aria-live="polite"
          size="caption"
          color={tones.danger.accent}
          style={styles.guidance}
        >
          {t(`notices.${notice}`, LATEX_LIMITS)}
        </AppText>
      )}
      {!notice && draft.latex === '' && isKeyboardShown && (
        <AppText size="caption" color={palette.muted} style={[styles.guidance, styles.hint]}>
          {t('preview.hint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurfaceStyle, flex: 1, marginHorizontal: space.lg, overflow: 'hidden' },
  guidance: { paddingHorizontal: space.md, paddingBottom: space.sm, textAlign: 'center' },
  // Out of the flow, so that the first key does not move the equation.
  hint: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
