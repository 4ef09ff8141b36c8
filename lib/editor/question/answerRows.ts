/** The rows that each question type adds below its stem. */

import type { FieldRow, FormControl, FormRow } from '@/lib/editor/formLayout';
import type { LabelLanguage } from '@/lib/paper/paper';
import { formatLetterLabel, formatRomanLabel } from '@/lib/paper/print/itemLabels';
import type { QuestionOption } from '@/lib/paper/question';
import {
  MIN_ITEM_COUNT,
  type QuestionError,
  type QuestionErrorCode,
} from '@/lib/paper/questionValidation';
import { formatListNumber } from '@/lib/richText/listLabels';
import { isRichTextEmpty } from '@/lib/richText/traversal';
import type { NumberStyle } from '@/lib/richText/types';

import { isAssertionReason } from './assertionReason';
import { t } from './formText';
import type { QuestionAction } from './questionActions';
import type { ItemListName } from './questionDraft';
import { getItemFieldId, getTextFieldId } from './questionFields';
import { qualifyLabel, type OutlineNode } from './questionOutline';

export type QuestionRow = FormRow<QuestionAction>;

export interface RowContext {
  errors: QuestionError[];
  optionLabelStyle: NumberStyle;
  labelLanguage: LabelLanguage;
  activeQuestionId: string;
}

export function createControl(
  node: OutlineNode,
  text: string,
  action: QuestionAction,
): FormControl<QuestionAction> {
  return { text, label: qualifyLabel(node, text), action };
}

export function hasError(
  { question }: OutlineNode,
  code: QuestionErrorCode,
  { errors }: Pick<RowContext, 'errors'>,
): boolean {
  return errors.some((error) => error.questionId === question.id && error.code === code);
}

function buildErrorRows(
  node: OutlineNode,
  codes: QuestionErrorCode[],
  context: RowContext,
): QuestionRow[] {
  return codes
    .filter((code) => hasError(node, code, context))
    .map((code) => ({ type: 'error', id: code, text: t(`errors.${code}`) }));
}

function buildItemRow(
  node: OutlineNode,
  listName: ItemListName,
  item: QuestionOption,
  name: string,
): FieldRow<QuestionAction> {
  const { question } = node;
  const remove = createControl(node, t('removeItem', { name }), {
    type: 'removeItem',
    questionId: question.id,
    listName,
    itemId: item.id,
  });
  return {
    type: 'field',
    id: getItemFieldId(question.id, listName, item.id),
    label: qualifyLabel(node, name),
    placeholder: name,
    size: 'line',
    remove: question[listName].length > MIN_ITEM_COUNT ? remove : undefined,
  };
}

function buildOptionRow(node: OutlineNode, option: QuestionOption, letter: string): QuestionRow {
  const isChecked = option.id === node.question.correctOptionId;
  const settings = { correctOptionId: isChecked ? null : option.id };
  return {
    ...buildItemRow(node, 'options', option, t('mcq.option', { letter })),
    marker: {
      text: letter,
      label: qualifyLabel(node, t('mcq.markAnswer', { letter })),
      isChecked,
      action: { type: 'setSettings', questionId: node.question.id, settings },
    },
    tag: isChecked ? t('key.answer') : undefined,
  };
}

function buildMcqRows(node: OutlineNode, context: RowContext): QuestionRow[] {
  const { id: questionId, options } = node.question;
  const controls = [
    createControl(node, t('mcq.addOption'), { type: 'addItem', questionId, listName: 'options' }),
  ];
  if (!isAssertionReason(node.question))
    controls.push(
      createControl(node, t('mcq.assertionReason'), { type: 'applyAssertionReason', questionId }),
    );

  return [
    { type: 'caption', id: 'options', text: t('mcq.caption') },
    ...buildErrorRows(node, ['tooFewOptions', 'unknownAnswer'], context),
    ...options.map((option, index) =>
      buildOptionRow(node, option, formatListNumber(index + 1, context.optionLabelStyle)),
    ),
    { type: 'buttons', id: 'addItem', variant: 'tinted', controls },
  ];
}

function buildMatchLeftRow(node: OutlineNode, item: QuestionOption, index: number): QuestionRow {
  const { id: questionId, matchRightItems, matchKey } = node.question;
  const label = formatLetterLabel(index, node.labelLanguage);
  const rightIndex = matchRightItems.findIndex(({ id }) => id === matchKey[item.id]);
  const matchLabel = rightIndex < 0 ? t('match.unmatched') : formatRomanLabel(rightIndex);
  return {
    ...buildItemRow(node, 'matchLeftItems', item, t('match.leftItem', { label })),
    marker: label,
    picker: {
      text: matchLabel,
      label: qualifyLabel(node, t('match.picker', { label, matchLabel })),
      action: { type: 'openSheet', sheet: { name: 'match', questionId, leftId: item.id } },
    },
  };
}

function buildMatchRightRow(node: OutlineNode, item: QuestionOption, index: number): QuestionRow {
  const label = formatRomanLabel(index);
  return {
    ...buildItemRow(node, 'matchRightItems', item, t('match.rightItem', { label })),
    marker: label,
  };
}

function buildMatchRows(node: OutlineNode, context: RowContext): QuestionRow[] {
  const { id: questionId, matchLeftItems, matchRightItems } = node.question;
  const controls = [
    createControl(node, t('match.addPair'), { type: 'addMatchPair', questionId }),
    createControl(node, t('match.addExtra'), {
      type: 'addItem',
      questionId,
      listName: 'matchRightItems',
    }),
  ];
  return [
    { type: 'caption', id: 'matchLeft', text: t('match.leftCaption') },
    ...buildErrorRows(node, ['tooFewMatchItems'], context),
    ...matchLeftItems.map((item, index) => buildMatchLeftRow(node, item, index)),
    { type: 'caption', id: 'matchRight', text: t('match.rightCaption') },
    ...matchRightItems.map((item, index) => buildMatchRightRow(node, item, index)),
    { type: 'buttons', id: 'addItem', variant: 'tinted', controls },
  ];
}

function buildTrueFalseRows(node: OutlineNode): QuestionRow[] {
  const { id: questionId, trueFalseKey } = node.question;
  const controls = [true, false].map((value): FormControl<QuestionAction> => {
    const isChecked = value === trueFalseKey;
    return {
      text: t(value ? 'key.true' : 'key.false'),
      isChecked,
      action: {
        type: 'setSettings',
        questionId,
        settings: { trueFalseKey: isChecked ? null : value },
      },
    };
  });
  return [
    { type: 'caption', id: 'trueFalseCaption', text: t('key.answerCaption') },
    { type: 'answers', id: 'trueFalse', label: qualifyLabel(node, t('key.answer')), controls },
  ];
}

function buildBlankRows(node: OutlineNode): QuestionRow[] {
  const control = createControl(node, t('insertBlank'), {
    type: 'insertBlank',
    questionId: node.question.id,
  });
  return [{ type: 'buttons', id: 'insertBlank', variant: 'tinted', controls: [control] }];
}

function buildKeyRows(node: OutlineNode, keyKind: 'answer' | 'solution'): QuestionRow[] {
  const { id, type, answerKey } = node.question;
  const field: QuestionRow = {
    type: 'field',
    id: getTextFieldId(id, 'answerKey'),
    label: qualifyLabel(node, t(`key.${keyKind}`)),
    placeholder: t(type === 'fillBlank' ? 'key.blankPlaceholder' : `key.${keyKind}Placeholder`),
    size: type === 'long' ? 'paragraph' : 'line',
  };
  if (!node.path) return [{ type: 'caption', id: 'key', text: t(`key.${keyKind}Caption`) }, field];
  // A part has no caption: a placeholder names the field while it is empty, and a tag afterwards.
  const tag = answerKey && !isRichTextEmpty(answerKey) ? t(`key.${keyKind}`) : undefined;
  return [{ ...field, placeholder: t(`key.${keyKind}PartPlaceholder`), size: 'line', tag }];
}

export function buildAnswerRows(node: OutlineNode, context: RowContext): QuestionRow[] {
  switch (node.question.type) {
    case 'mcq':
      return [...buildMcqRows(node, context), ...buildKeyRows(node, 'solution')];
    case 'match':
      return [...buildMatchRows(node, context), ...buildKeyRows(node, 'solution')];
    case 'trueFalse':
      return [...buildTrueFalseRows(node), ...buildKeyRows(node, 'solution')];
    case 'fillBlank':
      return [...buildBlankRows(node), ...buildKeyRows(node, 'answer')];
    case 'short':
    case 'long':
      return buildKeyRows(node, 'answer');
  }
}
