/** The choice that instructions offer among questions: "Attempt any 4 of the remaining". */
import { parseAttemptCount } from './attemptCount';
import { COUNT, parseCount } from './counts';

export interface Choice {
  /** The count of leading questions that the choice does not cover. */
  compulsoryCount: number;
  /** How many of the other questions are attempted. */
  attemptCount: number;
}

const QUESTION_WORD = '(?:\\bQ(?:uestions?)?|प्रश्न)[ .]*(?:(?:nos?|numbers?|संख्या|सं)[ .]*)?';
const COMPULSORY_QUESTIONS = new RegExp(
  `(?:${QUESTION_WORD}(\\d+)(?: ?(and|&|और|एवं|to|से|[–-]) ?(?:${QUESTION_WORD})?(\\d+))?|first question|(?:पहला|प्रथम) प्रश्न),? (?:\\(?(?:which )?(?:is |are )?(?:compulsory|अनिवार्य)|and any )`,
  'i',
);
const RANGE_WORD = /to|से|[–-]/i;
const QUESTION_COUNT = new RegExp(
  `(?:\\b(?:any|attempt|answer|solve)|किन्हीं|किन्ही|कोई|कुल) (${COUNT})(?!\\w)`,
  'i',
);
const EXCLUDES_COMPULSORY = /remaining|\brest\b|\bother|\bmore\b|(?:from|of) Q\S* ?\d|शेष|अन्य/i;
const INCLUDES_COMPULSORY = /in all|in total|including|कुल .* उत्तर|सहित/i;
const SENTENCE_BREAK = /(?<!\b(?:Q|nos?))[.।;] |\n/i;
const SECTION_REFERENCE = /(?:section|part|खंड|खण्ड)[ –-]+['"]?([^\s'",:.]{1,3})(?![a-z])/gi;
const CHOICE_FROM_SECTION = new RegExp(
  `any (${COUNT}) (?:questions? )?(?:from|in|of) (?:each (?:section|part)|${SECTION_REFERENCE.source})`,
  'gi',
);
const CHOICE_WORDING = new RegExp(
  `(?:\\bany|किन्हीं) (?:${COUNT}) (?:questions?|of|out|from|other|प्रश्न)|attempt (?:${COUNT}) questions`,
  'i',
);

/** Lists the symbols of the sections that `text` names, in upper case. */
export function listSectionSymbols(text: string): string[] {
  return [...text.matchAll(SECTION_REFERENCE)].map(([, symbol = '']) => symbol.toUpperCase());
}

function findQuestionCount(text: string, sentencePattern: RegExp): number | null {
  const count = text
    .split(SENTENCE_BREAK)
    .filter((sentence) => sentencePattern.test(sentence))
    .map((sentence) => QUESTION_COUNT.exec(sentence)?.[1])
    .find(Boolean);
  return count ? parseCount(count) : null;
}

/**
 * Reads the choice that `text` offers among questions numbered from `firstNumber`. Returns `null`
 * when the compulsory ones do not come first, or when the count may or may not include them.
 */
export function parseChoice(text: string, firstNumber = 1): Choice | null {
  const compulsory = COMPULSORY_QUESTIONS.exec(text);
  if (!compulsory) {
    const attemptCount = parseAttemptCount(text);
    return attemptCount ? { compulsoryCount: 0, attemptCount } : null;
  }
  const [, first = '1', connective = '', last = first] = compulsory;
  const compulsoryCount = Number(last) - Number(first) + 1;
  const isConsecutive =
    compulsoryCount > 0 && (compulsoryCount <= 2 || RANGE_WORD.test(connective));
  if (Number(first) !== firstNumber || !isConsecutive) return null;

  const totalCount = findQuestionCount(text, INCLUDES_COMPULSORY);
  const attemptCount = totalCount
    ? totalCount - compulsoryCount
    : (findQuestionCount(text, EXCLUDES_COMPULSORY) ?? 0);
  return attemptCount > 0 ? { compulsoryCount, attemptCount } : null;
}

/** Reads the choice that a paper's general `instructions` offer in the section with `symbol`. */
export function parseSectionChoice(instructions: string, symbol: string): Choice | null {
  for (const [, count = '', namedSymbol = symbol] of instructions.matchAll(CHOICE_FROM_SECTION)) {
    const attemptCount = parseCount(count);
    if (attemptCount && namedSymbol.toUpperCase() === symbol)
      return { compulsoryCount: 0, attemptCount };
  }
  const ownParagraphs = instructions.split('\n').filter((paragraph) => {
    const symbols = new Set(listSectionSymbols(paragraph));
    return symbols.size === 1 && symbols.has(symbol) && !/\bsub|\bparts\b/i.test(paragraph);
  });
  const attemptCount = parseAttemptCount(ownParagraphs.join(' '));
  return attemptCount ? { compulsoryCount: 0, attemptCount } : null;
}

export function mentionsChoice(text: string): boolean {
  return CHOICE_WORDING.test(text);
}
