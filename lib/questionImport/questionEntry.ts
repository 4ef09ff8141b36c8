import { EMPTY_BANK_LABELS } from '@/lib/bank/bankEntry';
import type { GenerateId } from '@/lib/common/ids';
import { calculateQuestionMarks } from '@/lib/paper/marks';
import { isQuestionComplete } from '@/lib/paper/questionValidation';

import { NO_DEFAULTS, type QuestionEntry, type QuestionSource } from './entry';
import { buildQuestion } from './question/buildQuestion';
import type { Draft, ParseContext } from './question/draft';
import { parseDraft } from './question/parseDraft';
import { clearMarks, findStatedTotal, hasStatedMarks } from './question/shareMarks';
import { listTokenLines, type Token } from './question/token';
import { tokenizeQuestion } from './question/tokenize';
import { hasMarkThroughout, joinTexts, removeMark, sliceLine, type Line } from './text/line';
import { ENTRY_WARNINGS } from './warnings';

/** Text that may give the answer away in a form that is not understood. */
const POSSIBLE_ANSWER =
  /\bans\b|\b(?:answer|option) (?:is )?\(?[a-d]\)?(?: is correct|\.?$)|[✅✔]|^• \[x\]|^(?:→|=>|👉)|^\(?d[.)] (?!only )[^(]+ [[(][a-d][\])]$/i;
/** Unlabelled text after a question mark or a blank: "What is H2O? - Water", "____. (Delhi)". */
const POSSIBLE_TRAILING_ANSWER =
  /\? ?[–—-] ?[^\s_]|\? (?:Answer [A-Z]|उत्तर (?!.*(?:िए|दें)))|_[.।]? ?\([A-Z][^/,()]+\)$/;

function hasPossibleAnswer(tokens: Token[], { stem }: Draft): boolean {
  return (
    listTokenLines(tokens).some(({ text }) => POSSIBLE_ANSWER.test(text)) ||
    POSSIBLE_TRAILING_ANSWER.test(joinTexts(stem))
  );
}

export function createQuestionSource(
  lines: Line[],
  fields: Partial<QuestionSource> = {},
): QuestionSource {
  return {
    number: null,
    keyAnswers: [],
    warnings: [],
    defaults: NO_DEFAULTS,
    overrides: {},
    labels: EMPTY_BANK_LABELS,
    ...fields,
    lines,
  };
}

/** Removes the number or bullet, and the bold that chat assistants put on a whole question. */
export function removeQuestionLabel({
  lines: [firstLine, ...otherLines],
  number,
}: QuestionSource): Line[] {
  if (!firstLine) return [];
  const line = sliceLine(firstLine, number?.end ?? (firstLine.text.startsWith('•') ? 1 : 0));
  return [hasMarkThroughout(line, 'bold') ? removeMark(line, 'bold') : line, ...otherLines];
}

function parseSource(source: QuestionSource, tokens: Token[], context: ParseContext): Draft {
  const keyTokens = source.keyAnswers.map((answer): Token => ({ kind: 'answer', answer }));
  // After the first line of the stem, the key's answers belong to the question and not to a part.
  const keyIndex = tokens[0]?.kind === 'text' ? 1 : 0;
  const hasAlternatives = tokens.some(({ kind }) => kind === 'separator');
  const draft = parseDraft(
    hasAlternatives
      ? tokens
      : [...tokens.slice(0, keyIndex), ...keyTokens, ...tokens.slice(keyIndex)],
    context,
  );
  if (hasAlternatives) draft.answers.push(...source.keyAnswers);

  const rowMarks = source.lines[0]?.rowMarks;
  return rowMarks && rowMarks !== draft.marks?.total
    ? { ...draft, marks: { total: rowMarks } }
    : draft;
}

/** Parts keep their own marks only when these add up to `total`. */
function dropConflictingMarks(draft: Draft, total: number): Draft {
  const withoutTotal = { ...draft, marks: null };
  return draft.parts.length > 0 && findStatedTotal(withoutTotal) === total
    ? withoutTotal
    : clearMarks(draft);
}

export function buildQuestionEntry(
  source: QuestionSource,
  generateId: GenerateId,
  id = generateId(),
): QuestionEntry {
  const { defaults, overrides } = source;
  const warnings = new Set(source.warnings);
  const tokens = tokenizeQuestion(removeQuestionLabel(source));
  const context = { namedType: defaults.type, chosenType: overrides.type, warnings };
  const parsedDraft = parseSource(source, tokens, {
    ...context,
    depth: 0,
    listKind: overrides.listKind,
  });
  const draft = overrides.marks ? dropConflictingMarks(parsedDraft, overrides.marks) : parsedDraft;
  const question = buildQuestion(draft, overrides.marks ?? defaults.marks, {
    ...context,
    generateId,
  });

  const chosenOption = question.options[overrides.correctOptionIndex ?? -1];
  if (chosenOption) {
    question.correctOptionId = chosenOption.id;
    warnings.delete('unclearAnswer');
    warnings.delete('emphasizedOption');
  }
  if (overrides.marks) warnings.delete('unreadableMarks');
  const statedTotal = overrides.marks ?? findStatedTotal(draft);
  if (statedTotal !== null && statedTotal !== calculateQuestionMarks(question))
    warnings.add('marksMismatch');
  if (!isQuestionComplete(question)) warnings.add('incomplete');
  if (!question.correctOptionId && hasPossibleAnswer(tokens, draft)) warnings.add('possibleAnswer');

  return {
    kind: 'question',
    id,
    source,
    question,
    hasMarks: hasStatedMarks(draft) || (overrides.marks ?? defaults.marks) !== null,
    optionStyle: draft.options[0]?.label.style ?? null,
    warnings: ENTRY_WARNINGS.filter((warning) => warnings.has(warning)),
  };
}
