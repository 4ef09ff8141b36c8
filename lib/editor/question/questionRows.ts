import type { FormControl } from '@/lib/editor/formLayout';
import { calculateQuestionMarks } from '@/lib/paper/marks';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import { formatPartLabel } from '@/lib/paper/print/itemLabels';
import { isQuestionGroup, QUESTION_TYPES, type Question } from '@/lib/paper/question';
import { describeOwnWarnings } from '@/lib/paper/structureWarnings';

import {
  buildAnswerRows,
  createControl,
  hasError,
  type QuestionRow,
  type RowContext,
} from './answerRows';
import { t } from './formText';
import type { QuestionAction } from './questionActions';
import { getTextFieldId } from './questionFields';
import {
  canAddPart,
  createRootNode,
  getAddPartLabel,
  listChildNodes,
  qualifyLabel,
  type OutlineNode,
} from './questionOutline';
import { summarizeSettings } from './questionSettings';

function buildTypeRow({ id: questionId, type: currentType }: Question): QuestionRow {
  const controls = QUESTION_TYPES.map((type): FormControl<QuestionAction> => ({
    text: t(`common:questionTypes.${type}`),
    isChecked: type === currentType,
    action: { type: 'setType', questionId, questionType: type },
  }));
  return { type: 'chips', id: 'type', label: t('questionType'), controls };
}

function buildStemRow(node: OutlineNode, context: RowContext): QuestionRow {
  const kind = isQuestionGroup(node.question) ? 'group' : node.question.type;
  return {
    type: 'field',
    id: getTextFieldId(node.question.id, 'stem'),
    label: qualifyLabel(node, t('stem.label')),
    placeholder: t(`stem.placeholders.${kind}`),
    lastLineHint: kind === 'mcq' || kind === 'match' ? t(`stem.enterHints.${kind}`) : undefined,
    size: node.path || kind === 'group' ? 'line' : 'paragraph',
    error: hasError(node, 'emptyStem', context) ? t('errors.emptyStem') : undefined,
  };
}

function createAddPartControl(node: OutlineNode): FormControl<QuestionAction> {
  return createControl(node, getAddPartLabel(node), {
    type: 'addPart',
    questionId: node.question.id,
  });
}

function buildStructureRow(controls: FormControl<QuestionAction>[]): QuestionRow {
  return { type: 'buttons', id: 'structure', variant: 'outlined', controls };
}

function buildGroupRow(node: OutlineNode, context: RowContext): QuestionRow {
  const { question } = node;
  const questionId = question.id;
  const rows = buildContentRows(node, context);
  if (hasError(node, 'invalidMarks', context))
    rows.unshift({ type: 'error', id: 'invalidMarks', text: t('errors.invalidMarks') });
  if (question.parts.length > 0) rows.push(buildStructureRow([createAddPartControl(node)]));
  const typePicker = createControl(node, t(`common:questionTypes.${question.type}`), {
    type: 'openSheet',
    sheet: { name: 'type', questionId },
  });

  return {
    type: 'group',
    id: questionId,
    title: node.title,
    label: node.path,
    isActive: questionId === context.activeQuestionId,
    summary: createControl(node, formatMarksLabel(calculateQuestionMarks(question)), {
      type: 'selectQuestion',
      questionId,
    }),
    picker: isQuestionGroup(node.question) ? undefined : typePicker,
    menu: {
      text: t('common:moreActionsFor', { name: node.path }),
      action: { type: 'openSheet', sheet: { name: 'menu', questionId } },
    },
    rows,
  };
}

function buildChildRows(node: OutlineNode, context: RowContext): QuestionRow[] {
  const { question } = node;
  const rows: QuestionRow[] = [];
  if (question.parts.length > 0 && question.attemptCount !== null)
    rows.push({
      type: 'caption',
      id: 'attemptCount',
      text: t('settings.attemptSummary', { count: question.attemptCount }),
    });
  for (const child of listChildNodes(node)) {
    if (question.alternatives.length > 0 && !child.isFirst)
      rows.push({ type: 'divider', id: `${child.question.id}/or`, text: t('structure.or') });
    rows.push(buildGroupRow(child, context));
  }
  for (const text of describeOwnWarnings(question)) rows.push({ type: 'warning', id: text, text });
  return rows;
}

function buildContentRows(node: OutlineNode, context: RowContext): QuestionRow[] {
  return [
    buildStemRow(node, context),
    ...(isQuestionGroup(node.question)
      ? buildChildRows(node, context)
      : buildAnswerRows(node, context)),
  ];
}

/** With parts, an OR can belong to the last part, as in a case study, or to the whole question. */
function createAlternativeControls(node: OutlineNode): FormControl<QuestionAction>[] {
  const { id, parts } = node.question;
  const createAlternativeControl = (
    text: string,
    questionId: string,
  ): FormControl<QuestionAction> =>
    createControl(node, text, { type: 'addAlternative', questionId });
  const lastPart = parts.at(-1);
  if (!lastPart) return [createAlternativeControl(t('structure.addAlternative'), id)];
  const label = formatPartLabel(parts.length - 1, 0, node.labelLanguage);
  return [
    createAlternativeControl(t('structure.addPartAlternative', { label }), lastPart.id),
    createAlternativeControl(t('structure.addQuestionAlternative'), id),
  ];
}

function buildBankSwitchRow(isChecked: boolean): QuestionRow {
  const action = { type: 'setSaveToBank', isEnabled: !isChecked } as const;
  return {
    type: 'switch',
    id: 'bank',
    control: { text: t('bank:saveOne.toggle'), isChecked, action },
  };
}

export interface BankRowOptions {
  /** Ends the line under "Question settings". */
  summary?: string;
  /** The state of the "Save to bank" switch. Without one, the form has no such switch. */
  isSaving?: boolean;
}

/** Lays out the form of `draft`. */
export function buildQuestionRows(
  draft: Question,
  context: RowContext,
  { summary = '', isSaving }: BankRowOptions = {},
): QuestionRow[] {
  const node = createRootNode(draft, context.labelLanguage);
  return [
    ...(isQuestionGroup(draft) ? [] : [buildTypeRow(draft)]),
    ...buildContentRows(node, context),
    buildStructureRow([
      ...(canAddPart(node) ? [createAddPartControl(node)] : []),
      ...createAlternativeControls(node),
    ]),
    {
      type: 'link',
      id: 'settings',
      control: createControl(node, t('settings.title'), {
        type: 'openSheet',
        sheet: { name: 'settings', questionId: draft.id },
      }),
      description: summarizeSettings(draft, summary),
    },
    ...(isSaving === undefined ? [] : [buildBankSwitchRow(isSaving)]),
  ];
}
