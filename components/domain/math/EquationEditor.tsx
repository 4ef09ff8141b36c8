import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { TopBarChip } from '@/components/ui/TopBarChip';
import { space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useEquationEditor } from '@/hooks/math/useEquationEditor';
import { useRecentEquations } from '@/hooks/math/useRecentEquations';
import { useDraft } from '@/hooks/storage/useDraft';
import { findFirstEmptySlot } from '@/lib/math/expression/caret';
import { EQUATION_DRAFT } from '@/lib/math/keyboard/recentEquations';
import { isLatexBlank } from '@/lib/math/keyboard/templates';
import type { EquationNode } from '@/lib/richText/types';

import { KeyboardChip } from './KeyboardChip';
import { LatexField } from './LatexField';
import { MathKeyboard } from './MathKeyboard';
import { PreviewCard } from './PreviewCard';
import { RecentEquations } from './RecentEquations';

export interface EquationEditorProps {
  /** `null` starts a new equation. */
  initialEquation: EquationNode['attrs'] | null;
  onSubmit: (equation: EquationNode['attrs']) => void;
  onClose: () => void;
}

/** The full-screen maths keyboard, open while mounted. */
export function EquationEditor({
  initialEquation,
  onSubmit,
  onClose,
}: EquationEditorProps): ReactNode {
  const { t } = useTranslation('math');
  const { playHaptic } = useServices();
  const initialLatex = initialEquation?.latex ?? '';
  const editor = useEquationEditor(initialLatex);
  const { recentEquations, saveRecentEquation } = useRecentEquations();
  const [isDisplay, setIsDisplay] = useState(initialEquation?.isDisplay ?? false);
  const [isLatexFieldOpen, setIsLatexFieldOpen] = useState(false);
  const [isDiscardPromptOpen, setIsDiscardPromptOpen] = useState(false);
  const { draft, undoStack, redoStack } = editor.state;
  const isEdited = draft.latex !== initialLatex;
  const hasHistory = undoStack.length + redoStack.length > 0;
  const { writeDraft } = useDraft(EQUATION_DRAFT);

  useEffect(() => {
    if (hasHistory) writeDraft(isEdited ? draft.latex : null);
  }, [hasHistory, isEdited, draft.latex, writeDraft]);

  const submitAction = useAsyncAction(() => {
    if (isEdited && draft.expression && findFirstEmptySlot(draft.expression.root)) {
      playHaptic('error');
      setIsLatexFieldOpen(false);
      editor.dispatch({ type: 'showEmptySlot' });
      return;
    }
    if (isEdited && !editor.isUnsupported) saveRecentEquation(draft.latex);
    if (isEdited) writeDraft(null);
    onSubmit({ latex: draft.latex, isDisplay });
  });

  function requestClose(): void {
    if (isEdited) setIsDiscardPromptOpen(true);
    else onClose();
  }

  function discardEdits(): void {
    writeDraft(null);
    onClose();
  }

  return (
    <Overlay label={t('title')} onClose={requestClose}>
      <Screen>
        <TopBar title={t('title')} leaveIcon="close" onLeave={requestClose}>
          <TopBarChip
            label={t('insert')}
            isSelected
            isDisabled={isLatexBlank(draft.latex)}
            onPress={submitAction.run}
          />
        </TopBar>
        <PreviewCard
          editor={editor}
          isKeyboardShown={!isLatexFieldOpen}
          onEditSource={() => setIsLatexFieldOpen(true)}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.options}
          contentContainerStyle={styles.optionChips}
        >
          <KeyboardChip
            role="checkbox"
            label={t('ownLine')}
            isSelected={isDisplay}
            onPress={() => setIsDisplay(!isDisplay)}
          />
          <KeyboardChip
            role="checkbox"
            label={t('latex.toggle')}
            isSelected={isLatexFieldOpen}
            onPress={() => setIsLatexFieldOpen(!isLatexFieldOpen)}
          />
          {!isLatexFieldOpen && (
            <RecentEquations
              equations={recentEquations}
              isDisabled={!editor.layout}
              onSelect={editor.insertSource}
            />
          )}
        </ScrollView>
        {isLatexFieldOpen && editor.engine.status === 'ready' ? (
          <LatexField initialLatex={draft.latex} onChange={editor.setSource} />
        ) : (
          <MathKeyboard
            isDisabled={editor.engine.status !== 'loading' && !draft.expression}
            canUndo={undoStack.length > 0}
            canRedo={redoStack.length > 0}
            onCommand={editor.dispatch}
          />
        )}
      </Screen>
      {isDiscardPromptOpen && (
        <DiscardPrompt
          title={t(initialEquation ? 'discard.changesTitle' : 'discard.title')}
          message={t('discard.message')}
          onConfirm={discardEdits}
          onClose={() => setIsDiscardPromptOpen(false)}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 0, flexShrink: 0 },
  optionChips: {
    alignItems: 'center',
    paddingHorizontal: space.lg - space.xxs,
    paddingVertical: space.xs,
  },
});
