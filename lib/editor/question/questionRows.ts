import type { FormControl } from '@/lib/editor/formLayout';
import { calculateQuestionMarks } from '@/lib/paper/marks';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import { getChildQuestions, QUESTION_TYPES, type Question } from '@/lib/paper/question';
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

function isGroup({ question }: OutlineNode): boolean {
  return getChildQuestions(question).length > 0;
}

function buildTypeRow({ id: questionId, type: currentType }: Question): QuestionRow {
  const controls = QUESTION_TYPES.map((type): FormControl<QuestionAction> => ({
    text: t(`common:questionTypes.${type}`),
    isChecked: type === currentType,
    action: { type: 'setType', questionId, questionType: type },
  }));
  return { type: 'chips', id: 'type', label: t('questionType'), controls };
}

function getStemPlaceholder({ type, parts, alternatives }: Question): string {
  if (alternatives.length > 0) return t('stem.placeholders.alternatives');
  return t(`stem.placeholders.${parts.length > 0 ? 'parts' : type}`);
}

function buildStemRow(node: OutlineNode, context: RowContext): QuestionRow {
  return {
    type: 'field',
    id: getTextFieldId(node.question.id, 'stem'),
    label: qualifyLabel(node, t('stem.label')),
    placeholder: getStemPlaceholder(node.question),
    size: node.path || isGroup(node) ? 'line' : 'paragraph',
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
    picker: isGroup(node) ? undefined : typePicker,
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
    ...(isGroup(node) ? buildChildRows(node, context) : buildAnswerRows(node, context)),
  ];
}

/** Lays out the form of `draft`. `extraSettingsSummary` ends the line under "Question settings". */
export function buildQuestionRows(
  draft: Question,
  context: RowContext,
  extraSettingsSummary = '',
): QuestionRow[] {
  const node = createRootNode(draft);
  const questionId = draft.id;
  return [
    ...(isGroup(node) ? [] : [buildTypeRow(draft)]),
    ...buildContentRows(node, context),
    buildStructureRow([
      ...(canAddPart(node) ? [createAddPartControl(node)] : []),
      createControl(node, t('structure.addAlternative'), { type: 'addAlternative', questionId }),
    ]),
    {
      type: 'link',
      id: 'settings',
      control: createControl(node, t('settings.title'), {
        type: 'openSheet',
        sheet: { name: 'settings', questionId },
      }),
      description: summarizeSettings(draft, extraSettingsSummary),
    },
  ];
}
