import type { Draft } from './draft';
import { joinTexts, sliceLine } from '../text/line';

const TRUTH_WORD = '(?:true|false|सत्य|असत्य)';
const TRAILING_VALUE = new RegExp(
  `(?:(?<=^|[.।])[ :–—-]*| [–—-] ?)(${TRUTH_WORD})\\.?$| ?[[(](${TRUTH_WORD}|[TF])[\\])]\\.?$`,
  'i',
);
/** Both words are there for the pupil to choose from. */
const BOTH_VALUES = /(?:\btrue|\bT|सत्य)[\s.()[\]/–—-]+(?:false|F|असत्य)\W*$/i;

/**
 * Moves the value of "Fish can fly. (False)" from the stem to the answers. Unless
 * `isNamedTrueFalse`, it must be a whole word after a full stop or a dash, unlike "the force (F)"
 * and "bool(False)".
 */
export function separateTruthValue(draft: Draft, isNamedTrueFalse: boolean): Draft {
  const lastLine = draft.stem.at(-1);
  const match = lastLine && TRAILING_VALUE.exec(lastLine.text);
  if (!match || BOTH_VALUES.test(joinTexts(draft.stem))) return draft;
  const value = match[1] ?? match[2] ?? '';
  const stem = [...draft.stem.slice(0, -1), sliceLine(lastLine, 0, match.index)];
  const statement = joinTexts(stem);
  const isDelimited = value.length > 1 && (/[.।]$/.test(statement) || /[–—-]/.test(match[0]));
  if (statement === '' || !(isNamedTrueFalse || isDelimited)) return draft;

  const valueStart = lastLine.text.lastIndexOf(value);
  const lines = [sliceLine(lastLine, valueStart, valueStart + value.length)];
  return { ...draft, stem, answers: [{ lines, isSolution: false }, ...draft.answers] };
}
