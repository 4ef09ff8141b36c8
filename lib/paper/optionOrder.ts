import { getPlainText } from '@/lib/richText/traversal';

import type { Question } from './question';

const BRACKETED_LABEL = String.raw`\((?:[a-eA-E1-5कखगघ]|i{1,3}|iv)\)`;
const LETTER_LABEL = String.raw`\b[a-eA-E]\b`;
const LABEL = `(?:${BRACKETED_LABEL}|${LETTER_LABEL})`;
const CONJUNCTION = String.raw`(?:\b(?:and|n?or)\b|&|और|तथा|एवं|या|व)`;

const CROSS_REFERENCE_PATTERNS = [
  /\b(?:all|none|both|neither|either|any|one)\s+(?:of\s+)?(?:the\s+)?(?:above|these|those|this|them|options|given|mentioned)\b/i,
  /^(?:all|none|both|neither)\.?$|\b(?:all|both) are (?:correct|true|wrong|false|incorrect)\b/i,
  /\b(?:both|either|neither|options?)\s+(?:[1-5]|i{1,3})\s*(?:and|n?or|&)/i,
  /\bassertion\b|अभिकथन/i,
  /\bA\b.+\bR\b/,
  /इनमें से|उपर्युक्त|उपरोक्त|दोनों|(?:सभी|कोई (?:भी )?नहीं)।?$/,
  new RegExp(String.raw`${LABEL}\s*${CONJUNCTION}\s*${LABEL}`),
];

/** True when an option only makes sense in its position: "None of these", "Both A and B". */
function hasCrossReferencingOptions(question: Question): boolean {
  return question.options.some(({ content }) => {
    const text = getPlainText(content).trim();
    return CROSS_REFERENCE_PATTERNS.some((pattern) => pattern.test(text));
  });
}

/** Whether every set prints the options of `question` in the teacher's order. */
export function isOptionOrderLocked(question: Question): boolean {
  return question.isOptionOrderLocked ?? hasCrossReferencingOptions(question);
}
