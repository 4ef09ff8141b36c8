/** Reads the marks that instructions give to whole sections or ranges of questions. */
import { COUNT, parseCount } from '@/lib/questionImport/labels/counts';
import { parseMarksEach } from '@/lib/questionImport/labels/statedMarks';
import { compilePatterns, getFirstCapture } from '@/lib/questionImport/text/patterns';

import {
  listClauses,
  listSectionSymbols,
  PART_REFERENCE,
  QUESTION_REFERENCE,
  SECTION_REFERENCE,
  splitSentences,
} from './references';

export interface RangeMarks {
  firstNumber: number;
  lastNumber: number;
  marks: number;
}

/** "Q.6", "Questions 1 to 5" or "Q4 and Q5". */
const QUESTION_RANGE = new RegExp(
  String.raw`${QUESTION_REFERENCE}(\d+)(?: ?(?:to|से|[–-]|(and|&|और)) ?(?:${QUESTION_REFERENCE})?(\d+))?`,
  'gi',
);
const SINGLE_QUESTION_MARKS = new RegExp(`^ (?:is of|carries) (${COUNT}) marks?`, 'i');
/** With these, a sentence is about only some of the questions. */
const PARTIAL_SCOPE = compilePatterns(
  [QUESTION_RANGE, /\d ?(?:to|से|[–-]) ?\d/, /(?:internal|overall) choice|आंतरिक विकल्प/],
  'i',
);

/** Marks that are stated after a mention of parts are those of each part. */
function parseQuestionMarks(text: string): number | null {
  return parseMarksEach(text.split(PART_REFERENCE)[0] ?? '');
}

/** Reads each "Questions 1 to 5 carry 2 marks each". */
export function listRangeMarks(instructions: string): RangeMarks[] {
  return splitSentences(instructions)
    .flatMap((sentence) => listClauses(sentence, QUESTION_RANGE))
    .flatMap(({ match: [range, first, conjunction, last = first], clause }) => {
      const predicate = clause.slice(range.length);
      const marks =
        parseQuestionMarks(predicate) ??
        parseCount(getFirstCapture(SINGLE_QUESTION_MARKS.exec(predicate)));
      const [firstNumber, lastNumber] = [Number(first), Number(last)];
      const isRange = !conjunction || lastNumber === firstNumber + 1;
      return marks && isRange ? { firstNumber, lastNumber, marks } : [];
    });
}

export function findRangeMarks(ranges: RangeMarks[], number: number): number | undefined {
  return ranges.find(({ firstNumber, lastNumber }) => number >= firstNumber && number <= lastNumber)
    ?.marks;
}

/** Finds the marks that `instructions` give to each question of the section with `symbol`. */
export function findSectionMarks(instructions: string, symbol: string | undefined): number | null {
  const statements = splitSentences(instructions).flatMap((sentence) => {
    const clauses = listClauses(sentence, SECTION_REFERENCE).map(({ clause }) => clause);
    if (clauses.length === 0) return PARTIAL_SCOPE.test(sentence) ? [] : sentence;
    return (clauses.length === 1 ? [sentence] : clauses).filter((text) =>
      listSectionSymbols(text).includes(symbol ?? ''),
    );
  });
  const [marks = null, ...otherMarks] = new Set(
    statements.flatMap((text) => parseQuestionMarks(text) ?? []),
  );
  return otherMarks.length === 0 ? marks : null;
}
