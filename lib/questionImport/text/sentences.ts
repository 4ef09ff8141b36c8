/** Tells a line break that ends a paragraph from one that a page's width caused. */
import type { Line } from './line';
import { compilePatterns } from './patterns';

/** A line of this length may have been broken by the width of a page. */
const MIN_FULL_LINE_LENGTH = 40;
/** Patterns that end in `$` are tried on this many characters, which keeps long lines fast. */
const ENDING_LENGTH = 12;
const SENTENCE_END = /[.?!:।|]["'”’)]?$/;
const ABBREVIATION = /\b(?:(?<=tions? )[Nn]os?|[Ff]ig|Rs|Mrs?|Ms|Dr)\.$/;
const OPEN_ENDING =
  /(?:,|\b(?:the|an?|of|in|on|at|to|by|and|or|if|is|are|was|from|with|that|for))$/;
const PARAGRAPH_START = compilePatterns([
  /^•/,
  /^[A-Z\u0900-\u097F][^\s:]*(?: [^\s:]{1,5})? ?:/, // Hint:  Case II:
  /^(?:Assertion|Reason|Statement)\b/,
]);
const CLOSING_NUMBER = / \d+$/;
/** A row of a table that lost its borders: "2 Sita 50", "Frequency 8 15 20". */
const DATA_ROW = /^[A-Z\d].* \d+$/;
const WORD = /[a-z]{3}|[\u0900-\u097F]/i;

/** True for a table, or a line of only images and display equations. */
export function isDisplayed({ block, nodes }: Line): boolean {
  return (
    block !== undefined ||
    nodes.every(
      (node) =>
        node.type === 'picture' ||
        node.type === 'figure' ||
        (node.type === 'equation' && node.attrs.isDisplay),
    )
  );
}

export function hasWord({ text }: Line): boolean {
  return WORD.test(text);
}

export function startsInLowerCase(line: Line | undefined): boolean {
  return line !== undefined && /^[a-z]/.test(line.text);
}

export function startsInUpperCase({ text }: Line): boolean {
  return /^[A-Z]/.test(text);
}

export function endsSentence({ text }: Line): boolean {
  const ending = text.slice(-ENDING_LENGTH);
  return SENTENCE_END.test(ending) && !ABBREVIATION.test(ending);
}

/** True when `line` carries on a sentence that `previous` leaves unfinished. */
export function continuesSentence(previous: Line, line: Line): boolean {
  if (line.followsGap || previous.isHeading || isDisplayed(previous) || isDisplayed(line))
    return false;
  if (endsSentence(previous) || previous.text === 'OR' || PARAGRAPH_START.test(line.text))
    return false;
  if (OPEN_ENDING.test(previous.text.slice(-ENDING_LENGTH))) return true;
  const areDataRows =
    CLOSING_NUMBER.test(previous.text.slice(-ENDING_LENGTH)) && DATA_ROW.test(line.text);
  if (areDataRows) return false;
  const areEquations = previous.text.includes('=') && line.text.includes('=');
  if (!hasWord(line) && (areEquations || !hasWord(previous))) return false;
  return !startsInUpperCase(line) || previous.text.length >= MIN_FULL_LINE_LENGTH;
}
