import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EditorFooter } from '@/components/domain/editor/EditorFooter';
import { EditorToolbar } from '@/components/domain/editor/EditorToolbar';
import { FormEditor } from '@/components/domain/editor/FormEditor';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/tokens';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useQuestionDraft } from '@/hooks/question/useQuestionDraft';
import { useQuestionSubmit } from '@/hooks/question/useQuestionSubmit';
import { joinDetails } from '@/lib/common/joinDetails';
import { hasError } from '@/lib/editor/question/answerRows';
import type {
  QuestionAction,
  QuestionEnvironment,
  QuestionSheet,
} from '@/lib/editor/question/questionActions';
import { getTextFieldId } from '@/lib/editor/question/questionFields';
import { findOutlineNode } from '@/lib/editor/question/questionOutline';
import { buildQuestionRows, type BankRowOptions } from '@/lib/editor/question/questionRows';
import { calculateQuestionMarks } from '@/lib/paper/marks';
import { DEFAULT_PAPER_LAYOUT, type PaperLayout } from '@/lib/paper/paper';
import type { Question } from '@/lib/paper/question';
import type { SaveStatus } from '@/lib/storage/autosave';

import { MarksBar } from './MarksBar';
import { QuestionSheetView } from './QuestionSheetView';
import { QuestionTopBar } from './QuestionTopBar';

export interface BankControls extends BankRowOptions {
  /** Shown at the end of the settings sheet. */
  fields: ReactNode;
  onSavingChange?: (isSaving: boolean) => void;
}

export interface QuestionFormProps extends Pick<QuestionEnvironment, 'writtenSpaceStyle'> {
  title: string;
  subtitle?: string;
  /** A failed save is named beside the subtitle. */
  saveStatus?: SaveStatus;
  /** Read on mount only. */
  initialQuestion: Question;
  /** The layout of the question's paper. Without one, the form offers no page break. */
  layout?: PaperLayout;
  maxImageWidthPt: number;
  bank: BankControls;
  /** Shown above the fields. `onAccept` returns the empty question that the form moves on to. */
  suggestion?: { message: string; actionLabel: string; onAccept: () => Question } | null;
  /** Called after every edit, whether or not the question is complete. */
  onChange: (question: Question) => void;
  /** Offers "Save and add next". Receives the empty question that the form has moved on to. */
  onAddNext?: (nextQuestion: Question) => void;
  /** Called after Done, Close or Android's Back. */
  onClose: () => void;
}

/** The screen that edits one question with its parts and alternatives. */
export function QuestionForm(props: QuestionFormProps): ReactNode {
  const { title, subtitle = '', saveStatus, layout, maxImageWidthPt, bank, suggestion } = props;
  const { labelLanguage, optionLabelStyle } = layout ?? DEFAULT_PAPER_LAYOUT;
  const { t } = useTranslation();
  const editor = useQuestionDraft(
    props.initialQuestion,
    { labelLanguage, writtenSpaceStyle: props.writtenSpaceStyle },
    props.onChange,
  );
  const { session, draft, activeQuestionId } = editor;
  const { errors, failedSubmitCount, submitQuestion, openNextQuestion } = useQuestionSubmit(
    editor,
    props,
  );
  const [sheet, setSheet] = useState<QuestionSheet | null>(null);
  useBackButton(() => submitQuestion('leave'), useIsScreenActive());

  function runAction(action: QuestionAction): void {
    switch (action.type) {
      case 'openSheet':
        session.sendCommand({ type: 'blur' });
        editor.selectQuestion(action.sheet.questionId);
        return setSheet(action.sheet);
      case 'selectQuestion':
        session.sendCommand({ type: 'blur' });
        return editor.selectQuestion(action.questionId);
      case 'insertBlank':
        return session.runAction('insertBlank', getTextFieldId(action.questionId, 'stem'));
      case 'setSaveToBank':
        return bank.onSavingChange?.(action.isEnabled);
      default:
        return editor.applyEdit(action);
    }
  }

  const changeMarks = useStableCallback((marks: number) =>
    editor.applyEdit({ type: 'setSettings', questionId: activeQuestionId, settings: { marks } }),
  );

  const rowContext = { errors, optionLabelStyle, labelLanguage, activeQuestionId };
  const rows = buildQuestionRows(draft, rowContext, bank);
  const activeNode = findOutlineNode(draft, activeQuestionId, labelLanguage);
  const footer = (
    <EditorFooter>
      <EditorToolbar session={session} maxImageWidthPt={maxImageWidthPt} />
      <MarksBar
        questionId={activeQuestionId}
        path={activeNode.path}
        marks={activeNode.question.marks}
        totalMarks={calculateQuestionMarks(draft)}
        isInvalid={hasError(activeNode, 'invalidMarks', rowContext)}
        canAddNext={props.onAddNext !== undefined}
        onChange={changeMarks}
        onSubmit={submitQuestion}
      />
    </EditorFooter>
  );

  return (
    <Screen tone="papers" footer={footer}>
      <QuestionTopBar
        title={title}
        subtitle={joinDetails([saveStatus === 'failed' && t('saveStatus.failed'), subtitle])}
        onSubmit={submitQuestion}
      />
      {suggestion && (
        <NoticeBanner
          tone="success"
          icon="checkmark-circle"
          message={suggestion.message}
          action={{
            label: suggestion.actionLabel,
            onPress: () => openNextQuestion(suggestion.onAccept()),
          }}
          style={styles.suggestion}
        />
      )}
      <FormEditor
        session={session}
        layout={{ id: draft.id, rows, failedSubmitCount }}
        maxImageWidthPt={maxImageWidthPt}
        onAction={runAction}
      />
      {sheet && (
        <QuestionSheetView
          sheet={sheet}
          draft={draft}
          labelLanguage={labelLanguage}
          isInPaper={layout !== undefined}
          bankFields={bank.fields}
          onAction={runAction}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestion: { marginHorizontal: space.lg, marginBottom: space.sm },
});
