/** Reads which sections a choice covers: "Attempt any four questions from Sections B and C". */
import { COUNT, parseCount } from '@/lib/questionImport/labels/counts';
import { compilePatterns, getFirstCapture } from '@/lib/questionImport/text/patterns';

import { namesCompulsoryQuestions } from './questionChoice';
import {
  listClauses,
  listSectionSymbols,
  PART_REFERENCE,
  QUESTION_REFERENCE,
  splitSentences,
} from './references';

export interface SectionChoice {
  /** The sections that share `attemptCount`. */
  symbols: string[];
  attemptCount: number;
}

/** After these words, "any two" offers no choice: "Draw diagrams for any two questions". */
const NOT_AFTER_PREPOSITION = String.raw`(?<!\b(?:in|with|(?<!answers? )for) )`;
const CHOICE = compilePatterns(
  [
    String.raw`\b${NOT_AFTER_PREPOSITION}any (${COUNT})(?= (?:questions?|of|out|from|in|other|more)\b|\.?$|\. )`,
    String.raw`\b(?:attempt|answer) (${COUNT}) questions`,
    String.raw`\band (${COUNT}) (?:questions? )?from`,
    `(?:किन्हीं|किन्ही) (${COUNT}) प्रश्न(?!ों में)`,
  ],
  'gi',
);
/** How much of the text before a choice is searched for its sections. */
const CONTEXT_LENGTH = 300;
const PER_SECTION = /(?:from|in) each|each (?:from|section|part)|प्रत्येक (?:खंड|खण्ड|भाग)/i;
/** What follows this is not part of the choice: "…, with at least one from each section". */
const CHOICE_END = /\band all\b|at least|कम से कम/i;
const COMPULSORY = /compulsory|अनिवार्य|\ball (?:the )?questions (?:from|in|of) \S+ \S+/gi;
const COUNTS_QUESTIONS = /questions|sections|प्रश्न/i;
const NUMBERED_QUESTION = new RegExp(String.raw`${QUESTION_REFERENCE}\d`, 'i');

export function mentionsChoice(text: string): boolean {
  return text.search(CHOICE) >= 0;
}

/** Splits `text` after its last "is compulsory". */
function splitCompulsory(text: string): { compulsory: string; rest: string } {
  const match = [...text.matchAll(COMPULSORY)].at(-1);
  const end = match ? match.index + match[0].length : 0;
  return { compulsory: text.slice(0, end), rest: text.slice(end) };
}

/** A choice names its sections after its count, or else earlier in its paragraph. */
function findNamedSymbols(scope: string, precedingText: string): string[] {
  const sentences = splitSentences(splitCompulsory(precedingText).rest);
  return [...sentences, scope].map(listSectionSymbols).findLast(({ length }) => length > 0) ?? [];
}

/** `defaultSymbols` are the sections of a choice that names none. */
export function listSectionChoices(
  instructions: string,
  defaultSymbols: string[],
): SectionChoice[] {
  const compulsorySymbols = splitSentences(instructions).flatMap((sentence) =>
    listSectionSymbols(splitCompulsory(sentence).compulsory),
  );
  const optionalSymbols = defaultSymbols.filter((symbol) => !compulsorySymbols.includes(symbol));
  const clauses = instructions
    .split('\n')
    .filter((paragraph) => !PART_REFERENCE.test(paragraph))
    .flatMap((paragraph) => listClauses(paragraph, CHOICE));

  return clauses.flatMap(({ match, clause }) => {
    const attemptCount = parseCount(getFirstCapture(match));
    if (!attemptCount) return [];
    const scope = splitSentences(clause)[0]?.split(CHOICE_END)[0] ?? '';
    const precedingText = match.input.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const namedSymbols = findNamedSymbols(scope, precedingText);
    const symbols = namedSymbols.length > 0 ? namedSymbols : optionalSymbols;
    if (PER_SECTION.test(`${splitSentences(precedingText).at(-1)}${scope}`))
      return symbols.map((symbol) => ({ symbols: [symbol], attemptCount }));
    if (namedSymbols.length > 0) return { symbols, attemptCount };
    const isOnlyRule = clauses.length === 1 && !namesCompulsoryQuestions(instructions);
    const isAboutPaper = COUNTS_QUESTIONS.test(scope) && !NUMBERED_QUESTION.test(match.input);
    return isOnlyRule && isAboutPaper ? { symbols, attemptCount } : [];
  });
}
