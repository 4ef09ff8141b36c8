/** Recognises a true/false question by its wording or by its answer. */
import type { Question } from '@/lib/paper/question';
import type { Draft } from '@/lib/questionImport/draft/draft';
import {
  createLine,
  joinTexts,
  removeMatch,
  sliceLine,
  type Line,
} from '@/lib/questionImport/text/line';
import { compilePatterns, getFirstCapture } from '@/lib/questionImport/text/patterns';
import { writeRichText } from '@/lib/questionImport/text/writeLines';

import { resolveAnswers, type ResolvedAnswer } from './resolveAnswers';

const TRUTH_WORD = '(?:true|false|सत्य|असत्य)';
const TRAILING_VALUE = compilePatterns(
  [
    String.raw`(?:(?<=^|[.।])[ :–—-]*| [–—-] ?)(${TRUTH_WORD})\.?$`, // Fish can fly. - False
    String.raw` ?[[(](${TRUTH_WORD}|[TF])[\])]\.?$`, // Fish can fly. (F)
  ],
  'i',
);
/** Both words are there for the pupil to choose from. */
const BOTH_VALUES = /(?:\btrue|\bT|सत्य)[\s.()[\]/–—-]+(?:false|F|असत्य)\W*$/i;
/** The start of an answer. The group captures a true value. */
const LEADING_VALUE =
  /^\(?(?:(true|t|सत्य|सही)|false|f|असत्य|गलत|ग़लत)\)?(?:$|\s*[.,:;।–—-]+\s*| (?=\())/i;
const LEADING_LETTER = /^\(?[tf]\b/i;
const TRUE_OR_FALSE = '(?:true ?(?:or|/) ?false|T ?/ ?F|(?:सत्य|सही) ?(?:/|या) ?(?:असत्य|गलत))';
/** Printing adds this label again. */
const TRUE_FALSE_LABEL = compilePatterns(
  [
    String.raw`^${TRUE_OR_FALSE} ?[:?.–—-](?= *\S)`,
    String.raw`[[(] ?${TRUE_OR_FALSE}\?? ?[\])]\.?`,
    `(?<=^|[.।] )${TRUE_OR_FALSE}[?.]?$`,
    /(?<=[.।])\s*_$|[[(]\s*_?\s*[\])]$/, // The space for the pupil's T or F
  ],
  'i',
);

/**
 * Moves the value of "Fish can fly. (False)" from the stem to the answers. Unless `isNamed`, it
 * must be a whole word after a full stop or a dash, unlike "the force (F)" and "bool(False)".
 */
function separateTruthValue(draft: Draft, isNamed: boolean): Draft {
  const lastLine = draft.stem.at(-1);
  const match = lastLine && TRAILING_VALUE.exec(lastLine.text);
  if (!match || BOTH_VALUES.test(joinTexts(draft.stem))) return draft;
  const value = getFirstCapture(match);
  const stem = [...draft.stem.slice(0, -1), sliceLine(lastLine, 0, match.index)];
  const statement = joinTexts(stem);
  const isDelimited = value.length > 1 && (/[.।]$/.test(statement) || /[–—-]/.test(match[0]));
  if (statement === '' || !(isNamed || isDelimited)) return draft;
  const answer = { lines: [createLine(value)], isSolution: false };
  return { ...draft, stem, answers: [answer, ...draft.answers] };
}

/** Unless `isNamed`, a T or an F may be a symbol such as fluorine's. */
function resolveTruthValue(
  [line, ...otherLines]: Line[],
  isNamed: boolean,
): ResolvedAnswer<boolean> | null {
  const match = line && LEADING_VALUE.exec(line.text);
  if (!line || !match || (!isNamed && LEADING_LETTER.test(line.text))) return null;
  return {
    value: match[1] !== undefined,
    remainder: [sliceLine(line, match[0].length), ...otherLines],
  };
}

/** Returns `null` for any other question. `isNamed` is true when something names the type. */
export function buildTrueFalseFields(draft: Draft, isNamed: boolean): Partial<Question> | null {
  const { stem, answers } = separateTruthValue(draft, isNamed);
  const { value, answerKey } = resolveAnswers(answers, (lines) =>
    resolveTruthValue(lines, isNamed),
  );
  if (!isNamed && value === null) return null;
  return {
    type: 'trueFalse',
    stem: writeRichText(stem.map((line) => removeMatch(line, TRUE_FALSE_LABEL))),
    trueFalseKey: value,
    answerKey,
  };
}
