import { formatListNumber } from '@/lib/richText/listLabels';
import { getPlainText, mapText } from '@/lib/richText/traversal';
import type { NumberStyle, RichText } from '@/lib/richText/types';

import { getFilledOptions, type Question, type QuestionOption } from './question';

/** `\b` does not recognise Devanagari. */
const WORD_CHARACTER = String.raw`[\w\u0900-\u0963]`;
const OPTION_PREFIX = String.raw`(?:[Oo]ptions?|OPTIONS?|विकल्प)(?: is)?[\s:]*`;
const ANSWER_PREFIX = String.raw`(?:\b[Aa]ns(?:wer)?|उत्तर)(?: is)?[\s:.]*`;
const LIST_SEPARATOR = String.raw`\s*(?:,|&|and|or|और|तथा)\s*`;
/** Matches "so (B)" but not "P(B)". */
const BRACKETED_CAPITAL_PATTERN = /\B\([A-Z]\)/;

/** Without a prefix, (1) may be an equation, (a) a part, and (A) a statement of `stem`. */
function buildReferencePattern({ source: label }: RegExp, stem: RichText): RegExp {
  const listedLabel = String.raw`\(?${label}\)?`;
  const references = [
    `${OPTION_PREFIX}${listedLabel}(?:${LIST_SEPARATOR}${listedLabel})*`,
    String.raw`${ANSWER_PREFIX}\(${label}\)`,
  ];
  if (!BRACKETED_CAPITAL_PATTERN.test(getPlainText(stem)))
    references.push(BRACKETED_CAPITAL_PATTERN.source);
  return new RegExp(references.join('|'), 'g');
}

/** Returns the solution of `question` with "option B" changed to its label in `shuffledOptions`. */
export function relabelSolution(
  { stem, options, answerKey }: Question,
  shuffledOptions: QuestionOption[],
  labelStyle: NumberStyle,
): RichText | null {
  if (!answerKey) return null;
  const shuffledLabels = new Map<string, string>();
  getFilledOptions(options).forEach((option, index) => {
    const label = formatListNumber(index + 1, labelStyle);
    const shuffledLabel = formatListNumber(shuffledOptions.indexOf(option) + 1, labelStyle);
    shuffledLabels.set(label.toLowerCase(), shuffledLabel).set(label.toUpperCase(), shuffledLabel);
  });
  const labelPattern = new RegExp(
    `(?<!${WORD_CHARACTER})(?:${[...shuffledLabels.keys()].join('|')})(?!${WORD_CHARACTER})`,
    'g',
  );
  const referencePattern = buildReferencePattern(labelPattern, stem);

  return mapText(answerKey, (text) =>
    text.replace(referencePattern, (reference) =>
      reference.replace(labelPattern, (label) => shuffledLabels.get(label) ?? label),
    ),
  );
}
