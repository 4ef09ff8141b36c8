import { EMPTY_BANK_LABELS } from '@/lib/bank/bankEntry';
import type { GenerateId } from '@/lib/common/ids';
import { calculateQuestionMarks } from '@/lib/paper/marks';
import { isQuestionComplete } from '@/lib/paper/questionValidation';
import { hasStatedMarks, type Draft, type ParseContext } from '@/lib/questionImport/draft/draft';
import { parseDraft } from '@/lib/questionImport/draft/parseDraft';
import type { Answer } from '@/lib/questionImport/labels/answerLabel';
import { buildQuestion } from '@/lib/questionImport/question/buildQuestion';
import { clearMarks, findStatedTotal } from '@/lib/questionImport/question/shareMarks';
import { isEmphasized, removeEmphasis } from '@/lib/questionImport/text/emphasis';
import { joinTexts, removeMatch, sliceLine, type Line } from '@/lib/questionImport/text/line';
import { compilePatterns } from '@/lib/questionImport/text/patterns';
import { listTokenLines, type Token } from '@/lib/questionImport/tokens/token';
import { tokenizeQuestion } from '@/lib/questionImport/tokens/tokenize';
import { ENTRY_WARNINGS } from '@/lib/questionImport/warnings';

import { listDoubtfulLabels, NO_DEFAULTS, type QuestionEntry, type QuestionSource } from './entry';

/** Text that may give the answer away in a form that is not understood. */
const POSSIBLE_ANSWER = compilePatterns(
  [
    /\bans\b/,
    /\b(?:answer|option) (?:is )?\(?[a-d]\)?(?: is correct|\.?$)/,
    /[✅✔]|^• \[x\]|^(?:→|=>|👉)/,
    /^\(?d[.)] (?!only )[^(]+ [[(][a-d][\])]$/, // A letter in the margin: "(d) Saturn [b]"
  ],
  'i',
);
/** Unlabelled text after a question mark or a blank. */
const POSSIBLE_TRAILING_ANSWER = compilePatterns([
  /\? ?[–—-] ?[^\s_]/, // What is H2O? - Water
  /\? (?:Answer [A-Z]|उत्तर (?!.*(?:िए|दें)))/, // Why? Answer It is hot.
  /_[.।]? ?\([A-Z][^/,()]+\)$/, // The capital is ____. (Delhi)
]);
const LEADING_TAG = /^(?:•|MCQ ?:|[[(]MCQ[\])]:?)/;
/** What a PDF's text has for a glyph with no Unicode value: a control or private-use character. */
const UNREADABLE_CHARACTER = /[^\t -\uDFFF\uF900-\uFFFC]/;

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

/** Removes the number, bullet or "MCQ:", and the bold that chat assistants put on a whole question. */
export function removeQuestionLabel({
  lines: [firstLine, ...otherLines],
  number,
}: QuestionSource): Line[] {
  if (!firstLine) return [];
  const line = removeMatch(sliceLine(firstLine, number?.end ?? 0), LEADING_TAG);
  return [isEmphasized(line, 'bold') ? removeEmphasis(line, 'bold') : line, ...otherLines];
}

function parseWithKey(tokens: Token[], keyAnswers: Answer[], context: ParseContext): Draft {
  if (tokens.some(({ kind }) => kind === 'separator')) {
    const draft = parseDraft(tokens, context);
    return { ...draft, answers: [...draft.answers, ...keyAnswers] };
  }
  // As tokens, the answers help to tell options from parts. In the stem, they belong to no part.
  const keyTokens = keyAnswers.map((answer): Token => ({ kind: 'answer', answer }));
  const index = tokens[0]?.kind === 'text' ? 1 : 0;
  return parseDraft([...tokens.slice(0, index), ...keyTokens, ...tokens.slice(index)], context);
}

function parseSource(source: QuestionSource, tokens: Token[], context: ParseContext): Draft {
  const draft = parseWithKey(tokens, source.keyAnswers, context);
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

/** Runs stages 4 to 6 on one question. */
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
  if (UNREADABLE_CHARACTER.test(joinTexts(source.lines))) warnings.add('unreadableText');
  if (listDoubtfulLabels(source).length > 0) warnings.add('doubtfulLabel');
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
